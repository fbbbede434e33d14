import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Figure } from '../../ui/figure';
import { Header } from '../../ui/header';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { ResultCard } from '../../ui/result-card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { APP_VERSION } from '../shared/app-info';
import { formatCount } from '../shared/format-labels';
import { goBack } from '../shared/navigation';
import { REFERENCE_CHECKS, runCheck, type CheckOutcome, type ReferenceCheck } from './reference-checks';

function OutcomeRow({ title, inputs, expected, calculated, isPassed }: CheckOutcome): ReactNode {
  return (
    <View accessible className="pb-3">
      <ListRow
        title={title}
        subtitle={inputs}
        trailing={<Badge label={isPassed ? 'Pass' : 'Fail'} tone={isPassed ? 'positive' : 'danger'} />}
      />
      <View className="flex-row gap-2 rounded-badge bg-surface-muted px-3 py-2">
        {Object.entries({ Expected: expected, Calculated: calculated }).map(([label, value]) => (
          <View key={label} className="flex-1">
            <Text variant="small" color="foreground-muted">
              {label}
            </Text>
            <Figure variant="caption">{value}</Figure>
          </View>
        ))}
      </View>
    </View>
  );
}

export function SelfCheckReport({ checks }: { checks: readonly ReferenceCheck[] }): ReactNode {
  const outcomes = checks.map(runCheck);
  const failedCount = outcomes.filter((outcome) => !outcome.isPassed).length;
  return (
    <>
      <ResultCard
        title="Passed on this phone"
        result={{
          value: String(checks.length - failedCount),
          unit: `of ${checks.length}`,
          secondary: `v${APP_VERSION}`,
        }}
        isDanger={failedCount > 0}
      />
      {failedCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(failedCount, 'check')} failed.`}
          message="Do not rely on Yttria on this phone. Update the phone and the app, then check again."
        />
      )}
      <ListCard>
        {outcomes.map((outcome) => (
          <OutcomeRow key={outcome.title} {...outcome} />
        ))}
      </ListCard>
    </>
  );
}

export function SelfCheckScreen(): ReactNode {
  return (
    <Screen header={<Header title="Self-check" onBack={goBack} />}>
      <SelfCheckReport checks={REFERENCE_CHECKS} />
    </Screen>
  );
}
