import { createReport } from './features/report/create-report';
import { deviceServices } from './services/device-services';
import { NativeDateTimePicker } from './services/native-date-time-picker';
import { createNativePdfExporter } from './services/native-pdf-exporter';
import { nativeSharer } from './services/native-sharer';
import type { Services } from './services/services';

export const nativeServices: Services = {
  ...deviceServices,
  pdfExporter: createNativePdfExporter(createReport),
  sharer: nativeSharer,
  DateTimePicker: NativeDateTimePicker,
};
