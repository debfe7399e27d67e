import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import GoalRing from "@/src/lib/components/goal-ring";
import { useRecords } from "@/src/lib/contexts/records-context";
import { useToday } from "@/src/lib/hooks/use-today";
import { MIN_STREAK_SECONDS } from "@/src/lib/rules/streak";
import { getWholeMinutes } from "@/src/lib/rules/study-history";
import { getStudySeconds, isGoalMet } from "@/src/lib/rules/study-time";

/** Today's goal, for a learner who goes from one episode to the next without passing Home. */
export default function DailyGoalRow(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const goalMinutes = useRecords(({ settings }) => settings.goalMinutes);
  const studySeconds = useRecords(({ dayLogs }) => getStudySeconds(dayLogs, today));
  const isMet = isGoalMet(studySeconds, goalMinutes);

  function formatMessage(): string {
    if (isMet) return t("player.end.goal.met");
    if (studySeconds < MIN_STREAK_SECONDS) {
      return t("player.end.goal.untilStreak", { seconds: MIN_STREAK_SECONDS - studySeconds });
    }
    return t("player.end.goal.untilGoal", { minutes: goalMinutes - getWholeMinutes(studySeconds) });
  }

  return (
    <View style={styles.row}>
      <GoalRing studySeconds={studySeconds} goalMinutes={goalMinutes} size={26} />
      <AppText color={isMet ? "success" : "textSecondary"} isBold style={styles.message}>
        {formatMessage()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  message: { flexShrink: 1 },
});
