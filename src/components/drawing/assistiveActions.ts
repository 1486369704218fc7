import type { AccessibilityProps } from 'react-native';

/** An alternative to a gesture, which screen readers and switch control list in their action menus. */
export interface AssistiveAction {
  label: string;
  run(): void;
}

export function toAccessibilityProps(actions: AssistiveAction[] | undefined): AccessibilityProps {
  if (!actions) return {};
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.run(),
  };
}
