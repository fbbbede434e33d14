import { INPUT_RANGES, isKnownTimeZone, type InputName } from '@yttria/dosimetry';
import { z } from 'zod';

export const idSchema = z.string().min(1);
export const productSchema = z.enum(['glass', 'resin']);
export const modelSchema = z.enum(['single', 'partition']);
export const dateTimeSchema = z.iso.datetime({ offset: true });
export const timeZoneSchema = z.string().refine(isKnownTimeZone);

export function createInputSchema(name: InputName): z.ZodNumber {
  return z.number().min(INPUT_RANGES[name].min).max(INPUT_RANGES[name].max);
}
