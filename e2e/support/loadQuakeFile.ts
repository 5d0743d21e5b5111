import type { FileChooser, Page } from '@playwright/test';

type InputFile = Parameters<FileChooser['setFiles']>[0];

/** Chooses `file` under Load from file. Data Source must be open, with paid features unlocked. */
export async function pickQuakeFile(page: Page, file: InputFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Load from file/ }).click();
  await (await fileChooser).setFiles(file);
}

/** Makes `file` the active source, which later page loads restore. */
export async function loadQuakeFile(page: Page, file: InputFile) {
  await page.goto('/source');
  await pickQuakeFile(page, file);
  await page.getByRole('button', { name: 'View earthquakes' }).click({ timeout: 90_000 });
}
