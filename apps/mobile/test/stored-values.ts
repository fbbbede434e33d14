import { createDraftFromCase } from '../src/store/draft/create-draft';

export const ROOT_KEY = 'yttria:root';
export const DRAFT_KEY = 'yttria:draft';
export const UNCONFIRMED_SCHEDULES = { calibrationSchedules: { glass: null, resin: null } };

const RETURNING_USER_PREFS = {
  disclaimerAcceptedAt: '2027-01-01T09:00:00.000Z',
  tutorialProgress: [],
  use24h: true,
  defaultLungMassKg: 1,
  calibrationSchedules: {
    glass: { time: '12:00', timeZone: 'America/New_York' },
    resin: { time: '18:00', timeZone: 'America/New_York' },
  },
  useCustomVialSizes: false,
};

/** The storage of a returning user. `draftCase` is a case to have open in the editor, saved or not. */
export function createStoredValues({ cases = [], prefs = {}, draftCase = null } = {}) {
  return {
    [ROOT_KEY]: JSON.stringify({ version: 1, cases, prefs: { ...RETURNING_USER_PREFS, ...prefs } }),
    [DRAFT_KEY]: JSON.stringify({ version: 1, draft: draftCase && createDraftFromCase(draftCase, '.') }),
  };
}
