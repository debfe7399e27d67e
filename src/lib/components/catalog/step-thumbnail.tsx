import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AssetImage from "@/src/lib/components/asset-image";
import PracticeArt from "@/src/lib/components/practice-art";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { PathStep } from "@/src/lib/rules/course-outline";
import { RADII } from "@/src/lib/theme";

type Props = { step: PathStep };

export default function StepThumbnail({ step }: Props): ReactNode {
  const colors = useColors();
  if (step.kind === "episode") {
    return <AssetImage path={step.episode.thumbnail} style={styles.thumbnail} />;
  }
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.accentContainer }]}>
      <PracticeArt kind={step.kind === "quiz" ? step.quizKind : "mission"} size={42} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 84,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
  },
});
