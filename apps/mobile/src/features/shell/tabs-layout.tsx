import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../../ui/tab-bar';

const TABS = [
  { name: 'index', label: 'Calculate', icon: 'calculator' },
  { name: 'cases', label: 'Cases', icon: 'folder' },
  { name: 'learn', label: 'Learn', icon: 'book' },
  { name: 'settings', label: 'Settings', icon: 'sliders' },
] as const;

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
