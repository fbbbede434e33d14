import type { ReactNode } from 'react';
import { View } from 'react-native';
import { selectDraft } from '../../store/draft/draft-selectors';
import { formatFieldText, isBlank } from '../../store/draft/field-text';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectPrefs } from '../../store/prefs/prefs-slice';
import { Anchor } from '../../ui/anchor';
import { Card } from '../../ui/card';
import { Expander } from '../../ui/expander';
import { FieldRow } from '../../ui/field-row';
import { Text } from '../../ui/text';
import { CaseNumberField, type FocusRequest } from './draft-number-field';

const OPTIONAL_FIELD_NAMES = ['priorLungDoseGy', 'residualPct'] as const;

export function LungsForm({ focusRequest }: { focusRequest: FocusRequest }): ReactNode {
  const store = useAppStore();
  const defaultLungMassText = useAppSelector((state) =>
    formatFieldText(selectPrefs(state).defaultLungMassKg, state.decimalSeparator, 1),
  );
  const hasOptionalValue = OPTIONAL_FIELD_NAMES.some((name) => !isBlank(selectDraft(store.getState())[name]));
  const isOptionalFieldRequested = OPTIONAL_FIELD_NAMES.some((name) => name === focusRequest.fieldName);

  return (
    <Card className="px-card pt-card">
      <View className="mb-3 flex-row items-center justify-between">
        <Text role="heading" variant="label">
          Lungs
        </Text>
        <Text variant="overline" color="foreground-muted">
          All territories
        </Text>
      </View>
      <Anchor name="lungs">
        <FieldRow>
          <CaseNumberField name="lungShuntPct" focusRequest={focusRequest} />
          <CaseNumberField name="lungMassKg" focusRequest={focusRequest} placeholder={defaultLungMassText} />
        </FieldRow>
      </Anchor>
      <Expander
        title="More options"
        isInitiallyExpanded={hasOptionalValue}
        expandRequest={isOptionalFieldRequested ? focusRequest : null}
      >
        <FieldRow>
          {OPTIONAL_FIELD_NAMES.map((name) => (
            <CaseNumberField key={name} name={name} focusRequest={focusRequest} placeholder="0" />
          ))}
        </FieldRow>
        <Text variant="small" color="foreground-muted">
          Earlier lung dose is the sum from previous treatments. Expected residual is the share that stays in
          the vial and tubing.
        </Text>
      </Expander>
    </Card>
  );
}
