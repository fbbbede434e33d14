import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { LOGO_SPHERES, LOGO_VIEW_BOX } from './logo-geometry';
import type { TextColor } from './text';
import { usePalette } from './use-palette';

const LOGO_SIZES = { header: 26, launch: 96 };

export function Logo({ size, color }: { size: keyof typeof LOGO_SIZES; color: TextColor }): ReactNode {
  const fill = usePalette()[color];
  return (
    <View aria-hidden>
      <Svg width={LOGO_SIZES[size]} height={LOGO_SIZES[size]} viewBox={LOGO_VIEW_BOX}>
        {LOGO_SPHERES.map((sphere, index) => (
          <Circle key={index} {...sphere} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
