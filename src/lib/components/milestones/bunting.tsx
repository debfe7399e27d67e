import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import BuntingArt from "@/assets/svgs/bunting.svg";

/** A decorative banner image along the top edge of its parent. */
export default function Bunting(): ReactNode {
  return (
    <View aria-hidden style={styles.bunting}>
      <BuntingArt width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  bunting: { position: "absolute", top: 0, width: "100%", aspectRatio: 360 / 64 },
});
