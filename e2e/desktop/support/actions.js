export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function selectOption(page, label, optionName) {
  await clickButton(page, new RegExp(`^${label}: `));
  await page.getByRole('radio', { name: optionName }).click();
}

/** `value` is YYYY-MM-DD or HH:mm. */
export async function pickDateTime(page, label, value) {
  await clickButton(page, new RegExp(`^${label}: `));
  await page.getByLabel(label, { exact: true }).fill(value);
  await clickButton(page, 'Done');
}

/** Rejects unless `text` becomes visible. */
export function assertTextVisible(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
