import { router } from 'expo-router';

export type TabPath = '/' | '/cases' | '/learn';

/** Closes every screen above the tabs, then selects the tab. */
export function goToTab(path: TabPath): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate(path);
}

export function goBack(): void {
  router.back();
}
