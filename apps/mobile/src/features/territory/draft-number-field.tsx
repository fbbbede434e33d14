import { INPUT_RANGES } from '@yttria/dosimetry';
import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { CaseFieldName, FieldName, FieldText, TerritoryFieldName } from '../../store/draft/draft-schema';
import {
  selectDraft,
  selectTerritoryDraft,
  selectValidatedDraft,
  selectValidatedTerritory,
} from '../../store/draft/draft-selectors';
import { changeCaseInputs, changeTerritoryInputs } from '../../store/draft/draft-slice';
import { formatRange } from '../../store/draft/field-text';
import { useAppSelector } from '../../store/hooks';
import { NumberField } from '../../ui/number-field';
import { FIELD_LABELS } from '../calculate/draft-problem';
import { useChangeInput } from '../calculate/use-change-input';

// Each field subscribes to its own text and error, so a keystroke re-renders no other field.

/** Each new request object focuses its field again. */
export interface FocusRequest {
  fieldName: FieldName | undefined;
}

interface FieldProps<Name extends FieldName> {
  name: Name;
  focusRequest: FocusRequest;
  placeholder?: string;
}

interface FieldState {
  text: FieldText | undefined;
  error: string | null | undefined;
  onChangeText: (text: string) => void;
}

function DraftNumberField({
  name,
  focusRequest,
  text,
  ...props
}: FieldProps<FieldName> & FieldState): ReactNode {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (focusRequest.fieldName === name) {
      inputRef.current?.focus();
    }
  }, [focusRequest, name]);

  return (
    <NumberField
      {...props}
      inputRef={inputRef}
      // On mount the view has no window yet, so only the native prop opens the keyboard.
      autoFocus={focusRequest.fieldName === name}
      label={FIELD_LABELS[name]}
      unit={INPUT_RANGES[name].unit}
      hint={name === 'tumourVolumeMl' ? 'Less than perfused' : formatRange(name)}
      value={text ?? ''}
    />
  );
}

export function TerritoryNumberField({
  id,
  ...props
}: FieldProps<TerritoryFieldName> & { id: string }): ReactNode {
  const changeInput = useChangeInput();
  const text = useAppSelector((state) => selectTerritoryDraft(state, id)?.[props.name]);
  const error = useAppSelector((state) => selectValidatedTerritory(state, id)?.fields[props.name]?.error);
  return (
    <DraftNumberField
      {...props}
      text={text}
      error={error}
      onChangeText={(value) => changeInput(changeTerritoryInputs({ id, [props.name]: value }))}
    />
  );
}

export function CaseNumberField(props: FieldProps<CaseFieldName>): ReactNode {
  const changeInput = useChangeInput();
  const text = useAppSelector((state) => selectDraft(state)[props.name]);
  const error = useAppSelector((state) => selectValidatedDraft(state).fields[props.name].error);
  return (
    <DraftNumberField
      {...props}
      text={text}
      error={error}
      onChangeText={(value) => changeInput(changeCaseInputs({ [props.name]: value }))}
    />
  );
}
