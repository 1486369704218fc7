import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** False entries are skipped, so an action can be written as `condition && { … }`. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} subtitle={subtitle} layout="rows" onClose={onClose}>
      {actions
        .filter((action) => action !== false)
        .map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'accent'}
            disabled={action.disabled}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
