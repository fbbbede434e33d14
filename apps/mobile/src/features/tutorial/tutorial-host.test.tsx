import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createCase } from '../../../test/case-builders';
import { mockAnchorFrames } from '../../../test/mock-anchor-frames';
import {
  advanceTime,
  getControl,
  openTab,
  pressButton,
  readStoredRoot,
  renderApp,
  restartApp,
} from '../../../test/render-app';
import { DRAFT_KEY, UNCONFIRMED_SCHEDULES } from '../../../test/stored-values';
import { CHAPTERS } from './chapters';

beforeEach(() => mockAnchorFrames());

it.each(CHAPTERS)('changes nothing but progress in chapter $number', async ({ number, subtitle, steps }) => {
  const services = await renderApp({ path: '/learn', draftCase: createCase(), prefs: UNCONFIRMED_SCHEDULES });
  const rootBefore = readStoredRoot(services);
  const draftBefore = services.storage.values[DRAFT_KEY];

  await pressButton(subtitle);
  for (const step of steps) {
    await pressButton(step === steps.at(-1) ? 'Finish' : 'Next');
  }

  expect(readStoredRoot(services)).toEqual({
    ...rootBefore,
    prefs: { ...rootBefore.prefs, tutorialProgress: [{ chapter: number, step: steps.length }] },
  });
  expect(services.storage.values[DRAFT_KEY]).toBe(draftBefore);
});

it('resumes at the same step after the app is killed', async () => {
  const services = await renderApp({ path: '/learn' });
  await pressButton('Choosing a glass vial');
  await pressButton('Next');

  await restartApp(services, { path: '/learn' });
  await pressButton('Continue · Chapter 2');

  expect(screen.getByText('Read the grid')).toBeVisible();
});

it('shows the user’s own draft again after Exit', async () => {
  await renderApp({ path: '/learn', draftCase: createCase() });
  await pressButton('Choosing a resin vial');
  await pressButton('Next');

  await pressButton('Exit');
  await openTab('Calculate');

  expect(getControl('summary', 'Total activity · Glass: 2.47 GBq')).toBeVisible();
});

it('keeps a chapter done while it is replayed', async () => {
  await renderApp({ path: '/learn', prefs: { tutorialProgress: [{ chapter: 4, step: 5 }] } });

  await pressButton('Saving a case');
  await pressButton('Exit');

  expect(getControl('button', 'Saving a case')).toHaveTextContent(/Done/);
});

it('moves the screen reader to each step', async () => {
  await renderApp({ path: '/learn' });
  await pressButton('Saving a case');
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await pressButton('Next');
  await advanceTime();

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);
});

it('lists calculated examples and the constants on the formulas page', async () => {
  await renderApp({ path: '/learn' });

  await pressButton('Formulas and constants');

  expect(screen.getByText('Decay = exp(−ln 2 × 72 h / 64.1 h) = 0.4591')).toBeVisible();
  expect(screen.getByLabelText('K, Gy·kg/GBq: glass 50, resin 49.67')).toBeVisible();
});
