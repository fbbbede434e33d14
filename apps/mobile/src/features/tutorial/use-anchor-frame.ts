import isEqual from 'lodash/isEqual';
import { use, useEffect, useState, type RefObject } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { AnchorRegistryContext } from '../../ui/anchor';

const POLL_INTERVAL_MS = 80;

export interface AnchorFrame extends LayoutRectangle {
  containerHeight: number;
}

/**
 * Scrolls the named anchor into view and returns its frame within the container, or null until it is at rest.
 * It polls because no event reports that an ancestor's scroll, layout or transition has moved a view.
 */
export function useAnchorFrame(name: string, containerRef: RefObject<View | null>): AnchorFrame | null {
  const anchors = use(AnchorRegistryContext);
  const [frame, setFrame] = useState<AnchorFrame | null>(null);

  useEffect(() => {
    let previousFrame: AnchorFrame | null = null;

    function recordFrame(measuredFrame: AnchorFrame): void {
      if (measuredFrame.width > 0 && isEqual(measuredFrame, previousFrame)) {
        setFrame(previousFrame);
      } else {
        previousFrame = measuredFrame;
      }
    }

    const timer = setInterval(() => {
      const anchor = anchors?.get(name);
      anchor?.scrollIntoView();
      containerRef.current?.measureInWindow((containerX, containerY, _, containerHeight) => {
        anchor?.view.measureInWindow((x, y, width, height) => {
          recordFrame({ x: x - containerX, y: y - containerY, width, height, containerHeight });
        });
      });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [name, anchors, containerRef]);

  return frame;
}
