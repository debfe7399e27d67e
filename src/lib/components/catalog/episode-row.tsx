import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import AssetImage from "@/src/lib/components/asset-image";
import FavoriteButton from "@/src/lib/components/favorite-button";
import Touchable from "@/src/lib/components/touchable";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { catalog } from "@/src/lib/data/catalog";
import { getEpisodeTitleLines } from "@/src/lib/data/episode-title-lines";
import { isTopicLocked } from "@/src/lib/rules/access";
import { formatTimecode } from "@/src/lib/rules/timecode";
import { getProgressPercent } from "@/src/lib/rules/watched-segments";
import type { Episode } from "@/src/lib/schemas/content";
import type { EpisodeProgress } from "@/src/lib/schemas/records";
import { ART_COLORS, RADII, SPACING } from "@/src/lib/theme";
import EpisodeProgressLine from "./episode-progress-line";

type Props = { episode: Episode; progress: EpisodeProgress | undefined };

/** A full-width row with its own margins. */
function EpisodeRow({ episode, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const isLocked = isTopicLocked(episode.topicId, useIsUnlocked());
  const percent = getProgressPercent(progress, episode.durationSec);
  const isCompleted = progress?.completed ?? false;
  const topicNameKo = catalog.topics.getById(episode.topicId).nameKo;
  const { caption, headline } = getEpisodeTitleLines(episode);
  const duration = formatTimecode(episode.durationSec);

  function getStatusText(): string {
    if (isLocked) return t("common.locked");
    if (isCompleted) return t("common.completed");
    return percent === 0 ? t("library.notStarted") : t("library.percent", { percent });
  }

  const statusText = getStatusText();
  return (
    <View style={styles.row}>
      <Touchable
        label={[episode.titleKo, topicNameKo, duration, statusText].join(", ")}
        onPress={() => router.navigate(isLocked ? "/unlock" : `/player/${episode.id}`)}
        style={styles.link}
      >
        <View style={styles.thumbnailFrame}>
          <AssetImage path={episode.thumbnail} isLocked={isLocked} style={styles.thumbnail} />
          <AppText
            variant="label"
            color="onPrimary"
            isBold
            maxFontSizeMultiplier={1.3}
            style={styles.duration}
          >
            {duration}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="caption" color="textTertiary">
            {caption}
          </AppText>
          <AppText color={isLocked ? "textSecondary" : "text"} isBold style={styles.headline}>
            {headline}
          </AppText>
          {isLocked ? (
            <AppText variant="label" color="primaryText" isBold>
              {statusText}
            </AppText>
          ) : (
            <EpisodeProgressLine
              percent={percent}
              isCompleted={isCompleted}
              statusText={statusText}
            />
          )}
        </View>
      </Touchable>
      <FavoriteButton kind="episode" refId={episode.id} />
    </View>
  );
}

export default memo(EpisodeRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.screenMargin,
    paddingRight: 6,
  },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 11 },
  thumbnailFrame: { width: "37%", maxWidth: 120 },
  thumbnail: { aspectRatio: 16 / 9, borderRadius: RADII.thumbnail },
  duration: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderTopLeftRadius: RADII.badge,
    borderBottomRightRadius: RADII.thumbnail,
    overflow: "hidden",
    backgroundColor: ART_COLORS.ink,
  },
  text: { flex: 1 },
  headline: { marginBottom: 4, fontSize: 16 },
});
