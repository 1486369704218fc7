import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import { useIsTablet } from '@/hooks/useIsTablet';
import { colors, radius, shadows, spacing } from '@/theme/theme';

import type { MapEditor } from '../hooks/useMapEditor';
import { HistoryButtons } from './HistoryButtons';

/** Says how the active tool works. On a phone, whose header is full, undo and redo stand beside it. */
export function EditorHint({ editor }: { editor: MapEditor }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const isMoving = editor.tool === 'select' && editor.selectedShape;
  return (
    <View style={styles.bar}>
      <View style={styles.hintArea}>
        <Text variant="caption" color={colors.textInverse} style={styles.hint}>
          {t(isMoving ? 'map.editor.moveHint' : `map.editor.hint.${editor.tool}`)}
        </Text>
      </View>
      {!isTablet && <HistoryButtons editor={editor} style={shadows.raised} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hintArea: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radius.tile,
    backgroundColor: colors.textSecondary,
  },
});
