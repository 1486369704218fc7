import { StyleSheet, View } from 'react-native';

import { JudgementBadge } from '@/components/shared/Badge';
import { Text } from '@/components/shared/Text';
import type { SyncedRecord } from '@/domain/changes';
import type { Judgement } from '@/domain/entities';
import type { Conflict } from '@/repositories/conflicts';
import { getUser } from '@/repositories/directory';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import { describeFields, formatTime, listDifferences } from '../fieldText';
import { useWording } from '../hooks/useWording';

/** The column headings already say who surveyed and when. */
const ATTRIBUTION_FIELDS = ['surveyedBy', 'surveyedAt'];

/** Shows the fields that differ, with the user's value on the left and the server's on the right. */
export function ConflictComparison({
  conflict,
  server,
}: {
  conflict: Conflict;
  server: SyncedRecord;
}) {
  const wording = useWording();
  const { t, context } = wording;
  const { entity, mine } = conflict;
  const contentFields = conflict.differingFields.filter(
    (field) => !ATTRIBUTION_FIELDS.includes(field),
  );
  const fields = contentFields.length > 0 ? contentFields : conflict.differingFields;
  const differences = listDifferences(
    describeFields(wording, entity, mine, fields),
    describeFields(wording, entity, server, fields),
  );
  const name = getUser(context.database, server.updatedBy)?.displayName;
  const time = formatTime(wording, server.updatedAt);

  function renderValue(side: 'mine' | 'server', key: string, text: string | null) {
    const record = side === 'mine' ? mine : server;
    return (
      <View
        accessible
        role="group"
        aria-label={`${t(`sync.conflicts.${side}`)}: ${text ?? t('form.notEntered')}`}
        style={[styles.value, side === 'mine' && styles.mine]}
      >
        {key === 'judgement' ? (
          <JudgementBadge judgement={record.judgement as Judgement} />
        ) : (
          <Text color={text === null ? colors.textSecondary : colors.text} style={styles.text}>
            {text ?? t('form.notEntered')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <>
      <View style={styles.columns}>
        <View style={styles.column}>
          <Text variant="strong">{t('sync.conflicts.mine')}</Text>
          <Text variant="caption">{formatTime(wording, mine.updatedAt)}</Text>
        </View>
        <View style={styles.column}>
          <Text variant="strong">{t('sync.conflicts.server')}</Text>
          <Text variant="caption">
            {name ? t('sync.conflicts.editedBy', { name, time }) : time}
          </Text>
        </View>
      </View>
      {differences.map((difference) => (
        <View key={difference.key} style={styles.field}>
          <Text variant="label">{difference.label}</Text>
          <View style={styles.columns}>
            {renderValue('mine', difference.key, difference.mine)}
            {renderValue('server', difference.key, difference.server)}
          </View>
        </View>
      ))}
      {conflict.kind === 'edited' && conflict.differingFields.length === 0 && (
        <Text color={colors.textSecondary}>{t('sync.conflicts.sameValues')}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  field: { gap: spacing.sm },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  mine: { backgroundColor: colors.accentTint },
  text: { flexShrink: 1, minWidth: 0 },
});
