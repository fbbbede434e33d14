import type { Prefs } from '../../store/prefs/prefs-schema';
import type { Chapter } from './chapters';

type TutorialProgress = Prefs['tutorialProgress'];

export interface ChapterProgress {
  status: 'new' | 'started' | 'done';
  /** The step at which the chapter opens. */
  stepIndex: number;
}

export function getChapterProgress(progress: TutorialProgress, { number, steps }: Chapter): ChapterProgress {
  const stepIndex = progress.find(({ chapter }) => chapter === number)?.step;
  if (stepIndex === undefined) {
    return { status: 'new', stepIndex: 0 };
  }
  return stepIndex < steps.length ? { status: 'started', stepIndex } : { status: 'done', stepIndex: 0 };
}

/** A finished chapter stays finished while it is replayed. */
export function recordStep(
  progress: TutorialProgress,
  chapter: Chapter,
  stepIndex: number,
): TutorialProgress {
  if (getChapterProgress(progress, chapter).status === 'done') {
    return progress;
  }
  return [
    ...progress.filter((entry) => entry.chapter !== chapter.number),
    { chapter: chapter.number, step: stepIndex },
  ];
}
