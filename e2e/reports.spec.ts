import type { Page } from '@playwright/test';
import { parse } from 'papaparse';

import { parseJpeg } from '@/reports/files/jpeg';
import { readWorkbook } from '@/reports/files/xlsx';
import { tones } from '@/theme/theme';

import { seedDrawings } from '../dev/server/demo/drawings';
import { seedPhoto } from '../dev/server/demo/photos';
import { buildFields } from '../test/factories';
import { buildCompleteForm } from '../test/reports/governmentFields';
import { countColoredPixels } from '../test/reports/countColoredPixels';
import { getImageBytes, getSheet, listRows } from '../test/reports/sheetContent';
import { seedPartnerProject, seedProject } from '../test/seedProject';
import { expect, test } from './support/test';

const BYTE_ORDER_MARK = Buffer.from([0xef, 0xbb, 0xbf]);

function getFileRows(page: Page, fileName: string) {
  return page.getByRole('button', { name: fileName });
}

test('acceptance 9: a 12-digit corporate number blocks the CSV, and 13 digits export it', async ({
  company,
  device,
  page,
  t,
}) => {
  const { api } = company.admin;
  const { project } = await seedProject(api, {
    parts: [
      { room: 'Boiler room', judgement: 'present', level: 1 },
      { room: 'Office', judgement: 'absent' },
      { room: 'Kitchen', judgement: 'deemedPresent', level: 3 },
    ],
  });
  await api.createRecord(
    'govReport',
    buildCompleteForm({ projectId: project.id, contractorCorpNo: '' }),
    project.id,
  );
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Government'));
  const corporateNumber = page.getByLabel('Corporate number', { exact: true });

  await corporateNumber.fill('700001205000');
  await device.getButton('Export CSV').click();
  const issues = page.getByRole('dialog', { name: '1 item to fix before export' });
  await issues.getByRole('button', { name: 'Corporate number needs 13 digits' }).click();
  await expect(corporateNumber).toBeInViewport();
  await corporateNumber.fill('7000012050002');
  const file = await device.captureSharedFile(() => device.getButton('Export CSV').click());

  expect(file.bytes.subarray(0, 3)).toEqual(BYTE_ORDER_MARK);
  const { data } = parse(file.bytes.toString(), { header: true, skipEmptyLines: true });
  expect(data).toMatchObject([
    { 法人番号: '7000012050002', 部屋: 'Boiler room', 判定: '石綿あり' },
    { 法人番号: '7000012050002', 部屋: 'Kitchen', 判定: 'みなし含有' },
  ]);
});

test('acceptance 10: the preliminary report holds both parts and the plotted drawing', async ({
  company,
  device,
  page,
  t,
}) => {
  const { api } = company.admin;
  const { project, parts } = await seedProject(api, {
    parts: [
      { room: 'Boiler room', judgement: 'present', level: 1 },
      { room: 'Office', judgement: 'absent' },
    ],
  });
  const [drawing] = await seedDrawings(api, project.id);
  const plots = parts.map((part, index) =>
    buildFields('plot', {
      projectId: project.id,
      drawingId: drawing!.id,
      partId: part.id,
      x: 0.2 + index * 0.2,
      y: 0.85,
    }),
  );
  await api.createRecords('plot', plots);
  await seedPhoto(api, parts[0]!);
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Reports'));

  await page.getByRole('button', { name: 'Preliminary report' }).click();
  await device.getButton('Create spreadsheet').click();
  const file = await device.captureSharedFile(() => device.getButton('Open').click());

  const workbook = await readWorkbook(file.bytes);
  expect(listRows(getSheet(workbook, 'All parts')).slice(2)).toEqual([
    ['1', '1F', 'Boiler room', 'Ceiling', 'Gypsum board', 'Asbestos present', '1'],
    ['2', '1F', 'Office', 'Ceiling', 'Gypsum board', 'Absent'],
  ]);
  const [mapBytes] = getImageBytes(workbook, getSheet(workbook, 'Map 1F floor plan'));
  const map = parseJpeg(mapBytes!)!;
  expect(map.width / map.height).toBeCloseTo(drawing!.widthPx / drawing!.heightPx, 2);
  expect(await countColoredPixels(map, [0.2, 0.85], tones.danger.color)).toBeGreaterThan(100);
  expect(await countColoredPixels(map, [0.4, 0.85], tones.success.color)).toBeGreaterThan(100);
  expect(getSheet(workbook, 'Photo ledger').getImages()).toHaveLength(1);
});

test('acceptance 12: an owner surveyor sees a partner’s upload with its uploader and version 1', async ({
  company,
  device,
  openDevice,
  t,
}) => {
  const { partner, project } = await seedPartnerProject(company);
  const surveyor = await company.addSurveyor();
  const upload = {
    name: '分析結果.txt',
    mime: 'text/plain',
    bytes: Buffer.from('S-001: not detected'),
  };
  await device.signIn(partner);
  await device.openProject(project.name, t('projectTab.Reports'));

  await device.pickFiles(() => device.getButton('Upload').click(), [upload]);
  await expect(getFileRows(device.page, upload.name)).toContainText('v1');
  const ownerDevice = await openDevice(surveyor);
  await ownerDevice.openProject(project.name, t('projectTab.Reports'));

  const row = getFileRows(ownerDevice.page, upload.name);
  await expect(row).toContainText(partner.user.displayName);
  await expect(row).toContainText('v1');
  await row.click();
  const file = await ownerDevice.captureSharedFile(() => ownerDevice.getButton('Open').click());
  expect(file).toEqual({ name: upload.name, bytes: upload.bytes });
});
