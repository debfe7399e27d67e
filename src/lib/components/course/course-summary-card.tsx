import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import Mascot from "@/src/lib/components/mascot";
import ProgressBar from "@/src/lib/components/progress-bar";
import { getCourseOutline } from "@/src/lib/data/course-path";
import type { CourseProgress } from "@/src/lib/hooks/use-course-progress";
import { getCompletedTopicIds } from "@/src/lib/rules/course-progress";

type Props = { progress: CourseProgress };

export default function CourseSummaryCard({ progress }: Props): ReactNode {
  const { t } = useTranslation();
  const { topics, steps } = getCourseOutline();
  const { completedStepIds, nextStep } = progress;
  const isFinished = nextStep === undefined;
  const unfinishedState = completedStepIds.size === 0 ? "notStarted" : "inProgress";
  const completedCount = getCompletedTopicIds(topics, completedStepIds).length;
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {t(`course.map.headlines.${isFinished ? "completed" : unfinishedState}`)}
        </AppText>
        <ProgressBar
          ratio={completedStepIds.size / steps.length}
          color={isFinished ? "success" : "primary"}
          height={8}
        />
        <AppText variant="caption" color="textSecondary">
          {t("course.topicProgress", { total: topics.length, completedCount })}
        </AppText>
      </View>
      <Mascot pose={isFinished ? "celebrating" : "listening"} size={108} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 16, paddingVertical: 12 },
  text: { flex: 1, gap: 8 },
});
