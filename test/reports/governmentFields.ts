import type { EditableFields } from '@/domain/entities';

import { buildFields } from '../factories';

/** Builds a government form that passes every rule for a demolition. */
export function buildCompleteForm(
  overrides: Partial<EditableFields<'govReport'>> = {},
): EditableFields<'govReport'> {
  return buildFields('govReport', {
    contractorName: 'Test Demolition',
    contractorCorpNo: '7000012050002',
    workStart: '2026-06-01',
    workEnd: '2026-08-31',
    surveyorName: 'Test Surveyor',
    surveyorQualNo: 'A-100',
    extra: {
      workOutline: 'Demolition of the whole building',
      workSupervisor: 'Test Supervisor',
      contractorAddress: '1-1 Shiba, Minato, Tokyo',
      contractorRepresentative: 'Test Director',
      contractorPhone: '03-0000-0000',
      labourInsuranceNo: '13101000000000',
      ordererName: 'Aoba Estate',
      ordererAddress: '2-2 Shiba, Minato, Tokyo',
      surveyEndDate: '2026-04-10',
      analystName: 'Test Analyst',
      labName: 'Test Laboratory',
    },
    ...overrides,
  });
}
