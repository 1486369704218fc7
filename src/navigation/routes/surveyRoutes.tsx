import type { OpenItem } from '@/domain/partFilters';
import { LabResultScreen } from '@/screens/Samples/LabResultScreen';
import { SamplesScreen } from '@/screens/Samples/SamplesScreen';
import { OpenItemsScreen } from '@/screens/Survey/OpenItemsScreen';
import { PartSurveyScreen } from '@/screens/Survey/PartSurveyScreen';

import { Stack } from '../stack';

export type SurveyParamList = {
  PartSurvey: { partId: string };
  OpenItems: { projectId: string; filter?: OpenItem };
  Samples: { projectId: string };
  LabResult: { projectId: string; sampleId: string };
};

export function renderSurveyRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="PartSurvey" component={PartSurveyScreen} />
      <Stack.Screen name="OpenItems" component={OpenItemsScreen} />
      <Stack.Screen name="Samples" component={SamplesScreen} />
      <Stack.Screen name="LabResult" component={LabResultScreen} />
    </Stack.Group>
  );
}
