import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/processes';
import { seedDrawings } from '../../dev/server/demo/drawings';
import { buildFields } from '../../test/factories';
import { seedProject } from '../../test/seedProject';
import { Canvas } from '../support/Canvas';
import { getChoice } from '../support/survey';
import { expect, test } from '../support/test';

test('map tab and plot screen', async ({ page, device, demo, t, capture }) => {
  const canvas = new Canvas(page);
  await device.signIn(demo.surveyor);
  await device.openProject(demo.project.name, t('projectTab.Map'));
  await canvas.getFrame();
  await capture('map-tab');
  const pdf = await device.captureSharedFile(() => device.getButton(t('map.tab.sharePdf')).click());
  await writeFile(
    path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, 'map.pdf'),
    pdf.bytes,
  );

  await device.getButton(t('map.tab.plotUnplotted', { count: 3 })).click();
  await canvas.getFrame();
  await capture('map-plot');

  await page.getByRole('tab', { name: t('map.legend.plotted', { count: 45 }) }).click();
  await page.getByRole('radio').first().click();
  await canvas.getFrame();
  const marker = await canvas.getMarker(1).boundingBox();
  await page.touchscreen.tap(marker!.x + marker!.width / 2, marker!.y + marker!.height / 2);
  await expect(device.getButton(t('map.plot.deleteMarker'))).toBeVisible();
  await capture('map-plot-selected');

  await device.getButton(t('map.plot.deleteMarker')).click();
  if (!device.isTablet) await device.getButton(t('map.legend.expand')).click();
  await capture('map-plot-deleted');
  await page.getByRole('button', { name: t('map.drawingButton', { name: '' }) }).click();
  await capture('map-plot-drawings');
});

test('map editor', async ({ page, device, demo, t, capture }) => {
  const canvas = new Canvas(page);
  await device.signIn(demo.surveyor);
  await device.openProject(demo.project.name, t('projectTab.Map'));
  await device.getButton(t('map.tab.edit')).click();
  await canvas.getFrame();
  await capture('map-editor');

  await getChoice(device, t('map.editor.tool.arrow')).click();
  await getChoice(device, t('map.editor.color.blue')).click();
  await canvas.drag([
    [0.3, 0.85],
    [0.45, 0.7],
  ]);
  await capture('map-editor-arrow');

  await getChoice(device, t('map.editor.tool.text')).click();
  await canvas.tap([0.25, 0.88]);
  await page
    .getByLabel(t('map.editor.textField'), { exact: true })
    .fill(t('location.aboveCeiling'));
  await capture('map-editor-text-entry');
  await device.getButton(t('action.done')).click();
  await capture('map-editor-text');

  await getChoice(device, t('map.editor.tool.polygon')).click();
  await canvas.tap([0.55, 0.55]);
  await canvas.tap([0.7, 0.55]);
  await canvas.tap([0.7, 0.75]);
  await capture('map-editor-outline');
  await device.getButton(t('map.editor.finish')).click();

  await getChoice(device, t('map.editor.tool.impact')).click();
  await canvas.drag([
    [0.12, 0.52],
    [0.36, 0.72],
  ]);
  await capture('map-editor-impact');
  await page.getByTestId('part-link').click();
  await capture('map-editor-link');
  await device.getButton(t('action.close')).click();
  await device.getButton(t('action.back')).click();
  await capture('map-editor-leave');

  await device.launch();
  await device.openProject(demo.project.name, t('projectTab.Map'));
  await canvas.getFrame();
  await capture('map-draft');
});

test('map states', async ({ page, device, company, t, capture }) => {
  const { api } = company.admin;
  const { project } = await seedProject(api, { parts: [{}] });
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Map'));
  await capture('map-empty');

  const drawing = await api.createRecord(
    'drawing',
    buildFields('drawing', { projectId: project.id }),
  );
  await device.getButton(t('syncBar.syncNow')).click();
  await expect(device.getText(t('drawings.file.notUploaded.title'))).toBeVisible();
  await capture('map-not-uploaded');

  await device.goOffline();
  await device.getButton(t('map.tab.plotUnplotted', { count: 1 })).click();
  await expect(device.getText(t('drawings.file.offline.title'))).toBeVisible();
  await capture('map-plot-offline');

  await device.getButton(t('action.back')).click();
  await api.deleteRecord('drawing', drawing.id);
  await seedDrawings(api, project.id);
  await api.deleteRecord('project', project.id);
  await device.goOnline();
  await new Canvas(page).getFrame();
  await capture('map-read-only');
});
