import {
  addElapsedHours,
  calculateDeviationAtOffset,
  calculateTreatmentWindow,
  formatDate,
  formatDateTime,
  formatDeviation,
  formatTime,
  getLocalDate,
  WARNING_THRESHOLDS,
  type Delivery,
  type TreatmentWindow,
} from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectUse24h } from '../../store/prefs/prefs-slice';
import { Card } from '../../ui/card';
import { CurveSwatch, LineChart } from '../../ui/line-chart';
import { Text } from '../../ui/text';

const LIMIT_PCT = WARNING_THRESHOLDS.deviationWarningPct;
const HOURS_PER_DAY = 24;
/** Above this span of the y axis, the labels of the limits would overlap that of the target. */
const MAX_LABELLED_SPAN_PCT = 100;

interface TreatmentWindowCardProps {
  deliveries: readonly Delivery[];
  treatmentAt: string;
  timeZone: string;
}

function formatWindow({ startAt, endAt }: TreatmentWindow, treatmentAt: string, use24h: boolean): string {
  const formatBound = (dateTime: string): string =>
    formatDateTime(
      dateTime,
      use24h,
      getLocalDate(dateTime) === getLocalDate(treatmentAt) ? 'weekday' : 'dayMonth',
    );
  const isOneDay = getLocalDate(startAt) === getLocalDate(endAt);
  return `${formatBound(startAt)} to ${isOneDay ? formatTime(endAt, use24h) : formatBound(endAt)}`;
}

function describeWindow(treatmentWindow: TreatmentWindow | null): string {
  if (treatmentWindow === null) {
    return `At no time is every territory within ${LIMIT_PCT} % of its target.`;
  }
  const isPlannedTimeInside = treatmentWindow.startOffsetHours <= 0 && treatmentWindow.endOffsetHours >= 0;
  return `Every territory stays within ${LIMIT_PCT} % of its target.${isPlannedTimeInside ? '' : ' The planned time is outside this window.'}`;
}

/** Renders nothing for a whole-case vial, whose dose to each territory is unknown. */
export function TreatmentWindowCard({
  deliveries,
  treatmentAt,
  timeZone,
}: TreatmentWindowCardProps): ReactNode {
  const use24h = useAppSelector(selectUse24h);
  if (deliveries.some((delivery) => delivery.territory === null)) {
    return null;
  }

  const treatmentWindow = calculateTreatmentWindow(deliveries, treatmentAt, timeZone);
  const farthestHours = treatmentWindow
    ? Math.max(-treatmentWindow.startOffsetHours, treatmentWindow.endOffsetHours)
    : 0;
  const spanHours = Math.max(1, Math.ceil(farthestHours / HOURS_PER_DAY)) * HOURS_PER_DAY;
  const curves = deliveries.map(
    (delivery) => (offsetHours: number) => calculateDeviationAtOffset(delivery, offsetHours),
  );
  const minPct = Math.min(-LIMIT_PCT, ...curves.map((curve) => curve(spanHours)));
  const maxPct = Math.max(LIMIT_PCT, ...curves.map((curve) => curve(-spanHours)));
  const limitTicks = [
    { value: LIMIT_PCT, label: `+${LIMIT_PCT} %` },
    { value: -LIMIT_PCT, label: `−${LIMIT_PCT} %` },
  ];
  const edgeTicks = [-spanHours, spanHours].map((value) => ({
    value,
    label: formatDate(addElapsedHours(treatmentAt, value, timeZone), 'day'),
  }));
  const plannedDeviations = deliveries.map(
    ({ name, deviationPct }) => `${name} ${formatDeviation(deviationPct)}`,
  );

  return (
    <Card className="gap-2 p-card">
      <View accessible className="gap-0.5">
        <Text variant="overline" color="foreground-muted">
          Treatment window
        </Text>
        <Text variant="label">
          {treatmentWindow ? formatWindow(treatmentWindow, treatmentAt, use24h) : 'No common window'}
        </Text>
        <Text variant="caption" color="foreground-muted">
          {describeWindow(treatmentWindow)}
        </Text>
      </View>
      <LineChart
        description={`Chart of delivered dose, which falls with time. At the planned time: ${plannedDeviations.join(', ')}.`}
        curves={curves}
        xDomain={[-spanHours, spanHours]}
        yDomain={[minPct, maxPct]}
        xTicks={[{ value: 0, label: formatDateTime(treatmentAt, use24h, 'weekday') }, ...edgeTicks]}
        yTicks={[
          { value: 0, label: 'Target' },
          ...(maxPct - minPct <= MAX_LABELLED_SPAN_PCT ? limitTicks : []),
        ]}
        markedXValues={[0]}
        xBand={
          treatmentWindow ? [treatmentWindow.startOffsetHours, treatmentWindow.endOffsetHours] : undefined
        }
        yBand={[-LIMIT_PCT, LIMIT_PCT]}
      />
      {deliveries.length > 1 && (
        <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
          {deliveries.map(({ territoryId }, index) => (
            <View key={territoryId} className="max-w-full flex-row items-center gap-1.5">
              <CurveSwatch curveIndex={index} />
              <Text variant="small" color="foreground-muted" className="shrink">
                {plannedDeviations[index]}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
