import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type View } from 'react-native';

import { Stack } from '@app/components/Stack';
import { useScreenScrollProps } from '@app/hooks/useScreenScrollProps';
import { SCREEN_MARGIN, SECTION_GAP } from '@app/theme';

/** Scrolls the enclosing `ScreenScrollView` until all of `view` is visible. */
export const ScrollIntoViewContext = createContext<
  ((view: View) => void) | null
>(null);

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  const scrollIntoView = useCallback((view: View) => {
    const scrollView = scrollViewRef.current;
    const viewport = scrollView?.getNativeScrollRef();
    viewport?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      view.measureInWindow((_viewX, top, _viewWidth, height) => {
        const topDelta = top - SCREEN_MARGIN - viewportTop;
        const bottomDelta =
          top + height + SCREEN_MARGIN - (viewportTop + viewportHeight);
        const delta = Math.min(topDelta, Math.max(bottomDelta, 0));
        if (delta !== 0) scrollView?.scrollTo({ y: offsetRef.current + delta });
      });
    });
  }, []);

  return (
    <ScrollView
      {...useScreenScrollProps()}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <ScrollIntoViewContext value={scrollIntoView}>
        <Stack gap={SECTION_GAP}>{children}</Stack>
      </ScrollIntoViewContext>
    </ScrollView>
  );
}
