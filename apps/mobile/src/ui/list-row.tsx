import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure } from './figure';
import { Icon } from './icon';
import { Text, type TextColor } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A figure at the end of the row, with `detail` beneath it. */
  value?: string;
  detail?: string;
  /** Sits beside the title, which leaves the subtitle the full width. */
  badge?: ReactNode;
  trailing?: ReactNode;
  titleColor?: TextColor;
  maxTitleLines?: number;
  subtitleColor?: TextColor;
  onPress?: () => void;
  hasChevron?: boolean;
}

const ROW_CLASS = 'min-h-row flex-row items-center gap-2.5 py-2.5';

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    leading,
    value,
    detail,
    badge,
    trailing,
    titleColor,
    subtitleColor = 'foreground-muted',
    onPress,
  } = props;
  const hasChevron = props.hasChevron ?? onPress !== undefined;
  const isEmphasized = subtitle !== undefined || titleColor === 'primary';

  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text
            font={isEmphasized ? 'semibold' : 'regular'}
            color={titleColor}
            numberOfLines={props.maxTitleLines}
            className="flex-1"
          >
            {title}
          </Text>
          {badge}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <View className="items-end">
          <Figure>{value}</Figure>
          {detail !== undefined && (
            <Text variant="caption" color="foreground-muted">
              {detail}
            </Text>
          )}
        </View>
      )}
      {trailing}
      {hasChevron && <Icon name="chevronRight" size="small" color="foreground-muted" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} surfaceClassName={ROW_CLASS}>
      {content}
    </Touchable>
  ) : (
    // A row is read as one element, unless that would hide a control inside it.
    <View accessible={trailing === undefined} className={ROW_CLASS}>
      {content}
    </View>
  );
}
