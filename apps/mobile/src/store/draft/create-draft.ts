import {
  addCalendarDays,
  convertToZonedDateTime,
  resolveSchedule,
  type DecimalSeparator,
} from '@yttria/dosimetry';
import type { Services } from '../../services/services';
import { MAX_LABEL_LENGTH, type Case } from '../cases/case-schema';
import type { Draft, FieldText, TerritoryDraft } from './draft-schema';
import { formatFieldText } from './field-text';

const DEFAULT_TREATMENT_TIME = '10:00';
const DEFAULT_TREATMENT_DAY_OFFSET = 7;
const COPY_SUFFIX = ' (copy)';

/** A blank territory named "Territory N", with the first N after `siblings` that none of them uses. */
export function createTerritoryDraft(id: string, siblings: readonly TerritoryDraft[]): TerritoryDraft {
  const usedNames = new Set(siblings.map((territory) => territory.name));
  let territoryNumber = siblings.length + 1;
  while (usedNames.has(`Territory ${territoryNumber}`)) {
    territoryNumber += 1;
  }
  return {
    id,
    name: `Territory ${territoryNumber}`,
    model: 'single',
    perfusedVolumeMl: null,
    tumourVolumeMl: null,
    tnRatio: null,
    targetDoseGy: null,
    doseTarget: 'tumour',
  };
}

export function isUntouchedTerritory({
  perfusedVolumeMl,
  tumourVolumeMl,
  tnRatio,
  targetDoseGy,
}: TerritoryDraft): boolean {
  return [perfusedVolumeMl, tumourVolumeMl, tnRatio, targetDoseGy].every((text) => text === null);
}

export function createDraft({ clock, createId }: Pick<Services, 'clock' | 'createId'>): Draft {
  const timeZone = clock.getTimeZone();
  const date = addCalendarDays(
    convertToZonedDateTime(clock.getNow(), timeZone),
    DEFAULT_TREATMENT_DAY_OFFSET,
  );
  const treatmentAt = resolveSchedule(date, { time: DEFAULT_TREATMENT_TIME, timeZone });
  if (treatmentAt === null) {
    throw new RangeError(`${date}T${DEFAULT_TREATMENT_TIME} does not exist in timeZone (${timeZone})`);
  }

  return {
    id: createId(),
    isPristine: true,
    isCheckRemovalConfirmed: false,
    label: '',
    product: 'glass',
    treatmentAt,
    timeZone,
    lungShuntPct: null,
    lungMassKg: null,
    priorLungDoseGy: null,
    residualPct: null,
    territories: [createTerritoryDraft(createId(), [])],
    vialOrder: null,
    previousVialOrder: null,
  };
}

export function createDraftFromCase(savedCase: Case, decimalSeparator: DecimalSeparator): Draft {
  const formatText = (value: number | null): FieldText =>
    value === null ? null : formatFieldText(value, decimalSeparator);
  const formatUnlessZero = (value: number): FieldText => (value === 0 ? null : formatText(value));
  const { id, label, product, treatmentAt, timeZone, vialOrder, previousVialOrder } = savedCase;

  return {
    id,
    isPristine: false,
    isCheckRemovalConfirmed: false,
    label,
    product,
    treatmentAt,
    timeZone,
    lungShuntPct: formatText(savedCase.lungShuntPct),
    lungMassKg: formatText(savedCase.lungMassKg),
    priorLungDoseGy: formatUnlessZero(savedCase.priorLungDoseGy),
    residualPct: formatUnlessZero(savedCase.residualPct),
    territories: savedCase.territories.map((territory) => ({
      id: territory.id,
      name: territory.name,
      model: territory.model,
      perfusedVolumeMl: formatText(territory.perfusedVolumeMl),
      tumourVolumeMl: formatText(territory.tumourVolumeMl),
      tnRatio: formatText(territory.tnRatio),
      targetDoseGy: formatText(territory.targetDoseGy),
      doseTarget: (territory.inactiveDoseTarget ?? territory.doseTarget) === 'normal' ? 'normal' : 'tumour',
    })),
    vialOrder,
    previousVialOrder,
  };
}

/** The copy has no order: vials carried over to a second territory have caused a reported overdose. */
export function createDuplicateDraft(
  savedCase: Case,
  { createId, locale }: Pick<Services, 'createId' | 'locale'>,
): Draft {
  const draft = createDraftFromCase(savedCase, locale.decimalSeparator);
  const labelStart = draft.label
    .slice(0, MAX_LABEL_LENGTH - COPY_SUFFIX.length)
    .replace(/[\ud800-\udbff]$/, '');
  return {
    ...draft,
    id: createId(),
    label: labelStart + COPY_SUFFIX,
    territories: draft.territories.map((territory) => ({ ...territory, id: createId() })),
    vialOrder: null,
    previousVialOrder: null,
  };
}
