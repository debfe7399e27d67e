import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import ProgressBar from "@/src/lib/components/progress-bar";
import Touchable from "@/src/lib/components/touchable";
import type { CourseProgress } from "@/src/lib/hooks/use-course-progress";
import type { TopicOutline } from "@/src/lib/rules/course-outline";
import { RADII } from "@/src/lib/theme";
import { summarizeSteps } from "./summarize-steps";
import TopicCover from "./topic-cover";

type Props = { topics: TopicOutline[]; progress: CourseProgress };

/** The topics of a collapsed unit, in one row. */
export default function TopicStrip({ topics, progress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.strip}>
      {topics.map(({ topic, steps }) => {
        const { state, label, completedCount, total } = summarizeSteps(steps, progress);
        return (
          <Touchable
            key={topic.id}
            label={`${topic.nameKo}, ${t("course.topicNumber", { topicId: topic.id })}, ${label}`}
            onPress={() => router.navigate(`/course/${topic.id}`)}
            style={styles.topic}
          >
            <TopicCover topic={topic} state={state} imageStyle={styles.cover} />
            {state === "inProgress" && <ProgressBar ratio={completedCount / total} />}
            <AppText variant="label" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
              {topic.nameKo}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: 6, padding: 12 },
  topic: { flex: 1, gap: 6 },
  cover: { height: 48, borderRadius: RADII.thumbnail },
});
