import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, type ViewStyle } from "react-native";
import type { Episode } from "@/src/lib/schemas/content";
import EpisodeRow from "./episode-row";

function renderEpisode({ item }: { item: Episode }): ReactElement {
  return <EpisodeRow episode={item} />;
}

type Props = { episodes: Episode[]; contentContainerStyle?: ViewStyle };

export default function EpisodeList({ episodes, contentContainerStyle }: Props): ReactNode {
  return (
    <FlatList
      data={episodes}
      renderItem={renderEpisode}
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
