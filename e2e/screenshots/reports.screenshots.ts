import { LOW_STORAGE_BYTES } from '@/domain/limits';

import { buildCompleteForm } from '../../test/reports/governmentFields';
import { seedProject } from '../../test/seedProject';
import { expect, test } from '../support/test';

test('reports', async ({ device, demo, capture, page, t }) => {
  const openReport = (kind: 'prelim' | 'analysisRequest') =>
    page
      .getByRole('button', { name: t(`reports.kind.${kind}`) })
      .first()
      .click();
  await device.signIn(demo.surveyor);
  await device.openProject(demo.project.name, t('projectTab.Reports'));
  await capture('reports-tab');

  await device.getButton(t('action.show')).click();
  await capture('reports-open-parts');
  await device.getButton(t('action.close')).click();
  await openReport('analysisRequest');
  await capture('reports-request-options');
  await device.getButton(t('action.close')).click();

  await device.goOffline();
  await expect(device.getText(t('exchange.offlineNotice'))).toBeVisible();
  await capture('reports-offline');
  await openReport('prelim');
  await capture('reports-options-offline');
  await device.getButton(t('reports.options.create')).click();
  await expect(device.getText(t('reports.result.title'))).toBeVisible();
  await capture('reports-ready-with-gaps');
  await device.getButton(t('action.close')).click();

  await device.goOnline();
  await expect(device.getText(t('exchange.offlineNotice'))).toBeHidden();
  await openReport('prelim');
  await capture('reports-options');
  await device.getButton(t('reports.options.create')).click();
  await capture('reports-progress');
  await expect(device.getText(t('reports.result.title'))).toBeVisible({ timeout: 60_000 });
  await capture('reports-ready');
  await device.getButton(t('reports.result.send')).click();
  await capture('reports-send');
  await device.getButton(t('exchange.confirmAction')).click();
  await expect(device.getText(t('exchange.version', { version: 1 }))).toHaveCount(2);
  await capture('reports-sent');
});

test('report with low storage', async ({ device, demo, capture, page, t }) => {
  await device.signIn(demo.surveyor);
  await device.setFreeBytes(LOW_STORAGE_BYTES / 2);
  await device.openProject(demo.project.name, t('projectTab.Reports'));
  await page.getByRole('button', { name: t('reports.kind.prelim') }).click();
  await device.getButton(t('reports.options.create')).click();
  await expect(device.getText(t('reports.options.lowStorageTitle'))).toBeVisible();
  await capture('reports-low-storage');
});

test('reports of a partner', async ({ device, demo, capture, page, t }) => {
  await device.signIn(demo.partner);
  await device.openProject(demo.project.name, t('projectTab.Reports'));
  await capture('reports-partner');
  await page.getByRole('button', { name: 'Sampling log.csv' }).click();
  await expect(device.getButton(t('action.open'))).toBeVisible();
  await capture('reports-downloaded');
});

test('reports and government form of an empty project', async ({
  device,
  company,
  capture,
  page,
  t,
}) => {
  const { project } = await seedProject(company.admin.api);
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Reports'));
  await capture('reports-empty');
  await page.getByRole('button', { name: t('reports.kind.prelim') }).click();
  await capture('reports-no-parts');
  await device.getButton(t('action.close')).click();

  await device.openTab(t('projectTab.Government'));
  await capture('government-new');
  await device.getButton(t('government.export')).click();
  await capture('government-blocked');
});

test('government', async ({ device, demo, capture, page, t }) => {
  const projectId = demo.project.id;
  const form = buildCompleteForm({
    projectId,
    contractorCorpNo: '123456789012',
    surveyorQualNo: '',
  });
  await demo.admin.api.createRecord('govReport', form, projectId);
  const getField = (label: string) => page.getByLabel(label, { exact: true });
  await device.signIn(demo.surveyor);
  await device.openProject(demo.project.name, t('projectTab.Government'));
  await capture('government-issues');

  await page.getByRole('button', { name: t('government.field.contractorCorpNo') }).click();
  await capture('government-field-error');
  await getField(t('government.field.contractorCorpNo')).fill('1234567890123');
  await capture('government-check-digit');
  await getField(t('government.field.surveyorQualNo')).fill('A-100');
  await device.getText(t('material.slateBoard')).scrollIntoViewIfNeeded();
  await capture('government-categories');
  await device.getText(t('government.readyTitle')).scrollIntoViewIfNeeded();
  await capture('government-ready');
  await device.getButton(t('government.export')).click();
  await capture('government-incomplete-survey');
});
