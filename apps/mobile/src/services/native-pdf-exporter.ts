import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Case } from '../store/cases/case-schema';
import type { PdfExporter, Report, ReportOptions } from './services';

/** A4 in points; expo-print defaults to US Letter. `textZoom` stops Android applying the system font size. */
const PRINT_OPTIONS = { width: 595, height: 842, textZoom: 100 };
const REPORT_DIRECTORY_NAME = 'reports';
/** Where expo-print writes. A file stays there if the app is closed before it is moved. */
const PRINT_DIRECTORY_NAME = 'Print';

export function createNativePdfExporter(
  createReport: (savedCase: Case, options: ReportOptions) => Report,
): PdfExporter {
  return {
    async export(savedCase, options) {
      const { html, fileName } = createReport(savedCase, options);
      const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });

      const reportDirectory = new Directory(Paths.cache, REPORT_DIRECTORY_NAME);
      reportDirectory.create({ idempotent: true });
      const reportFile = new File(reportDirectory, fileName);
      await new File(uri).move(reportFile, { overwrite: true });
      return reportFile.uri;
    },

    async deleteExports() {
      [REPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]
        .map((name) => new Directory(Paths.cache, name))
        .filter((directory) => directory.exists)
        .forEach((directory) => directory.delete());
    },
  };
}
