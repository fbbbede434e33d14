import type { ReactNode } from 'react';
import { createRequiredContext } from './create-required-context';
import { Figure, NO_VALUE } from './figure';
import { Icon } from './icon';
import { getResultColors } from './result-surface';
import { Text } from './text';
import { Touchable } from './touchable';

/** A longer figure is set in the title size so that it stays on one line. */
const MAX_DISPLAY_LENGTHS = { regular: 6, narrow: 4 };

interface ResultLink {
  label: string;
  onPress: () => void;
}

export interface ResultFigures {
  /** Null while there is no result. `secondary` is the same figure in another unit. */
  result: { value: string; unit: string; secondary: string } | null;
  /** Shown in place of the secondary figure while there is no result. */
  link?: ResultLink;
  details?: { label: string; value: string | null }[];
}

/** The figures bypass the card's frame, so a keystroke renders their text and none of the views around it. */
const [FiguresContext, useFigures] = createRequiredContext<ResultFigures>('FiguresContext');
export { FiguresContext };

interface Appearance {
  isCompact: boolean;
  isDanger: boolean;
  isNarrow: boolean;
}

export function describeResult(title: string, result: ResultFigures['result']): string {
  return `${title}: ${result ? `${result.value} ${result.unit}, ${result.secondary}` : 'no result'}`;
}

function MissingValueLink({ label, onPress }: ResultLink): ReactNode {
  return (
    <Touchable
      role="link"
      onPress={onPress}
      className="flex-1"
      surfaceClassName="min-h-target flex-row items-center justify-end gap-1"
    >
      <Text variant="caption" font="medium" color="result-foreground" className="shrink text-right underline">
        {label}
      </Text>
      <Icon name="chevronRight" size="small" color="result-foreground" />
    </Touchable>
  );
}

function needsSmallFont(result: ResultFigures['result'], { isCompact, isNarrow }: Appearance): boolean {
  return isCompact || (result?.value.length ?? 0) > MAX_DISPLAY_LENGTHS[isNarrow ? 'narrow' : 'regular'];
}

export function MainFigure({ title, appearance }: { title: string; appearance: Appearance }): ReactNode {
  const { result } = useFigures();
  const { color } = getResultColors(appearance.isDanger);
  return (
    <>
      <Text
        accessible
        role="summary"
        aria-label={describeResult(title, result)}
        variant={needsSmallFont(result, appearance) ? 'title' : 'display'}
        font="mono-semibold"
        color={color}
      >
        {result?.value ?? NO_VALUE}
      </Text>
      {result && (
        <Text aria-hidden variant="label" color={color}>
          {result.unit}
        </Text>
      )}
    </>
  );
}

export function SecondaryFigure({ appearance }: { appearance: Appearance }): ReactNode {
  const { result, link } = useFigures();
  if (result === null) {
    return link && <MissingValueLink {...link} />;
  }
  return (
    <Figure
      aria-hidden
      variant="label"
      color={getResultColors(appearance.isDanger).mutedColor}
      className={needsSmallFont(result, appearance) ? '' : 'pt-4'}
    >
      {result.secondary}
    </Figure>
  );
}

export function DetailFigure({
  index,
  appearance: { isDanger, isNarrow },
}: {
  index: number;
  appearance: Appearance;
}): ReactNode {
  const detail = useFigures().details?.[index];
  const { color, mutedColor } = getResultColors(isDanger);
  return (
    detail && (
      <>
        <Text aria-hidden variant={isNarrow ? 'small' : 'caption'} color={mutedColor}>
          {detail.label}
        </Text>
        <Figure
          accessible
          role="group"
          aria-label={`${detail.label}: ${detail.value ?? 'no result'}`}
          variant={isNarrow ? 'caption' : 'label'}
          color={color}
        >
          {detail.value ?? NO_VALUE}
        </Figure>
      </>
    )
  );
}
