import type { Locator } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Judgement } from '@/domain/entities';

import type { Device } from './Device';
import { getChoice, getTextField } from './survey';

/** Fills the open part's survey and saves it. */
export async function savePartSurvey(
  device: Device,
  t: TFunction,
  finding: { judgement: Judgement; sampleId: string },
): Promise<void> {
  await getChoice(device, t(`judgement.${finding.judgement}`)).click();
  await getChoice(device, t('evidence.documents')).click();
  await getTextField(device, t('partField.sampleId')).fill(finding.sampleId);
  await device.getButton(t('action.save')).click();
}

export function getSyncBar({ page }: Device, t: TFunction, pendingCount: number): Locator {
  return page.getByRole('button', { name: `, ${t('syncBar.pending', { count: pendingCount })}` });
}
