import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Card from "@/src/lib/components/card";
import DeferredMount from "@/src/lib/components/deferred-mount";
import NotFoundScreen from "@/src/lib/components/not-found-screen";
import Screen from "@/src/lib/components/screen";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import SectionHeader from "@/src/lib/components/section-header";
import StackHeader from "@/src/lib/components/stack-header";
import { catalog } from "@/src/lib/data/catalog";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { useCourseProgress } from "@/src/lib/hooks/use-course-progress";
import NextStepFooter from "./next-step-footer";
import StepList from "./step-list";
import { summarizeSteps } from "./summarize-steps";
import TopicExpressions from "./topic-expressions";
import TopicSceneCard from "./topic-scene-card";

type Props = { topicId: number };

/** A locked topic can be previewed; its steps open the Unlock screen. */
export default function TopicScreen({ topicId }: Props): ReactNode {
  const { t } = useTranslation();
  const progress = useCourseProgress();
  const outline = getCourseOutline().topics.find(({ topic }) => topic.id === topicId);
  if (outline === undefined) return <NotFoundScreen />;

  const { topic, steps } = outline;
  const unit = catalog.units.getById(topic.unitId);
  const closingSteps = progress.pathSteps.filter(
    (step) =>
      step.topicId === topicId && step.kind === "episode" && step.episode.blueprint === "listen",
  );
  const nextStep =
    steps.find((step) => !progress.completedStepIds.has(step.id)) ?? progress.nextStep;
  return (
    <Screen hasBottomInset={false}>
      <StackHeader
        title={t("course.topicNumber", { topicId })}
        caption={`${t("course.unit", { unitId: unit.id })} · ${unit.nameKo}`}
      />
      <ScreenScrollView coversBottomInset={nextStep === undefined}>
        <TopicSceneCard topic={topic} summary={summarizeSteps(steps, progress)} />
        <SectionHeader title={t("course.topic.expressions")} />
        <TopicExpressions topicId={topicId} />
        <DeferredMount>
          <SectionHeader
            title={t("course.topic.steps")}
            caption={t("course.stepCount", { total: steps.length })}
          />
          <Card hasPadding={false}>
            <StepList steps={steps} progress={progress} />
          </Card>
          <SectionHeader title={t("course.topic.closingSteps")} />
          <Card hasPadding={false}>
            <StepList steps={closingSteps} progress={progress} />
          </Card>
        </DeferredMount>
      </ScreenScrollView>
      {nextStep !== undefined && (
        <NextStepFooter step={nextStep} isFirstStep={nextStep === steps[0]} />
      )}
    </Screen>
  );
}
