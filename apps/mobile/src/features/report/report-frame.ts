import {
  convertToZonedDateTime,
  formatActivity,
  formatDateTime,
  formatTimeZone,
  formatValue,
} from '@yttria/dosimetry';
import escapeHtml from 'escape-html';
import { createLogoSvg } from '../../ui/logo-geometry';
import { PALETTES } from '../../ui/tokens';
import { APP_VERSION } from '../shared/app-info';
import { formatZonedDateTime, PRODUCT_LABELS } from '../shared/format-labels';
import { estimateLineCount } from './estimate-text';
import { createParagraph, type Block } from './report-blocks';
import type { ReportContext } from './report-context';
import { getContentWidthPx } from './report-layouts';
import { COLUMN_GAP_PX, TOTAL_SCALE } from './report-styles';

const BRAND_WIDTH_EM = 8;

export function createHeader({ savedCase, use24h, layout }: ReportContext): Block {
  const { label, product, treatmentAt, timeZone } = savedCase;
  const widthPx = getContentWidthPx(layout) - BRAND_WIDTH_EM * layout.fontPx;
  const title = escapeHtml(label);
  const titleLineCount = estimateLineCount(`<b>${title}</b>`, widthPx / (layout.fontPx * layout.titleScale));
  const treatment = formatZonedDateTime(treatmentAt, timeZone, use24h);
  const subtitle = createParagraph(
    escapeHtml(`${PRODUCT_LABELS[product]} microspheres · treatment ${treatment}`),
    layout,
    widthPx,
  );
  return {
    html: `<header><div><h1>${title}</h1>${subtitle.html}</div><b class="brand">${createLogoSvg(PALETTES.light.primary)}Yttria</b></header>`,
    heightPx:
      titleLineCount * layout.linePx * layout.titleScale + subtitle.heightPx + 2 * layout.cellPaddingPx + 2,
  };
}

function renderActivity(activityGBq: number): string {
  return `<b>${formatActivity(activityGBq)}</b> ${formatActivity(activityGBq, 'mCi')}`;
}

export function createTotals({ plan, order, layout }: ReportContext): Block {
  const lungDoses = (order ? [plan, order] : [plan]).map(({ lungDoseGy }) => formatValue(lungDoseGy, 'Gy'));
  const totals = [
    { label: 'Required activity', value: renderActivity(plan.totalActivityGBq) },
    {
      label: order?.product === 'resin' ? 'Draws give' : 'Vials give',
      value: order ? renderActivity(order.totalActivityGBq) : '<b>No order</b>',
    },
    {
      label: order ? 'Lung dose, planned / vials' : 'Lung dose, planned',
      value: `<b>${lungDoses.join(' / ')} Gy</b>`,
    },
  ];
  const valueWidthPx = getContentWidthPx(layout) / totals.length - COLUMN_GAP_PX - 2 * layout.fontPx;
  const valueLineCount = Math.max(
    ...totals.map(({ value }) => estimateLineCount(value, valueWidthPx / (layout.fontPx * TOTAL_SCALE))),
  );
  return {
    html: `<div class="columns">${totals.map(({ label, value }) => `<div class="total"><p>${label}</p><p>${value}</p></div>`).join('')}</div>`,
    heightPx:
      layout.gapPx + layout.linePx * (1 + valueLineCount * TOTAL_SCALE) + 4 * layout.cellPaddingPx + 3,
  };
}

export function createFooter({ savedCase: { timeZone }, exportedAt, use24h, layout }: ReportContext): Block {
  const exported = `${formatDateTime(convertToZonedDateTime(exportedAt, timeZone), use24h)} ${formatTimeZone(timeZone)}`;
  const disclaimer = createParagraph(
    '<b>Not a medical device.</b> For education and verification only. Check every result independently against product labeling and ' +
      `institutional protocol. No affiliation with either manufacturer. Yttria ${APP_VERSION}, exported ${escapeHtml(exported)}.`,
    layout,
  );
  return {
    html: `<footer><div class="columns"><p class="signature">Prepared by, date</p><p class="signature">Checked by, date</p></div>${disclaimer.html}</footer>`,
    heightPx: 3 * layout.linePx + 1 + layout.gapPx + disclaimer.heightPx,
  };
}
