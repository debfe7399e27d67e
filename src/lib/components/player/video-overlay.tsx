import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import FadeIn from "@/src/lib/components/fade-in";
import Mascot, { type MascotPose } from "@/src/lib/components/mascot";
import { usePlayback, useTimeline } from "@/src/lib/contexts/playback-context";
import { useRecords } from "@/src/lib/contexts/records-context";
import { findEpisodeProgress } from "@/src/lib/data/selectors";
import { COMPLETION_PERCENT, getProgressPercent } from "@/src/lib/rules/watched-segments";
import { ART_COLORS } from "@/src/lib/theme";
import ChapterButton from "./chapter-button";
import { useVideoFrameSize } from "./video-frame";
import VideoLabel from "./video-label";

const LABEL_AREA_HEIGHT = 48;

function MascotMessage({ pose, message }: { pose: MascotPose; message: string }): ReactNode {
  const { height } = useVideoFrameSize();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <FadeIn style={[StyleSheet.absoluteFill, styles.message]}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Mascot pose={pose} size={height - LABEL_AREA_HEIGHT} />
      <VideoLabel text={message} />
    </FadeIn>
  );
}

function EndMessage(): ReactNode {
  const { t } = useTranslation();
  const episode = usePlayback((state) => state.episode);
  const progress = useRecords((records) => findEpisodeProgress(records, episode.id));
  const percent = getProgressPercent(progress, episode.durationSec);
  if (progress?.completed === true) {
    return <MascotMessage pose="celebrating" message={t("player.end.completed", { percent })} />;
  }
  const message = t("player.end.incomplete", { percent, completionPercent: COMPLETION_PERCENT });
  return <MascotMessage pose="listening" message={message} />;
}

export default function VideoOverlay(): ReactNode {
  const { t } = useTranslation();
  const { chapters } = useTimeline();
  const status = usePlayback((state) => state.status);
  if (status === "ended") return <EndMessage />;
  if (status === "recall") {
    return <MascotMessage pose="listening" message={t("player.recall.turn")} />;
  }
  return chapters.length > 0 && <ChapterButton />;
}

const styles = StyleSheet.create({
  message: { alignItems: "center", justifyContent: "flex-end", padding: 10 },
  scrim: { backgroundColor: ART_COLORS.cream, opacity: 0.82 },
});
