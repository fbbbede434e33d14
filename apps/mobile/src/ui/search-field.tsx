import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox, InputTextContext } from './input-box';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <InputTextContext value={value}>
      <InputBox
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        onChangeText={onChangeText}
        autoCapitalize="none"
        returnKeyType="search"
        leading={
          <View className="-mr-1 pl-3">
            <Icon name="search" color="foreground-muted" />
          </View>
        }
        trailing={
          value !== '' && (
            <IconButton icon="close" accessibleName="Clear search" onPress={() => onChangeText('')} />
          )
        }
      />
    </InputTextContext>
  );
}
