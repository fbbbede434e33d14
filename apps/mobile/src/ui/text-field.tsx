import type { ReactNode } from 'react';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { InputBox, type InputBoxProps } from './input-box';

export type TextFieldProps = FieldFrameProps & InputBoxProps;

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox aria-label={label} accessibilityHint={error ?? hint} hasError={Boolean(error)} {...props} />
    </FieldFrame>
  );
}
