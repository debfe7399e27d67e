import { VideoView } from "expo-video";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AssetImage from "@/src/lib/components/asset-image";
import { useColors } from "@/src/lib/contexts/colors-context";
import { usePlaybackController } from "@/src/lib/contexts/playback-context";
import { useVideoFrameSize } from "@/src/lib/hooks/use-video-frame-size";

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
