import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const ASPECT_RATIO = 16 / 9;
/** The height that the header, the subtitles and the controls need at the default font size. */
const RESERVED_HEIGHT = 484;
const MIN_VISIBLE_RATIO = 0.62;

/** Returns the visible `height` of the video, and the `pictureHeight` before cropping. */
export function useVideoFrameSize(): { height: number; pictureHeight: number } {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const pictureHeight = windowSize.width / ASPECT_RATIO;
  const freeHeight =
    windowSize.height -
    insets.top -
    insets.bottom -
    RESERVED_HEIGHT * Math.max(windowSize.fontScale, 1);
  const height = Math.min(Math.max(freeHeight, pictureHeight * MIN_VISIBLE_RATIO), pictureHeight);
  return { height, pictureHeight };
}
