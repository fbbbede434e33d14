import { MBQ_PER_MCI } from './constants';

export const ACTIVITY_UNITS = ['GBq', 'MBq', 'mCi'] as const;
export type ActivityUnit = (typeof ACTIVITY_UNITS)[number];

const MBQ_PER_UNIT: Record<ActivityUnit, number> = { GBq: 1000, MBq: 1, mCi: MBQ_PER_MCI };

export function convertActivity(activity: number, fromUnit: ActivityUnit, toUnit: ActivityUnit): number {
  return (activity * MBQ_PER_UNIT[fromUnit]) / MBQ_PER_UNIT[toUnit];
}
