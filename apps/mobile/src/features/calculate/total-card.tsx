import { formatDose, hasDangerWarning, WARNING_THRESHOLDS } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  selectProduct,
  selectOrderResult,
  selectPlan,
  selectWarnings,
} from '../../store/draft/draft-selectors';
import { useAppSelector } from '../../store/hooks';
import { Figure, NO_VALUE } from '../../ui/figure';
import { ProgressBar } from '../../ui/progress-bar';
import { ResultCard } from '../../ui/result-card';
import { getResultColors } from '../../ui/result-surface';
import { Text } from '../../ui/text';
import { formatActivityResult, PRODUCT_LABELS } from '../shared/format-labels';
import { openTerritory } from '../shared/navigation';
import { selectDraftProblem } from './draft-problem';

const LIMIT_GY = WARNING_THRESHOLDS.lungDoseGy;

function LungDoseLine({
  label,
  doseGy,
  isDanger,
}: {
  label: string;
  doseGy: number | undefined;
  isDanger: boolean;
}): ReactNode {
  const { color, mutedColor } = getResultColors(isDanger);
  const dose = doseGy === undefined ? null : formatDose(doseGy);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${dose ?? 'no result'}`}
      className="flex-row items-baseline gap-2"
    >
      <Text variant="caption" color={mutedColor} className="flex-1">
        {label}
      </Text>
      <Figure variant="label" color={color}>
        {dose ?? NO_VALUE}
      </Figure>
      <Text variant="caption" color={mutedColor}>
        of {LIMIT_GY} Gy
      </Text>
    </View>
  );
}

export function TotalCard(): ReactNode {
  const product = useAppSelector(selectProduct);
  const plan = useAppSelector(selectPlan);
  const order = useAppSelector(selectOrderResult);
  const problem = useAppSelector(selectDraftProblem);
  const isDanger = useAppSelector((state) => hasDangerWarning(selectWarnings(state)));

  return (
    <ResultCard
      title={`Total activity · ${PRODUCT_LABELS[product]}`}
      result={plan && formatActivityResult(plan.totalActivityGBq)}
      link={
        problem
          ? { label: problem.message, onPress: () => openTerritory(problem.territoryId, problem.fieldName) }
          : undefined
      }
      isDanger={isDanger}
    >
      <LungDoseLine label="Lung dose" doseGy={plan?.lungDoseGy} isDanger={isDanger} />
      {order?.product === 'glass' && (
        <LungDoseLine label="With these vials" doseGy={order.lungDoseGy} isDanger={isDanger} />
      )}
      <ProgressBar value={(order ?? plan)?.lungDoseGy ?? 0} max={LIMIT_GY} isDanger={isDanger} />
    </ResultCard>
  );
}
