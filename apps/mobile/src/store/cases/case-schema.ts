import { MAX_TERRITORY_COUNT } from '@yttria/dosimetry';
import { z } from 'zod';
import {
  createInputSchema,
  dateTimeSchema,
  idSchema,
  modelSchema,
  productSchema,
  timeZoneSchema,
} from '../schema-primitives';
import { assaysSchema } from './assay-schema';
import { vialOrderSchema } from './order-schema';

export const MAX_LABEL_LENGTH = 60;
export const MAX_TERRITORY_NAME_LENGTH = 40;

const territorySchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_TERRITORY_NAME_LENGTH),
  model: modelSchema,
  perfusedVolumeMl: createInputSchema('perfusedVolumeMl'),
  tumourVolumeMl: createInputSchema('tumourVolumeMl').nullable(),
  tnRatio: createInputSchema('tnRatio').nullable(),
  targetDoseGy: createInputSchema('targetDoseGy'),
  doseTarget: z.enum(['tumour', 'normal', 'whole']),
  /** Present on a single-compartment territory whose partition model had a normal-tissue target. */
  inactiveDoseTarget: z.literal('normal').optional(),
  computedActivityGBq: z.number(),
});

export const caseSchema = z.object({
  id: idSchema,
  label: z.string().min(1).max(MAX_LABEL_LENGTH),
  product: productSchema,
  treatmentAt: dateTimeSchema,
  timeZone: timeZoneSchema,
  lungShuntPct: createInputSchema('lungShuntPct'),
  lungMassKg: createInputSchema('lungMassKg'),
  priorLungDoseGy: createInputSchema('priorLungDoseGy'),
  residualPct: createInputSchema('residualPct'),
  territories: z.array(territorySchema).min(1).max(MAX_TERRITORY_COUNT),
  vialOrder: vialOrderSchema.nullable(),
  previousVialOrder: vialOrderSchema.nullable(),
  assays: assaysSchema,
  status: z.enum(['draft', 'saved']),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type Territory = z.infer<typeof territorySchema>;
export type Case = z.infer<typeof caseSchema>;
