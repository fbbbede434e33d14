import { z } from 'zod';
import { dateTimeSchema, idSchema, timeZoneSchema } from '../schema-primitives';

const glassVialSchema = z.object({
  id: idSchema,
  territoryId: idSchema.nullable(),
  nominalGBq: z.number().positive(),
  calibrationAt: dateTimeSchema,
  calibrationTimeZone: timeZoneSchema,
  activityAtTreatmentGBq: z.number(),
  mode: z.enum(['grid', 'target', 'bestFit']),
});

const glassOrderSchema = z.object({
  product: z.literal('glass'),
  vials: z.array(glassVialSchema).min(1),
});

const resinOrderSchema = z.object({
  product: z.literal('resin'),
  id: idSchema,
  orderDay: z.iso.date(),
  calibrationAt: dateTimeSchema,
  calibrationTimeZone: timeZoneSchema,
  adminAt: dateTimeSchema,
  decayFactor: z.number(),
  volumeToDrawMl: z.number(),
  vialsNeeded: z.int(),
  sphereCount: z.number(),
});

export const vialOrderSchema = z.discriminatedUnion('product', [glassOrderSchema, resinOrderSchema]);

export type GlassVial = z.infer<typeof glassVialSchema>;
export type GlassOrder = z.infer<typeof glassOrderSchema>;
export type ResinOrder = z.infer<typeof resinOrderSchema>;
export type VialOrder = z.infer<typeof vialOrderSchema>;
