import { expect } from '@playwright/test';

import type { Device } from './Device';

const CODE_PATTERN = /(?:[0-9A-Z]{4}-){4}[0-9A-Z]{4}/;

/** Waits for the latest e-mail to `recipient` in a mail log, and returns its link and code. */
export async function readMailedCode(
  readLog: () => string,
  recipient: string,
): Promise<{ link: string; code: string }> {
  const findLink = () =>
    readLog()
      .split(`To: ${recipient}`)
      .slice(1)
      .at(-1)
      ?.match(/http\S+#\S+/)?.[0] ?? '';
  await expect.poll(findLink, { timeout: 60_000 }).toMatch(CODE_PATTERN);
  const link = findLink();
  return { link, code: new URL(link).hash.slice(1) };
}

/** Presses the list row or menu entry that contains `text`. */
export async function pressRow({ page }: Device, text: string): Promise<void> {
  await page
    .getByRole('button')
    .filter({ has: page.getByText(text, { exact: true }) })
    .last()
    .click();
}

export async function fillField({ page }: Device, label: string, value: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}
