import { use, useEffect, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { MAX_LABEL_LENGTH } from '../../store/cases/case-schema';
import { selectDraft } from '../../store/draft/draft-selectors';
import { setLabel } from '../../store/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Anchor, AnchorRegistryContext } from '../../ui/anchor';
import { TextField } from '../../ui/text-field';

export function LabelField({
  inputRef,
  isRequired,
}: {
  inputRef: Ref<TextInput>;
  isRequired: boolean;
}): ReactNode {
  const dispatch = useAppDispatch();
  const label = useAppSelector((state) => selectDraft(state).label);
  const anchors = use(AnchorRegistryContext);

  // Focus alone reveals the input but can leave its error beneath the buttons.
  useEffect(() => {
    if (isRequired) {
      anchors?.get('label')?.scrollIntoView();
    }
  }, [isRequired, anchors]);

  return (
    <Anchor name="label">
      <TextField
        inputRef={inputRef}
        label="Case label"
        placeholder="For example, Case 014"
        value={label}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        error={isRequired && label.trim() === '' ? 'Enter a label to save this case.' : null}
        onChangeText={(text) => dispatch(setLabel(text))}
      />
    </Anchor>
  );
}
