import { z } from 'zod';
import type { CasesState } from '../cases/cases-slice';
import { isOrderConsistent, parseCase } from '../cases/parse-case';
import { draftSchema } from '../draft/draft-schema';
import { createDefaultPrefs, prefsSchema } from '../prefs/prefs-schema';
import type { EditorState, StoredState } from '../root-state';

// The format is described in docs/storage-format.md.

export const FORMAT_VERSION = 1;
export const KEY_PREFIX = 'yttria:';

/** Converts between a part of the state and the JSON document stored under `key`. */
export interface StorageFormat<State> {
  key: string;
  encode: (state: State) => object;
  /** Throws if the document is corrupt. Returns null if it holds nothing to restore. */
  decode: (document: unknown) => State | null;
}

const rootDocumentSchema = z.object({
  cases: z.array(z.unknown()),
  prefs: prefsSchema.catch(createDefaultPrefs(true)),
});

function partitionCaseRecords(records: unknown[]): CasesState {
  const cases: CasesState = { items: [], invalidRecords: [] };
  const ids = new Set<string>();
  for (const record of records) {
    const savedCase = parseCase(record);
    if (savedCase && !ids.has(savedCase.id)) {
      ids.add(savedCase.id);
      cases.items.push(savedCase);
    } else {
      cases.invalidRecords.push(record);
    }
  }
  return cases;
}

export const ROOT_FORMAT: StorageFormat<StoredState> = {
  key: `${KEY_PREFIX}root`,
  encode: ({ cases, prefs }) => ({ cases: [...cases.items, ...cases.invalidRecords], prefs }),
  decode(document) {
    const { cases, prefs } = rootDocumentSchema.parse(document);
    return { cases: partitionCaseRecords(cases), prefs };
  },
};

const draftDocumentSchema = z.object({ draft: draftSchema.refine(isOrderConsistent).nullable() });

export const DRAFT_FORMAT: StorageFormat<EditorState> = {
  key: `${KEY_PREFIX}draft`,
  // A pristine draft is not stored: its treatment date and zone must follow the day of the next launch.
  encode: ({ draft }) => ({ draft: draft.isPristine ? null : draft }),
  decode(document) {
    const { draft } = draftDocumentSchema.parse(document);
    return draft && { draft };
  },
};
