import type { AssayItem } from '@yttria/dosimetry';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useServices } from '../../services/services-context';
import type { Assays } from '../../store/cases/assay-schema';
import type { Case } from '../../store/cases/case-schema';
import {
  createAssayForm,
  getDefaultMeasuredAt,
  validateAssayForm,
  type AssayForm,
  type ValidatedAssayForm,
} from './assay-form';

export interface AssayEntry extends ValidatedAssayForm {
  item: AssayItem;
  form: AssayForm;
  updateForm: (changes: Partial<AssayForm>) => void;
}

interface AssayForms {
  entries: AssayEntry[];
  /** The valid, non-blank entries. */
  assays: Assays;
  invalidEntry: AssayEntry | undefined;
  hasUnsavedChanges: boolean;
}

/** One form for each vial or draw, starting from the saved readings. */
export function useAssayForms(savedCase: Case, items: readonly AssayItem[]): AssayForms {
  const { clock, locale } = useServices();
  const [defaultMeasuredAt] = useState(() => getDefaultMeasuredAt(savedCase, clock.getNow()));
  const [editedForms, setEditedForms] = useState<Record<string, AssayForm>>({});

  const entries = items.map((item): AssayEntry => {
    const form =
      editedForms[item.id] ??
      createAssayForm(savedCase.assays[item.id], defaultMeasuredAt, locale.decimalSeparator);
    return {
      item,
      form,
      ...validateAssayForm(form, locale.decimalSeparator),
      updateForm: (changes) => setEditedForms((forms) => ({ ...forms, [item.id]: { ...form, ...changes } })),
    };
  });
  const assays = Object.fromEntries(entries.flatMap(({ item, assay }) => (assay ? [[item.id, assay]] : [])));
  const invalidEntry = entries.find(({ readingError, residualError }) => readingError ?? residualError);

  return {
    entries,
    assays,
    invalidEntry,
    hasUnsavedChanges: invalidEntry !== undefined || !isEqual(assays, savedCase.assays),
  };
}
