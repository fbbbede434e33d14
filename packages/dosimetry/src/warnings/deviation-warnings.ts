import { WARNING_THRESHOLDS } from '../constants';
import { formatDeviation } from '../format/format-quantity';
import type { Deviation } from '../order/deviation';
import type { Warning } from './warning';

const { deviationWarningPct, deviationDangerPct } = WARNING_THRESHOLDS;

const TITLE_PREFIXES = {
  order: 'Vials differ from the required activity by',
  reading: 'A reading differs from the order by',
  delivered: 'Delivered activity differs from the plan by',
} as const;

const LEVELS = [
  { severity: 'danger', codeSuffix: 'Danger', extent: `${deviationDangerPct} % or more` },
  { severity: 'warning', codeSuffix: 'Warning', extent: `more than ${deviationWarningPct} %` },
] as const;

function formatExceedingDeviation(deviationPct: number): string {
  if (formatDeviation(Math.abs(deviationPct)) === formatDeviation(deviationWarningPct)) {
    return `just above ${deviationWarningPct} % ${deviationPct > 0 ? 'over' : 'under'}`;
  }
  return formatDeviation(deviationPct);
}

/** One warning for each severity that occurs, listing the items that have it. */
export function getDeviationWarnings(
  comparison: keyof typeof TITLE_PREFIXES,
  items: readonly (Deviation & { name: string })[],
): Warning[] {
  return LEVELS.flatMap(({ severity, codeSuffix, extent }): Warning[] => {
    const findings = items
      .filter((item) => item.severity === severity)
      .map((item) => `${item.name}: ${formatExceedingDeviation(item.deviationPct)}`);
    if (findings.length === 0) {
      return [];
    }
    return [
      {
        code: `${comparison}Deviation${codeSuffix}`,
        severity,
        title: `${TITLE_PREFIXES[comparison]} ${extent}.`,
        detail: `${findings.join('; ')}.`,
        steps: [],
      },
    ];
  });
}
