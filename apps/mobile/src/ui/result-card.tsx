import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure } from './figure';
import { Icon } from './icon';
import { getResultColors, ResultSurface } from './result-surface';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';
import { useIsNarrow } from './use-font-scale';

export const NO_VALUE = '—';
/** A longer figure is set in the title size so that it stays on one line. */
const MAX_DISPLAY_LENGTHS = { regular: 6, narrow: 4 };

interface ResultLink {
  label: string;
  onPress: () => void;
}

interface ResultDetail {
  label: string;
  value: string | null;
}

interface ResultCardProps {
  title: string;
  /** Null while there is no result. `secondary` is the same figure in another unit. */
  result: { value: string; unit: string; secondary: string } | null;
  /** Shown in place of the secondary figure while there is no result. */
  link?: ResultLink;
  details?: ResultDetail[];
  isDanger?: boolean;
  /** One line, for when the keyboard leaves little room. */
  isCompact?: boolean;
  children?: ReactNode;
}

function Link({ label, onPress }: ResultLink): ReactNode {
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

function Detail({ label, value, isDanger }: ResultDetail & { isDanger?: boolean }): ReactNode {
  const { color, mutedColor } = getResultColors(isDanger);
  const isNarrow = useIsNarrow();
  return (
    <View accessible role="group" aria-label={`${label}: ${value ?? 'no result'}`}>
      <Text variant={isNarrow ? 'small' : 'caption'} color={mutedColor}>
        {label}
      </Text>
      <Figure variant={isNarrow ? 'caption' : 'label'} color={color}>
        {value ?? NO_VALUE}
      </Figure>
    </View>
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
}: ResultCardProps): ReactNode {
  const { color, mutedColor } = getResultColors(isDanger);
  const accessibleName = `${title}: ${result ? `${result.value} ${result.unit}, ${result.secondary}` : 'no result'}`;
  const maxDisplayLength = MAX_DISPLAY_LENGTHS[useIsNarrow() ? 'narrow' : 'regular'];
  const isSmall = isCompact || (result?.value.length ?? 0) > maxDisplayLength;
  useAnnouncement(result && `${accessibleName}${isDanger ? ', with a warning' : ''}`);

  const figureRow = (
    <View className="min-h-target flex-row flex-wrap items-center justify-between gap-x-3">
      <View accessible role="summary" aria-label={accessibleName} className="flex-row items-baseline gap-1.5">
        <Text variant={isSmall ? 'title' : 'display'} font="mono-semibold" color={color}>
          {result?.value ?? NO_VALUE}
        </Text>
        {result && (
          <Text variant="label" color={color}>
            {result.unit}
          </Text>
        )}
      </View>
      {isCompact && isDanger && <Icon name="warning" color={color} />}
      {result ? (
        <Figure aria-hidden variant="label" color={mutedColor} className={isSmall ? '' : 'pt-4'}>
          {result.secondary}
        </Figure>
      ) : (
        link && <Link {...link} />
      )}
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
      {Boolean(details ?? children) && <View className="mb-1 h-px bg-highlight" />}
      {details && (
        <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-2">
          {details.map((detail) => (
            <Detail key={detail.label} {...detail} isDanger={isDanger} />
          ))}
        </View>
      )}
      {children}
    </ResultSurface>
  );
}
