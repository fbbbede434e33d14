import {
  ACTIVITY_UNITS,
  calculateExpectedActivity,
  formatActivity,
  formatDate,
  formatDateTime,
  formatInput,
  isPlausibleInterval,
} from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Case } from '../../store/cases/case-schema';
import { Card } from '../../ui/card';
import { Expander } from '../../ui/expander';
import { FieldRow } from '../../ui/field-row';
import { ListCard } from '../../ui/list-card';
import { NumberField } from '../../ui/number-field';
import { PickerField } from '../../ui/picker-field';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { formatVialCalibration, IMPLAUSIBLE_INTERVAL_MESSAGE, joinParts } from '../shared/format-labels';
import { useCaseClock } from '../shared/use-case-clock';
import type { ReadingForm } from './assay-form';
import type { AssayEntry } from './use-assay-forms';

const UNIT_OPTIONS = ACTIVITY_UNITS.map((unit) => ({ value: unit, label: unit }));

interface DateTimeFieldProps {
  label: string;
  value: string;
  note?: string;
  savedCase: Case;
  onChange: (dateTime: string) => void;
}

function DateTimeField({ label, value, note, savedCase, onChange }: DateTimeFieldProps): ReactNode {
  const { use24h, pickDateTime } = useCaseClock(savedCase.timeZone);
  const showToast = useShowToast();

  async function pickValue(): Promise<void> {
    const pickedAt = await pickDateTime(label, 'datetime', value);
    if (pickedAt === null) {
      return;
    }
    if (isPlausibleInterval(pickedAt, savedCase.treatmentAt)) {
      onChange(pickedAt);
    } else {
      showToast({ kind: 'error', message: `${label}: ${IMPLAUSIBLE_INTERVAL_MESSAGE}` });
    }
  }

  return (
    <PickerField
      label={label}
      icon="clock"
      value={formatDateTime(value, use24h, 'weekday')}
      hint={joinParts([formatDate(value), note])}
      onPress={pickValue}
    />
  );
}

interface ReadingFieldsProps {
  activityLabel: string;
  timeLabel: string;
  hint: string;
  error: string | null;
  form: ReadingForm;
  savedCase: Case;
  onChange: (form: ReadingForm) => void;
}

function ReadingFields({
  activityLabel,
  timeLabel,
  hint,
  error,
  form,
  savedCase,
  onChange,
}: ReadingFieldsProps): ReactNode {
  // The handler keeps its identity, so a keystroke renders neither the time nor the unit control.
  const changeForm = useLatestCallback((changes: Partial<ReadingForm>) => onChange({ ...form, ...changes }));
  return (
    <>
      <FieldRow>
        <NumberField
          label={activityLabel}
          unit={form.unit}
          value={form.text}
          hint={hint}
          error={error}
          onChangeText={(text) => changeForm({ text })}
        />
        <DateTimeField
          label={timeLabel}
          value={form.measuredAt}
          savedCase={savedCase}
          onChange={(measuredAt) => changeForm({ measuredAt })}
        />
      </FieldRow>
      <SegmentedControl
        accessibleName={`Unit of ${activityLabel.toLowerCase()}`}
        options={UNIT_OPTIONS}
        value={form.unit}
        onChange={(unit) => changeForm({ unit })}
        isOnCard
      />
    </>
  );
}

interface AssayCardProps {
  entry: AssayEntry;
  savedCase: Case;
}

export function BeforeTreatmentCard({ entry, savedCase }: AssayCardProps): ReactNode {
  const { item, form, readingError, updateForm } = entry;
  const { zoneNote } = useCaseClock(savedCase.timeZone);
  const expectedGBq = calculateExpectedActivity(item, form.reading.measuredAt);

  function changeReading(reading: ReadingForm): void {
    // Both readings normally come from one calibrator, so a blank residual follows the unit.
    updateForm({
      reading,
      residual: form.residual.text === '' ? { ...form.residual, unit: reading.unit } : form.residual,
    });
  }

  return (
    <Card>
      <Text role="heading" variant="label">
        Before treatment
      </Text>
      <Text variant="caption" color="foreground-muted" className="-mt-2.5">
        {joinParts([
          item.glassVial
            ? `${item.glassVial.nominalGBq} GBq vial, ${formatVialCalibration(item.glassVial)}`
            : `The draw for ${item.name}`,
          zoneNote,
        ])}
      </Text>
      <ReadingFields
        activityLabel="Measured activity"
        timeLabel="Measured at"
        hint={`Expected ${formatActivity(expectedGBq, form.reading.unit)}`}
        error={readingError}
        form={form.reading}
        savedCase={savedCase}
        onChange={changeReading}
      />
    </Card>
  );
}

export function AfterTreatmentCard({
  entry,
  savedCase,
  assumedAdminAt,
}: AssayCardProps & { assumedAdminAt: string }): ReactNode {
  const { form, residualError, updateForm } = entry;
  return (
    <ListCard>
      <Expander
        title="After treatment"
        subtitle="Time given and residual activity"
        isInitiallyExpanded={form.adminAt !== null || form.residual.text !== ''}
      >
        <DateTimeField
          label="Time given"
          value={form.adminAt ?? assumedAdminAt}
          note={form.adminAt === null ? 'assumed' : undefined}
          savedCase={savedCase}
          onChange={(adminAt) => updateForm({ adminAt })}
        />
        <ReadingFields
          activityLabel="Residual activity"
          timeLabel="Residual read at"
          hint={`If blank, ${formatInput(savedCase.residualPct)} % is assumed`}
          error={residualError}
          form={form.residual}
          savedCase={savedCase}
          onChange={(residual) => updateForm({ residual })}
        />
      </Expander>
    </ListCard>
  );
}
