import { useAppStore } from '../../store/hooks';
import { useShowToast } from '../../ui/toast';
import { openTerritory } from '../shared/navigation';
import { selectDraftProblem } from './draft-problem';

/** Runs `action` if the draft has a plan; otherwise tells the user which field prevents one. */
export function useRequirePlan(): (action: () => void) => void {
  const store = useAppStore();
  const showToast = useShowToast();

  return (action) => {
    const problem = selectDraftProblem(store.getState());
    if (problem === null) {
      action();
      return;
    }
    showToast({
      kind: 'info',
      message: `${problem.message} first.`,
      action: { label: 'Open', onPress: () => openTerritory(problem.territoryId, problem.fieldName) },
    });
  };
}
