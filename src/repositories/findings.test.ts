import { createTestContext } from '../../test/createTestContext';
import { buildFields } from '../../test/factories';

import { EMPTY_PATCH, planBulkEdit } from '@/domain/bulkEdit';

import { getExistingPart, saveBulkEdit, undoBulkEdit } from './findings';
import { listPartOutlines } from './parts';
import { createRecord, deleteRecord, updateRecord } from './records';

const EARLIER_FINDING = {
  judgement: 'present',
  level: 2,
  surveyedBy: 'colleague',
  surveyedAt: '2026-03-01T00:00:00.000Z',
} as const;

async function setUpBulkEdit() {
  const context = await createTestContext();
  const judged = createRecord(context, 'part', buildFields('part', EARLIER_FINDING));
  const unsurveyed = createRecord(context, 'part', buildFields('part', { partNumber: 2 }));
  const changes = planBulkEdit(listPartOutlines(context.database, judged.projectId), {
    ...EMPTY_PATCH,
    judgement: 'absent',
  });
  const getPart = (id: string) => getExistingPart(context.database, id);
  return { context, judged, unsurveyed, changes, getPart };
}

it('saves a bulk edit in one commit', async () => {
  const { context, changes } = await setUpBulkEdit();
  const listener = jest.fn();
  context.transactions.subscribe(listener);

  saveBulkEdit(context, changes);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('saves nothing when one part of a bulk edit fails', async () => {
  const { context, judged, unsurveyed, changes, getPart } = await setUpBulkEdit();
  deleteRecord(context, 'part', unsurveyed);

  expect(() => saveBulkEdit(context, changes)).toThrow('does not exist');
  expect(getPart(judged.id).judgement).toBe('present');
});

it('undo restores the finding with its surveyor and time', async () => {
  const { context, judged, changes, getPart } = await setUpBulkEdit();

  undoBulkEdit(context, saveBulkEdit(context, changes));

  expect(getPart(judged.id)).toMatchObject(EARLIER_FINDING);
});

it('undo skips a part that was judged again since', async () => {
  const { context, unsurveyed, changes, getPart } = await setUpBulkEdit();
  const revisions = saveBulkEdit(context, changes);
  updateRecord(context, 'part', getPart(unsurveyed.id), { judgement: 'pendingAnalysis' });

  expect(undoBulkEdit(context, revisions)).toBe(1);
  expect(getPart(unsurveyed.id).judgement).toBe('pendingAnalysis');
});
