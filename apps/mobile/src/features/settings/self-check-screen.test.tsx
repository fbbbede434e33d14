import { renderRouter, screen } from 'expo-router/testing-library';
import { REFERENCE_CHECKS } from './reference-checks';
import { SelfCheckReport } from './self-check-screen';

const renderReport = (checks) => renderRouter({ index: () => <SelfCheckReport checks={checks} /> });

it('passes every reference case', () => {
  renderReport(REFERENCE_CHECKS);

  expect(screen.getAllByText('Pass')).toHaveLength(12);
});

it('reports a failure for a wrong expected value', () => {
  renderReport([{ ...REFERENCE_CHECKS[0], expected: '2.4721 GBq' }]);

  expect(screen.getByRole('alert')).toHaveTextContent(/^1 check failed/);
});

it('reports a failure for a calculation that throws', () => {
  const calculate = () => {
    throw new RangeError('timeZone (Europe/Berlin) must be an IANA time zone');
  };

  renderReport([{ ...REFERENCE_CHECKS[0], calculate }]);

  expect(screen.getByText('Fail')).toBeVisible();
});
