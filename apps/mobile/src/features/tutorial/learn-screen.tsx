import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectPrefs } from '../../store/prefs/prefs-slice';
import { Badge } from '../../ui/badge';
import { Header } from '../../ui/header';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { ResultSurface } from '../../ui/result-surface';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { Touchable } from '../../ui/touchable';
import { CHAPTERS, type Chapter } from './chapters';
import { useStartChapter } from './tutorial-context';
import { getChapterProgress, type ChapterProgress } from './tutorial-progress';

type ChapterEntry = ChapterProgress & { chapter: Chapter };

interface ProgressCardProps {
  overline: string;
  title: string;
  caption: string;
  fraction: number;
}

function ProgressCard({ overline, title, caption, fraction }: ProgressCardProps): ReactNode {
  return (
    <ResultSurface className="gap-1 py-5">
      <Text variant="overline" color="result-muted">
        {overline}
      </Text>
      <Text variant="title" color="result-foreground">
        {title}
      </Text>
      <Text variant="caption" color="result-muted" className="mb-2.5">
        {caption}
      </Text>
      <ProgressBar value={fraction} max={1} />
    </ResultSurface>
  );
}

function NextChapterCard({ chapter, status, stepIndex }: ChapterEntry): ReactNode {
  const startChapter = useStartChapter();
  return (
    <Touchable onPress={() => startChapter(chapter)}>
      <ProgressCard
        overline={`${status === 'new' ? 'Start' : 'Continue'} · Chapter ${chapter.number}`}
        title={chapter.title}
        caption={`Step ${stepIndex + 1} of ${chapter.steps.length}. Uses an example; your draft is kept.`}
        fraction={stepIndex / chapter.steps.length}
      />
    </Touchable>
  );
}

function ChapterRow({ chapter, status, stepIndex }: ChapterEntry): ReactNode {
  const startChapter = useStartChapter();
  const badges = {
    new: null,
    started: <Badge label={`${stepIndex + 1} of ${chapter.steps.length}`} tone="neutral" />,
    done: <Badge label="Done" tone="positive" />,
  };
  return (
    <ListRow
      leading={<Tile content={status === 'done' ? 'check' : chapter.number} />}
      title={chapter.title}
      subtitle={chapter.subtitle}
      trailing={badges[status]}
      hasChevron={status === 'new'}
      onPress={() => startChapter(chapter)}
    />
  );
}

export function LearnScreen(): ReactNode {
  const progress = useAppSelector((state) => selectPrefs(state).tutorialProgress);
  const entries = CHAPTERS.map((chapter) => ({ chapter, ...getChapterProgress(progress, chapter) }));
  const nextEntry =
    entries.find(({ status }) => status === 'started') ?? entries.find(({ status }) => status === 'new');

  return (
    <Screen header={<Header title="Learn" />}>
      {nextEntry ? (
        <NextChapterCard {...nextEntry} />
      ) : (
        <ProgressCard
          overline="Tutorial"
          title="All four chapters done"
          caption="Tap any chapter to go through it again."
          fraction={1}
        />
      )}
      <Section title="Chapters">
        <ListCard>
          {entries.map((entry) => (
            <ChapterRow key={entry.chapter.number} {...entry} />
          ))}
        </ListCard>
      </Section>
      <Section title="Reference">
        <ListCard>
          <ListRow
            leading={<Tile content="sigma" />}
            title="Formulas and constants"
            subtitle="Every equation, with an example"
            onPress={() => router.navigate('/formulas')}
          />
          <ListRow
            leading={<Tile content="info" />}
            title="What Yttria does not do"
            subtitle="Scope and assumptions"
            onPress={() => router.navigate('/scope')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
