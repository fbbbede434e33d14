import { screen } from 'expo-router/testing-library';
import { SAMPLE_CASES } from '../../../dev/sample-cases';
import { advanceTime, getControl, pressButton, renderApp } from '../../../test/render-app';

const openSummary = () => renderApp({ path: '/case/sample-glass', cases: [SAMPLE_CASES.glass] });

it('shows progress while the PDF renders', async () => {
  const { pdfExporter } = await openSummary();
  pdfExporter.export.mockReturnValue(new Promise(() => {}));

  await pressButton('Export PDF');

  expect(getControl('button', 'Creating PDF…')).toBeBusy();
});

it('says "Not shared" on cancel', async () => {
  const { sharer } = await openSummary();
  sharer.share.mockResolvedValue('cancelled');

  await pressButton('Export PDF');

  expect(screen.getByText('Not shared')).toBeVisible();
});

it('reports a failed render', async () => {
  const { pdfExporter } = await openSummary();
  pdfExporter.export.mockRejectedValue(new Error('print failed'));

  await pressButton('Export PDF');

  expect(screen.getByText(/^Could not create the PDF/)).toBeVisible();
});

it('opens one share sheet for two presses', async () => {
  const { sharer } = await openSummary();

  await pressButton('Export PDF');
  await pressButton('Export PDF');

  expect(sharer.share).toHaveBeenCalledTimes(1);
});

it('can export again while an earlier share stays pending', async () => {
  const { sharer } = await openSummary();
  sharer.share.mockReturnValue(new Promise(() => {}));

  await pressButton('Export PDF');
  await advanceTime(1000);
  await pressButton('Export PDF');

  expect(sharer.share).toHaveBeenCalledTimes(2);
});
