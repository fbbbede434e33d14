import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { createReport } from '../src/features/report/create-report';
import { NOW } from './case-builders';
import { createFakeStorage } from './fake-storage';

/** Typing a wall clock into it stands for picking that value. */
function FakeDateTimePicker({ localDateTime, onClose }) {
  return <TextInput aria-label="System picker" value={localDateTime} onChangeText={onClose} />;
}

function createFakePdfExporter() {
  const reportsByUri = new Map();
  return {
    reportsByUri,
    export: jest.fn(async (savedCase, options) => {
      const { fileName, html } = createReport(savedCase, options);
      const uri = `file:///cache/${fileName}`;
      reportsByUri.set(uri, html);
      return uri;
    }),
    deleteExports: async () => reportsByUri.clear(),
  };
}

export function createFakeServices({
  storage = createFakeStorage(),
  timeZone = 'America/Chicago',
  decimalSeparator = '.',
  use24h = true,
  now = NOW,
} = {}) {
  return {
    storage,
    pdfExporter: createFakePdfExporter(),
    sharer: { share: jest.fn(async () => 'shared') },
    DateTimePicker: FakeDateTimePicker,
    clock: { getNow: () => now, getTimeZone: () => timeZone },
    locale: { decimalSeparator, use24h },
    createId: randomUUID,
  };
}
