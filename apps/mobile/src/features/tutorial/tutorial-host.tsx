import type { Store } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { useServices } from '../../services/services-context';
import { createExampleStore } from '../../store/create-example-store';
import { createDraftFromCase } from '../../store/draft/create-draft';
import { useAppStore } from '../../store/hooks';
import { selectPrefs } from '../../store/prefs/prefs-slice';
import type { RootState } from '../../store/root-state';
import { AnchorRegistryContext, type AnchorHandle } from '../../ui/anchor';
import { goToTab } from '../shared/navigation';
import { useSavePrefs } from '../shared/use-save-prefs';
import type { Chapter } from './chapters';
import { createBestFitOrder, createExampleCase } from './create-example-case';
import { TutorialContext } from './tutorial-context';
import { TutorialOverlay } from './tutorial-overlay';
import { getChapterProgress, recordStep } from './tutorial-progress';

interface ActiveChapter {
  chapter: Chapter;
  stepIndex: number;
  exampleStore: Store<RootState>;
}

function openRoute(route: string): void {
  if (route === '/' || route === '/cases') {
    goToTab(route);
  } else {
    router.navigate(route);
  }
}

/** While a chapter runs, the screens read the example's store. Only progress reaches the user's store. */
export function TutorialHost({ children }: { children: ReactNode }): ReactNode {
  const { clock, locale } = useServices();
  const userStore = useAppStore();
  const savePrefs = useSavePrefs();
  const [anchors] = useState(() => new Map<string, AnchorHandle>());
  const [active, setActive] = useState<ActiveChapter | null>(null);
  const activeStep = active?.chapter.steps[active.stepIndex];

  function exitChapter(): void {
    goToTab('/learn');
    setActive(null);
  }

  function showStep(next: ActiveChapter): void {
    const { chapter, stepIndex } = next;
    savePrefs({
      tutorialProgress: recordStep(selectPrefs(userStore.getState()).tutorialProgress, chapter, stepIndex),
    });
    const step = chapter.steps[stepIndex];
    if (!step) {
      exitChapter();
      return;
    }
    setActive(next);
    if (step.route !== activeStep?.route) {
      openRoute(step.route);
    }
  }

  function startChapter(chapter: Chapter): void {
    const plannedCase = createExampleCase(chapter.example, clock);
    const savedCases = chapter.isExampleSaved
      ? [{ ...plannedCase, vialOrder: createBestFitOrder(chapter.example, plannedCase.treatmentAt) }]
      : [];
    const draft = createDraftFromCase(savedCases[0] ?? plannedCase, locale.decimalSeparator);
    const userState = userStore.getState();
    const { stepIndex } = getChapterProgress(selectPrefs(userState).tutorialProgress, chapter);
    showStep({ chapter, stepIndex, exampleStore: createExampleStore(userState, draft, savedCases) });
  }

  return (
    <TutorialContext value={startChapter}>
      <AnchorRegistryContext value={anchors}>
        <View aria-hidden={active !== null} collapsable={false} className="flex-1">
          <Provider store={active?.exampleStore ?? userStore}>{children}</Provider>
        </View>
        {active && activeStep && (
          <TutorialOverlay
            key={active.stepIndex}
            chapter={active.chapter}
            step={activeStep}
            stepIndex={active.stepIndex}
            onGoToStep={(stepIndex) => showStep({ ...active, stepIndex })}
            onExit={exitChapter}
          />
        )}
      </AnchorRegistryContext>
    </TutorialContext>
  );
}
