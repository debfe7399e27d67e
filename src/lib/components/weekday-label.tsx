import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "./app-text";
import { formatWeekday } from "./format-weekday";

type Props = { date: string; isToday: boolean };

/** The label under a day's column. It may be wider than the column. */
export default function WeekdayLabel({ date, isToday }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <AppText
        variant="label"
        color={isToday ? "text" : "textTertiary"}
        isBold={isToday}
        isCentered
        maxFontSizeMultiplier={1.2}
      >
        {isToday ? t("stats.today") : formatWeekday(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { width: 32, marginTop: 6 },
});
