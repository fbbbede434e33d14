import { formatSphereCount, MBQ_PER_MCI, PRODUCT_CONSTANTS } from '@yttria/dosimetry';
import escapeHtml from 'escape-html';
import { joinParts } from '../shared/format-labels';
import { createHeading, createParagraph, createParagraphs, joinBlocks, type Block } from './report-blocks';
import type { ReportContext } from './report-context';
import { getContentWidthPx } from './report-layouts';
import { WARNING_INSET_PX } from './report-styles';

/** The severity is spelled out so that it survives a black-and-white print. */
const SEVERITY_LABELS = { danger: 'Danger', warning: 'Warning' };

export function createWarningsSection({ warnings, layout }: ReportContext): Block {
  if (warnings.length === 0) {
    return joinBlocks([]);
  }
  const lines = warnings.map(
    ({ severity, title, detail }) =>
      `<b>${SEVERITY_LABELS[severity]}: ${escapeHtml(title)}</b> ${escapeHtml(detail)}`,
  );
  const widthPx = getContentWidthPx(layout) - 2 * WARNING_INSET_PX;
  const content = joinBlocks(createParagraphs(lines, layout, widthPx));
  return joinBlocks([
    createHeading('Warnings', layout),
    {
      html: `<div class="warnings">${content.html}</div>`,
      heightPx: content.heightPx + 2 * layout.cellPaddingPx + 4,
    },
  ]);
}

export function createConstantsSection({ savedCase, layout }: ReportContext): Block {
  const constants = PRODUCT_CONSTANTS[savedCase.product];
  const text = joinParts([
    `Dose constant ${constants.doseConstantGyKgPerGBq} Gy·kg/GBq`,
    `tissue density ${constants.tissueDensity} g/mL`,
    `half-life ${constants.halfLifeH} h`,
    `1 mCi = ${MBQ_PER_MCI} MBq`,
    constants.product === 'resin' &&
      `vial ${constants.resinVialGBq} GBq in ${constants.resinVialMl} mL, ${formatSphereCount(constants.spheresPerVial)} spheres`,
  ]);
  return joinBlocks([createHeading('Constants', layout), createParagraph(text, layout)]);
}
