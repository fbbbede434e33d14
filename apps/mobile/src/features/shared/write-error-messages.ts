import type { SaveResult } from '../../store/cases/case-thunks';

export const SAVE_ERROR_MESSAGES: Record<Exclude<SaveResult, 'written'>, string> = {
  failed: 'Not saved: the phone could not write to storage. Your entries are still here; try again.',
  blocked:
    'Not saved: your stored cases could not be read, and saving now would overwrite them. Tap Retry in the notice.',
  tooLarge: 'Not saved: case storage is full. Export and delete some older cases, then save again.',
  invalid: 'Not saved: a value cannot be stored. Check the label, names and dates.',
};
