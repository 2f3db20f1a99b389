/** Opens the Export screen of the event titled `title` from the events list. */
export async function openExportScreen(page, title, t) {
  await page.getByRole('button').filter({hasText: title}).first().click();
  await page.getByRole('button', {name: t('export:title')}).click();
  await page.getByRole('radiogroup', {name: t('export:document')}).waitFor();
}

export function chooseDocument(page, type, t) {
  return page.getByRole('radio', {name: t(`documents:names.${type}`)}).click();
}

/** Presses Preview PDF and returns the `{html, fileName}` that was converted. */
export async function previewPdf(page, t) {
  await page.getByRole('button', {name: t('export:previewPdf')}).click();
  await page.getByRole('button', {name: t('export:preview.share')}).waitFor();
  return page.evaluate(() => window.podeIrPreview.createdPdfs.at(-1));
}
