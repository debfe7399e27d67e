import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AssetImage from "@/src/lib/components/asset-image";
import { catalog } from "@/src/lib/data/catalog";

type Props = { topicId: number; aspectRatio: number };

/** A topic's cover, cropped from the bottom to `aspectRatio` so that the faces stay in view. */
export default function CoverBanner({ topicId, aspectRatio }: Props): ReactNode {
  return (
    <View style={[styles.banner, { aspectRatio }]}>
      <AssetImage path={catalog.topics.getById(topicId).cover} style={styles.cover} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: "100%", overflow: "hidden" },
  cover: { position: "absolute", top: 0, width: "100%", aspectRatio: 16 / 9 },
});
