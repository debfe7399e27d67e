import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import Icon from "@/src/lib/components/icon";
import Mascot from "@/src/lib/components/mascot";
import { getCurrentStreak, getLongestStreak } from "@/src/lib/rules/streak";
import type { DayLog } from "@/src/lib/schemas/records";

type StreakState = "none" | "firstDay" | "running" | "record";

function getStreakState(currentStreak: number, longestStreak: number): StreakState {
  if (currentStreak === 0) return "none";
  if (currentStreak === 1) return "firstDay";
  return currentStreak === longestStreak ? "record" : "running";
}

type StreakCountProps = { kind: "current" | "longest"; dayCount: number };

function StreakCount({ kind, dayCount }: StreakCountProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`stats.streak.${kind}`);
  const color = kind === "current" ? "text" : "textSecondary";
  return (
    <View accessible aria-label={`${title} ${t("stats.days", { dayCount })}`}>
      <AppText variant="caption" color="textTertiary">
        {title}
      </AppText>
      <View style={styles.value}>
        {kind === "current" && (
          <Icon name="fire" size={28} color={dayCount > 0 ? "accent" : "outline"} />
        )}
        <AppText variant={dayCount < 100 ? "display" : "title"} color={color}>
          {dayCount}
          <AppText variant="subtitle" color={color}>
            {t("stats.dayUnit")}
          </AppText>
        </AppText>
      </View>
    </View>
  );
}

type Props = { dayLogs: DayLog[]; today: string };

export default function StreakCard({ dayLogs, today }: Props): ReactNode {
  const { t } = useTranslation();
  const currentStreak = getCurrentStreak(dayLogs, today);
  const longestStreak = getLongestStreak(dayLogs);
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {t(`stats.streak.${getStreakState(currentStreak, longestStreak)}`)}
        </AppText>
        <View style={styles.counts}>
          <StreakCount kind="current" dayCount={currentStreak} />
          <StreakCount kind="longest" dayCount={longestStreak} />
        </View>
      </View>
      <Mascot pose={currentStreak > 0 ? "celebrating" : "listening"} size={124} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: 6, paddingVertical: 10 },
  text: { flex: 1, gap: 22, paddingVertical: 8 },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: 24, rowGap: 4 },
  value: { minHeight: 40, flexDirection: "row", alignItems: "center" },
});
