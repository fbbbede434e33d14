import {
  formatCalibrationWeek,
  formatDate,
  formatDeviation,
  formatMicrolitres,
  formatQuantity,
  formatSphereCount,
  formatValue,
  listAssayItems,
  type DecayedGlassVial,
  type Delivery,
  type GlassOrderResult,
  type OrderResult,
  type ResinOrderResult,
  type TreatmentCheck,
} from '@yttria/dosimetry';
import escapeHtml from 'escape-html';
import uniq from 'lodash/uniq';
import {
  formatCalibrationClocks,
  formatCheckTotal,
  formatCount,
  formatElapsedHours,
  listAssayLines,
} from '../shared/format-labels';
import { ACTIVITY_COLUMNS, NOT_APPLICABLE, renderDose } from './plan-section';
import {
  createHeading,
  createParagraph,
  createTable,
  joinBlocks,
  type Block,
  type Column,
} from './report-blocks';
import type { ReportContext } from './report-context';

const DOSE_COLUMN: Column<Delivery> = { header: 'Dose Gy', renderCell: ({ doses }) => renderDose(doses[0]) };

function listCheckColumns({ check, layout }: ReportContext): Column<Delivery>[] {
  const createColumn = (
    header: string,
    renderDelivered: (delivered: Delivery) => string,
  ): Column<Delivery> => ({
    header,
    renderCell({ territoryId }) {
      const delivered = check?.deliveries.find((delivery) => delivery.territoryId === territoryId);
      return delivered ? renderDelivered(delivered) : NOT_APPLICABLE;
    },
  });
  return check
    ? [
        createColumn(
          layout.isDense ? 'Delivered' : 'Delivered GBq',
          ({ activityGBq }) => `<b>${formatValue(activityGBq, 'GBq')}</b>`,
        ),
        createColumn('Deviation', ({ deviationPct }) => formatDeviation(deviationPct)),
      ]
    : [];
}

function describeClocks(order: OrderResult, { savedCase, use24h }: ReportContext): string {
  const clocks = listAssayItems(order).map((item) =>
    formatCalibrationClocks(item, savedCase.timeZone, use24h),
  );
  return escapeHtml(uniq(clocks).join('; '));
}

function renderVial({ nominalGBq, calibrationAt, elapsedHours }: DecayedGlassVial, isDense: boolean): string {
  const week = formatCalibrationWeek(elapsedHours);
  return isDense
    ? `<b>${nominalGBq}</b> ${formatDate(calibrationAt, 'dayMonth')} ${elapsedHours < 0 ? 'pre-cal.' : week}`
    : `<b>${nominalGBq} GBq</b>, ${formatDate(calibrationAt)} (${week})`;
}

function listGlassBlocks(order: GlassOrderResult, context: ReportContext): Block[] {
  const { layout } = context;
  const table = createTable(
    [
      {
        header: layout.isDense ? '#' : 'Territory',
        kind: 'text',
        renderCell: ({ name }) => escapeHtml(name),
      },
      {
        header: 'Vial size in GBq and calibration',
        kind: 'fill',
        renderCell: ({ vials }) => vials.map((vial) => renderVial(vial, layout.isDense)).join('; '),
      },
      ...ACTIVITY_COLUMNS,
      DOSE_COLUMN,
      { header: 'From target', renderCell: ({ deviationPct }) => formatDeviation(deviationPct) },
      ...listCheckColumns(context),
    ],
    order.deliveries,
    layout,
  );
  return [
    createParagraph(
      `Calibration time ${describeClocks(order, context)}. Activities are at treatment time.`,
      layout,
    ),
    table,
  ];
}

function listResinBlocks(order: ResinOrderResult, context: ReportContext): Block[] {
  const { layout } = context;
  const description =
    `<b>${formatCount(order.vialsNeeded, 'vial')}</b>, ordering day <b>${formatDate(order.calibrationAt)}</b>, calibration time ${describeClocks(order, context)}. ` +
    `Given ${formatElapsedHours(order.elapsedHours)}. Draw <b>${formatQuantity(order.volumeToDrawMl, 'mL')}</b> (${formatMicrolitres(order.volumeToDrawMl)}) ` +
    `in total, an estimated ${formatSphereCount(order.sphereCount)} spheres.`;
  const table = createTable(
    [
      { header: 'Territory', kind: 'fill', renderCell: ({ name }) => escapeHtml(name) },
      {
        header: 'Volume to draw',
        renderCell: ({ volumeMl }) =>
          `<b>${formatQuantity(volumeMl, 'mL')}</b> (${formatMicrolitres(volumeMl)})`,
      },
      ...ACTIVITY_COLUMNS,
      DOSE_COLUMN,
      ...listCheckColumns(context),
    ],
    order.deliveries,
    layout,
  );
  return [createParagraph(description, layout), table];
}

function listCheckBlocks(check: TreatmentCheck, { layout, use24h }: ReportContext): Block[] {
  const total = `${formatCheckTotal(check)}.`;
  const readings = layout.hasReadings
    ? check.items.map(
        ({ name, assay }) => `<b>${escapeHtml(name)}</b> ${listAssayLines(assay, use24h).join('; ')}.`,
      )
    : [`The ${formatCount(check.items.length, 'reading')} and their working are in the app’s case summary.`];
  return layout.isDense
    ? [createParagraph(['<b>Treatment-day check.</b>', total, ...readings].join(' '), layout)]
    : [
        createHeading('Treatment-day check', layout),
        ...[...readings, total].map((line) => createParagraph(line, layout)),
      ];
}

export function createOrderSection(context: ReportContext): Block {
  const { order, check, layout } = context;
  const heading = createHeading('Vial order', layout);
  if (order === null) {
    return joinBlocks([heading, createParagraph('No vial order has been chosen for this case.', layout)]);
  }
  return joinBlocks([
    heading,
    ...(order.product === 'glass' ? listGlassBlocks(order, context) : listResinBlocks(order, context)),
    ...(check ? listCheckBlocks(check, context) : []),
  ]);
}
