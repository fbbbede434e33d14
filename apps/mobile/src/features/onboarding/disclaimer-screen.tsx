import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Logo } from '../../ui/logo';
import { Text } from '../../ui/text';
import { SIZES } from '../../ui/tokens';
import { useBackHandler } from '../../ui/use-back-handler';
import { useIsNarrow } from '../../ui/use-font-scale';
import { useSavePrefs } from '../shared/use-save-prefs';
import { BrandMark } from './brand-mark';
import { DisclaimerPoints } from './disclaimer-points';

export function DisclaimerScreen(): ReactNode {
  const { clock } = useServices();
  const savePrefs = useSavePrefs();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const [isChecked, setIsChecked] = useState(false);
  // Android's back button does nothing here.
  useBackHandler(() => {});

  return (
    <View style={{ paddingTop: insets.top }} className="flex-1 bg-brand">
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerClassName="grow">
        {/* The full mark would push the checkbox off a small screen. */}
        {isNarrow ? (
          <View className="grow items-center justify-center py-3">
            <Logo size="header" color="brand-foreground" />
          </View>
        ) : (
          <BrandMark />
        )}
        <View
          role="dialog"
          aria-label="Before you start"
          style={{ paddingBottom: insets.bottom + SIZES.margin }}
          className="gap-card rounded-t-sheet bg-surface px-5 pt-6"
        >
          <Text role="heading" variant="title">
            Before you start
          </Text>
          <DisclaimerPoints />
          <Checkbox
            label="I am a trained professional; results are for verification only"
            isChecked={isChecked}
            onChange={setIsChecked}
          />
          <Button
            label="Continue"
            state={isChecked ? 'enabled' : 'disabled'}
            onPress={() => savePrefs({ disclaimerAcceptedAt: clock.getNow() })}
          />
        </View>
      </ScrollView>
    </View>
  );
}
