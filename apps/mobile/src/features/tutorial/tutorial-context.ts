import { createRequiredContext } from '../../ui/create-required-context';
import type { Chapter } from './chapters';

export const [TutorialContext, useStartChapter] =
  createRequiredContext<(chapter: Chapter) => void>('TutorialContext');
