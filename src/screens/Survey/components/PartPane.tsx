import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/ListRow';
import { PaneFooter } from '@/components/shared/PaneFooter';
import { Text } from '@/components/shared/Text';
import { formatPartTitle } from '@/i18n/partLabels';
import { colors, spacing } from '@/theme/theme';

import { describePart } from '../describePart';
import { useOpenedPart, type OpenedPart } from '../hooks/useOpenedPart';
import type { PartPaneHandle } from '../hooks/usePartOpener';
import { usePartSurvey } from '../hooks/usePartSurvey';
import { PartSurveyForm } from './PartSurveyForm';
import { SaveButtons } from './SaveButtons';

const TWO_COLUMN_MIN_WIDTH = 560;

interface PaneProps {
  ref: Ref<PartPaneHandle>;
  onOpenPart(partId: string): void;
}

/** The part survey beside the list, on a tablet. */
export function PartPane({ partId, ...props }: PaneProps & { partId: string | undefined }) {
  const [width, setWidth] = useState(TWO_COLUMN_MIN_WIDTH);
  return (
    <Card isList onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.pane}>
      {partId ? (
        <PartLoader partId={partId} hasTwoColumns={width >= TWO_COLUMN_MIN_WIDTH} {...props} />
      ) : (
        <Prompt />
      )}
    </Card>
  );
}

function PartLoader({ partId, ...props }: PaneProps & { partId: string; hasTwoColumns: boolean }) {
  const opened = useOpenedPart(partId);
  return opened ? <PartEditor key={partId} opened={opened} {...props} /> : <Prompt />;
}

function PartEditor({
  opened,
  hasTwoColumns,
  ref,
  onOpenPart,
}: PaneProps & { opened: OpenedPart; hasTwoColumns: boolean }) {
  const { t } = useTranslation();
  const survey = usePartSurvey(opened, { onOpenPart });
  useImperativeHandle(ref, () => ({ confirmDiscard: survey.confirmDiscard }));

  if (survey.isDeleted && !survey.isDirty) return <Prompt />;
  return (
    <>
      <View style={styles.header}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {formatPartTitle(t, survey.part)}
        </Text>
        <Text variant="caption">{describePart(t, survey.part)}</Text>
      </View>
      <PartSurveyForm survey={survey} hasTwoColumns={hasTwoColumns} isOnSurface />
      {!survey.isReadOnly && (
        <PaneFooter>
          <SaveButtons survey={survey} />
        </PaneFooter>
      )}
    </>
  );
}

function Prompt() {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <IconTile icon="clipboard" />
      <Text variant="heading">{t('survey.choosePartTitle')}</Text>
      <Text color={colors.textSecondary} style={styles.promptMessage}>
        {t('survey.choosePartMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  prompt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  promptMessage: { textAlign: 'center' },
});
