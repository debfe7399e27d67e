import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import ProgressBar from "@/src/lib/components/progress-bar";
import { catalog } from "@/src/lib/data/catalog";
import { episodeTypeSchema, type Episode, type EpisodeType } from "@/src/lib/schemas/content";

function countEpisodesOfType(episodes: Episode[], type: EpisodeType): number {
  return episodes.filter((episode) => episode.type === type).length;
}

type Props = { completedEpisodes: Episode[] };

export default function CompletedEpisodesCard({ completedEpisodes }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" variant="subtitle">
          {t("stats.episodes.title")}
        </AppText>
        <AppText variant="subtitle" color="primaryText">
          {t("stats.episodes.total", { episodeCount: completedEpisodes.length })}
        </AppText>
      </View>
      {episodeTypeSchema.options.map((type) => {
        const typeName = t(`common.episodeTypes.${type}`);
        const completedCount = countEpisodesOfType(completedEpisodes, type);
        const total = countEpisodesOfType(catalog.episodes.getAll(), type);
        return (
          <View
            key={type}
            accessible
            aria-label={t("stats.episodes.typeLabel", { typeName, total, completedCount })}
            style={styles.type}
          >
            <View style={styles.row}>
              <AppText color="textSecondary">{typeName}</AppText>
              <AppText isBold>
                {completedCount}
                <AppText variant="caption" color="textTertiary" isBold>{` / ${total}`}</AppText>
              </AppText>
            </View>
            <ProgressBar
              ratio={completedCount / total}
              height={8}
              color={completedCount === total ? "success" : "primary"}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingBottom: 20 },
  type: { gap: 6 },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
});
