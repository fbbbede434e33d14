import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { createNativePdfExporter } from './native-pdf-exporter';

// expo-file-system runs on its own in-memory mock of the native module.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const exporter = createNativePdfExporter(({ label }) => ({ fileName: 'Yttria-Case.pdf', html: label }));
const getPrintedFile = () => new File(Paths.cache, 'Print', 'random.pdf');

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const printedFile = getPrintedFile();
    printedFile.create({ intermediates: true });
    printedFile.write(html);
    return { uri: printedFile.uri };
  });
});

it('prints on A4 at a fixed text size', async () => {
  await exporter.export({ label: 'first' });

  expect(printToFileAsync).toHaveBeenCalledWith({ html: 'first', width: 595, height: 842, textZoom: 100 });
});

it('moves the file into the cache under the report’s name', async () => {
  const uri = await exporter.export({ label: 'first' });

  expect(uri).toMatch(/cache\/reports\/Yttria-Case\.pdf$/);
  expect([new File(uri).exists, getPrintedFile().exists]).toEqual([true, false]);
});

it('replaces an earlier export of the same case', async () => {
  await exporter.export({ label: 'first' });

  const uri = await exporter.export({ label: 'second' });

  await expect(new File(uri).text()).resolves.toBe('second');
});

it('deletes every export', async () => {
  const uri = await exporter.export({ label: 'first' });

  await exporter.deleteExports();

  expect(new File(uri).exists).toBe(false);
});
