import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import {
  describeResult,
  DetailFigure,
  FiguresContext,
  MainFigure,
  SecondaryFigure,
  type ResultFigures,
} from './result-figures';
import { getResultColors, ResultSurface } from './result-surface';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useIsNarrow } from './use-font-scale';

interface FrameProps {
  title: string;
  isDanger?: boolean;
  /** One line, for when the keyboard leaves little room. */
  isCompact?: boolean;
  children?: ReactNode;
}

function ResultFrame({
  title,
  detailCount,
  isDanger = false,
  isCompact = false,
  children,
}: FrameProps & { detailCount: number }): ReactNode {
  const { color, mutedColor } = getResultColors(isDanger);
  const appearance = { isCompact, isDanger, isNarrow: useIsNarrow() };
  const figureRow = (
    <View className="min-h-target flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <View className="flex-row items-baseline gap-1.5">
        <MainFigure title={title} appearance={appearance} />
      </View>
      {isCompact && isDanger && <Icon name="warning" color={color} />}
      <SecondaryFigure appearance={appearance} />
    </View>
  );

  if (isCompact) {
    return (
      <ResultSurface isDanger={isDanger} className="">
        {figureRow}
      </ResultSurface>
    );
  }

  return (
    <ResultSurface isDanger={isDanger}>
      <View className="-mb-1.5 flex-row items-center gap-2">
        <Text aria-hidden variant="overline" color={mutedColor} className="flex-1">
          {title}
        </Text>
        {isDanger && <Icon name="warning" size="small" color={color} />}
      </View>
      {figureRow}
      {(detailCount > 0 || children !== undefined) && <View className="mb-1 h-px bg-highlight" />}
      {detailCount > 0 && (
        <View className="flex-row flex-wrap justify-between gap-2">
          {range(detailCount).map((index) => (
            <View key={index}>
              <DetailFigure index={index} appearance={appearance} />
            </View>
          ))}
        </View>
      )}
      {children}
    </ResultSurface>
  );
}

export function ResultCard({
  title,
  result,
  link,
  details,
  isDanger,
  isCompact,
  children,
}: FrameProps & ResultFigures): ReactNode {
  useAnnouncement(result && `${describeResult(title, result)}${isDanger ? ', with a warning' : ''}`);
  return (
    <FiguresContext value={{ result, link, details }}>
      <ResultFrame title={title} detailCount={details?.length ?? 0} isDanger={isDanger} isCompact={isCompact}>
        {children}
      </ResultFrame>
    </FiguresContext>
  );
}
