import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';

import type { MapEditor } from '../hooks/useMapEditor';

export function HistoryButtons({
  editor,
  style,
}: {
  editor: MapEditor;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="rotate-ccw"
        label={t('action.undo')}
        disabled={!editor.canUndo}
        onPress={editor.undo}
        style={style}
      />
      <IconButton
        icon="rotate-cw"
        label={t('map.editor.redo')}
        disabled={!editor.canRedo}
        onPress={editor.redo}
        style={style}
      />
    </>
  );
}
