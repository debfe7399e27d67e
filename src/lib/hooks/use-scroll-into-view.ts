import { useRef, type RefObject } from "react";
import type { LayoutRectangle, ScrollView, ScrollViewProps } from "react-native";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";
import { SPACING } from "@/src/lib/theme";

type ScrollIntoView = {
  /** Spread these onto the scroll view. */
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Scrolls down just far enough to show the bottom edge of the direct child at `layout`. */
  scrollIntoView: (layout: LayoutRectangle) => void;
};

export function useScrollIntoView(): ScrollIntoView {
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  function scrollIntoView({ y, height }: LayoutRectangle): void {
    const minOffsetY = y + height + SPACING.cardGap - viewportRef.current.height;
    if (minOffsetY <= viewportRef.current.offsetY) return;
    scrollViewRef.current?.scrollTo({ y: minOffsetY, animated: !isMotionReduced });
  }

  return {
    scrollIntoView,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        viewportRef.current.offsetY = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      },
    },
  };
}
