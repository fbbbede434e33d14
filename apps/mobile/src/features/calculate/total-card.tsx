import { formatDose, hasDangerWarning, WARNING_THRESHOLDS } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { selectDraft, selectPlan, selectWarnings } from '../../store/draft/draft-selectors';
import { useAppSelector } from '../../store/hooks';
import { Figure } from '../../ui/figure';
import { ProgressBar } from '../../ui/progress-bar';
import { NO_VALUE, ResultCard } from '../../ui/result-card';
import { getResultColors } from '../../ui/result-surface';
import { Text } from '../../ui/text';
import { formatActivityResult, PRODUCT_LABELS } from '../shared/format-labels';
import { openTerritory, selectDraftProblem } from './draft-problem';

const LIMIT_GY = WARNING_THRESHOLDS.lungDoseGy;

export function TotalCard(): ReactNode {
  const product = useAppSelector((state) => selectDraft(state).product);
  const plan = useAppSelector(selectPlan);
  const problem = useAppSelector(selectDraftProblem);
  const isDanger = useAppSelector((state) => hasDangerWarning(selectWarnings(state)));
  const { color, mutedColor } = getResultColors(isDanger);
  const lungDose = plan && formatDose(plan.lungDoseGy);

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
      <View accessible role="group" aria-label={`Lung dose: ${lungDose ?? 'no result'}`} className="gap-1.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="caption" color={mutedColor} className="flex-1">
            Lung dose
          </Text>
          <Figure variant="label" color={color}>
            {lungDose ?? NO_VALUE}
          </Figure>
          <Text variant="caption" color={mutedColor}>
            of {LIMIT_GY} Gy
          </Text>
        </View>
        <ProgressBar value={plan?.lungDoseGy ?? 0} max={LIMIT_GY} isDanger={isDanger} />
      </View>
    </ResultCard>
  );
}
