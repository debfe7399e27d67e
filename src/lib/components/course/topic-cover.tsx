import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import AssetImage from "@/src/lib/components/asset-image";
import Icon from "@/src/lib/components/icon";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { Topic } from "@/src/lib/schemas/content";
import { RADII } from "@/src/lib/theme";
import type { StepsSummary } from "./summarize-steps";

type Props = { topic: Topic; state: StepsSummary["state"]; imageStyle: StyleProp<ViewStyle> };

/** A topic's picture, with a corner badge if the topic is completed or locked. */
export default function TopicCover({ topic, state, imageStyle }: Props): ReactNode {
  const colors = useColors();
  const isLocked = state === "locked";
  const badgeColors = {
    backgroundColor: isLocked ? colors.textSecondary : colors.success,
    borderColor: colors.surface,
  };
  return (
    <View>
      <AssetImage path={topic.cover} style={imageStyle} />
      {(isLocked || state === "completed") && (
        <View style={[styles.badge, badgeColors]}>
          <Icon name={isLocked ? "lock" : "check-bold"} size={12} color="surface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    right: -4,
    bottom: -4,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
