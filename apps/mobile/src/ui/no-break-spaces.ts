export const NO_BREAK_SPACE = '\u00a0';

const SPACE_BEFORE_UNIT = /(\d) (?=%|(?:GBq|MBq|mCi|Gy|mL|µL|kg|h|AM|PM)\b)/g;
const SPACE_AFTER_QUALIFIER = /\b(week|tumour|normal|lung) (?=\d)/g;
const DATE = /\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun) (\d+) (?=[A-Z])/g;

/** Stops a line from breaking inside "2.47 GBq", "week 1" or "Sun 17 Jan". */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_AFTER_QUALIFIER, `$1${NO_BREAK_SPACE}`)
    .replace(DATE, `$1${NO_BREAK_SPACE}$2${NO_BREAK_SPACE}`);
}
