import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon, { type IconName } from "@/src/lib/components/icon";
import IconButton from "@/src/lib/components/icon-button";
import Touchable from "@/src/lib/components/touchable";
import {
  usePlayback,
  usePlaybackController,
  useTimeline,
} from "@/src/lib/contexts/playback-context";
import { useAddExpressionsToReview } from "@/src/lib/hooks/use-add-expressions-to-review";
import { useFavorite } from "@/src/lib/hooks/use-favorite";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import { findRecentExpressionId, getAdjacentLineStart } from "@/src/lib/rules/timeline-position";
import { MIN_TOUCH_SIZE, type ColorName } from "@/src/lib/theme";
import { MAX_CONTROL_FONT_SCALE } from "./player-option";

type SideButtonProps = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  label?: string;
  onPress: () => void;
};

function SideButton({
  icon,
  iconColor,
  title,
  label = title,
  onPress,
}: SideButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.sideButton}>
      <Icon name={icon} size={26} color={iconColor} />
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {title}
      </AppText>
    </Touchable>
  );
}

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
  const addExpressionsToReview = useAddExpressionsToReview();

  function seekByLine(offset: -1 | 1): void {
    const { positionSec } = controller.store.getState();
    controller.seek(getAdjacentLineStart(timeline, positionSec, offset));
  }

  function addCurrentExpression(): void {
    const { positionSec } = controller.store.getState();
    const expressionId = findRecentExpressionId(timeline, positionSec) ?? episode.expressionIds[0];
    addExpressionsToReview([expressionId]);
  }

  return (
    <View style={styles.row}>
      <SideButton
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
      <SideButton
        icon="plus-box-multiple-outline"
        title={t("player.addToReview")}
        onPress={addCurrentExpression}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  sideButton: {
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
