import {
  convertActivity,
  formatInput,
  formatValue,
  listPlannedDoses,
  type CompartmentDose,
  type TerritoryResult,
} from '@yttria/dosimetry';
import escapeHtml from 'escape-html';
import mapValues from 'lodash/mapValues';
import upperFirst from 'lodash/upperFirst';
import { COMPARTMENT_PREFIXES, joinParts, MODEL_LABELS } from '../shared/format-labels';
import {
  createHeading,
  createParagraph,
  createTable,
  joinBlocks,
  type Block,
  type Column,
} from './report-blocks';
import type { ReportContext } from './report-context';

export const NOT_APPLICABLE = '—';
const TARGET_PREFIXES = mapValues(COMPARTMENT_PREFIXES, upperFirst);

export const ACTIVITY_COLUMNS: Column<{ activityGBq: number }>[] = [
  { header: 'GBq', renderCell: ({ activityGBq }) => `<b>${formatValue(activityGBq, 'GBq')}</b>` },
  {
    header: 'mCi',
    renderCell: ({ activityGBq }) => formatValue(convertActivity(activityGBq, 'GBq', 'mCi'), 'mCi'),
  },
];

function renderPartitionInput(
  { model }: TerritoryResult,
  value: number | null,
  minDecimalCount: number,
): string {
  return model === 'partition' && value !== null ? formatInput(value, minDecimalCount) : NOT_APPLICABLE;
}

export function renderDose(dose: CompartmentDose | undefined): string {
  return dose ? TARGET_PREFIXES[dose.compartment] + formatValue(dose.doseGy, 'Gy') : NOT_APPLICABLE;
}

export function createPlanSection({ savedCase, plan, layout }: ReportContext): Block {
  const caseInputs = joinParts([
    `Lung shunt ${formatInput(savedCase.lungShuntPct)} %`,
    `lung mass ${formatInput(savedCase.lungMassKg, 1)} kg`,
    `earlier lung dose ${formatInput(savedCase.priorLungDoseGy, 1)} Gy`,
    `expected residual ${formatInput(savedCase.residualPct)} %`,
  ]);
  const columns: Column<TerritoryResult>[] = [
    { header: '#', kind: 'text', renderCell: (_, index) => String(index + 1) },
    {
      header: 'Territory',
      kind: 'fill',
      renderCell: (_, index) => escapeHtml(savedCase.territories[index]?.name),
    },
    { header: 'Model', kind: 'text', renderCell: ({ model }) => MODEL_LABELS[model] },
    { header: 'Perfused mL', renderCell: ({ perfusedVolumeMl }) => formatInput(perfusedVolumeMl, 1) },
    {
      header: 'Tumour mL',
      renderCell: (territory) => renderPartitionInput(territory, territory.tumourVolumeMl, 1),
    },
    { header: 'T/N', renderCell: (territory) => renderPartitionInput(territory, territory.tnRatio, 0) },
    {
      header: 'Target Gy',
      renderCell: ({ doseTarget, targetDoseGy }) =>
        TARGET_PREFIXES[doseTarget] + formatInput(targetDoseGy, 1),
    },
    { header: 'Other Gy', renderCell: (territory) => renderDose(listPlannedDoses(territory)[1]) },
    ...ACTIVITY_COLUMNS,
  ];
  return joinBlocks([
    createHeading('Plan', layout),
    createParagraph(`${caseInputs}. Territories are assumed distinct.`, layout),
    createTable(columns, plan.territories, layout),
  ]);
}
