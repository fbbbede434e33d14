import { AVAILABILITY_HOURS, calculateDecayOverHours, HALF_LIFE_HOURS } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { FormulaText } from '../../ui/formula-text';
import { Header } from '../../ui/header';
import { LineChart } from '../../ui/line-chart';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { goBack } from '../shared/navigation';
import { StepLine } from '../shared/working-card';
import { ConstantsTable } from './constants-table';
import { Equation } from './equation';
import { listPlanEntries, listVialEntries, type FormulaEntry } from './formula-entries';
import { NoteList, type Note } from './note-list';

const SOURCES: Note[] = [
  ['Glass sizes and half-life', 'TheraSphere US package insert (2014)'],
  ['0.61 GBq to the lungs', 'TheraSphere contraindications, from a third-party copy'],
  [
    'Resin vial and sphere count',
    'Sirtex product page. NICE TA688 gives 40–80 million spheres, so the count is an estimate.',
  ],
  ['Lung limits of 30 and 50 Gy', 'van Roekel, doctoral thesis'],
  ['The 20 % difference', '10 CFR 35.3045, as one criterion of a reportable event'],
  [
    'Not confirmed against labeling',
    'Calibration days, times and zones, resin expiry and custom glass sizes. Ask your supplier.',
  ],
];

function FormulaCard({ title, equations, symbols, example, steps }: FormulaEntry): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <View className="gap-card rounded-input bg-surface-muted px-1 py-card">
        {equations.map((terms, index) => (
          <Equation key={index} terms={terms} />
        ))}
      </View>
      <View className="gap-1.5">
        {symbols.map(([symbol, meaning]) => (
          <View key={symbol} accessible className="flex-row gap-2">
            <FormulaText formula={symbol} variant="caption" font="semibold" className="min-w-14" />
            <Text variant="caption" color="foreground-muted" className="flex-1">
              {meaning}
            </Text>
          </View>
        ))}
      </View>
      <View className="gap-2 border-t border-border pt-3">
        <Text variant="caption" font="semibold">
          Example · {example}
        </Text>
        {steps.map((step, index) => (
          <StepLine key={index} step={step} />
        ))}
      </View>
    </Card>
  );
}

function DecayCurveCard(): ReactNode {
  const description = `Activity halves every ${HALF_LIFE_HOURS} hours. The dots mark one, two and three half-lives.`;
  return (
    <Card>
      <Text role="heading" variant="label">
        Decay curve
      </Text>
      <LineChart
        description={description}
        curves={[calculateDecayOverHours]}
        xDomain={[0, AVAILABILITY_HOURS.glass.max]}
        yDomain={[0, 1]}
        xTicks={[0, 4, 8, 12].map((dayCount) => ({ value: dayCount * 24, label: `Day ${dayCount}` }))}
        yTicks={[0, 25, 50, 100].map((percent) => ({ value: percent / 100, label: `${percent} %` }))}
        markedXValues={[1, 2, 3].map((count) => count * HALF_LIFE_HOURS)}
      />
      <Text aria-hidden variant="caption" color="foreground-muted">
        {description}
      </Text>
    </Card>
  );
}

export function FormulasScreen(): ReactNode {
  const renderEntry = (entry: FormulaEntry): ReactNode => <FormulaCard key={entry.title} {...entry} />;
  return (
    <Screen header={<Header title="Formulas and constants" onBack={goBack} />}>
      {listPlanEntries().map(renderEntry)}
      <DecayCurveCard />
      {listVialEntries().map(renderEntry)}
      <ConstantsTable />
      <NoteList title="Sources" notes={SOURCES} />
    </Screen>
  );
}
