import { createReport } from '../src/features/report/create-report';
import { deviceServices } from '../src/services/device-services';
import type { Services } from '../src/services/services';
import { BrowserDateTimePicker } from './browser-date-time-picker';

const PRINT_FRAME_ID = 'report-frame';

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** The preview "exports" the real report HTML and "shares" it through the browser's print dialog. */
export const browserServices: Services = {
  ...deviceServices,
  DateTimePicker: BrowserDateTimePicker,
  pdfExporter: {
    export: async (savedCase, options) =>
      URL.createObjectURL(new Blob([createReport(savedCase, options).html], { type: 'text/html' })),
    deleteExports: async () => removePrintFrame(),
  },
  sharer: {
    async share(uri) {
      removePrintFrame();
      const frame = Object.assign(document.createElement('iframe'), {
        id: PRINT_FRAME_ID,
        src: uri,
        hidden: true,
      });
      frame.addEventListener('load', () => {
        URL.revokeObjectURL(uri);
        frame.contentWindow?.print();
      });
      document.body.append(frame);
      return 'shared';
    },
  },
};
