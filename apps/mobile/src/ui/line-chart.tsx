import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES, TYPE_SCALE } from './tokens';
import { usePalette } from './use-palette';

const HEIGHT = 168;
const PLOT_INSETS = { top: 10, right: 2, bottom: 24, left: 50 };
const SAMPLE_COUNT = 48;
const DASH_PATTERNS = [undefined, '6 4', '1.5 4', '10 4 1.5 4', '14 5'];

type Domain = readonly [min: number, max: number];

interface Tick {
  value: number;
  label: string;
}

interface LineChartProps {
  /** The chart's content in words, for screen readers. */
  description: string;
  curves: ((x: number) => number)[];
  xDomain: Domain;
  yDomain: Domain;
  xTicks: Tick[];
  yTicks: Tick[];
  /** Each curve gets a dot at these x values. */
  markedXValues: number[];
  xBand?: Domain;
  yBand?: Domain;
}

function createScale([min, max]: Domain, start: number, end: number): (value: number) => number {
  return (value) => start + ((value - min) / (max - min)) * (end - start);
}

function getTextAnchor(value: number, [min, max]: Domain): 'start' | 'middle' | 'end' {
  if (value === min) {
    return 'start';
  }
  return value === max ? 'end' : 'middle';
}

function getCurveStyle(
  curveIndex: number,
  color: string,
): { stroke: string; strokeWidth: number; strokeDasharray?: string } {
  return { stroke: color, strokeWidth: 2, strokeDasharray: DASH_PATTERNS[curveIndex % DASH_PATTERNS.length] };
}

/** A sample of a curve's line style, for a legend. */
export function CurveSwatch({ curveIndex }: { curveIndex: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={26} height={4}>
      <Line x1={0} x2={26} y1={2} y2={2} {...getCurveStyle(curveIndex, palette.primary)} />
    </Svg>
  );
}

export function LineChart({
  description,
  curves,
  xDomain,
  yDomain,
  xTicks,
  yTicks,
  markedXValues,
  xBand,
  yBand,
}: LineChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const scaleX = createScale(xDomain, PLOT_INSETS.left, width - PLOT_INSETS.right);
  const scaleY = createScale(yDomain, HEIGHT - PLOT_INSETS.bottom, PLOT_INSETS.top);
  const sampleXValues = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) =>
    createScale([0, SAMPLE_COUNT], ...xDomain)(index),
  );
  const labelStyle = {
    fill: palette['foreground-muted'],
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.overline.fontSize,
  };

  function renderBand([left, right]: Domain, [bottom, top]: Domain, fill: string): ReactNode {
    return (
      <Rect
        x={scaleX(left)}
        y={scaleY(top)}
        width={scaleX(right) - scaleX(left)}
        height={scaleY(bottom) - scaleY(top)}
        rx={4}
        fill={fill}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > PLOT_INSETS.left && (
        <Svg width={width} height={HEIGHT}>
          {yBand && renderBand(xDomain, yBand, palette['surface-muted'])}
          {xBand && renderBand(xBand, yDomain, palette['primary-subtle'])}
          {yTicks.map(({ value }) => (
            <Line
              key={value}
              x1={scaleX(xDomain[0])}
              x2={scaleX(xDomain[1])}
              y1={scaleY(value)}
              y2={scaleY(value)}
              stroke={palette.border}
            />
          ))}
          {yTicks.map(({ value, label }) => (
            <SvgText key={value} x={0} y={scaleY(value) + 4} {...labelStyle}>
              {label}
            </SvgText>
          ))}
          {xTicks.map(({ value, label }) => (
            <SvgText
              key={value}
              x={scaleX(value)}
              y={HEIGHT - 4}
              textAnchor={getTextAnchor(value, xDomain)}
              {...labelStyle}
            >
              {label}
            </SvgText>
          ))}
          {curves.map((curve, index) => (
            <Polyline
              key={index}
              points={sampleXValues.map((x) => `${scaleX(x)},${scaleY(curve(x))}`).join(' ')}
              fill="none"
              {...getCurveStyle(index, palette.primary)}
            />
          ))}
          {curves.flatMap((curve, index) =>
            markedXValues.map((x) => (
              <Circle
                key={`${index}:${x}`}
                cx={scaleX(x)}
                cy={scaleY(curve(x))}
                r={4}
                fill={palette.primary}
                stroke={palette.surface}
                strokeWidth={1.5}
              />
            )),
          )}
        </Svg>
      )}
    </View>
  );
}
