import type { ReactNode } from "react";
import { useStopClipsOnBlur } from "@/src/lib/hooks/use-clip-player";
import SafeAreaFrame, { type SafeAreaFrameProps } from "./safe-area-frame";

/** The root view of a route. Its audio clips stop when the route loses focus. */
export default function Screen(props: SafeAreaFrameProps): ReactNode {
  useStopClipsOnBlur();
  return <SafeAreaFrame {...props} />;
}
