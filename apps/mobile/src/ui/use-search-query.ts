import { useState } from 'react';
import { useDebounce } from 'use-debounce';

/** Long enough to skip the intermediate lists of fast typing, and too short to read as a wait. */
const DEBOUNCE_MS = 50;

interface SearchQuery {
  text: string;
  setText: (text: string) => void;
  /** `text` once typing pauses. FlashList throws if its data changes in a deferred render, so this debounces. */
  query: string;
}

export function useSearchQuery(): SearchQuery {
  const [text, setText] = useState('');
  const [query] = useDebounce(text, DEBOUNCE_MS);
  return { text, setText, query };
}
