import type { DecimalSeparator } from '@yttria/dosimetry';
import type { ComponentType } from 'react';
import type { Case } from '../store/cases/case-schema';

interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface ReportOptions {
  use24h: boolean;
  exportedAt: string;
}

export interface Report {
  fileName: string;
  html: string;
}

export interface PdfExporter {
  /** Resolves to the URI of the rendered file. */
  export: (savedCase: Case, options: ReportOptions) => Promise<string>;
  deleteExports: () => Promise<void>;
}

export interface Sharer {
  /** On iOS the promise can stay pending, so no control may wait on it. */
  share: (uri: string) => Promise<'shared' | 'cancelled'>;
}

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  /** A wall clock, `YYYY-MM-DDTHH:mm`. The part that `mode` does not cover is returned unchanged. */
  localDateTime: string;
  timeZone: string;
  use24h: boolean;
  /** Receives null when the user cancels. */
  onClose: (localDateTime: string | null) => void;
}

export interface Services {
  storage: KeyValueStorage;
  pdfExporter: PdfExporter;
  sharer: Sharer;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  clock: {
    /** The current instant as a UTC ISO string. */
    getNow: () => string;
    getTimeZone: () => string;
  };
  locale: { decimalSeparator: DecimalSeparator; use24h: boolean };
  createId: () => string;
}
