import { formatActivity, MAX_TERRITORY_COUNT } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../services/services-context';
import { isUntouchedTerritory } from '../../store/draft/create-draft';
import {
  selectDraft,
  selectTerritoryDraft,
  selectTerritoryResult,
  selectValidatedTerritory,
} from '../../store/draft/draft-selectors';
import { addTerritory } from '../../store/draft/draft-slice';
import type { ValidatedTerritory } from '../../store/draft/validate-draft';
import { useAppSelector } from '../../store/hooks';
import { Icon } from '../../ui/icon';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { NO_VALUE } from '../../ui/figure';
import { Section } from '../../ui/section';
import { Tile } from '../../ui/tile';
import { COMPARTMENT_PREFIXES, joinParts, MODEL_LABELS, NO_OVERLAP_NOTE } from '../shared/format-labels';
import { openTerritory } from '../shared/navigation';
import { formatProblem } from './draft-problem';
import { useChangeInput } from './use-change-input';

function describeTerritory({ input, problem }: ValidatedTerritory, isUntouched: boolean): string {
  if (input) {
    return joinParts([
      `${input.perfusedVolumeMl} mL`,
      `${COMPARTMENT_PREFIXES[input.doseTarget]}${input.targetDoseGy} Gy`,
    ]);
  }
  return problem && !isUntouched ? formatProblem(problem) : 'Tap to enter volume and dose';
}

function TerritoryRow({ id, index }: { id: string; index: number }): ReactNode {
  const draft = useAppSelector((state) => selectTerritoryDraft(state, id));
  const territory = useAppSelector((state) => selectValidatedTerritory(state, id));
  const activityGBq = useAppSelector((state) => selectTerritoryResult(state, id)?.activityGBq);
  if (!draft || !territory) {
    return null;
  }

  const isUntouched = isUntouchedTerritory(draft);
  return (
    <ListRow
      leading={<Tile content={index + 1} />}
      title={territory.name}
      subtitle={describeTerritory(territory, isUntouched)}
      subtitleColor={territory.problem && !isUntouched ? 'danger' : undefined}
      value={activityGBq === undefined ? NO_VALUE : formatActivity(activityGBq)}
      detail={territory.input ? MODEL_LABELS[draft.model] : undefined}
      onPress={() => openTerritory(id, territory.problem?.fieldName)}
    />
  );
}

export function TerritoryList(): ReactNode {
  const { createId } = useServices();
  const changeInput = useChangeInput();
  const ids = useAppSelector((state) => selectDraft(state).territories.map(({ id }) => id), shallowEqual);
  const untouchedId = useAppSelector(
    (state) => selectDraft(state).territories.find(isUntouchedTerritory)?.id,
  );

  async function openBlankTerritory(): Promise<void> {
    const id = untouchedId ?? createId();
    if (id === untouchedId || (await changeInput(addTerritory(id)))) {
      openTerritory(id, 'perfusedVolumeMl');
    }
  }

  return (
    <Section
      title="Territories"
      detail={`${ids.length} of ${MAX_TERRITORY_COUNT}`}
      footnote={NO_OVERLAP_NOTE}
    >
      <ListCard>
        {ids.map((id, index) => (
          <TerritoryRow key={id} id={id} index={index} />
        ))}
        {ids.length < MAX_TERRITORY_COUNT && (
          <ListRow
            leading={<Icon name="plus" color="primary" />}
            title="Add territory"
            titleColor="primary"
            hasChevron={false}
            onPress={openBlankTerritory}
          />
        )}
      </ListCard>
    </Section>
  );
}
