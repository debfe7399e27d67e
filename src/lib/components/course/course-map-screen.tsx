import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LayoutChangeEvent, ScrollView } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import DeferredMount from "@/src/lib/components/deferred-mount";
import Screen from "@/src/lib/components/screen";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import StackHeader from "@/src/lib/components/stack-header";
import { catalog } from "@/src/lib/data/catalog";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { useCourseProgress } from "@/src/lib/hooks/use-course-progress";
import type { UnitOutline } from "@/src/lib/rules/course-outline";
import { SPACING } from "@/src/lib/theme";
import CourseSummaryCard from "./course-summary-card";
import NextStepFooter from "./next-step-footer";
import SectionBanner from "./section-banner";
import StepList from "./step-list";
import { summarizeSteps } from "./summarize-steps";
import UnitSection from "./unit-section";

export default function CourseMapScreen(): ReactNode {
  const { t } = useTranslation();
  const progress = useCourseProgress();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const { units, rehearsalSteps } = getCourseOutline();
  const { nextStep, completedStepIds } = progress;
  const currentUnitId =
    nextStep === undefined ? null : catalog.topics.getById(nextStep.topicId).unitId;
  // Fixed on mounting, since a unit that changed its parent would lose its expanded state.
  const [visibleUnitCount] = useState(currentUnitId ?? units.length);

  function scrollToUnitOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.cardGap, animated: false });
  }

  function renderUnit(outline: UnitOutline): ReactNode {
    const isCurrent = outline.unit.id === currentUnitId;
    return (
      <UnitSection
        key={outline.unit.id}
        outline={outline}
        progress={progress}
        isInitiallyExpanded={isCurrent}
        onLayout={outline !== units[0] && isCurrent ? scrollToUnitOnce : undefined}
      />
    );
  }

  return (
    <Screen hasBottomInset={false}>
      <StackHeader title={t("course.title")} />
      <ScreenScrollView coversBottomInset={nextStep === undefined} ref={scrollViewRef}>
        <CourseSummaryCard progress={progress} />
        <AppText variant="caption" color="textTertiary" isCentered>
          {t("course.map.advice")}
        </AppText>
        {units.slice(0, visibleUnitCount).map(renderUnit)}
        <DeferredMount>
          {units.slice(visibleUnitCount).map(renderUnit)}
          <Card hasPadding={false}>
            <SectionBanner
              sectionIndex={units.length}
              overline={t("course.map.rehearsalOverline")}
              title={t("course.map.rehearsalTitle")}
              summary={summarizeSteps(rehearsalSteps, progress)}
            />
            <StepList steps={rehearsalSteps} progress={progress} />
          </Card>
        </DeferredMount>
      </ScreenScrollView>
      {nextStep !== undefined && (
        <NextStepFooter step={nextStep} isFirstStep={completedStepIds.size === 0} />
      )}
    </Screen>
  );
}
