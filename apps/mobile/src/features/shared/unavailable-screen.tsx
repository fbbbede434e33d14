import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { goBack, goToTab } from './navigation';

const TAB_PATHS = { Calculate: '/', Cases: '/cases' } as const;

interface UnavailableScreenProps {
  headerTitle: string;
  title: string;
  message: string;
  destination?: keyof typeof TAB_PATHS;
}

/** For a route whose subject does not exist. */
export function UnavailableScreen({
  headerTitle,
  title,
  message,
  destination = 'Calculate',
}: UnavailableScreenProps): ReactNode {
  const action = { label: `Go to ${destination}`, onPress: () => goToTab(TAB_PATHS[destination]) };
  return (
    <Screen header={<Header title={headerTitle} onBack={goBack} />}>
      <EmptyState icon="search" title={title} message={message} action={action} />
    </Screen>
  );
}
