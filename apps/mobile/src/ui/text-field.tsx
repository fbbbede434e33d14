import { memo, type ReactNode } from 'react';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { InputBox, InputTextContext, type InputBoxProps } from './input-box';

export type TextFieldProps = FieldFrameProps & InputBoxProps & { value: string | undefined };

const FramedInput = memo(function FramedInput({
  label,
  hint,
  error,
  ...props
}: FieldFrameProps & InputBoxProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox aria-label={label} accessibilityHint={error ?? hint} hasError={Boolean(error)} {...props} />
    </FieldFrame>
  );
});

export function TextField({ value, ...props }: TextFieldProps): ReactNode {
  return (
    <InputTextContext value={value}>
      <FramedInput {...props} />
    </InputTextContext>
  );
}
