import { useEffect, useState } from 'react';

/** Lets the typed letter paint before the list renders, and is too short to read as a wait. */
const DEBOUNCE_MS = 50;

interface SearchQuery {
  text: string;
  setText: (text: string) => void;
  /** `text` once typing pauses. FlashList throws if its data changes in a deferred render, so this debounces. */
  query: string;
}

export function useSearchQuery(): SearchQuery {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, query };
}
