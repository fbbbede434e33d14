import { INPUT_RANGES } from '@yttria/dosimetry';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { formatFieldText, formatRange, validateField } from '../../store/draft/field-text';
import { useAppSelector } from '../../store/hooks';
import { selectPrefs } from '../../store/prefs/prefs-slice';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { NumberField } from '../../ui/number-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { goBack } from '../shared/navigation';
import { useConfirmLeave } from '../shared/use-confirm-leave';
import { useSavePrefs } from '../shared/use-save-prefs';

export function LungMassScreen(): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const savePrefs = useSavePrefs();
  const savedMassKg = useAppSelector((state) => selectPrefs(state).defaultLungMassKg);
  const [text, setText] = useState(formatFieldText(savedMassKg, decimalSeparator, 1));
  const { value, error } = validateField(text, 'lungMassKg', decimalSeparator);
  useConfirmLeave(value !== savedMassKg);

  function saveLungMass(): void {
    if (value !== null) {
      savePrefs({ defaultLungMassKg: value });
      goBack();
    }
  }

  return (
    <Screen header={<Header title="Default lung mass" onBack={goBack} />}>
      <Card>
        <NumberField
          label="Lung mass"
          unit={INPUT_RANGES.lungMassKg.unit}
          hint={formatRange('lungMassKg')}
          value={text}
          error={error}
          onChangeText={setText}
          autoFocus
          selectTextOnFocus
        />
        <Text variant="caption" color="foreground-muted">
          Used when a case leaves its lung mass blank. Saved cases keep their own.
        </Text>
      </Card>
      <Button label="Save default" state={value === null ? 'disabled' : 'enabled'} onPress={saveLungMass} />
    </Screen>
  );
}
