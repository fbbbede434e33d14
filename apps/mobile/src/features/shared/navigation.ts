import { router } from 'expo-router';

export type TabPath = '/' | '/cases' | '/learn';

/** Closes every screen above the tabs, then selects the tab. */
export function goToTab(path: TabPath): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate(path);
}

/** Does nothing on a tab, so a double tap closes only the screen that it was meant for. */
export function goBack(): void {
  if (router.canDismiss()) {
    router.back();
  }
}
