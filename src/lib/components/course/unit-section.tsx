import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";
import Card from "@/src/lib/components/card";
import Divider from "@/src/lib/components/divider";
import SectionHeader from "@/src/lib/components/section-header";
import Touchable from "@/src/lib/components/touchable";
import type { CourseProgress } from "@/src/lib/hooks/use-course-progress";
import { getUnitSteps, type UnitOutline } from "@/src/lib/rules/course-outline";
import SectionBanner from "./section-banner";
import StepList from "./step-list";
import { summarizeSteps } from "./summarize-steps";
import TopicPath from "./topic-path";
import TopicStrip from "./topic-strip";

type Props = Pick<ViewProps, "onLayout"> & {
  outline: UnitOutline;
  progress: CourseProgress;
  isInitiallyExpanded: boolean;
};

export default function UnitSection({
  outline,
  progress,
  isInitiallyExpanded,
  onLayout,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { unit, topics, closingSteps } = outline;
  const unitNumber = t("course.unit", { unitId: unit.id });
  const summary = summarizeSteps(getUnitSteps(outline), progress);
  return (
    <Card hasPadding={false} onLayout={onLayout}>
      <Touchable
        label={`${unitNumber} ${unit.nameKo}, ${summary.label}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SectionBanner
          sectionIndex={unit.id - 1}
          overline={unitNumber}
          title={unit.nameKo}
          summary={summary}
          trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
        />
      </Touchable>
      {isExpanded ? (
        <>
          <TopicPath topics={topics} progress={progress} />
          <Divider />
          <View style={styles.closingHeader}>
            <SectionHeader
              title={t("course.map.closingSteps", { unitId: unit.id })}
              caption={t("course.map.closingCaption")}
            />
          </View>
          <StepList steps={closingSteps} progress={progress} />
        </>
      ) : (
        <TopicStrip topics={topics} progress={progress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  closingHeader: { paddingHorizontal: 12, paddingTop: 6 },
});
