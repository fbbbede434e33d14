import { weakMapMemoize } from '@reduxjs/toolkit';
import type { DecimalSeparator, PlanInput, TerritoryInput } from '@yttria/dosimetry';
import type { CaseFieldName, Draft, FieldName, TerritoryDraft, TerritoryFieldName } from './draft-schema';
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

export interface ValidatedDraft {
  fields: Record<CaseFieldName, FieldResult>;
  /** Among the case-wide fields only. */
  problem: FieldProblem | null;
  territories: ValidatedTerritory[];
  input: PlanInput | null;
}

function findProblem<Name extends FieldName>(
  fields: Partial<Record<Name, FieldResult>>,
  texts: Record<NoInfer<Name>, string | null>,
): FieldProblem | null {
  const fieldName = (Object.keys(fields) as Name[]).find((name) => fields[name]?.value === null);
  return fieldName ? { fieldName, isMissing: isBlank(texts[fieldName]) } : null;
}

function validateTerritoryFields(
  territory: TerritoryDraft,
  separator: DecimalSeparator,
): ValidatedTerritory['fields'] {
  const validate = (name: TerritoryFieldName): FieldResult => validateField(territory[name], name, separator);
  const perfusedVolumeMl = validate('perfusedVolumeMl');
  const targetDoseGy = validate('targetDoseGy');
  if (territory.model === 'single') {
    return { perfusedVolumeMl, targetDoseGy };
  }

  const tumourVolume = validate('tumourVolumeMl');
  const isTumourTooLarge = (tumourVolume.value ?? 0) >= (perfusedVolumeMl.value ?? Infinity);
  const tumourVolumeMl = isTumourTooLarge
    ? { value: null, error: 'Must be less than the perfused volume.' }
    : tumourVolume;
  return { perfusedVolumeMl, tumourVolumeMl, targetDoseGy, tnRatio: validate('tnRatio') };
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

  const input: TerritoryInput = {
    id,
    name,
    model,
    perfusedVolumeMl,
    // The single-compartment model ignores these two, but they are saved for a switch back.
    tumourVolumeMl: validateField(territory.tumourVolumeMl, 'tumourVolumeMl', separator).value,
    tnRatio: validateField(territory.tnRatio, 'tnRatio', separator).value,
    targetDoseGy,
    doseTarget: model === 'single' ? 'whole' : territory.doseTarget,
  };
  return { id, name, fields, problem, input };
}

/** A keystroke changes one territory, so the others are not parsed again. */
const validateTerritoryOnce = weakMapMemoize(validateTerritory);

export function validateDraft(
  draft: Draft,
  separator: DecimalSeparator,
  defaultLungMassKg: number,
): ValidatedDraft {
  const validateOptional = (name: CaseFieldName, defaultValue: number): FieldResult =>
    isBlank(draft[name]) ? { value: defaultValue, error: null } : validateField(draft[name], name, separator);
  const fields = {
    lungShuntPct: validateField(draft.lungShuntPct, 'lungShuntPct', separator),
    lungMassKg: validateOptional('lungMassKg', defaultLungMassKg),
    priorLungDoseGy: validateOptional('priorLungDoseGy', 0),
    residualPct: validateOptional('residualPct', 0),
  };
  const territories = draft.territories.map((territory, index) =>
    validateTerritoryOnce(territory, index, separator),
  );

  const lungShuntPct = fields.lungShuntPct.value;
  const lungMassKg = fields.lungMassKg.value;
  const priorLungDoseGy = fields.priorLungDoseGy.value;
  const residualPct = fields.residualPct.value;
  const inputs = territories.map((territory) => territory.input);
  const isValid =
    lungShuntPct !== null &&
    lungMassKg !== null &&
    priorLungDoseGy !== null &&
    residualPct !== null &&
    inputs.every((input) => input !== null);

  return {
    fields,
    problem: findProblem(fields, draft),
    territories,
    input: isValid
      ? {
          product: draft.product,
          lungShuntPct,
          lungMassKg,
          priorLungDoseGy,
          residualPct,
          territories: inputs,
        }
      : null,
  };
}
