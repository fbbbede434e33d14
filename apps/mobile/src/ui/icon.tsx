import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { TextColor } from './text';
import { ICON_SIZES } from './tokens';
import { usePalette } from './use-palette';

const CIRCLE = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Z';

/** Line icons on a 24 × 24 grid. */
const ICON_PATHS = {
  book: 'M12 6.5C10 5 7 4.6 3 5v13.5c4-.4 7 0 9 1.5 2-1.5 5-1.9 9-1.5V5c-4-.4-7 0-9 1.5ZM12 6.5V20',
  calculator:
    'M7 3h10a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2ZM8.5 7.5h7M8.5 12h.01M12 12h.01M15.5 12h.01M8.5 16.5h.01M12 16.5h.01M15.5 16.5h.01',
  calendar: 'M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM4 10h16M8 3v4M16 3v4',
  check: 'm5 12.5 4.5 4.5L19 7',
  chevronDown: 'm5 9 7 7 7-7',
  chevronLeft: 'm15 5-7 7 7 7',
  chevronRight: 'm9 5 7 7-7 7',
  chevronUp: 'm5 15 7-7 7 7',
  clock: `${CIRCLE}M12 7.5V12l3 2`,
  close: 'm6 6 12 12M18 6 6 18',
  document: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8l-5-5ZM14 3v5h5M9 13h6M9 17h4',
  folder: 'M5 5h4l2.5 2.5H19a2 2 0 0 1 2 2V17a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2Z',
  globe: `${CIRCLE}M3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18Z`,
  info: `${CIRCLE}M12 11v5.5M12 7.75h.01`,
  lock: 'M7 11h10a1.5 1.5 0 0 1 1.5 1.5v7A1.5 1.5 0 0 1 17 21H7a1.5 1.5 0 0 1-1.5-1.5v-7A1.5 1.5 0 0 1 7 11ZM8.5 11V7a3.5 3.5 0 0 1 7 0v4',
  plus: 'M12 5v14M5 12h14',
  refresh: 'M19.5 13A7.6 7.6 0 1 1 18 7.4L20 9.5M20 4.5v5h-5',
  search: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14ZM16 16l4.5 4.5',
  share: 'M12 15V3M8 7l4-4 4 4M7 11H6a1 1 0 0 0-1 1v7a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-7a1 1 0 0 0-1-1h-1',
  sigma: 'M18 7V4H6l7 8-7 8h12v-3',
  sliders:
    'M4 7.5h9M18 7.5h2M4 16.5h2M11 16.5h9M15.5 5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5ZM8.5 14a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5Z',
  star: 'm12 3.5 2.6 5.5 5.9.8-4.3 4.2 1 5.9-5.2-2.8-5.2 2.8 1-5.9-4.3-4.2 5.9-.8Z',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 12a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2l1-12',
  vial: 'M8 3h8v3.5H8ZM9.5 6.5v1L7 10v9a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-9l-2.5-2.5v-1M7 14.5h10',
  warning: 'M12 3.5 2.5 20h19ZM12 10v4.5M12 17.25h.01',
};

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: TextColor;
}

export function Icon({ name, size = 'medium', color = 'foreground' }: IconProps): ReactNode {
  const stroke = usePalette()[color];
  return (
    <View aria-hidden>
      <Svg width={ICON_SIZES[size]} height={ICON_SIZES[size]} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill={name === 'star' ? stroke : 'none'}
          stroke={stroke}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
