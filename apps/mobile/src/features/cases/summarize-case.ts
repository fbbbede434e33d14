import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  evaluateCase,
  formatActivity,
  formatDate,
  hasDangerWarning,
  type CaseResult,
} from '@yttria/dosimetry';
import type { Case } from '../../store/cases/case-schema';
import type { Tone } from '../../ui/tones';
import { formatCount, joinParts, PRODUCT_LABELS } from '../shared/format-labels';

interface CaseSummary {
  subtitle: string;
  total: string;
  badges: { label: string; tone: Tone }[];
}

function listBadges({ order, warnings }: CaseResult): CaseSummary['badges'] {
  const vialCount = order?.product === 'glass' ? order.vialCount : order?.vialsNeeded;
  const orderBadge =
    vialCount === undefined
      ? { label: 'No vials yet', tone: 'neutral' as const }
      : { label: `${formatCount(vialCount, 'vial')} chosen`, tone: 'positive' as const };
  if (warnings.length === 0) {
    return [orderBadge];
  }
  return [
    orderBadge,
    {
      label: formatCount(warnings.length, 'warning'),
      tone: hasDangerWarning(warnings) ? 'danger' : 'warning',
    },
  ];
}

/** The text of a case's row. It is cached by record, because scrolling and searching show a case many times. */
export const summarizeCase = weakMapMemoize((savedCase: Case): CaseSummary => {
  const result = evaluateCase(savedCase);
  return {
    subtitle: joinParts([PRODUCT_LABELS[savedCase.product], formatDate(savedCase.treatmentAt)]),
    total: formatActivity(result.plan.totalActivityGBq),
    badges: listBadges(result),
  };
});
