import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { groupBy } from '@/domain/groupBy';
import type { Conflict } from '@/repositories/conflicts';
import { spacing } from '@/theme/theme';

import { describeEnteredValues, type FieldText } from '../fieldText';
import { useWording } from '../hooks/useWording';

import { ConflictComparison } from './ConflictComparison';
import { RecordHeading } from './RecordHeading';
import { ValueList } from './ValueList';

interface ConflictCardProps {
  conflict: Conflict;
  onKeepMine(): void;
  onKeepServer(): void;
}

function getExplanation(t: TFunction, conflict: Conflict): string | undefined {
  if (conflict.kind === 'unseenChildren') return t('sync.conflicts.unseenChildren');
  if (conflict.isDeletion) return t('sync.conflicts.deletion');
  if (conflict.kind === 'deleted') return t('sync.conflicts.deleted');
  const parentEntity = conflict.deletedParents[0]?.entity;
  if (parentEntity === 'part' || parentEntity === 'drawing' || parentEntity === 'client') {
    return t(`sync.conflicts.parentDeleted.${parentEntity}`);
  }
  return undefined;
}

function describeUnseenChildren(t: TFunction, { unseenChildren }: Conflict): FieldText {
  const counts = [...groupBy(unseenChildren, ({ entity }) => entity)].map(
    ([entity, children]) => `${t(`sync.entity.${entity}`)} × ${children.length}`,
  );
  const text = counts.join(t('listSeparator')) || null;
  return { key: 'unseenChildren', label: t('sync.conflicts.added'), text };
}

export function ConflictCard({ conflict, onKeepMine, onKeepServer }: ConflictCardProps) {
  const wording = useWording();
  const { t } = wording;
  const { entity, mine, server } = conflict;
  const explanation = getExplanation(t, conflict);

  return (
    <Card style={styles.card}>
      <RecordHeading entity={entity} subject={conflict.subject} values={mine} />
      {explanation && <Notice icon="trash-2" title={explanation} />}
      {server && !conflict.isDeletion ? (
        <ConflictComparison conflict={conflict} server={server} />
      ) : (
        <ValueList
          fields={[
            describeUnseenChildren(t, conflict),
            ...describeEnteredValues(wording, entity, server ?? mine),
          ]}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('sync.conflicts.keepMine')}
          onPress={onKeepMine}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('sync.conflicts.keepServer')}
          onPress={onKeepServer}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
