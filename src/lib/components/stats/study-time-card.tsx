import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import { useColors } from "@/src/lib/contexts/colors-context";
import { i18n } from "@/src/lib/i18n";
import { getRecentDayLogs, getTotalMinutes } from "@/src/lib/rules/study-history";
import type { DayLog } from "@/src/lib/schemas/records";
import MinutesChart, { GOAL_LINE_DASH } from "./minutes-chart";

const CHART_DAY_COUNT = 14;

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t("common.minutes", { minutes });
  if (minutes === 0) return i18n.t("stats.chart.hours", { hours });
  return i18n.t("stats.chart.hoursAndMinutes", { hours, minutes });
}

type Props = { dayLogs: DayLog[]; today: string; goalMinutes: number };

export default function StudyTimeCard({ dayLogs, today, goalMinutes }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const recentLogs = getRecentDayLogs(dayLogs, today, CHART_DAY_COUNT);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="caption" color="textTertiary">
          {t("stats.chart.title", { dayCount: CHART_DAY_COUNT })}
        </AppText>
        <View style={styles.legend}>
          <Svg width={16} height={2}>
            <Line
              x1={0}
              x2={16}
              y1={1}
              y2={1}
              stroke={colors.outline}
              strokeDasharray={GOAL_LINE_DASH}
            />
          </Svg>
          <AppText variant="caption" color="textTertiary">
            {t("stats.chart.goal", { goalMinutes })}
          </AppText>
        </View>
      </View>
      <AppText variant="headline">{formatDuration(getTotalMinutes(recentLogs))}</AppText>
      <MinutesChart dayLogs={recentLogs} goalMinutes={goalMinutes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  header: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
  legend: { flexDirection: "row", alignItems: "center", gap: 6 },
});
