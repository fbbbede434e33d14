import type { Plan, TerritoryResult } from '@yttria/dosimetry';
import type { TerritoryDraft } from '../draft/draft-schema';
import type { Assays } from './assay-schema';
import type { Case, Territory } from './case-schema';
import type { VialOrder } from './order-schema';

function buildTerritory(result: TerritoryResult, draft: TerritoryDraft | undefined): Territory {
  const { id, name, model, perfusedVolumeMl, tumourVolumeMl, tnRatio, targetDoseGy, doseTarget } = result;
  return {
    id,
    name,
    model,
    perfusedVolumeMl,
    tumourVolumeMl,
    tnRatio,
    targetDoseGy,
    doseTarget,
    ...(model === 'single' && draft?.doseTarget === 'normal' && { inactiveDoseTarget: 'normal' }),
    computedActivityGBq: result.activityGBq,
  };
}

/** The saved measurements whose vial or draw is still part of `order`. */
export function getRetainedAssays(savedCase: Case | undefined, order: VialOrder | null): Assays {
  if (!savedCase || order === null) {
    return {};
  }
  if (order.product === 'resin') {
    return savedCase.vialOrder?.product === 'resin' && savedCase.vialOrder.id === order.id
      ? savedCase.assays
      : {};
  }
  return Object.fromEntries(
    Object.entries(savedCase.assays).filter(([id]) => order.vials.some((vial) => vial.id === id)),
  );
}

type DraftFields = Pick<
  Case,
  'id' | 'label' | 'treatmentAt' | 'timeZone' | 'vialOrder' | 'previousVialOrder'
> & { territories?: TerritoryDraft[] };

/** The record that saving `draft` stores. `savedCase` is the version that it replaces, if any. */
export function buildCase(draft: DraftFields, plan: Plan, savedCase: Case | undefined, now: string): Case {
  const { id, treatmentAt, timeZone, vialOrder, previousVialOrder } = draft;
  const { product, lungShuntPct, lungMassKg, priorLungDoseGy, residualPct } = plan.input;
  return {
    id,
    label: draft.label.trim(),
    product,
    treatmentAt,
    timeZone,
    lungShuntPct,
    lungMassKg,
    priorLungDoseGy,
    residualPct,
    territories: plan.territories.map((result, index) => buildTerritory(result, draft.territories?.[index])),
    vialOrder,
    previousVialOrder,
    assays: getRetainedAssays(savedCase, vialOrder),
    status: 'saved',
    createdAt: savedCase?.createdAt ?? now,
    updatedAt: now,
  };
}
