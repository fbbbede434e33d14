import type { ReactNode } from 'react';
import { MAX_TERRITORY_NAME_LENGTH } from '../../store/cases/case-schema';
import { selectTerritoryDraft, selectValidatedTerritory } from '../../store/draft/draft-selectors';
import { changeTerritoryInputs, renameTerritory } from '../../store/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Anchor } from '../../ui/anchor';
import { Card } from '../../ui/card';
import { FieldFrame } from '../../ui/field-frame';
import { FieldRow } from '../../ui/field-row';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { useChangeInput } from '../calculate/use-change-input';
import { TerritoryNumberField, type FocusRequest } from './draft-number-field';

const MODEL_OPTIONS = [
  { value: 'single', label: 'Single-compartment' },
  { value: 'partition', label: 'Partition' },
] as const;

const DOSE_TARGET_OPTIONS = [
  { value: 'tumour', label: 'Tumour' },
  { value: 'normal', label: 'Normal tissue' },
] as const;

interface TerritoryFormProps {
  id: string;
  focusRequest: FocusRequest;
}

function NameField({ id }: { id: string }): ReactNode {
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => selectTerritoryDraft(state, id)?.name);
  const displayName = useAppSelector((state) => selectValidatedTerritory(state, id)?.name);
  return (
    <TextField
      label="Name"
      value={text}
      placeholder={displayName}
      maxLength={MAX_TERRITORY_NAME_LENGTH}
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={(name) => dispatch(renameTerritory({ id, name }))}
    />
  );
}

function PartitionFields(props: TerritoryFormProps): ReactNode {
  const changeInput = useChangeInput();
  const doseTarget = useAppSelector((state) => selectTerritoryDraft(state, props.id)?.doseTarget);
  return (
    <>
      <FieldRow>
        <TerritoryNumberField {...props} name="perfusedVolumeMl" />
        <TerritoryNumberField {...props} name="tumourVolumeMl" />
      </FieldRow>
      <FieldRow>
        <TerritoryNumberField {...props} name="targetDoseGy" />
        <TerritoryNumberField {...props} name="tnRatio" />
      </FieldRow>
      <FieldFrame label="Dose target">
        <SegmentedControl
          accessibleName="Dose target"
          options={DOSE_TARGET_OPTIONS}
          value={doseTarget}
          onChange={(value) => changeInput(changeTerritoryInputs({ id: props.id, doseTarget: value }))}
          isOnCard
        />
      </FieldFrame>
    </>
  );
}

export function TerritoryForm({
  onModelChange,
  ...props
}: TerritoryFormProps & { onModelChange: () => void }): ReactNode {
  const changeInput = useChangeInput();
  const model = useAppSelector((state) => selectTerritoryDraft(state, props.id)?.model);
  return (
    <Card>
      <NameField id={props.id} />
      <Anchor name="model">
        <SegmentedControl
          accessibleName="Model"
          options={MODEL_OPTIONS}
          value={model}
          onChange={(value) => {
            onModelChange();
            void changeInput(changeTerritoryInputs({ id: props.id, model: value }));
          }}
          isOnCard
        />
      </Anchor>
      {model === 'partition' ? (
        <PartitionFields {...props} />
      ) : (
        <Anchor name="volumeAndDose">
          <FieldRow>
            <TerritoryNumberField {...props} name="perfusedVolumeMl" />
            <TerritoryNumberField {...props} name="targetDoseGy" />
          </FieldRow>
        </Anchor>
      )}
    </Card>
  );
}
