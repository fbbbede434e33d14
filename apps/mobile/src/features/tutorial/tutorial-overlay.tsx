import clamp from 'lodash/clamp';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { RADII } from '../../ui/tokens';
import { useBackHandler } from '../../ui/use-back-handler';
import { useFontScale, useIsNarrow } from '../../ui/use-font-scale';
import { usePalette } from '../../ui/use-palette';
import { TutorialCard, type TutorialCardProps } from './tutorial-card';
import { useAnchorFrame, type AnchorFrame } from './use-anchor-frame';

const OUTLINE_OFFSET = 7;
const CARD_MARGIN = 8;
const FULL_CARD_HEIGHT = 290;
/** After this the card appears even if its control has not been located, so that Exit is always reachable. */
const LOCATE_TIMEOUT_MS = 1200;

interface Outline {
  left: number;
  top: number;
  width: number;
  height: number;
  borderRadius: number;
}

function getOutline({ x, y, width, height }: AnchorFrame, isPill: boolean): Outline {
  // A control at the top edge gets a tighter outline, which keeps the outline on the screen.
  const offset = clamp(y, 0, OUTLINE_OFFSET);
  return {
    left: x - offset,
    top: y - offset,
    width: width + 2 * offset,
    height: height + 2 * offset,
    borderRadius: isPill ? height / 2 + offset : RADII.input,
  };
}

/** Dims the container except for the outlined area. */
function Scrim({ outline, containerHeight }: { outline: Outline; containerHeight: number }): ReactNode {
  const containerWidth = useWindowDimensions().width;
  const { left, top, width, height, borderRadius: radius } = outline;
  const arcTo = (x: number, y: number): string => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  const cutout =
    `M${left + radius} ${top}H${left + width - radius}${arcTo(1, 1)}V${top + height - radius}${arcTo(-1, 1)}` +
    `H${left + radius}${arcTo(-1, -1)}V${top + radius}${arcTo(1, -1)}Z`;
  return (
    <Svg width={containerWidth} height={containerHeight}>
      <Path
        d={`M0 0H${containerWidth}V${containerHeight}H0Z${cutout}`}
        fillRule="evenodd"
        fill={usePalette().scrim}
      />
    </Svg>
  );
}

function LocatedStep({ frame, ...cardProps }: TutorialCardProps & { frame: AnchorFrame }): ReactNode {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const fullCardHeight = FULL_CARD_HEIGHT * useFontScale();
  const outline = getOutline(frame, cardProps.step.anchor.endsWith('Button'));

  // The card is confined to the larger of the two areas, so it cannot cover the control.
  const outlineBottom = outline.top + outline.height;
  const areaAbove = {
    top: insets.top,
    height: outline.top - insets.top,
    justifyContent: 'flex-end',
  } as const;
  const areaBelow = { top: outlineBottom, height: frame.containerHeight - insets.bottom - outlineBottom };
  const area = areaAbove.height > areaBelow.height ? areaAbove : areaBelow;

  return (
    <>
      <Scrim outline={outline} containerHeight={frame.containerHeight} />
      <View testID="tutorial-outline" style={outline} className="absolute border-3 border-progress" />
      <View style={[area, { paddingVertical: CARD_MARGIN }]} className="absolute inset-x-margin">
        <TutorialCard {...cardProps} isCompact={isNarrow || area.height < fullCardHeight} />
      </View>
    </>
  );
}

/** Covers the whole app and takes every touch, so the example cannot be edited. */
export function TutorialOverlay(props: TutorialCardProps): ReactNode {
  const { step, stepIndex, onGoToStep, onExit } = props;
  const containerRef = useRef<View>(null);
  const frame = useAnchorFrame(step.anchor, containerRef);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useBackHandler(() => (stepIndex === 0 ? onExit() : onGoToStep(stepIndex - 1)));

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), LOCATE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      ref={containerRef}
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onAccessibilityEscape={onExit}
      className="absolute inset-0"
    >
      {frame ? (
        <LocatedStep {...props} frame={frame} />
      ) : (
        <View className="flex-1 justify-center bg-scrim p-margin">
          {hasTimedOut && <TutorialCard {...props} isCompact={false} />}
        </View>
      )}
    </View>
  );
}
