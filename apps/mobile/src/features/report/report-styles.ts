import { PALETTES } from '../../ui/tokens';
import { PAGE_HEIGHT_PX, type ReportLayout } from './report-layouts';

export const TOTAL_SCALE = 1.4;
export const COLUMN_GAP_PX = 14;
/** The border and padding on each side of the warnings box. */
export const WARNING_INSET_PX = 6;

const colors = PALETTES.light;

/** System fonts only: neither platform waits for a web font before it prints. */
export function createStyles(layout: ReportLayout): string {
  const { fontPx, linePx, marginPx, gapPx, cellPaddingPx, cellGapEm, titleScale } = layout;
  return `
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    html { -webkit-text-size-adjust: none; }
    body {
      display: flex; flex-direction: column; justify-content: space-between;
      min-height: ${PAGE_HEIGHT_PX}px; padding: ${marginPx}px;
      font: ${fontPx}px/${linePx}px Helvetica, Arial, sans-serif;
      color: ${colors.foreground}; overflow-wrap: anywhere;
    }
    header {
      display: flex; align-items: center; justify-content: space-between; gap: 1em;
      padding-bottom: ${cellPaddingPx * 2}px; border-bottom: 2px solid ${colors.primary};
    }
    h1 { font-size: ${titleScale}em; line-height: ${linePx * titleScale}px; }
    h2 { padding: ${gapPx}px 0 ${cellPaddingPx}px; font-size: 1em; text-transform: uppercase; color: ${colors.primary}; }
    sub { font-size: 9.4px; line-height: 0; vertical-align: -0.2em; }
    table { width: 100%; border-spacing: 0; }
    th, td {
      padding: ${cellPaddingPx}px 0 ${cellPaddingPx}px ${cellGapEm}em; border-bottom: 1px solid ${colors.border};
      text-align: left; vertical-align: top; white-space: nowrap;
    }
    th { font-weight: normal; color: ${colors['foreground-muted']}; }
    th:first-child, td:first-child { padding-left: 0; }
    .number { text-align: right; }
    .fill { width: 100%; white-space: normal; }
    .brand { display: flex; flex: none; align-items: center; gap: 0.25em; font-size: 1.7em; color: ${colors.primary}; }
    .brand svg { width: 1.1em; height: 1.1em; }
    .columns { display: flex; gap: ${COLUMN_GAP_PX}px; }
    .columns > * { flex: 1; min-width: 0; }
    .group { padding-bottom: ${cellPaddingPx * 2}px; }
    .total {
      margin-top: ${gapPx}px; padding: ${cellPaddingPx * 2}px 0.8em;
      border: 1px solid ${colors.primary}; border-radius: 0.6em;
    }
    .total b { font-size: ${TOTAL_SCALE}em; line-height: ${linePx * TOTAL_SCALE}px; }
    .warnings { padding: ${cellPaddingPx}px ${WARNING_INSET_PX - 2}px; border: 2px solid ${colors.danger}; border-radius: 0.4em; }
    .warnings b { color: ${colors.danger}; }
    .signature { margin: ${linePx * 2}px 0 ${gapPx}px; border-top: 1px solid ${colors.foreground}; }
    footer { color: ${colors['foreground-muted']}; }
  `;
}
