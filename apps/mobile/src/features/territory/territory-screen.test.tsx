import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Text, TextInput } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { createCase, TWO_TERRITORY_CASE } from '../../../test/case-builders';
import {
  advanceTime,
  chooseOption,
  fillFields,
  getControl,
  getField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/render-app';

const openWholeLobe = (options) => renderApp({ path: '/territory/t1', draftCase: createCase(), ...options });
const openPartitionLobe = () => renderApp({ path: '/territory/lobe', draftCase: TWO_TERRITORY_CASE });

it('shows the range of an untouched field, not an error', async () => {
  await renderApp();

  await pressButton('Territory 1');

  expect(screen.getByText('1–5000')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('does not assume a lung shunt', async () => {
  await renderApp();

  await pressButton('Territory 1');
  await fillFields({ 'Perfused volume': '1000', 'Target dose': '120' });

  expect(getControl('link', 'Enter the lung shunt')).toBeVisible();
});

it.each([
  ['Perfused volume', '5001', 'Must be 1–5000 mL.'],
  ['Perfused volume', '1,000', 'Use a point for decimals, and no comma.'],
  ['Perfused volume', '1000.12345', 'Use at most 8 digits.'],
  ['Target dose', '12abc', 'Enter a number, in digits only.'],
  ['Lung shunt', '', 'Enter a value.'],
  ['Lung mass', '0.2', 'Must be 0.3–3 kg.'],
])('rejects %s "%s"', async (label, text, expectedError) => {
  await openWholeLobe();

  await fillFields({ [label]: text });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.getByRole('summary')).toHaveTextContent('—');
});

it('accepts a decimal comma in a comma locale', async () => {
  await openWholeLobe({ decimalSeparator: ',' });

  await fillFields({ 'Lung shunt': '1,12' });

  expect(getControl('summary', 'Required activity: 2.50 GBq')).toBeVisible();
});

it('shows both doses for a normal-tissue target', async () => {
  await openPartitionLobe();

  await chooseOption('Normal tissue');
  await fillFields({ 'Target dose': '50' });

  expect(screen.getByLabelText('Tumour: 160.0 Gy')).toBeVisible();
  expect(screen.getByLabelText('Normal tissue: 50.0 Gy')).toBeVisible();
});

it('keeps partition values while the model is single-compartment', async () => {
  await openPartitionLobe();

  await chooseOption('Single-compartment');
  await chooseOption('Partition');

  expect(getField('Tumour volume')).toHaveDisplayValue('260');
});

it('keeps the unused partition values and target through a save', async () => {
  await openPartitionLobe();
  await chooseOption('Normal tissue');
  await chooseOption('Single-compartment');
  await pressButton('Done');
  await pressButton('Save');
  await pressButton('View summary');
  await pressButton('Edit');

  await pressButton('Right lobe');
  await chooseOption('Partition');

  expect(screen.getByLabelText('Tumour: 656.0 Gy')).toBeVisible();
});

it('divides the activity by 1 − R', async () => {
  await openWholeLobe();

  await pressButton('More options');
  await fillFields({ 'Expected residual': '20' });

  expect(getControl('summary', 'Required activity: 3.09 GBq')).toBeVisible();
});

it('reveals a collapsed invalid field from the result’s link', async () => {
  await openWholeLobe();
  await pressButton('More options');
  await fillFields({ 'Expected residual': '50' });
  await pressButton('More options');

  await pressControl('link', 'Correct the expected residual');

  expect(getField('Expected residual')).toHaveProp('autoFocus', true);
});

it('warns about the lung dose and the shunt without blocking the result', async () => {
  await openWholeLobe();

  await fillFields({ 'Lung shunt': '25' });

  expect(
    screen.getByText('The plan gives 41.2 Gy. The limit is reached at a total of 2.40 GBq (64.9 mCi).'),
  ).toBeVisible();
  expect(screen.getByText('Lung shunt above 20 %.')).toBeVisible();
  expect(getControl('summary', 'Required activity: 3.30 GBq')).toBeVisible();
});

it('removes a territory after confirmation', async () => {
  await openPartitionLobe();

  await pressButton('Remove territory');
  await pressButton('Remove');

  expect(getControl('summary', 'Total activity · Glass: 1.10 GBq')).toBeVisible();
});

it.each([
  ['60', 'Required activity: 1.24 GBq, 33.4 mCi'],
  ['0', 'Target dose: Must be 1–1000 Gy.'],
])('announces the outcome of typing %s', async (text, expectedMessage) => {
  await openWholeLobe();

  await fillFields({ 'Target dose': text });
  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
});

describe('a keystroke', () => {
  async function listPropsRenderedByKeystroke(Component) {
    await renderApp({ draftCase: createCase() });
    await pressButton('Territory 1');
    const render = jest.spyOn(Component.prototype, 'render');
    await fillFields({ 'Target dose': '60' });
    const renderedProps = render.mock.contexts.map(({ props }) => props);
    render.mockRestore();
    return renderedProps;
  }

  it('renders no other field', async () => {
    const renderedProps = await listPropsRenderedByKeystroke(TextInput);

    expect(renderedProps.map((props) => props['aria-label'])).toEqual(['Target dose, Gy']);
  });

  it('renders the new figure on no hidden screen', async () => {
    const renderedProps = await listPropsRenderedByKeystroke(Text);

    expect(renderedProps.filter(({ children }) => children === '1.24')).toHaveLength(1);
  });
});

describe('with the keyboard open', () => {
  const mockKeyboard = (keyboard) => useKeyboardState.mockImplementation((select) => select(keyboard));
  beforeEach(() => mockKeyboard({ isVisible: true, height: 1000 }));
  afterEach(() => mockKeyboard({ isVisible: false, height: 0 }));

  it('collapses the result to one line when little room is left', async () => {
    await openWholeLobe();

    expect(getControl('summary', 'Required activity: 2.47 GBq')).toBeVisible();
    expect(screen.queryByLabelText(/^Lung \(case\)/)).toBeNull();
  });

  it('moves to the next field from the keyboard bar', async () => {
    await openWholeLobe();

    await pressButton('Next field');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });
});
