import { seedProject } from '../test/seedProject';
import { VIEWPORTS } from './support/config';
import { openFirstPart } from './support/media';
import { getChoice, getPartRow, getTextField } from './support/survey';
import { startTapCounter } from './support/tapCounter';
import { expect, test } from './support/test';

const project = { name: '港区オフィスビル', status: 'surveying' } as const;

test('tap budget: an ordinary part is judged and left in 3 taps', async ({
  page,
  device,
  company,
  t,
}) => {
  const { api } = company.admin;
  const { parts } = await seedProject(api, { project, parts: [{}, { location: 'wall' }] });
  await device.signIn(company.admin);
  await device.openProject(project.name);

  const getTapCount = await startTapCounter(page);
  await device.getButton(t('survey.nextUnsurveyed')).tap();
  await getChoice(device, t('judgement.deemedPresent')).tap();
  await device.getButton(t('survey.form.saveAndNext')).tap();

  await expect(page.getByRole('heading', { name: 'Wall · Gypsum board' })).toBeVisible();
  expect(await getTapCount()).toBe(3);
  await expect
    .poll(() => api.getRecord('part', parts[0].id))
    .toMatchObject({ judgement: 'deemedPresent', level: 3, surveyedBy: company.admin.user.id });
});

test('a part surveyed offline in Japanese reaches a second device', async ({
  device,
  company,
  openDevice,
  t,
}) => {
  const notes = '煙道付近に劣化あり。\n髙所のため脚立を使用。';
  await seedProject(company.admin.api, {
    project,
    parts: [{ room: 'ボイラー室', materialCategory: 'sprayedCoating' }],
  });
  await device.signIn(await company.addSurveyor());
  await device.openProject(project.name);
  await device.goOffline();

  await getPartRow(device, t, 1).click();
  await getChoice(device, t('judgement.present')).click();
  await getTextField(device, t('partField.materialName')).fill('吹付けロックウール');
  await getTextField(device, t('partField.sampleId')).fill('Ｓ－０１２');
  await getTextField(device, t('partField.quantity')).fill('３４．５');
  await getTextField(device, t('partField.notes')).fill(notes);
  await device.getButton(t('action.save')).click();
  await expect(device.getText(t('syncBar.pending', { count: 1 })).last()).toBeVisible();
  await device.goOnline();

  const second = await openDevice(company.admin, VIEWPORTS.phone);
  await second.openProject(project.name);
  await expect(getPartRow(second, t, 1)).toHaveAccessibleName(/Asbestos present, Level 1, S-012/);
  await getPartRow(second, t, 1).click();
  await expect(getTextField(second, t('partField.materialName'))).toHaveValue('吹付けロックウール');
  await expect(getTextField(second, t('partField.quantity'))).toHaveValue('34.5');
  await expect(getTextField(second, t('partField.notes'))).toHaveValue(notes);
  await expect(second.getText(/^Surveyed by Test Surveyor/)).toBeVisible();
});

test('a bulk edit warns of the finding that it replaces, and can be undone after it has synced', async ({
  page,
  device,
  company,
  t,
}) => {
  const { api } = company.admin;
  const { parts } = await seedProject(api, {
    project,
    parts: [
      {},
      { judgement: 'present', level: 2, evidence: 'analysis' },
      { materialCategory: 'insulation' },
    ],
  });
  const listJudgements = async () =>
    (await api.listRecords('part'))
      .sort((a, b) => a.partNumber - b.partNumber)
      .map((part) => part.judgement);
  await device.signIn(company.admin);
  await device.openProject(project.name);

  await page.getByRole('searchbox', { name: t('survey.searchPlaceholder') }).fill('gypsum');
  await device.getButton(t('survey.selection.start')).click();
  await device.getButton(t('survey.selection.selectAll')).click();
  await device.getButton(t('survey.selection.edit', { count: 2 })).click();
  await getChoice(device, t('judgement.absent')).click();
  await expect(device.getText(t('survey.bulk.replaces', { count: 1 }))).toBeVisible();
  await device.getButton(t('survey.bulk.update', { count: 2 })).click();
  await expect.poll(listJudgements).toEqual(['absent', 'absent', 'unsurveyed']);

  await device.getButton(t('action.undo')).click();
  await expect.poll(listJudgements).toEqual(['unsurveyed', 'present', 'unsurveyed']);
  expect(await api.getRecord('part', parts[1].id)).toMatchObject({
    level: 2,
    evidence: 'analysis',
  });
});

test(
  'input survives resizing between two panes and one',
  { tag: '@tablet' },
  async ({ page, device, company, t }) => {
    await seedProject(company.admin.api, { project, parts: [{}, {}] });
    await device.signIn(company.admin);
    await device.openProject(project.name);
    const notesField = getTextField(device, t('partField.notes'));

    await notesField.fill('横向きで入力');
    await page.setViewportSize(VIEWPORTS.phone);
    await expect(page.getByRole('tablist')).toBeHidden();
    await expect(notesField).toHaveValue('横向きで入力');

    await notesField.fill('縦向きで追記');
    await page.setViewportSize(VIEWPORTS.tablet);
    await expect(notesField).toHaveValue('縦向きで追記');

    await notesField.fill('保存した内容');
    await device.getButton(t('action.save')).click();
    await expect(page.getByRole('tablist')).toBeVisible();
    await expect(notesField).toHaveValue('保存した内容');
  },
);

test('a field keeps the focus when the form gains a second column', async ({
  page,
  device,
  company,
  t,
}) => {
  const { project: seededProject } = await seedProject(company.admin.api, { parts: [{}] });
  await openFirstPart(device, t, company.admin, seededProject);
  const notesField = getTextField(device, t('partField.notes'));
  await notesField.focus();

  await page.setViewportSize(VIEWPORTS.tablet);

  await expect(device.getText(t('survey.form.photos'))).toBeVisible();
  await expect(notesField).toBeFocused();
});
