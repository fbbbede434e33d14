import { INPUT_RANGES } from '@yttria/dosimetry';
import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { CaseFieldName, FieldName, FieldText, TerritoryFieldName } from '../../store/draft/draft-schema';
import {
  selectDraft,
  selectTerritoryDraft,
  selectValidatedCaseFields,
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
  name,
  ...props
}: FieldProps<TerritoryFieldName> & { id: string }): ReactNode {
  const changeInput = useChangeInput();
  const fieldState = useAppSelector(
    (state) => ({
      text: selectTerritoryDraft(state, id)?.[name],
      error: selectValidatedTerritory(state, id)?.fields[name]?.error,
    }),
    shallowEqual,
  );
  return (
    <DraftNumberField
      {...props}
      {...fieldState}
      name={name}
      onChangeText={(text) => changeInput(changeTerritoryInputs({ id, [name]: text }))}
    />
  );
}

export function CaseNumberField({ name, ...props }: FieldProps<CaseFieldName>): ReactNode {
  const changeInput = useChangeInput();
  const fieldState = useAppSelector(
    (state) => ({
      text: selectDraft(state)[name],
      error: selectValidatedCaseFields(state).fields[name].error,
    }),
    shallowEqual,
  );
  return (
    <DraftNumberField
      {...props}
      {...fieldState}
      name={name}
      onChangeText={(text) => changeInput(changeCaseInputs({ [name]: text }))}
    />
  );
}
