import { formatStep, type CalculationStep } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DividedList } from '../../ui/divided-list';
import { Expander } from '../../ui/expander';
import { FormulaText } from '../../ui/formula-text';
import { ListCard } from '../../ui/list-card';
import { NO_BREAK_SPACE } from '../../ui/no-break-spaces';
import { Text } from '../../ui/text';
import type { StepGroup } from './step-groups';

export function StepLine({ step }: { step: CalculationStep }): ReactNode {
  return (
    <FormulaText
      formula={`${step.symbol} = ${step.expression} `}
      variant="caption"
      font="mono"
      className="tracking-figure"
    >
      <Text variant="caption" font="mono-semibold" color="primary">
        {`= ${step.result}`.replaceAll(' ', NO_BREAK_SPACE)}
      </Text>
    </FormulaText>
  );
}

function StepGroupView({ title, steps }: StepGroup): ReactNode {
  return (
    <View>
      {title !== null && (
        <Text role="heading" font="semibold">
          {title}
        </Text>
      )}
      <DividedList>
        {steps.map((step, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${step.description}: ${formatStep(step)}`.replaceAll('_', ' ')}
            className="gap-0.5 py-2.5"
          >
            <FormulaText
              formula={`${index + 1} · ${step.description}`}
              variant="caption"
              color="foreground-muted"
            />
            <StepLine step={step} />
          </View>
        ))}
      </DividedList>
    </View>
  );
}

export function StepGroupList({ groups }: { groups: readonly StepGroup[] }): ReactNode {
  if (groups.length === 0) {
    return (
      <Text variant="caption" color="foreground-muted">
        The working appears here once there is a result.
      </Text>
    );
  }
  return groups.map((group, index) => group.steps.length > 0 && <StepGroupView key={index} {...group} />);
}

/** `children`, a `StepGroupList`, is mounted only while the card is expanded. */
export function WorkingCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <ListCard>
      <Expander title="Show working" icon="sigma" color="primary">
        {children}
      </Expander>
    </ListCard>
  );
}
