import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BrandMark } from '../onboarding/brand-mark';
import { DisclaimerPoints } from '../onboarding/disclaimer-points';
import { NoteList, type Note } from '../reference/note-list';
import { APP_VERSION } from '../shared/app-info';
import { goBack } from '../shared/navigation';

const PRIVACY_NOTES: Note[] = [
  [
    'No accounts, ads or analytics',
    'Yttria works offline and asks for no permissions. Data leaves this phone only in a PDF that you share.',
  ],
  [
    'No backup',
    'Cases are left out of cloud backups and are removed with the app. Export a PDF of any that you need to keep.',
  ],
];

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<Header title="About" onBack={goBack} />}>
      <View className="rounded-result bg-brand pb-6">
        <BrandMark />
        <Text variant="caption" color="brand-muted" className="-mt-5 text-center">
          Version {APP_VERSION}
        </Text>
      </View>
      <Card>
        <DisclaimerPoints />
      </Card>
      <NoteList title="Privacy" notes={PRIVACY_NOTES} />
    </Screen>
  );
}
