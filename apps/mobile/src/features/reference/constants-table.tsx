import { formatClockTime, formatTimeZone, PRODUCT_CONSTANTS } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectUse24h } from '../../store/prefs/prefs-slice';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { DividedList } from '../../ui/divided-list';
import { Figure, NO_VALUE } from '../../ui/figure';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

type TableRow = [label: string, glassValue: string | number, resinValue: string | number];

function listRows(use24h: boolean): TableRow[] {
  const { glass, resin } = PRODUCT_CONSTANTS;
  return [
    ['K, Gy·kg/GBq', glass.doseConstantGyKgPerGBq, resin.doseConstantGyKgPerGBq],
    ['Vial sizes, GBq', glass.vialSizesGBq.join(', '), resin.resinVialGBq],
    ['Vial volume, mL', NO_VALUE, resin.resinVialMl],
    ['Spheres per vial', NO_VALUE, `${resin.spheresPerVial / 1e6} million`],
    ['Tissue density, g/mL', glass.tissueDensity, resin.tissueDensity],
    ['Half-life, h', glass.halfLifeH, resin.halfLifeH],
    [
      'Default calibration',
      formatClockTime(glass.calibrationTime, use24h),
      formatClockTime(resin.calibrationTime, use24h),
    ],
    ['Default zone', formatTimeZone(glass.calibrationTimeZone), formatTimeZone(resin.calibrationTimeZone)],
  ];
}

function ConstantRow({
  row: [label, glassValue, resinValue],
  isHeader,
}: {
  row: TableRow;
  isHeader?: boolean;
}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-hidden={isHeader}
      aria-label={`${label}: glass ${glassValue}, resin ${resinValue}`}
      className="min-h-target flex-row items-center gap-2 py-2"
    >
      <Text variant="caption" className="flex-[3]">
        {label}
      </Text>
      {[glassValue, resinValue].map((value, index) => (
        <Figure
          key={index}
          variant="caption"
          font={isHeader ? 'semibold' : 'mono'}
          className="flex-[2] text-right"
        >
          {String(value)}
        </Figure>
      ))}
    </View>
  );
}

export function ConstantsTable(): ReactNode {
  const use24h = useAppSelector(selectUse24h);
  return (
    <Section title="Product constants">
      <Card className="px-card pb-card">
        <DividedList>
          <ConstantRow row={['', 'Glass', 'Resin']} isHeader />
          {listRows(use24h).map((row) => (
            <ConstantRow key={row[0]} row={row} />
          ))}
        </DividedList>
        <Banner tone="info" message="Read-only. Always verify against labeling." />
      </Card>
    </Section>
  );
}
