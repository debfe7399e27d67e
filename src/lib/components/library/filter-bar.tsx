import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Chip from "@/src/lib/components/chip";
import ChipRow from "@/src/lib/components/chip-row";
import { catalog } from "@/src/lib/data/catalog";
import type { EpisodeFilters } from "@/src/lib/data/episode-filters";
import { playHaptic } from "@/src/lib/haptics";
import TopicSheet from "./topic-sheet";

type Props = { filters: EpisodeFilters; onChange: (filters: EpisodeFilters) => void };

export default function FilterBar({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { topicId, isFavoritesOnly, isUnfinishedOnly } = filters;
  const topicTitle =
    topicId === null ? t("library.filters.allTopics") : catalog.topics.getById(topicId).nameKo;

  function updateFilters(changes: Partial<EpisodeFilters>): void {
    playHaptic("selection");
    setIsSheetOpen(false);
    onChange({ ...filters, ...changes });
  }

  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip
          title={topicTitle}
          label={t("library.filters.topicLabel", { topic: topicTitle })}
          trailingIcon="chevron-down"
          isSelected={topicId !== null}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          title={t("library.filters.favorites")}
          label={t("library.filters.favoritesLabel")}
          leadingIcon={isFavoritesOnly ? "star" : "star-outline"}
          isSelected={isFavoritesOnly}
          onPress={() => updateFilters({ isFavoritesOnly: !isFavoritesOnly })}
        />
        <Chip
          title={t("library.filters.unfinished")}
          label={t("library.filters.unfinishedLabel")}
          leadingIcon="progress-clock"
          isSelected={isUnfinishedOnly}
          onPress={() => updateFilters({ isUnfinishedOnly: !isUnfinishedOnly })}
        />
      </ChipRow>
      {isSheetOpen && (
        <TopicSheet
          selectedTopicId={topicId}
          onSelect={(nextTopicId) => updateFilters({ topicId: nextTopicId })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 10, paddingBottom: 4 },
});
