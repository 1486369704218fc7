import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/shared/Card';
import { CardGrid } from '@/components/shared/CardGrid';
import { Icon, type IconName } from '@/components/shared/Icon';
import { IconTile, ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { PartOutline } from '@/domain/findings';
import { useIsTablet } from '@/hooks/useIsTablet';
import { isAwaitingAnalysis, SPREADSHEET_KINDS, type SpreadsheetKind } from '@/reports/reportModel';
import { colors, spacing } from '@/theme/theme';

const ICONS: Record<SpreadsheetKind, IconName> = {
  prelim: 'file-text',
  prelimAlt: 'grid',
  analysisRequest: 'droplet',
};

interface SpreadsheetChoicesProps {
  parts: PartOutline[];
  onSelect(kind: SpreadsheetKind): void;
}

/** The kinds of spreadsheet: rows on a phone, and cards that list their contents on a tablet. */
export function SpreadsheetChoices({ parts, onSelect }: SpreadsheetChoicesProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();

  function describeKind(kind: SpreadsheetKind): string {
    if (kind !== 'analysisRequest') return t(`reports.description.${kind}`);
    const count = new Set(parts.filter(isAwaitingAnalysis).map((part) => part.sampleId)).size;
    return count > 0
      ? t('reports.description.samplesWaiting', { count })
      : t('reports.description.noSamples');
  }

  if (isTablet) {
    return (
      <CardGrid columnCount={SPREADSHEET_KINDS.length}>
        {SPREADSHEET_KINDS.map((kind) => (
          <Touchable key={kind} onPress={() => onSelect(kind)} style={styles.grow}>
            <Card style={styles.card}>
              <View style={styles.icons}>
                <IconTile icon={ICONS[kind]} />
                <Icon name="chevron-right" size={18} color={colors.textSecondary} />
              </View>
              <View style={styles.titles}>
                <Text variant="heading">{t(`reports.kind.${kind}`)}</Text>
                <Text variant="label" color={colors.accent}>
                  {describeKind(kind)}
                </Text>
              </View>
              <Text variant="caption">{t(`reports.contents.${kind}`)}</Text>
            </Card>
          </Touchable>
        ))}
      </CardGrid>
    );
  }
  return (
    <Card isList>
      {SPREADSHEET_KINDS.map((kind, index) => (
        <Fragment key={kind}>
          {index > 0 && <Divider />}
          <ListRow
            icon={ICONS[kind]}
            title={t(`reports.kind.${kind}`)}
            subtitle={describeKind(kind)}
            onPress={() => onSelect(kind)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.sm },
  icons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titles: { gap: 2 },
});
