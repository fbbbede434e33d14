export interface TextSegment {
  text: string;
  isSubscript: boolean;
}

/** Splits formula text in which `M_T` means M with the subscript T. Not for text that a user typed. */
export function splitSubscripts(formulaText: string): TextSegment[] {
  return formulaText
    .split(/_([A-Za-z0-9]+)/)
    .map((text, index) => ({ text, isSubscript: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
