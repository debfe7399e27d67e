import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "@/src/lib/components/screen";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import TabHeader from "@/src/lib/components/tab-header";
import { getStepRoute } from "@/src/lib/data/course-path";
import { getDueCards, isGoalMetOnDate } from "@/src/lib/data/selectors";
import { useCourseProgress } from "@/src/lib/hooks/use-course-progress";
import { useToday } from "@/src/lib/hooks/use-today";
import { buildDailyPlan, type PlanItem } from "@/src/lib/rules/daily-plan";
import PlanList from "./plan-list";
import PracticeTiles from "./practice-tiles";
import ReviewHero from "./review-hero";
import StepHero from "./step-hero";
import SummaryCard from "./summary-card";

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const progress = useCourseProgress();
  const { records, isUnlocked } = progress;
  const dueCardCount = getDueCards(records.reviewCards, today).length;
  const hasDueCards = dueCardCount > 0;
  const hasMetGoal = isGoalMetOnDate(records, today);
  const planItems = buildDailyPlan(progress, dueCardCount, today);

  function openItem({ step }: PlanItem): void {
    router.navigate(getStepRoute(step, isUnlocked));
  }

  return (
    <Screen hasBottomInset={false}>
      <TabHeader title={t("common.appName")} hasLogo />
      <ScreenScrollView>
        {hasDueCards ? (
          <ReviewHero cardCount={dueCardCount} />
        ) : (
          <StepHero item={planItems[0]} onPress={() => openItem(planItems[0])} />
        )}
        <SummaryCard records={records} today={today} dueCardCount={dueCardCount} />
        <PlanList
          title={t(hasMetGoal ? "home.plan.titleAfterGoal" : "home.plan.title")}
          items={hasDueCards ? planItems : planItems.slice(1)}
          onOpenItem={openItem}
        />
        <PracticeTiles progress={progress} dueCardCount={dueCardCount} />
      </ScreenScrollView>
    </Screen>
  );
}
