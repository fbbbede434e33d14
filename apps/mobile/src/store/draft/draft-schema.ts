import { MAX_TERRITORY_COUNT } from '@yttria/dosimetry';
import { z } from 'zod';
import { vialOrderSchema } from '../cases/order-schema';
import { dateTimeSchema, idSchema, modelSchema, productSchema, timeZoneSchema } from '../schema-primitives';

/** The text of a number field; null until the user has typed in it. */
const fieldTextSchema = z.string().nullable();

const territoryDraftSchema = z.object({
  id: idSchema,
  name: z.string(),
  model: modelSchema,
  perfusedVolumeMl: fieldTextSchema,
  tumourVolumeMl: fieldTextSchema,
  tnRatio: fieldTextSchema,
  targetDoseGy: fieldTextSchema,
  doseTarget: z.enum(['tumour', 'normal']),
});

export const draftSchema = z.object({
  /** The id of the case that saving creates or updates. */
  id: idSchema,
  /** True for a new draft until its first edit. */
  isPristine: z.boolean(),
  /** True once the user has been told that the saved treatment-day check goes with the order. */
  isCheckRemovalConfirmed: z.boolean(),
  label: z.string(),
  product: productSchema,
  treatmentAt: dateTimeSchema,
  timeZone: timeZoneSchema,
  lungShuntPct: fieldTextSchema,
  lungMassKg: fieldTextSchema,
  priorLungDoseGy: fieldTextSchema,
  residualPct: fieldTextSchema,
  territories: z.array(territoryDraftSchema).min(1).max(MAX_TERRITORY_COUNT),
  vialOrder: vialOrderSchema.nullable(),
  previousVialOrder: vialOrderSchema.nullable(),
});

export type FieldText = z.infer<typeof fieldTextSchema>;
export type TerritoryDraft = z.infer<typeof territoryDraftSchema>;
export type Draft = z.infer<typeof draftSchema>;

export type TerritoryFieldName = 'perfusedVolumeMl' | 'tumourVolumeMl' | 'targetDoseGy' | 'tnRatio';
export type CaseFieldName = 'lungShuntPct' | 'lungMassKg' | 'priorLungDoseGy' | 'residualPct';
export type FieldName = TerritoryFieldName | CaseFieldName;
