import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getStepText } from "@/src/lib/components/catalog/step-text";
import Mascot from "@/src/lib/components/mascot";
import PracticeArt from "@/src/lib/components/practice-art";
import { catalog } from "@/src/lib/data/catalog";
import { getCourseOutline } from "@/src/lib/data/course-path";
import type { PlanItem } from "@/src/lib/rules/daily-plan";
import IllustratedHero from "./illustrated-hero";
import SceneHero from "./scene-hero";

type Props = { item: PlanItem; onPress: () => void };

export default function StepHero({ item, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, step, positionSec } = item;
  if (kind === "unlock") {
    return (
      <IllustratedHero
        overline={t("home.hero.unlock.overline")}
        title={t("home.hero.unlock.title")}
        caption={t("home.hero.unlock.caption", {
          topicName: catalog.topics.getById(step.topicId).nameKo,
        })}
        actionTitle={t("course.unlock")}
        onPress={onPress}
      >
        <Mascot pose="celebrating" size={156} />
      </IllustratedHero>
    );
  }
  if (step.kind === "quiz") {
    return (
      <IllustratedHero
        overline={t("course.map.closingSteps", { unitId: step.unitId })}
        title={t(`home.hero.quiz.${step.quizKind}`)}
        caption={getStepText(step).headline}
        actionTitle={t("home.hero.quiz.action")}
        onPress={onPress}
      >
        <PracticeArt kind={step.quizKind} size={136} />
      </IllustratedHero>
    );
  }
  if (positionSec === 0 && kind === "replay") {
    return (
      <IllustratedHero
        overline={t("home.hero.finished.overline")}
        title={t("home.hero.finished.title")}
        caption={getStepText(step).headline}
        actionTitle={t("home.plan.replay")}
        actionIcon="replay"
        onPress={onPress}
      >
        <Mascot pose="celebrating" size={156} />
      </IllustratedHero>
    );
  }
  if (positionSec === 0 && step === getCourseOutline().steps[0]) {
    return (
      <IllustratedHero
        overline={t("home.hero.firstLesson.overline")}
        title={t("home.hero.firstLesson.title")}
        caption={t("home.hero.firstLesson.caption")}
        actionTitle={t("home.hero.firstLesson.action")}
        actionIcon="play"
        onPress={onPress}
      >
        <Mascot pose="listening" size={160} />
      </IllustratedHero>
    );
  }
  return <SceneHero item={item} onPress={onPress} />;
}
