import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { colors, radius, shadows, spacing } from '@/theme/theme';

import type { MapEditor } from '../hooks/useMapEditor';
import { ImpactControls } from './ImpactControls';
import { StrokeControls } from './StrokeControls';
import { TextSheet } from './TextSheet';

/** The controls of an unfinished outline, of the selected shape, or else of the active tool. */
export function ShapeControls({ editor }: { editor: MapEditor }) {
  const { t } = useTranslation();
  const [isEditingText, setIsEditingText] = useState(false);
  const { outline, selectedShape } = editor;
  const kind = selectedShape?.kind ?? editor.tool;

  if (outline) {
    return (
      <View style={styles.bar}>
        <IconButton
          variant="field"
          icon="x"
          label={t('action.cancel')}
          onPress={editor.cancelOutline}
        />
        <Text variant="strong" style={styles.cornerCount}>
          {t('map.editor.cornerCount', { count: outline.points.length })}
        </Text>
        <Button
          isCompact
          icon="check"
          label={t('map.editor.finish')}
          onPress={editor.finishOutline}
          style={styles.finish}
        />
      </View>
    );
  }
  if (kind === 'select') return null;
  return (
    <View style={styles.bar}>
      {kind === 'impact' ? (
        <ImpactControls editor={editor} />
      ) : (
        <StrokeControls value={editor.style.stroke} onChange={editor.setStroke} />
      )}
      {selectedShape?.kind === 'text' && (
        <IconButton
          variant="field"
          icon="edit-2"
          label={t('map.editor.editText')}
          onPress={() => setIsEditingText(true)}
        />
      )}
      {selectedShape && (
        <IconButton
          variant="field"
          icon="trash-2"
          label={t('map.editor.deleteShape')}
          onPress={editor.deleteSelected}
        />
      )}
      {isEditingText && (
        <TextSheet
          initialText={selectedShape?.text ?? ''}
          onSubmit={(text) => editor.changeSelected({ text })}
          onClose={() => setIsEditingText(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs + 2,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  cornerCount: { paddingHorizontal: spacing.md },
  finish: { alignSelf: 'stretch' },
});
