import unescape from 'lodash/unescape';

// Android prints without running scripts, so the page cannot measure itself. These estimates use the
// advance widths of Helvetica, rounded up; Arial has the same widths and Roboto is no wider overall.

const CHARACTER_CLASSES: [characters: string, widthEm: number][] = [
  [" .,:;/!'|iljtfI", 0.28],
  ['()-·r', 0.34],
  ['cksvxyzJ', 0.52],
  ['0123456789abdeghnopquL#µ', 0.57],
  ['=+−×FTZ', 0.61],
  ['ABCDEHKNPRSUVXY&', 0.73],
  ['GOQMmw', 0.88],
  ['W%@—', 1.02],
];
const WIDTHS_EM = new Map(
  CHARACTER_CLASSES.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm]),
  ),
);
/** Covers CJK characters and emoji. */
const DEFAULT_WIDTH_EM = 1.3;
const BOLD_FACTOR = 1.1;

function extractText(html: string): string {
  return unescape(html.replace(/<[^>]+>/g, ''));
}

function measureTextEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += WIDTHS_EM.get(character) ?? DEFAULT_WIDTH_EM;
  }
  return widthEm;
}

function measureBoldExcessEm(html: string): number {
  return measureTextEm(extractText(html.match(/<b>.*?<\/b>/g)?.join('') ?? '')) * (BOLD_FACTOR - 1);
}

/** The width of `html` on one line. */
export function estimateWidthEm(html: string): number {
  return measureTextEm(extractText(html)) + measureBoldExcessEm(html);
}

/** The number of lines that `html` takes when it wraps at spaces. */
export function estimateLineCount(html: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedEm = measureBoldExcessEm(html);
  for (const [index, word] of extractText(html).split(' ').entries()) {
    const wordEm = measureTextEm(word);
    if (index > 0 && usedEm + wordEm > lineWidthEm) {
      lineCount += 1;
      usedEm = 0;
    }
    // A word wider than the line breaks anywhere.
    lineCount += Math.floor((usedEm + wordEm) / lineWidthEm);
    usedEm = ((usedEm + wordEm) % lineWidthEm) + measureTextEm(' ');
  }
  return lineCount;
}
