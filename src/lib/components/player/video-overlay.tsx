import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import FadeIn from "@/src/lib/components/fade-in";
import Mascot, { type MascotPose } from "@/src/lib/components/mascot";
import { usePlayback } from "@/src/lib/contexts/playback-context";
import { useRecords } from "@/src/lib/contexts/records-context";
import { findEpisodeProgress } from "@/src/lib/data/selectors";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { useVideoFrameSize } from "@/src/lib/hooks/use-video-frame-size";
import { COMPLETION_PERCENT, getProgressPercent } from "@/src/lib/rules/watched-segments";
import { ART_COLORS } from "@/src/lib/theme";
import VideoLabel from "./video-label";

const LABEL_AREA_HEIGHT = 48;

function MascotMessage({ pose, message }: { pose: MascotPose; message: string }): ReactNode {
  const { height } = useVideoFrameSize();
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
  const isCompleted = progress?.completed === true;
  const message = isCompleted
    ? t("player.end.completed", { percent })
    : t("player.end.incomplete", { percent, completionPercent: COMPLETION_PERCENT });
  useAnnouncement(message);
  return <MascotMessage pose={isCompleted ? "celebrating" : "listening"} message={message} />;
}

export default function VideoOverlay(): ReactNode {
  const { t } = useTranslation();
  const status = usePlayback((state) => state.status);
  if (status === "ended") return <EndMessage />;
  if (status === "recall") {
    return <MascotMessage pose="listening" message={t("player.recall.turn")} />;
  }
  return null;
}

const styles = StyleSheet.create({
  message: { alignItems: "center", justifyContent: "flex-end", padding: 10 },
  scrim: { backgroundColor: ART_COLORS.cream, opacity: 0.82 },
});
