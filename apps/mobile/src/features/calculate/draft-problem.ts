import { createAppSelector } from '../../store/create-app-selector';
import type { FieldName } from '../../store/draft/draft-schema';
import { selectValidatedCaseFields, selectValidatedTerritories } from '../../store/draft/draft-selectors';
import type { FieldProblem } from '../../store/draft/validate-draft';

export const FIELD_LABELS: Record<FieldName, string> = {
  perfusedVolumeMl: 'Perfused volume',
  tumourVolumeMl: 'Tumour volume',
  targetDoseGy: 'Target dose',
  tnRatio: 'T/N ratio',
  lungShuntPct: 'Lung shunt',
  lungMassKg: 'Lung mass',
  priorLungDoseGy: 'Earlier lung dose',
  residualPct: 'Expected residual',
};

/** "Enter the perfused volume" or "Correct the T/N ratio" */
export function formatProblem({ fieldName, isMissing }: FieldProblem): string {
  const label = fieldName === 'tnRatio' ? FIELD_LABELS.tnRatio : FIELD_LABELS[fieldName].toLowerCase();
  return `${isMissing ? 'Enter' : 'Correct'} the ${label}`;
}

/** The first field that prevents the plan, and the territory in whose editor it can be reached. */
export const selectDraftProblem = createAppSelector(
  [selectValidatedTerritories, selectValidatedCaseFields],
  (territories, { problem: caseProblem }) => {
    const territory = territories.find(({ problem }) => problem !== null) ?? territories[0];
    const problem = territory?.problem ?? caseProblem;
    if (!territory || !problem) {
      return null;
    }
    const message = formatProblem(problem) + (territory.problem ? ` of ${territory.name}` : '');
    return { territoryId: territory.id, fieldName: problem.fieldName, message };
  },
);
