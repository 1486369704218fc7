import type { ApiSession } from '../dev/server/ApiSession';
import { seedProject } from '../test/seedProject';
import { getChoice, getPartRow, openSamples } from './support/survey';
import { startTapCounter } from './support/tapCounter';
import { expect, test } from './support/test';

const project = { name: 'Minato Office Building', status: 'surveying' } as const;

function buildPendingParts(partCount: number) {
  return Array.from({ length: partCount }, (_, index) => ({
    room: `Room ${index + 1}`,
    location: 'floor',
    materialCategory: 'vinylFloorTile',
    judgement: 'pendingAnalysis' as const,
    sampleId: 'S-001',
  }));
}

async function listFindings(api: ApiSession) {
  const parts = await api.listRecords('part');
  return parts.map(({ judgement, level, evidence }) => ({ judgement, level, evidence }));
}

test('tap budget: a lab result for 30 parts takes at most 6 taps', async ({
  page,
  device,
  company,
  t,
}) => {
  const { api } = company.admin;
  await seedProject(api, { project, parts: buildPendingParts(30) });
  await device.signIn(company.admin);

  const getTapCount = await startTapCounter(page);
  await device.openProject(project.name);
  await openSamples(device, t);
  await device.getButton(/^S-001/).tap();
  await getChoice(device, t('sampleResult.detected')).tap();
  await page.getByRole('checkbox', { name: t('asbestosType.chrysotile') }).tap();
  await device.getButton(t('samples.form.saveAndUpdate', { count: 30 })).tap();

  await expect(device.getButton(/^S-001, Detected/)).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(6);
  await expect
    .poll(() => listFindings(api))
    .toEqual(Array(30).fill({ judgement: 'present', level: 3, evidence: 'analysis' }));
  expect(await api.listRecords('sample')).toMatchObject([
    { sampleId: 'S-001', result: 'detected', asbestosTypes: ['chrysotile'] },
  ]);
});

test('a mistaken result is corrected after a preview of the parts that change', async ({
  page,
  device,
  company,
  t,
}) => {
  const { api } = company.admin;
  await seedProject(api, { project, parts: buildPendingParts(2) });
  await device.signIn(company.admin);
  await device.openProject(project.name);
  await openSamples(device, t);
  await device.getButton(/^S-001/).click();
  await getChoice(device, t('sampleResult.notDetected')).click();
  await device.getButton(t('samples.form.saveAndUpdate', { count: 2 })).click();
  await expect
    .poll(() => listFindings(api))
    .toEqual(Array(2).fill({ judgement: 'absent', level: null, evidence: 'analysis' }));

  await device.getButton(/^S-001, Not detected/).click();
  await getChoice(device, t('sampleResult.detected')).click();
  await page.getByRole('checkbox', { name: t('asbestosType.amosite') }).click();
  await getChoice(device, t('level.long', { level: 2 })).click();
  await expect(getPartRow(device, t, 2)).toHaveAccessibleName(
    /Absent becomes Asbestos present, Level 2/,
  );
  await device.getButton(t('samples.form.saveAndUpdate', { count: 2 })).click();

  await expect
    .poll(() => listFindings(api))
    .toEqual(Array(2).fill({ judgement: 'present', level: 2, evidence: 'analysis' }));
  expect(await api.listRecords('sample')).toMatchObject([
    { result: 'detected', asbestosTypes: ['amosite'] },
  ]);
});
