import { VideoView } from "expo-video";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AssetImage from "@/src/lib/components/asset-image";
import { useColors } from "@/src/lib/contexts/colors-context";
import { usePlaybackController } from "@/src/lib/contexts/playback-context";

const ASPECT_RATIO = 16 / 9;
/** The height that the header, the subtitles and the controls need at the default font size. */
const RESERVED_HEIGHT = 484;
const MIN_VISIBLE_RATIO = 0.62;
/** The share of a crop that is taken from the top. The faces are in the upper half of the picture. */
const TOP_CROP_RATIO = 0.2;

const EpisodeVideo = memo(function EpisodeVideo(): ReactNode {
  return (
    <VideoView
      player={usePlaybackController().player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Unlike the default surface on Android, a texture is clipped by its parent.
      surfaceType="textureView"
      style={styles.video}
    />
  );
});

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

type Props = PropsWithChildren<{
  /** The picture that shows until the first frame covers it. */
  posterPath: string;
}>;

/** The video at full width, with `children` over it. A short window crops the picture. */
export default function VideoFrame({ posterPath, children }: Props): ReactNode {
  const colors = useColors();
  const { height, pictureHeight } = useVideoFrameSize();
  const marginTop = (height - pictureHeight) * TOP_CROP_RATIO;
  return (
    <View style={[styles.frame, { height, backgroundColor: colors.surfaceVariant }]}>
      <View aria-hidden style={{ height: pictureHeight, marginTop }}>
        <AssetImage path={posterPath} style={StyleSheet.absoluteFill} />
        <EpisodeVideo />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  video: { position: "absolute", width: "100%", height: "100%" },
});
