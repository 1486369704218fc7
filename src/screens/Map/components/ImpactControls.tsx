import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { LEVELS } from '@/domain/entities';
import { useIsTablet } from '@/hooks/useIsTablet';
import { formatLocation } from '@/i18n/partLabels';
import { LEVEL_APPEARANCE } from '@/theme/appearance';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import type { MapEditor } from '../hooks/useMapEditor';
import { PartLinkSheet } from './PartLinkSheet';

/** The linked part and the level of the selected or the next impact area. */
export function ImpactControls({ editor }: { editor: MapEditor }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [isLinking, setIsLinking] = useState(false);
  const part = editor.linkedPart;
  const linkLabel = part
    ? t('map.editor.linkedPart', {
        partNumber: part.partNumber,
        location: formatLocation(t, part.location),
      })
    : t('map.editor.link');
  const shortLinkLabel = part
    ? t('map.partLabel', { partNumber: part.partNumber })
    : t('map.editor.linkShort');

  return (
    <>
      {editor.parts.length > 0 && (
        <Touchable
          testID="part-link"
          aria-label={linkLabel}
          onPress={() => setIsLinking(true)}
          style={[styles.control, styles.link]}
        >
          <Icon name="link" size={16} color={colors.accent} />
          <Text
            variant="label"
            color={part ? colors.text : colors.accent}
            numberOfLines={1}
            style={styles.linkText}
          >
            {isTablet ? linkLabel : shortLinkLabel}
          </Text>
        </Touchable>
      )}
      <View role="radiogroup" aria-label={t('partField.level')} style={styles.levels}>
        {LEVELS.map((level) => {
          const isSelected = level === editor.style.level;
          const { color, textColor } = LEVEL_APPEARANCE[level];
          return (
            <Touchable
              key={level}
              role="radio"
              aria-label={t('level.long', { level })}
              aria-checked={isSelected}
              onPress={() => editor.setLevel(level)}
              style={[
                styles.control,
                isTablet && styles.wide,
                { backgroundColor: isSelected ? color : colors.field },
              ]}
            >
              <View style={[styles.dot, { backgroundColor: isSelected ? textColor : color }]} />
              <Text variant="label" color={isSelected ? textColor : colors.text}>
                {t(isTablet ? 'level.long' : 'level.short', { level })}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {isLinking && <PartLinkSheet editor={editor} onClose={() => setIsLinking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
  wide: { paddingHorizontal: spacing.lg },
  link: { flexShrink: 1 },
  linkText: { flexShrink: 1 },
  levels: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});
