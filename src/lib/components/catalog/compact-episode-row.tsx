import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import AssetImage from "@/src/lib/components/asset-image";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { getEpisodeTitleLines } from "@/src/lib/data/episode-title-lines";
import { isTopicLocked } from "@/src/lib/rules/access";
import { formatTimecode } from "@/src/lib/rules/timecode";
import type { Episode } from "@/src/lib/schemas/content";
import { RADII } from "@/src/lib/theme";

type Props = { episode: Episode };

/** A link to an episode, for a card that mixes episode types. */
function CompactEpisodeRow({ episode }: Props): ReactNode {
  const { t } = useTranslation();
  const isLocked = isTopicLocked(episode.topicId, useIsUnlocked());
  const detail = isLocked ? t("common.locked") : formatTimecode(episode.durationSec);
  const typeName = t(`common.episodeTypes.${episode.type}`);
  const { caption, headline } = getEpisodeTitleLines(episode);
  return (
    <Touchable
      label={[episode.titleKo, typeName, detail].join(", ")}
      onPress={() => router.navigate(isLocked ? "/unlock" : `/player/${episode.id}`)}
      style={styles.row}
    >
      <AssetImage path={episode.thumbnail} isLocked={isLocked} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="label" color="textTertiary">
          {caption}
        </AppText>
        <AppText color={isLocked ? "textSecondary" : "text"} isBold>
          {headline}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${typeName} · ${detail}`}
        </AppText>
      </View>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

export default memo(CompactEpisodeRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 10, paddingVertical: 9 },
  thumbnail: { width: 96, height: 54, borderRadius: RADII.thumbnail },
  text: { flex: 1, marginLeft: 12 },
});
