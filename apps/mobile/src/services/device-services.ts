import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import type { Services } from './services';

export const deviceServices: Pick<Services, 'storage' | 'clock' | 'locale' | 'createId'> = {
  storage: AsyncStorage,
  clock: {
    getNow: () => new Date().toISOString(),
    // Zone conversions go through Intl, so the zone's name is taken from Intl too.
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  locale: {
    decimalSeparator: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
    use24h: getCalendars()[0].uses24hourClock ?? true,
  },
  createId: randomUUID,
};
