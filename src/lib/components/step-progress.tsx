import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import AppText from "./app-text";
import ProgressBar from "./progress-bar";

type Props = {
  /** One-based. */
  current: number;
  total: number;
  style?: StyleProp<ViewStyle>;
};

/** A progress bar followed by "current / total". */
export default function StepProgress({ current, total, style }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.progress", { current, total })}
      style={[styles.row, style]}
    >
      <ProgressBar ratio={current / total} height={10} style={styles.bar} />
      <AppText isBold style={styles.count}>
        {current}
        <AppText color="textTertiary" isBold>{` / ${total}`}</AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  bar: { flex: 1 },
  count: { fontVariant: ["tabular-nums"] },
});
