import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { SAMPLE_CASES } from '../dev/sample-cases';
import { createFakeStorage } from './fake-storage';
import { mockAnchorFrames } from './mock-anchor-frames';
import { advanceTime, fillFields, getField, pressButton, renderApp } from './render-app';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

it('does not get past the disclaimer', async () => {
  await renderApp({ storage: createFakeStorage() });

  await pressHardwareBack();

  expect(screen.getByText('Before you start')).toBeVisible();
});

it('declines an open sheet and stays on the screen', async () => {
  await renderApp({ path: '/territory/lobe', draftCase: SAMPLE_CASES.glass });
  await fillFields({ 'Target dose': '20' });

  await pressHardwareBack();

  expect(getField('Target dose')).toHaveDisplayValue('205');
});

it('steps back through the tutorial and then leaves it', async () => {
  mockAnchorFrames();
  await renderApp({ path: '/learn' });
  await pressButton('Choosing a glass vial');
  await pressButton('Next');

  await pressHardwareBack();
  expect(screen.getByText('Open the vial picker')).toBeVisible();

  await pressHardwareBack();
  expect(screen).toHavePathname('/learn');
});
