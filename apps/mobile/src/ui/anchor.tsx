import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

export interface AnchorHandle {
  view: View;
  scrollIntoView: () => void;
}

/** The mounted anchors by name. */
export const AnchorRegistryContext = createContext<Map<string, AnchorHandle> | null>(null);

/** Scrolls the enclosing screen to a view. Null outside scrolling content. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface AnchorProps {
  name: string;
  className?: string;
  children: ReactNode;
}

/** Names a control so that an overlay can scroll to it and measure it. */
export function Anchor({ name, className, children }: AnchorProps): ReactNode {
  const viewRef = useRef<View>(null);
  const registry = use(AnchorRegistryContext);
  const scrollToView = use(ScrollToViewContext);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !registry) {
      return;
    }
    const handle = { view, scrollIntoView: () => scrollToView?.(view) };
    registry.set(name, handle);
    return () => {
      if (registry.get(name) === handle) {
        registry.delete(name);
      }
    };
  }, [name, registry, scrollToView]);

  return (
    <View ref={viewRef} testID={`anchor-${name}`} collapsable={false} className={className}>
      {children}
    </View>
  );
}
