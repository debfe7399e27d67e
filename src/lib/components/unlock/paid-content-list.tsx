import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import EpisodesArt from "@/assets/svgs/tile-episodes.svg";
import MissionsArt from "@/assets/svgs/tile-missions.svg";
import TopicsArt from "@/assets/svgs/tile-topics.svg";
import AppText from "@/src/lib/components/app-text";
import { catalog } from "@/src/lib/data/catalog";
import { isTopicLocked } from "@/src/lib/rules/access";

const COMPACT_WINDOW_HEIGHT = 720;

const PAID_CONTENT = [
  {
    kind: "topics",
    Art: TopicsArt,
    getTopicIds: () => catalog.topics.getAll().map(({ id }) => id),
  },
  {
    kind: "episodes",
    Art: EpisodesArt,
    getTopicIds: () => catalog.episodes.getAll().map(({ topicId }) => topicId),
  },
  {
    kind: "missions",
    Art: MissionsArt,
    getTopicIds: () => catalog.missions.getAll().map(({ topicId }) => topicId),
  },
] as const;

function countPaidItems(topicIds: number[]): number {
  return topicIds.filter((topicId) => isTopicLocked(topicId, false)).length;
}

/** What the purchase adds to the free content. */
export default function PaidContentList(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const artSize = isCompact ? 44 : 54;
  return (
    <View style={{ gap: isCompact ? 6 : 12 }}>
      {PAID_CONTENT.map(({ kind, Art, getTopicIds }) => (
        <View key={kind} accessible style={styles.row}>
          <Art width={artSize} height={artSize} aria-hidden />
          <View style={styles.text}>
            <AppText variant="subtitle">
              {t(`unlock.${kind}.title`, { itemCount: countPaidItems(getTopicIds()) })}
            </AppText>
            <AppText variant="caption" color="textTertiary">
              {t(`unlock.${kind}.caption`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
