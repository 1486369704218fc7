import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card, Divider } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { Finding, PartOutline } from '@/domain/findings';
import { formatLocation, formatPartRoom } from '@/i18n/partLabels';
import { FindingBadges, PartNumber, partRowStyles } from '@/screens/Survey/components/PartRow';
import { describeFinding } from '@/screens/Survey/describeFinding';
import { colors, spacing } from '@/theme/theme';

const PAGE_SIZE = 40;

interface LinkedPart {
  part: PartOutline;
  /** The finding that saving will give the part, if that changes it. */
  finding?: Finding;
}

interface LinkedPartsProps {
  title: string;
  entries: LinkedPart[];
  onOpenPart(partId: string): void;
}

export function LinkedParts({ title, entries, onOpenPart }: LinkedPartsProps) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} detail={t('survey.partCount', { count: entries.length })} />
      <Card isList>
        {entries.slice(0, shownCount).map((entry, index) => (
          <Fragment key={entry.part.id}>
            {index > 0 && <Divider />}
            <LinkedPartRow {...entry} onPress={() => onOpenPart(entry.part.id)} />
          </Fragment>
        ))}
        {entries.length > shownCount && (
          <Button
            variant="link"
            label={t('samples.form.showMore')}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </View>
  );
}

function LinkedPartRow({ part, finding, onPress }: LinkedPart & { onPress(): void }) {
  const { t } = useTranslation();
  const name = `${formatPartRoom(part)} · ${formatLocation(t, part.location)}`;
  const state = finding
    ? t('samples.form.change', {
        before: t(`judgement.${part.judgement}`),
        after: describeFinding(t, finding),
      })
    : describeFinding(t, part);
  return (
    <Touchable
      aria-label={[t('survey.partNumber', { partNumber: part.partNumber }), name, state].join(', ')}
      onPress={onPress}
      style={partRowStyles.row}
    >
      <PartNumber partNumber={part.partNumber} />
      <View style={styles.content}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <View style={styles.badges}>
          <FindingBadges finding={part} />
          {finding && (
            <>
              <Icon name="arrow-right" size={14} color={colors.textSecondary} />
              <FindingBadges finding={finding} />
            </>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
