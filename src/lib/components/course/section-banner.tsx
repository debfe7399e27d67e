import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon, { type IconName } from "@/src/lib/components/icon";
import { useColors } from "@/src/lib/contexts/colors-context";
import { CONTAINER_COLORS, SPACING, type ColorPair } from "@/src/lib/theme";
import type { StepsSummary } from "./summarize-steps";

const BANNER_COLORS: ColorPair[] = [
  CONTAINER_COLORS.primary,
  CONTAINER_COLORS.accent,
  CONTAINER_COLORS.info,
  CONTAINER_COLORS.success,
];

type Props = {
  /** Selects the colours, so that neighbouring sections differ. */
  sectionIndex: number;
  overline: string;
  title: string;
  summary: StepsSummary;
  trailingIcon?: IconName;
};

/** The coloured top of a section of the course map. */
export default function SectionBanner({
  sectionIndex,
  overline,
  title,
  summary,
  trailingIcon,
}: Props): ReactNode {
  const colors = useColors();
  const { fill, content } = BANNER_COLORS[sectionIndex % BANNER_COLORS.length];
  const { state, label, completedCount, total } = summary;
  const hasCount = state === "notStarted" || state === "inProgress";
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={styles.text}>
        <AppText variant="caption" color={content} isBold>
          {overline}
        </AppText>
        <AppText variant="title">{title}</AppText>
      </View>
      {state === "completed" && <Icon name="check-circle" size={18} color={content} />}
      <AppText variant="caption" color={content} isBold maxFontSizeMultiplier={1.3}>
        {hasCount ? `${completedCount} / ${total}` : label}
      </AppText>
      {trailingIcon !== undefined && <Icon name={trailingIcon} color={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
