import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import BottomPanel from "@/src/lib/components/bottom-panel";
import Button from "@/src/lib/components/button";
import { getStepText } from "@/src/lib/components/catalog/step-text";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { getStepRoute } from "@/src/lib/data/course-path";
import { isStepLocked, type PathStep } from "@/src/lib/rules/course-outline";

type Props = { step: PathStep; isFirstStep: boolean };

/** The screen's primary action: it opens `step`, or the Unlock screen if `step` is locked. */
export default function NextStepFooter({ step, isFirstStep }: Props): ReactNode {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked();

  function openStep(): void {
    router.navigate(getStepRoute(step, isUnlocked));
  }

  return (
    <BottomPanel>
      {isStepLocked(step, isUnlocked) ? (
        <Button title={t("course.unlock")} icon="lock-open-variant" onPress={openStep} />
      ) : (
        <Button
          title={t(isFirstStep ? "course.start" : "course.continue")}
          subtitle={getStepText(step).headline}
          onPress={openStep}
        />
      )}
    </BottomPanel>
  );
}
