import type { ReactNode } from "react";
import { FlatList, StyleSheet, type ViewStyle } from "react-native";
import { findEpisodeProgress } from "@/src/lib/data/selectors";
import { useFocusedRecords } from "@/src/lib/hooks/use-focused-records";
import type { Episode } from "@/src/lib/schemas/content";
import EpisodeRow from "./episode-row";

type Props = { episodes: Episode[]; contentContainerStyle?: ViewStyle };

export default function EpisodeList({ episodes, contentContainerStyle }: Props): ReactNode {
  const records = useFocusedRecords();
  return (
    <FlatList
      data={episodes}
      renderItem={({ item }) => (
        <EpisodeRow episode={item} progress={findEpisodeProgress(records, item.id)} />
      )}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 2, paddingBottom: 8 },
});
