import { router, type Href } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import Divider from "@/src/lib/components/divider";
import GoalRing from "@/src/lib/components/goal-ring";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { getCurrentStreak } from "@/src/lib/rules/streak";
import { getWholeMinutes } from "@/src/lib/rules/study-history";
import { getStudySeconds, isGoalMet } from "@/src/lib/rules/study-time";
import type { Records } from "@/src/lib/schemas/records";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme";

type SummaryCellProps = PropsWithChildren<{
  title: string;
  value: string;
  suffix?: string;
  label?: string;
  href: Href;
}>;

function SummaryCell({
  title,
  value,
  suffix,
  label = `${title} ${value}`,
  href,
  children,
}: SummaryCellProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => router.navigate(href)} style={styles.cell}>
      {children}
      <View>
        <AppText variant="label" color="textTertiary">
          {title}
        </AppText>
        <AppText variant="subtitle">
          {value}
          {suffix !== undefined && (
            <AppText variant="caption" color="textTertiary" isBold>
              {suffix}
            </AppText>
          )}
        </AppText>
      </View>
    </Touchable>
  );
}

type Props = { records: Records; today: string; dueCardCount: number };

export default function SummaryCard({ records, today, dueCardCount }: Props): ReactNode {
  const { t } = useTranslation();
  const { goalMinutes } = records.settings;
  const studySeconds = getStudySeconds(records.dayLogs, today);
  const minutes = getWholeMinutes(studySeconds);
  const isFirstMinute = minutes === 0 && studySeconds > 0;
  const streak = getCurrentStreak(records.dayLogs, today);
  const goalTitle = t(
    isGoalMet(studySeconds, goalMinutes) ? "home.summary.goalMet" : "home.summary.goal",
  );
  return (
    <Card style={styles.card}>
      <SummaryCell
        title={goalTitle}
        value={isFirstMinute ? t("common.seconds", { seconds: studySeconds }) : String(minutes)}
        suffix={t("home.summary.goalSuffix", { goalMinutes })}
        label={t("home.summary.goalLabel", { title: goalTitle, goalMinutes, minutes })}
        href="/stats"
      >
        <GoalRing studySeconds={studySeconds} goalMinutes={goalMinutes} />
      </SummaryCell>
      <Divider isVertical />
      <SummaryCell
        title={t("home.summary.streak")}
        value={t("stats.days", { dayCount: streak })}
        href="/stats"
      >
        <Icon name="fire" size={26} color={streak > 0 ? "accent" : "outline"} />
      </SummaryCell>
      <Divider isVertical />
      <SummaryCell
        title={t("home.summary.due")}
        value={t("home.summary.cards", { cardCount: dueCardCount })}
        href="/review"
      >
        <Icon name="cards" color={dueCardCount > 0 ? "info" : "outline"} />
      </SummaryCell>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    rowGap: 8,
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
  cell: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 6 },
});
