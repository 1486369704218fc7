import { seedDrawings } from '../../dev/server/demo/drawings';
import { buildFields } from '../../test/factories';
import { seedProject } from '../../test/seedProject';
import { getChoice, getPartRow, openSamples } from '../support/survey';
import { expect, test } from '../support/test';

test('survey tab and part survey', async ({ page, device, demo, t, capture }) => {
  await device.signIn(demo.surveyor);
  await device.openProject(demo.project.name, t('projectTab.Survey'));
  await capture('survey-tab');

  await getPartRow(device, t, 1).click();
  await capture('survey-part');
  await device.getButton(t('survey.sameMaterial.title')).scrollIntoViewIfNeeded();
  await capture('survey-part-end');
  await device.getButton(t('survey.sameMaterial.title')).click();
  await capture('survey-same-material');
  await device.getButton(t('action.close')).click();

  await device.getButton(t('survey.form.saveAndNext')).click();
  await capture('survey-part-unsurveyed');
  await page.getByRole('switch', { name: t('survey.form.inaccessible') }).click();
  await device.getButton(t('action.save')).click();
  await capture('survey-part-reason-missing');
});

test('search and bulk edit', async ({ page, device, demo, t, capture }) => {
  await device.signIn(demo.surveyor);
  await device.openProject(demo.project.name, t('projectTab.Survey'));
  const search = page.getByRole('searchbox', { name: t('survey.searchPlaceholder') });
  await search.fill('zzz');
  await capture('survey-no-results');

  await search.fill(t('material.gypsumBoard'));
  await device.getButton(t('survey.selection.start')).click();
  await device.getButton(t('survey.selection.selectAll')).click();
  await capture('survey-selection');

  const count = demo.parts.filter((part) => part.materialCategory === 'gypsumBoard').length;
  await device.getButton(t('survey.selection.edit', { count })).click();
  await getChoice(device, t('judgement.deemedPresent')).click();
  await capture('survey-bulk-edit');
  await page.getByRole('dialog').getByRole('button').last().click();
  await capture('survey-bulk-undo');
});

test('open items, samples and lab result', async ({ page, device, demo, t, capture }) => {
  await device.signIn(demo.surveyor);
  await device.openProject(demo.project.name, t('projectTab.Survey'));
  await page.getByRole('button', { name: t('survey.openItems.shortcut') }).click();
  await capture('survey-open-items');
  await device.getButton(t('action.back')).click();

  await openSamples(device, t);
  await capture('samples');
  await page
    .getByRole('button', { name: `, ${t('samples.waiting')},` })
    .first()
    .click();
  await capture('samples-result-empty');
  await getChoice(device, t('sampleResult.detected')).click();
  await page.getByRole('checkbox', { name: t('asbestosType.chrysotile') }).click();
  await capture('samples-result-detected');
  await device
    .getText(t('samples.form.changingParts'))
    .evaluate((heading) => heading.scrollIntoView());
  await capture('samples-result-preview');
});

test('empty states', async ({ page, device, company, t, capture }) => {
  const { api } = company.admin;
  const { project } = await seedProject(api);
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Survey'));
  await capture('survey-empty');

  const part = await api.createRecord(
    'part',
    buildFields('part', {
      projectId: project.id,
      inaccessibleReason: t('survey.form.reasons.locked'),
    }),
  );
  const [drawing] = await seedDrawings(api, project.id, 1);
  await api.createRecord(
    'plot',
    buildFields('plot', { projectId: project.id, partId: part.id, drawingId: drawing.id }),
  );
  await device.getButton(t('syncBar.syncNow')).click();
  await page.getByRole('button', { name: t('survey.openItems.nothingOpen') }).click();
  await capture('survey-nothing-open');
  await device.getButton(t('action.back')).click();
  await openSamples(device, t);
  await capture('samples-empty');
});

test('colleague’s edit and archived project', async ({ device, company, t, capture }) => {
  const { api } = await company.addSurveyor();
  const { project, parts } = await seedProject(api, { parts: [{}] });
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Survey'));
  await getPartRow(device, t, 1).click();
  await getChoice(device, t('judgement.absent')).click();
  await getChoice(device, t('evidence.visual')).click();
  await api.updateRecord('part', parts[0].id, { judgement: 'present', level: 3 });
  await device.getButton(t('syncBar.syncNow')).click();
  await expect(device.getText(t('survey.form.changedTitle'))).toBeVisible();
  await capture('survey-part-remote-edit');

  await device.getButton(t('survey.form.showLatest')).click();
  await device.getButton(t('action.discard')).click();
  await company.admin.api.deleteRecord('project', project.id);
  await device.getButton(t('syncBar.syncNow')).click();
  await expect(device.getText(t('survey.readOnly'))).toBeVisible();
  await capture('survey-part-read-only');
});
