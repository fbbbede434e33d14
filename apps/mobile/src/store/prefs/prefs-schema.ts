import { z } from 'zod';
import { createInputSchema, dateTimeSchema, timeZoneSchema } from '../schema-primitives';

const DEFAULT_LUNG_MASS_KG = 1;

/** Null until the user has confirmed it. */
const scheduleSchema = z
  .object({ time: z.iso.time({ precision: -1 }), timeZone: timeZoneSchema })
  .nullable()
  .catch(null);

/** An invalid preference falls back to its default and leaves the others, and the cases, intact. */
export const prefsSchema = z.object({
  disclaimerAcceptedAt: dateTimeSchema.nullable().catch(null),
  /** `step` is the index of the step to resume at; the chapter's step count once it is finished. */
  tutorialProgress: z.array(z.object({ chapter: z.int().min(1).max(4), step: z.int().min(0) })).catch([]),
  use24h: z.boolean().catch(true),
  defaultLungMassKg: createInputSchema('lungMassKg').catch(DEFAULT_LUNG_MASS_KG),
  calibrationSchedules: z
    .object({ glass: scheduleSchema, resin: scheduleSchema })
    .catch({ glass: null, resin: null }),
  useCustomVialSizes: z.boolean().catch(false),
});

export type Prefs = z.infer<typeof prefsSchema>;

export function createDefaultPrefs(use24h: boolean): Prefs {
  return prefsSchema.parse({ use24h });
}
