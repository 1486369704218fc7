import { useTranslation } from 'react-i18next';

import { FooterBar } from '@/components/shared/FooterBar';
import { Screen } from '@/components/shared/Screen';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { useIsTablet } from '@/hooks/useIsTablet';
import { formatPartTitle } from '@/i18n/partLabels';
import type { ScreenProps } from '@/navigation/stack';

import { PartSurveyForm } from './components/PartSurveyForm';
import { SaveButtons } from './components/SaveButtons';
import { describePart } from './describePart';
import { useOpenedPart, type OpenedPart } from './hooks/useOpenedPart';
import { usePartSurvey } from './hooks/usePartSurvey';

type Props = ScreenProps<'PartSurvey'>;

export function PartSurveyScreen({ route, navigation }: Props) {
  const opened = useOpenedPart(route.params.partId);
  if (!opened) return <UnavailableScreen />;
  return <PartEditor key={opened.part.id} opened={opened} navigation={navigation} />;
}

function PartEditor({
  opened,
  navigation,
}: {
  opened: OpenedPart;
  navigation: Props['navigation'];
}) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const survey = usePartSurvey(opened, {
    onOpenPart: (partId) => navigation.setParams({ partId }),
    onFinished: () => navigation.goBack(),
  });

  if (survey.isDeleted && !survey.isDirty) return <UnavailableScreen />;
  return (
    <Screen title={formatPartTitle(t, survey.part)} subtitle={describePart(t, survey.part)}>
      <PartSurveyForm survey={survey} hasTwoColumns={isTablet} />
      {!survey.isReadOnly && (
        <FooterBar>
          <SaveButtons survey={survey} />
        </FooterBar>
      )}
    </Screen>
  );
}
