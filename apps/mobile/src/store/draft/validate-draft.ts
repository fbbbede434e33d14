import { weakMapMemoize } from '@reduxjs/toolkit';
import type { DecimalSeparator, PlanInput, Product, TerritoryInput } from '@yttria/dosimetry';
import type { CaseFieldName, FieldName, FieldText, TerritoryDraft, TerritoryFieldName } from './draft-schema';
import { isBlank, validateField, type FieldResult } from './field-text';

/** The first field that prevents a result. */
export interface FieldProblem {
  fieldName: FieldName;
  isMissing: boolean;
}

export interface ValidatedTerritory {
  id: string;
  name: string;
  /** Only the fields that the territory's model uses. */
  fields: Partial<Record<TerritoryFieldName, FieldResult>>;
  problem: FieldProblem | null;
  input: TerritoryInput | null;
}

export interface ValidatedCaseFields {
  fields: Record<CaseFieldName, FieldResult>;
  problem: FieldProblem | null;
}

function findProblem<Name extends FieldName>(
  fields: Partial<Record<Name, FieldResult>>,
  texts: Record<NoInfer<Name>, FieldText>,
): FieldProblem | null {
  const fieldName = (Object.keys(fields) as Name[]).find((name) => fields[name]?.value === null);
  return fieldName ? { fieldName, isMissing: isBlank(texts[fieldName]) } : null;
}

function validateTerritoryFields(
  territory: TerritoryDraft,
  separator: DecimalSeparator,
): ValidatedTerritory['fields'] {
  const validateRequired = (name: TerritoryFieldName): FieldResult =>
    validateField(territory[name], name, separator);
  const perfusedVolumeMl = validateRequired('perfusedVolumeMl');
  const targetDoseGy = validateRequired('targetDoseGy');
  if (territory.model === 'single') {
    return { perfusedVolumeMl, targetDoseGy };
  }

  const tumourVolume = validateRequired('tumourVolumeMl');
  const isTumourTooLarge = (tumourVolume.value ?? 0) >= (perfusedVolumeMl.value ?? Infinity);
  const tumourVolumeMl = isTumourTooLarge
    ? { value: null, error: 'Must be less than the perfused volume.' }
    : tumourVolume;
  return { perfusedVolumeMl, tumourVolumeMl, targetDoseGy, tnRatio: validateRequired('tnRatio') };
}

function validateTerritory(
  territory: TerritoryDraft,
  index: number,
  separator: DecimalSeparator,
): ValidatedTerritory {
  const { id, model } = territory;
  const name = territory.name.trim() || `Territory ${index + 1}`;
  const fields = validateTerritoryFields(territory, separator);
  const problem = findProblem(fields, territory);
  const perfusedVolumeMl = fields.perfusedVolumeMl?.value ?? null;
  const targetDoseGy = fields.targetDoseGy?.value ?? null;
  if (problem !== null || perfusedVolumeMl === null || targetDoseGy === null) {
    return { id, name, fields, problem, input: null };
  }

  // The single-compartment model ignores the partition fields, but they are saved for a switch back.
  const getPartitionValue = (fieldName: 'tumourVolumeMl' | 'tnRatio'): number | null =>
    (fields[fieldName] ?? validateField(territory[fieldName], fieldName, separator)).value;
  const input: TerritoryInput = {
    id,
    name,
    model,
    perfusedVolumeMl,
    tumourVolumeMl: getPartitionValue('tumourVolumeMl'),
    tnRatio: getPartitionValue('tnRatio'),
    targetDoseGy,
    doseTarget: model === 'single' ? 'whole' : territory.doseTarget,
  };
  return { id, name, fields, problem, input };
}

/** A keystroke changes one territory, so the others are not parsed again. */
const validateTerritoryOnce = weakMapMemoize(validateTerritory);

export function validateTerritories(
  territories: readonly TerritoryDraft[],
  separator: DecimalSeparator,
): ValidatedTerritory[] {
  return territories.map((territory, index) => validateTerritoryOnce(territory, index, separator));
}

export function validateCaseFields(
  texts: Record<CaseFieldName, FieldText>,
  separator: DecimalSeparator,
  defaultLungMassKg: number,
): ValidatedCaseFields {
  const validateOptional = (name: CaseFieldName, defaultValue: number): FieldResult =>
    isBlank(texts[name]) ? { value: defaultValue, error: null } : validateField(texts[name], name, separator);
  const fields = {
    lungShuntPct: validateField(texts.lungShuntPct, 'lungShuntPct', separator),
    lungMassKg: validateOptional('lungMassKg', defaultLungMassKg),
    priorLungDoseGy: validateOptional('priorLungDoseGy', 0),
    residualPct: validateOptional('residualPct', 0),
  };
  return { fields, problem: findProblem(fields, texts) };
}

/** Null while any field is missing or invalid. */
export function createPlanInput(
  product: Product,
  { fields }: ValidatedCaseFields,
  validatedTerritories: readonly ValidatedTerritory[],
): PlanInput | null {
  const lungShuntPct = fields.lungShuntPct.value;
  const lungMassKg = fields.lungMassKg.value;
  const priorLungDoseGy = fields.priorLungDoseGy.value;
  const residualPct = fields.residualPct.value;
  const territories = validatedTerritories.map((territory) => territory.input);
  const isValid =
    lungShuntPct !== null &&
    lungMassKg !== null &&
    priorLungDoseGy !== null &&
    residualPct !== null &&
    territories.every((input) => input !== null);
  return isValid ? { product, lungShuntPct, lungMassKg, priorLungDoseGy, residualPct, territories } : null;
}
