import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import WeekdayLabel from "@/src/lib/components/weekday-label";
import { useRecords } from "@/src/lib/contexts/records-context";
import { getCurrentStreak, MIN_STREAK_SECONDS } from "@/src/lib/rules/streak";
import { getRecentDayLogs, getWholeMinutes } from "@/src/lib/rules/study-history";
import { getStudySeconds } from "@/src/lib/rules/study-time";
import Bunting from "./bunting";
import MilestoneDialog from "./milestone-dialog";

const WEEK_DAY_COUNT = 7;

type Props = { today: string; onDismiss: () => void };

export default function GoalMilestone({ today, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const dayLogs = useRecords((records) => records.dayLogs);
  const minutes = getWholeMinutes(getStudySeconds(dayLogs, today));
  return (
    <MilestoneDialog
      backdrop={<Bunting />}
      exclamationEs={t("course.milestones.exclamations.goal")}
      title={t("course.milestones.goal.title")}
      message={t("course.milestones.goal.message", { minutes })}
      onDismiss={onDismiss}
    >
      <AppText isBold isCentered>
        {t("course.milestones.goal.streak", { dayCount: getCurrentStreak(dayLogs, today) })}
      </AppText>
      <View aria-hidden style={styles.week}>
        {getRecentDayLogs(dayLogs, today, WEEK_DAY_COUNT).map(({ date, studySeconds }) => {
          const isCounted = studySeconds >= MIN_STREAK_SECONDS;
          return (
            <View key={date} style={styles.day}>
              <Icon
                name={isCounted ? "fire" : "circle-small"}
                size={28}
                color={isCounted ? "accent" : "outline"}
              />
              <WeekdayLabel date={date} isToday={date === today} />
            </View>
          );
        })}
      </View>
    </MilestoneDialog>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center" },
});
