import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from './tokens';
import { usePalette } from './use-palette';

/** The text bypasses the box and its frame, so a keystroke renders the input and none of the views around it. */
export const InputTextContext = createContext<string | undefined>(undefined);

interface InputProps extends Omit<TextInputProps, 'style' | 'className' | 'children' | 'value'> {
  inputRef?: Ref<TextInput>;
  font?: keyof typeof FONT_FAMILIES;
}

export interface InputBoxProps extends InputProps {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function Input({ inputRef, font = 'regular', ...props }: InputProps): ReactNode {
  const text = use(InputTextContext);
  return (
    <TextInput
      {...props}
      ref={inputRef}
      value={text}
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="min-h-target min-w-0 flex-1 px-3 py-0 text-foreground"
      // No line height: on iOS it moves the text of a single-line input off centre.
      style={{
        fontFamily: FONT_FAMILIES[text ? font : 'regular'],
        fontSize: TYPE_SCALE.label.fontSize,
        outlineWidth: 0,
        outlineStyle: 'solid',
      }}
    />
  );
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return 'border-2 border-danger';
  }
  // The padding makes up the thinner border, so the text does not move on focus.
  return isFocused ? 'border-2 border-primary' : 'border border-input-border p-px';
}

/** Shows the text of the enclosing `InputTextContext`. */
export function InputBox({
  hasError = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={`min-h-input flex-row items-center rounded-input bg-surface ${getBorderClass(hasError, isFocused)}`}
    >
      {leading}
      <Input
        {...props}
        placeholderTextColor={palette['foreground-muted']}
        cursorColor={palette.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
