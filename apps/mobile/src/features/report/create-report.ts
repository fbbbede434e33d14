import { getLocalDate } from '@yttria/dosimetry';
import escapeHtml from 'escape-html';
import memoize from 'lodash/memoize';
import type { Report, ReportOptions } from '../../services/services';
import type { Case } from '../../store/cases/case-schema';
import { createConstantsSection, createWarningsSection } from './note-sections';
import { createOrderSection } from './order-section';
import { createPlanSection } from './plan-section';
import { joinBlocks, type Block } from './report-blocks';
import { evaluateNumberedCase, type ReportContext } from './report-context';
import { createFooter, createHeader, createTotals } from './report-frame';
import { MOST_COMPACT_LAYOUT, PAGE_HEIGHT_PX, REPORT_LAYOUTS, type ReportLayout } from './report-layouts';
import { createStyles } from './report-styles';
import { createWorkingSection } from './working-section';

const SECTIONS = [
  createHeader,
  createTotals,
  createWarningsSection,
  createPlanSection,
  createOrderSection,
  createWorkingSection,
  createConstantsSection,
];

function createPage(context: ReportContext): Block {
  const main = joinBlocks(SECTIONS.map((createSection) => createSection(context)));
  const footer = createFooter(context);
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(context.savedCase.label)}</title>
<style>${createStyles(context.layout)}</style>
</head>
<body><main>${main.html}</main>${footer.html}</body>
</html>`;
  return { html, heightPx: main.heightPx + footer.heightPx + 2 * context.layout.marginPx };
}

function renderHtml(savedCase: Case, options: ReportOptions): string {
  const getResult = memoize((isDense: boolean) => evaluateNumberedCase(savedCase, isDense));
  const layOutPage = (layout: ReportLayout): Block =>
    createPage({ ...getResult(layout.isDense), ...options, savedCase, layout });

  for (const layout of REPORT_LAYOUTS) {
    const page = layOutPage(layout);
    if (page.heightPx <= PAGE_HEIGHT_PX) {
      return page.html;
    }
  }
  return layOutPage(MOST_COMPACT_LAYOUT).html;
}

/** Only the label's letters and digits, in any script, reach the file name. */
function createFileName({ label, treatmentAt }: Case): string {
  const words = label.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${['Yttria', ...words, getLocalDate(treatmentAt)].join('-')}.pdf`;
}

export function createReport(savedCase: Case, options: ReportOptions): Report {
  return { fileName: createFileName(savedCase), html: renderHtml(savedCase, options) };
}
