import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text, type TextColor } from './text';
import { Touchable } from './touchable';

interface ExpanderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: TextColor;
  isInitiallyExpanded?: boolean;
  /** Each new object expands the content, for example to reveal a field that is about to be focused. */
  expandRequest?: object | null;
  children: ReactNode;
}

export function Expander({
  title,
  subtitle,
  icon,
  color,
  isInitiallyExpanded = false,
  expandRequest,
  children,
}: ExpanderProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [handledRequest, setHandledRequest] = useState<object | null>(null);
  if (expandRequest && expandRequest !== handledRequest) {
    setHandledRequest(expandRequest);
    setIsExpanded(true);
  }

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        surfaceClassName="min-h-row flex-row items-center gap-2.5 py-2"
      >
        {icon && <Icon name={icon} color={color} />}
        <View className="flex-1">
          <Text font="semibold" color={color}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="foreground-muted">
              {subtitle}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size="small" color={color} />
      </Touchable>
      {isExpanded && <View className="gap-3 pb-card">{children}</View>}
    </View>
  );
}
