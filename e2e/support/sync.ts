import type { Locator } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Judgement } from '@/domain/entities';

import type { Device } from './Device';

/** Fills the open part's survey and saves it. */
export async function savePartSurvey(
  device: Device,
  t: TFunction,
  finding: { judgement: Judgement; sampleId: string },
): Promise<void> {
  const { page } = device;
  await page.getByRole('radio', { name: t(`judgement.${finding.judgement}`), exact: true }).click();
  await page.getByRole('radio', { name: t('evidence.documents'), exact: true }).click();
  await page.getByRole('textbox', { name: t('partField.sampleId') }).fill(finding.sampleId);
  await device.getButton(t('action.save')).click();
}

export function getSyncBar({ page }: Device, t: TFunction, pendingCount: number): Locator {
  return page.getByRole('button', { name: `, ${t('syncBar.pending', { count: pendingCount })}` });
}
