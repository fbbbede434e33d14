import { formatDose, hasDangerWarning } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import type { FieldName } from '../../store/draft/draft-schema';
import {
  selectPlan,
  selectTerritoryDraft,
  selectTerritoryResult,
  selectValidatedCaseFields,
  selectValidatedTerritory,
  selectWarnings,
} from '../../store/draft/draft-selectors';
import { useAppSelector } from '../../store/hooks';
import { ResultCard } from '../../ui/result-card';
import { formatProblem } from '../calculate/draft-problem';
import { formatActivityResult } from '../shared/format-labels';
import { getLimitGroup } from '../shared/step-groups';
import { StepGroupList } from '../shared/working-card';

interface TerritoryResultProps {
  id: string;
  isCompact: boolean;
  onRequestFocus: (fieldName: FieldName) => void;
}

export function TerritoryResult({ id, isCompact, onRequestFocus }: TerritoryResultProps): ReactNode {
  const { model, result, lungDoseGy, problem, isDanger } = useAppSelector(
    (state) => ({
      model: selectTerritoryDraft(state, id)?.model,
      result: selectTerritoryResult(state, id),
      lungDoseGy: selectPlan(state)?.lungDoseGy,
      problem: selectValidatedTerritory(state, id)?.problem ?? selectValidatedCaseFields(state).problem,
      isDanger: hasDangerWarning(selectWarnings(state)),
    }),
    shallowEqual,
  );

  const liverDoses =
    model === 'partition'
      ? [
          { label: 'Tumour', doseGy: result?.tumourDoseGy },
          { label: 'Normal tissue', doseGy: result?.normalDoseGy },
        ]
      : [{ label: 'Territory dose', doseGy: result?.targetDoseGy }];
  const details = [...liverDoses, { label: 'Lung (case)', doseGy: lungDoseGy }].map(({ label, doseGy }) => ({
    label,
    value: typeof doseGy === 'number' ? formatDose(doseGy) : null,
  }));

  return (
    <ResultCard
      title="Required activity"
      result={result ? formatActivityResult(result.activityGBq) : null}
      link={
        problem
          ? { label: formatProblem(problem), onPress: () => onRequestFocus(problem.fieldName) }
          : undefined
      }
      details={details}
      isDanger={isDanger}
      isCompact={isCompact}
    />
  );
}

export function TerritorySteps({ id }: { id: string }): ReactNode {
  const result = useAppSelector((state) => selectTerritoryResult(state, id));
  const caseSteps = useAppSelector((state) => selectPlan(state)?.steps) ?? [];
  const warnings = useAppSelector(selectWarnings);
  return (
    <StepGroupList
      groups={
        result ? [{ title: null, steps: [...result.steps, ...caseSteps] }, getLimitGroup(warnings)] : []
      }
    />
  );
}
