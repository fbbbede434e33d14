import { commitCase } from '../src/store/cases/case-thunks';
import type { StoreServices } from '../src/store/root-state';
import { loadAppStore } from './load-app-store';
import { SAMPLE_CASES } from './sample-cases';

/** Adds the sample cases to those already stored. The app must be reloaded to show them. */
export async function storeSampleCases(services: StoreServices): Promise<void> {
  const store = await loadAppStore(services);
  for (const sampleCase of Object.values(SAMPLE_CASES)) {
    await store.dispatch(commitCase(sampleCase));
  }
}
