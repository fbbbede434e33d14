import { render, screen } from '@testing-library/react-native';
import { REFERENCE_CHECKS } from './reference-checks';
import { SelfCheckReport } from './self-check-screen';

it('passes every reference case', () => {
  render(<SelfCheckReport checks={REFERENCE_CHECKS} />);

  expect(screen.getAllByText('Pass')).toHaveLength(12);
});

it('reports a failure for a wrong expected value', () => {
  render(<SelfCheckReport checks={[{ ...REFERENCE_CHECKS[0], expected: '2.4721 GBq' }]} />);

  expect(screen.getByRole('alert')).toHaveTextContent(/^1 check failed/);
});

it('reports a failure for a calculation that throws', () => {
  const calculate = () => {
    throw new RangeError('timeZone (Europe/Berlin) must be an IANA time zone');
  };

  render(<SelfCheckReport checks={[{ ...REFERENCE_CHECKS[0], calculate }]} />);

  expect(screen.getByText('Fail')).toBeVisible();
});
