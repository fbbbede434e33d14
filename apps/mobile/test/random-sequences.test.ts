import { evaluateCase } from '@yttria/dosimetry';
import * as fc from 'fast-check';
import { loadAppStore } from '../dev/load-app-store';
import { createBestFitOrder } from '../src/features/tutorial/create-example-case';
import { selectCases } from '../src/store/cases/case-selectors';
import { deleteCase, saveDraft } from '../src/store/cases/case-thunks';
import { createDraftFromCase, createDuplicateDraft } from '../src/store/draft/create-draft';
import { selectDraft, selectPlan } from '../src/store/draft/draft-selectors';
import {
  attachOrder,
  changeCaseInputs,
  changeTerritoryInputs,
  replaceDraft,
  setLabel,
} from '../src/store/draft/draft-slice';
import { retryRead } from '../src/store/persistence/storage-thunks';
import { createCase } from './case-builders';
import { createFakeServices } from './fake-services';
import { createFakeStorage } from './fake-storage';
import { createStoredValues, ROOT_KEY } from './stored-values';

const describeInputs = (treatmentAt, plan) => `${treatmentAt} ${plan.totalActivityGBq}`;
const describeCase = (savedCase) => describeInputs(savedCase.treatmentAt, evaluateCase(savedCase).plan);
const describeCases = (cases) => new Map(cases.map((savedCase) => [savedCase.id, describeCase(savedCase)]));
const describeDraft = (state) => describeInputs(selectDraft(state).treatmentAt, selectPlan(state));

function pickCase({ store }, seed) {
  const cases = selectCases(store.getState());
  return cases[seed % cases.length];
}

/** Each command acts on the real store and records in `system` what the user was told. */
const COMMANDS = {
  editValues({ store }, seed) {
    const [{ id }] = selectDraft(store.getState()).territories;
    store.dispatch(setLabel(`Case ${seed}`));
    store.dispatch(changeCaseInputs({ lungShuntPct: '5' }));
    store.dispatch(changeTerritoryInputs({ id, perfusedVolumeMl: String(100 + seed), targetDoseGy: '120' }));
  },
  editDate({ store }, seed) {
    store.dispatch(changeCaseInputs({ treatmentAt: `2027-01-${18 + (seed % 5)}T10:00:00-06:00` }));
  },
  confirmOrder({ store, services, inputsByVialId }) {
    const plan = selectPlan(store.getState());
    const { treatmentAt } = selectDraft(store.getState());
    if (plan) {
      const vials = createBestFitOrder(plan.input, treatmentAt).vials.map((vial) => ({
        ...vial,
        id: services.createId(),
      }));
      inputsByVialId.set(vials[0].id, describeDraft(store.getState()));
      store.dispatch(attachOrder({ vialOrder: { product: 'glass', vials }, treatmentAt }));
    }
  },
  async saveCase({ store, expectedCases }) {
    if ((await store.dispatch(saveDraft())) === 'written') {
      expectedCases.set(selectDraft(store.getState()).id, describeDraft(store.getState()));
    }
  },
  openCase(system, seed) {
    const savedCase = pickCase(system, seed);
    if (savedCase) {
      system.store.dispatch(replaceDraft(createDraftFromCase(savedCase, '.')));
    }
  },
  duplicateCase(system, seed) {
    const savedCase = pickCase(system, seed);
    if (savedCase) {
      system.store.dispatch(replaceDraft(createDuplicateDraft(savedCase, system.services)));
    }
  },
  async deleteCase(system, seed) {
    const savedCase = pickCase(system, seed);
    if (savedCase && (await system.store.dispatch(deleteCase(savedCase.id))) === 'written') {
      system.expectedCases.delete(savedCase.id);
    }
  },
  async restartApp(system, seed) {
    // Killing the app cancels the writes that it had scheduled.
    jest.clearAllTimers();
    system.services.storage.rejectsReads = seed % 4 === 0;
    system.store = await loadAppStore(system.services);
    system.services.storage.rejectsReads = false;
  },
  retryRead: ({ store }) => store.dispatch(retryRead()),
  setWriteFailure({ services }, seed) {
    services.storage.rejectsWrites = seed % 3 === 0;
  },
  runScheduledWrites: () => jest.advanceTimersByTimeAsync(20),
};

function expectInvariants({ store, services, expectedCases, inputsByVialId }) {
  const state = store.getState();
  const storedCases = JSON.parse(services.storage.values[ROOT_KEY]).cases;
  expect(describeCases(storedCases)).toEqual(expectedCases);
  expect(describeCases(selectCases(state))).toEqual(
    state.storage.rootStatus === 'failed' ? new Map() : expectedCases,
  );

  for (const savedCase of storedCases.filter(({ vialOrder }) => vialOrder)) {
    expect(describeCase(savedCase)).toBe(inputsByVialId.get(savedCase.vialOrder.vials[0].id));
  }
  if (selectDraft(state).vialOrder) {
    expect(describeDraft(state)).toBe(inputsByVialId.get(selectDraft(state).vialOrder.vials[0].id));
  }
}

it('loses no saved case and keeps no order that disagrees with its inputs', async () => {
  jest.useFakeTimers();
  const commandArbitrary = fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(999));

  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, { minLength: 20, maxLength: 50 }), async (commands) => {
      jest.clearAllTimers();
      const services = createFakeServices({
        storage: createFakeStorage(createStoredValues({ cases: [createCase()] })),
      });
      const system = {
        services,
        store: await loadAppStore(services),
        expectedCases: describeCases([createCase()]),
        inputsByVialId: new Map(),
      };

      for (const [name, seed] of commands) {
        await COMMANDS[name](system, seed);
        expectInvariants(system);
      }
    }),
    { seed: 90, numRuns: 100 },
  );
});
