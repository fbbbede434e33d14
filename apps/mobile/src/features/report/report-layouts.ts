/** The smaller of the two pages in CSS px: iOS lays A4 out at about 744 × 1052, Android at 794 × 1123. */
const PAGE_WIDTH_PX = 744;
export const PAGE_HEIGHT_PX = 1036;

export interface ReportLayout {
  /** At least 9.34 px, which is 7 pt. */
  fontPx: number;
  linePx: number;
  marginPx: number;
  /** Above each heading. */
  gapPx: number;
  /** Above and below the text of a table row. */
  cellPaddingPx: number;
  cellGapEm: number;
  titleScale: number;
  /** Columns of one step a line; 0 runs the steps of a group on as a paragraph. */
  workingColumnCount: 0 | 1 | 2;
  /** Names each territory once, in the plan table, and refers to it elsewhere by number. */
  isDense: boolean;
  /** Without them, the working gives each calibration's decay factor and the rule that applies it. */
  hasVialSteps: boolean;
  hasReadings: boolean;
  /** Sets the warnings, and the working, as one paragraph each. */
  isRunOn: boolean;
}

const SPACIOUS: ReportLayout = {
  fontPx: 12,
  linePx: 17,
  marginPx: 42,
  gapPx: 14,
  cellPaddingPx: 4,
  cellGapEm: 1.5,
  titleScale: 1.8,
  workingColumnCount: 1,
  isDense: false,
  hasVialSteps: true,
  hasReadings: true,
  isRunOn: false,
};
const MEDIUM: ReportLayout = {
  ...SPACIOUS,
  fontPx: 10.5,
  linePx: 14,
  marginPx: 34,
  gapPx: 9,
  cellPaddingPx: 2,
  workingColumnCount: 2,
};
const DENSE: ReportLayout = {
  ...SPACIOUS,
  fontPx: 9.4,
  linePx: 10.8,
  marginPx: 22,
  gapPx: 3,
  cellPaddingPx: 0,
  cellGapEm: 0.8,
  titleScale: 1.4,
  workingColumnCount: 0,
  isDense: true,
};

const RELAXED_SPACING = { linePx: 12, gapPx: 6, cellPaddingPx: 1 };
const CONDENSED: ReportLayout = { ...DENSE, hasVialSteps: false };

/** From the most readable to the most compact. A report takes the first that fits one page. */
export const REPORT_LAYOUTS: readonly ReportLayout[] = [
  SPACIOUS,
  { ...SPACIOUS, fontPx: 11.5, linePx: 16, marginPx: 38, workingColumnCount: 2 },
  MEDIUM,
  { ...MEDIUM, workingColumnCount: 0, isDense: true },
  { ...DENSE, ...RELAXED_SPACING },
  DENSE,
  { ...CONDENSED, ...RELAXED_SPACING },
  CONDENSED,
  { ...CONDENSED, isRunOn: true },
  { ...CONDENSED, hasReadings: false },
];

export const MOST_COMPACT_LAYOUT: ReportLayout = {
  ...CONDENSED,
  linePx: 10.3,
  hasReadings: false,
  isRunOn: true,
};

export function getContentWidthPx(layout: ReportLayout): number {
  return PAGE_WIDTH_PX - 2 * layout.marginPx;
}
