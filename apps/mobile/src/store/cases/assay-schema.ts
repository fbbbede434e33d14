import { ACTIVITY_UNITS } from '@yttria/dosimetry';
import { z } from 'zod';
import { createInputSchema, dateTimeSchema, idSchema } from '../schema-primitives';

const readingShape = { unit: z.enum(ACTIVITY_UNITS), measuredAt: dateTimeSchema };

const assaySchema = z.object({
  reading: z.object({ activity: createInputSchema('measuredActivity'), ...readingShape }),
  adminAt: dateTimeSchema.nullable(),
  residualReading: z.object({ activity: createInputSchema('residualActivity'), ...readingShape }).nullable(),
});

/** Keyed by vial id for glass and by territory id for resin. */
export const assaysSchema = z.record(idSchema, assaySchema);

export type Assay = z.infer<typeof assaySchema>;
export type Assays = z.infer<typeof assaysSchema>;
