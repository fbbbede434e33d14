import { extractText, getDocumentProxy } from 'unpdf';

export function removeWhitespace(text) {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/** Prints the page on A4 as the app does, and reads the PDF back. */
export async function printPage(page, path) {
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ format: 'A4', path })));
  const { totalPages, text } = await extractText(pdf, { mergePages: true });
  return { pageCount: totalPages, text: text.replace(/\s+/g, ' ') };
}

/** Presses Export PDF in the summary and prints the HTML that the app hands to its sharer. */
export async function exportReport(app) {
  await app.pressButton('Export PDF');
  const frame = app.page.frameLocator('#report-frame');
  await frame.locator('footer').waitFor({ state: 'attached' });
  const reportPage = await app.page.context().newPage();
  await reportPage.setContent(`<!DOCTYPE html>${await frame.locator('html').innerHTML()}`);
  return printPage(reportPage);
}
