import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isUntouchedTerritory } from '../../store/draft/create-draft';
import type { FieldName } from '../../store/draft/draft-schema';
import {
  selectDraft,
  selectTerritoryDraft,
  selectValidatedTerritory,
} from '../../store/draft/draft-selectors';
import { removeTerritory } from '../../store/draft/draft-slice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { Anchor } from '../../ui/anchor';
import { useConfirm } from '../../ui/confirm-sheet';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { TextButton } from '../../ui/text-button';
import { DraftWarnings } from '../calculate/draft-warnings';
import { useChangeInput } from '../calculate/use-change-input';
import { goBack } from '../shared/navigation';
import { UnavailableScreen } from '../shared/unavailable-screen';
import { useIsResultCompact } from '../shared/use-is-result-compact';
import { WorkingCard } from '../shared/working-card';
import type { FocusRequest } from './draft-number-field';
import { LungsForm } from './lungs-form';
import { TerritoryForm } from './territory-form';
import { TerritoryResult, TerritorySteps } from './territory-result';

function TerritoryHeader({ id }: { id: string }): ReactNode {
  const name = useAppSelector((state) => selectValidatedTerritory(state, id)?.name ?? '');
  return <Header title={name} onBack={goBack} trailing={<TextButton label="Done" onPress={goBack} />} />;
}

function RemoveButton({ id }: { id: string }): ReactNode {
  const store = useAppStore();
  const confirm = useConfirm();
  const changeInput = useChangeInput();
  const isOnlyTerritory = useAppSelector((state) => selectDraft(state).territories.length === 1);

  async function confirmAndRemove(): Promise<void> {
    const territory = selectTerritoryDraft(store.getState(), id);
    const isConfirmed =
      (territory && isUntouchedTerritory(territory)) ||
      (await confirm({
        title: 'Remove this territory?',
        message: 'Its values will be removed from the case.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed && (await changeInput(removeTerritory(id)))) {
      goBack();
    }
  }

  return (
    !isOnlyTerritory && (
      <View className="items-center">
        <TextButton label="Remove territory" icon="trash" color="danger" onPress={confirmAndRemove} />
      </View>
    )
  );
}

export function TerritoryScreen(): ReactNode {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: FieldName }>();
  const [focusRequest, setFocusRequest] = useState<FocusRequest>({ fieldName: focus });
  const isCompact = useIsResultCompact();
  const isInDraft = useAppSelector((state) => selectTerritoryDraft(state, id) !== undefined);
  const [wasInDraftOnMount] = useState(isInDraft);
  if (!isInDraft) {
    // A territory that has just been removed shows nothing while its screen closes.
    return (
      !wasInDraftOnMount && (
        <UnavailableScreen
          headerTitle="Territory"
          title="Territory not found"
          message="It is not part of the case in the editor."
        />
      )
    );
  }

  return (
    <Screen
      header={<TerritoryHeader id={id} />}
      isPinnedCompact={isCompact}
      pinned={
        <TerritoryResult
          id={id}
          isCompact={isCompact}
          onRequestFocus={(fieldName) => setFocusRequest({ fieldName })}
        />
      }
    >
      <TerritoryForm
        id={id}
        focusRequest={focusRequest}
        onModelChange={() => setFocusRequest({ fieldName: undefined })}
      />
      <LungsForm focusRequest={focusRequest} />
      <DraftWarnings />
      <Anchor name="working">
        <WorkingCard>
          <TerritorySteps id={id} />
        </WorkingCard>
      </Anchor>
      <RemoveButton id={id} />
    </Screen>
  );
}
