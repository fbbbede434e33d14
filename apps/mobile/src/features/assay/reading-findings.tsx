import {
  formatDate,
  formatDeviation,
  WARNING_THRESHOLDS,
  type CheckedItem,
  type LikelyCause,
} from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';

const VERDICTS = {
  none: { tone: 'positive', title: 'This reading matches the order.' },
  warning: {
    tone: 'warning',
    title: `This reading is more than ${WARNING_THRESHOLDS.deviationWarningPct} % from the order.`,
  },
  danger: { tone: 'danger', title: 'This reading does not match the order.' },
} as const;

function describeCause(cause: LikelyCause): string {
  switch (cause.kind) {
    case 'calibrationWeek':
      return `It fits a ${cause.nominalGBq} GBq vial calibrated ${formatDate(cause.calibrationAt, 'dayMonth')}, one week ${cause.direction} than the one chosen.`;
    case 'orderingDay':
      return `It fits the same volume from a vial calibrated ${formatDate(cause.calibrationAt, 'dayMonth')}.`;
    case 'otherTerritory':
      return `It fits the ${cause.item.glassVial ? 'vial' : 'draw'} for ${cause.item.name}.`;
    case 'unit':
      return `It fits if the unit is ${cause.unit}.`;
  }
}

export function ReadingFindings({ item }: { item: CheckedItem }): ReactNode {
  const sentences = [
    `It is ${formatDeviation(item.deviationPct)} from the expected activity.`,
    ...item.likelyCauses.map(describeCause),
    ...(item.severity === 'none' ? [] : ['Check the vial label.']),
  ];
  return <Banner {...VERDICTS[item.severity]} message={sentences.join(' ')} />;
}
