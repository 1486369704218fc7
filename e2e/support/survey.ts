import type { Locator } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Device } from './Device';

/** Finds a part's row, whose accessible name continues with the part's finding. */
export function getPartRow(
  { page }: Device,
  t: TFunction,
  partNumber: number,
  role: 'button' | 'checkbox' = 'button',
): Locator {
  return page.getByRole(role, { name: `${t('survey.partNumber', { partNumber })},` });
}

export function getChoice({ page }: Device, label: string): Locator {
  return page.getByRole('radio', { name: label, exact: true });
}

export function getTextField({ page }: Device, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Opens the Samples view from the Survey tab. */
export async function openSamples({ page }: Device, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: `${t('samples.title')},` }).click();
}
