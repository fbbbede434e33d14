import { formatInput } from '@yttria/dosimetry';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectPrefs } from '../../store/prefs/prefs-slice';
import { Header } from '../../ui/header';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { ConstantsTable } from '../reference/constants-table';
import { APP_VERSION } from '../shared/app-info';
import { StorageNotice } from '../shared/storage-notice';
import { useSavePrefs } from '../shared/use-save-prefs';
import { ResetCard } from './reset-card';
import { ScheduleRow } from './schedule-row';

const TIME_FORMAT_OPTIONS = [
  { value: false, label: '12 h' },
  { value: true, label: '24 h' },
];

export function SettingsScreen(): ReactNode {
  const savePrefs = useSavePrefs();
  const prefs = useAppSelector(selectPrefs);

  return (
    <Screen header={<Header title="Settings" />}>
      <StorageNotice />
      <Section title="Defaults">
        <ListCard>
          <ListRow
            title="Default lung mass"
            value={`${formatInput(prefs.defaultLungMassKg, 1)} kg`}
            onPress={() => router.navigate('/lung-mass')}
          />
          <ListRow
            title="Time format"
            trailing={
              <View className="w-36">
                <SegmentedControl
                  accessibleName="Time format"
                  options={TIME_FORMAT_OPTIONS}
                  value={prefs.use24h}
                  onChange={(use24h) => savePrefs({ use24h })}
                  isOnCard
                />
              </View>
            }
          />
        </ListCard>
      </Section>
      <Section
        title="Supplier calibration times"
        footnote="For new orders. An existing order keeps its own time."
      >
        <ListCard>
          <ScheduleRow product="glass" />
          <ScheduleRow product="resin" />
        </ListCard>
      </Section>
      <ConstantsTable />
      <Section title="This app">
        <ListCard>
          <ListRow
            title="Self-check"
            subtitle="Run reference cases on this phone"
            onPress={() => router.navigate('/self-check')}
          />
          <ListRow
            title="About Yttria"
            subtitle={`Version ${APP_VERSION} · disclaimer and privacy`}
            onPress={() => router.navigate('/about')}
          />
        </ListCard>
      </Section>
      <ResetCard />
    </Screen>
  );
}
