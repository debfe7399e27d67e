import { useRef, type PropsWithChildren, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";

type Props = PropsWithChildren<{ isAnchored?: boolean }>;

/** While `isAnchored`, keeps the end of its content in view when the content or the view resizes. */
export default function EndAnchoredScrollView({ isAnchored = true, children }: Props): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToEnd(): void {
    if (isAnchored) scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  return (
    <ScreenScrollView ref={scrollViewRef} onLayout={scrollToEnd} onContentSizeChange={scrollToEnd}>
      {children}
    </ScreenScrollView>
  );
}
