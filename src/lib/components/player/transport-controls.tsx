import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "@/src/lib/components/icon-button";
import {
  usePlayback,
  usePlaybackController,
  useTimeline,
} from "@/src/lib/contexts/playback-context";
import { useFavorite } from "@/src/lib/hooks/use-favorite";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import { getAdjacentLineStart } from "@/src/lib/rules/timeline-position";
import AddToReviewButton from "./add-to-review-button";
import CaptionedIconButton from "./captioned-icon-button";

function PlayButton(): ReactNode {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const isCompact = useIsCompactHeight();
  const status = usePlayback((state) => state.status);
  const isPlaying = status === "playing";
  return (
    <IconButton
      icon={isPlaying ? "pause" : "play"}
      label={t(isPlaying ? "player.pause" : "player.play")}
      variant={status === "recall" ? "neutral" : "primary"}
      size={isCompact ? 48 : 64}
      iconSize={isCompact ? 30 : 36}
      onPress={() => (isPlaying ? controller.pause() : controller.play())}
    />
  );
}

export default function TransportControls(): ReactNode {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const timeline = useTimeline();
  const episode = usePlayback((state) => state.episode);
  const { isFavorite, onToggle } = useFavorite("episode", episode.id);

  function seekByLine(offset: -1 | 1): void {
    const { positionSec } = controller.store.getState();
    controller.seek(getAdjacentLineStart(timeline, positionSec, offset));
  }

  return (
    <View style={styles.row}>
      <CaptionedIconButton
        icon={isFavorite ? "star" : "star-outline"}
        iconColor={isFavorite ? "accent" : "textSecondary"}
        title={t("common.favorites")}
        label={t(isFavorite ? "common.removeFavorite" : "common.addFavorite")}
        onPress={onToggle}
      />
      <IconButton
        icon="skip-previous"
        color="text"
        iconSize={32}
        label={t("player.previousLine")}
        onPress={() => seekByLine(-1)}
      />
      <PlayButton />
      <IconButton
        icon="skip-next"
        color="text"
        iconSize={32}
        label={t("player.nextLine")}
        onPress={() => seekByLine(1)}
      />
      <AddToReviewButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
