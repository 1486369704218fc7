import type { Part } from '@/domain/entities';

import type { PartSurveyState } from '../hooks/usePartSurvey';

/** The sections are memoized and watch their own fields, so these props stay equal during input. */
export type SectionProps = Pick<PartSurveyState, 'form' | 'isReadOnly'> &
  Pick<Part, 'projectId' | 'materialCategory'>;
