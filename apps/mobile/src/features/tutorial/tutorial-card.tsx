import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { useAccessibilityFocus } from '../../ui/use-accessibility-focus';
import type { Chapter, TutorialStep } from './chapters';

export interface TutorialCardProps {
  chapter: Chapter;
  step: TutorialStep;
  stepIndex: number;
  /** An index past the last step finishes the chapter. */
  onGoToStep: (stepIndex: number) => void;
  onExit: () => void;
}

export function TutorialCard({
  chapter,
  step,
  stepIndex,
  onGoToStep,
  onExit,
  isCompact,
}: TutorialCardProps & { isCompact: boolean }): ReactNode {
  const textRef = useAccessibilityFocus();
  const position = `${stepIndex + 1} of ${chapter.steps.length}`;
  const exitButton = <TextButton label="Exit" onPress={onExit} />;

  return (
    <Card
      role="dialog"
      aria-label="Tutorial"
      className={`shrink ${isCompact ? 'gap-2 p-3' : 'gap-1 px-5 pb-5 pt-2'}`}
    >
      {!isCompact && (
        <View className="flex-row items-center justify-between">
          <Text variant="overline" color="foreground-muted">
            Chapter {chapter.number} · Step {position}
          </Text>
          {exitButton}
        </View>
      )}
      <ScrollView bounces={false} className="grow-0">
        <View ref={textRef} accessible className={isCompact ? 'gap-0.5' : 'gap-2 pb-3'}>
          <Text role="heading" variant={isCompact ? 'label' : 'title'}>
            {step.title}
            {isCompact && <Text variant="caption" color="foreground-muted">{` · ${position}`}</Text>}
          </Text>
          <Text variant={isCompact ? 'caption' : 'body'}>{step.text}</Text>
        </View>
      </ScrollView>
      <View className="flex-row gap-2.5">
        {isCompact && exitButton}
        <Button
          label="Back"
          variant="secondary"
          state={stepIndex === 0 ? 'disabled' : 'enabled'}
          isCompact
          className="flex-1"
          onPress={() => onGoToStep(stepIndex - 1)}
        />
        <Button
          label={stepIndex === chapter.steps.length - 1 ? 'Finish' : 'Next'}
          isCompact
          className="flex-1"
          onPress={() => onGoToStep(stepIndex + 1)}
        />
      </View>
    </Card>
  );
}
