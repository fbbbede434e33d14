import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import escapeRegExp from 'lodash/escapeRegExp';
import { AppProviders } from '../src/app-providers';
import { TAB_ROLE } from '../src/ui/tab-bar';
import { createFakeServices } from './fake-services';
import { createFakeStorage } from './fake-storage';
import { createStoredValues, ROOT_KEY } from './stored-values';

/** Lets pending writes, navigation and sheet animations finish. */
export async function advanceTime(durationMs = 300) {
  await act(async () => {});
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes and store. Without `storage`, the user has been here before. */
export async function renderApp({ path = '/', cases, prefs, draftCase, ...serviceOptions } = {}) {
  const services = createFakeServices({
    storage: createFakeStorage(createStoredValues({ cases, prefs, draftCase })),
    ...serviceOptions,
  });
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return services;
}

/** Kills the app and launches it again on the same storage. */
export async function restartApp({ storage }, options = {}) {
  screen.unmount();
  return renderApp({ storage, ...options });
}

export function readStoredRoot({ storage }) {
  return JSON.parse(storage.values[ROOT_KEY]);
}

/** The control whose accessible name, or one of whose texts, is `name` or starts with "`name`, ". */
export function getControl(role, name) {
  return screen.getByRole(role, { name: createNamePattern(name) });
}

function createNamePattern(name) {
  return typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}(,|$)`) : name;
}

export function getField(label) {
  return screen.getByLabelText(createNamePattern(label));
}

export async function pressControl(role, name) {
  await act(async () => void fireEvent.press(getControl(role, name)));
  await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);
export const chooseOption = (name) => pressControl('radio', name);
export const openTab = (name) => pressControl(TAB_ROLE, name);

export async function fillFields(values) {
  for (const [label, text] of Object.entries(values)) {
    await act(async () => void fireEvent.changeText(getField(label), text));
    await advanceTime();
  }
}

export async function pickDateTime(buttonName, localDateTime) {
  await pressButton(buttonName);
  await fillFields({ 'System picker': localDateTime });
}

export async function acceptDisclaimer() {
  await pressControl('checkbox', 'I am a trained professional; results are for verification only');
  await pressButton('Continue');
}

/** Fills the blank territory, or a new one, and returns to Calculate. */
export async function addTerritory(values) {
  await pressButton('Add territory');
  await fillFields(values);
  await pressButton('Done');
}
