import type { ReactNode } from "react";
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { findAsset } from "@/src/lib/data/assets";
import { RADII } from "@/src/lib/theme";
import Icon from "./icon";

type Props = {
  /** Project-relative path of a thumbnail, cover or avatar. */
  path: string;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  isLocked?: boolean;
};

export default function AssetImage({ path, style, isLocked = false }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      <Image
        source={findAsset(path)}
        fadeDuration={0}
        style={[styles.image, isLocked && styles.dimmed]}
      />
      {isLocked && (
        <View style={[styles.lock, { backgroundColor: colors.text }]}>
          <Icon name="lock" size={16} color="surface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  image: { position: "absolute", width: "100%", height: "100%" },
  dimmed: { opacity: 0.5 },
  lock: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
});
