import { router } from 'expo-router';
import type { FieldName } from '../../store/draft/draft-schema';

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

export function openTerritory(id: string, focusedField?: FieldName): void {
  router.navigate({ pathname: '/territory/[id]', params: { id, focus: focusedField } });
}
