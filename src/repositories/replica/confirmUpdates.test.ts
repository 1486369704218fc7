import type { SyncedRecord } from '@/domain/changes';

import { createTestContext } from '../../../test/createTestContext';
import { buildRecord } from '../../../test/factories';
import { deleteRecord, getRecord, runTransaction, updateRecord } from '../records';
import { getBaseRecord, saveBaseRecord } from './baseRecords';
import { confirmUpdates } from './confirmUpdates';
import { listChanges } from './queue';
import { writeRow } from './rows';

/** A synced part with a plot at version 1, which the user has moved. */
async function createMovedPlot() {
  const context = await createTestContext();
  const part = buildRecord('part');
  const plot = buildRecord('plot', { partId: part.id, version: 1 });
  runTransaction(context, () => {
    writeRow(context, 'part', { ...part });
    writeRow(context, 'plot', { ...plot });
  });
  updateRecord(context, 'plot', plot, { x: 0.75 });
  const update = listChanges(context.database)[0]!;
  const confirmUpdate = () => runTransaction(context, () => confirmUpdates(context, [update]));
  return { context, part, plot, update, confirmUpdate };
}

test('a confirmed update gives the row its version and drops the base', async () => {
  const { context, plot, update, confirmUpdate } = await createMovedPlot();

  confirmUpdate();

  expect(getRecord(context.database, 'plot', plot.id)).toMatchObject({ x: 0.75, version: 2 });
  expect(getBaseRecord(context.database, update)).toBeUndefined();
});

test('an update is not confirmed over a newer base', async () => {
  const { context, plot, confirmUpdate } = await createMovedPlot();
  const record: SyncedRecord = { ...plot, version: 3 };
  saveBaseRecord(context.database, 'plot', { record, isDeleted: false });

  expect(confirmUpdate()).toEqual(new Set());
});

test('an update of a hidden row keeps its base', async () => {
  const { context, part, update, confirmUpdate } = await createMovedPlot();
  deleteRecord(context, 'part', part);

  confirmUpdate();

  expect(getBaseRecord(context.database, update)).toBeDefined();
});
