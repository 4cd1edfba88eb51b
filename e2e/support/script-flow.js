import { expect } from '@playwright/test';

/** Presses "Preview script" on Options, and waits for the script. */
export async function previewScript(app) {
  await app.pressButton(app.t('create:script.preview'));
  await expect(app.getText(app.t('create:script.hint'))).toBeVisible();
}

/** Replaces the text of the first field whose label starts with `label`. */
export async function editScriptText(app, label, text) {
  await app.pressItem(new RegExp(`^${label}`));
  await app.page.getByRole('textbox', { name: label }).fill(text);
}
