import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import AppText from "@/src/lib/components/app-text";
import Mascot from "@/src/lib/components/mascot";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { CourseProgress } from "@/src/lib/hooks/use-course-progress";
import type { TopicOutline } from "@/src/lib/rules/course-outline";
import { areStepsCompleted } from "@/src/lib/rules/course-progress";
import { RADII } from "@/src/lib/theme";
import CompletionBar from "./completion-bar";
import { summarizeSteps } from "./summarize-steps";
import TopicCover from "./topic-cover";

const CONNECTOR_HEIGHT = 40;
/** From the centre of one cover (23% or 77% of the width) to the centre of the next. */
const CONNECTOR_PATHS = {
  rightward: "M76 2q0 18 18 18H236q18 0 18 18",
  leftward: "M254 2q0 18-18 18H94q-18 0-18 18",
};

type ConnectorProps = { isRightward: boolean; isCompleted: boolean };

function Connector({ isRightward, isCompleted }: ConnectorProps): ReactNode {
  const colors = useColors();
  return (
    <Svg
      width="100%"
      height={CONNECTOR_HEIGHT}
      viewBox={`0 0 330 ${CONNECTOR_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path
        d={isRightward ? CONNECTOR_PATHS.rightward : CONNECTOR_PATHS.leftward}
        fill="none"
        stroke={isCompleted ? colors.success : colors.outline}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={isCompleted ? undefined : "0.1 8"}
      />
    </Svg>
  );
}

type TopicNodeProps = { outline: TopicOutline; progress: CourseProgress; isCoverLeft: boolean };

function TopicNode({
  outline: { topic, steps },
  progress,
  isCoverLeft,
}: TopicNodeProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { state, label, completedCount, total } = summarizeSteps(steps, progress);
  const isCurrent = steps.some((step) => step === progress.nextStep);
  const topicNumber = t("course.topicNumber", { topicId: topic.id });
  const overline = isCurrent ? `${topicNumber} · ${t("course.current")}` : topicNumber;
  return (
    <Touchable
      label={`${topic.nameKo}, ${overline}, ${label}`}
      onPress={() => router.navigate(`/course/${topic.id}`)}
      style={[styles.node, !isCoverLeft && styles.reversed]}
    >
      <View style={[styles.frame, { borderColor: isCurrent ? colors.primary : colors.surface }]}>
        <TopicCover topic={topic} state={state} imageStyle={styles.cover} />
        {isCurrent && (
          <View style={styles.mascot}>
            <Mascot pose="listening" size={64} />
          </View>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="label" color={isCurrent ? "primaryText" : "textTertiary"} isBold>
          {overline}
        </AppText>
        <AppText variant="subtitle">{topic.nameKo}</AppText>
        <AppText variant="caption" color="textSecondary">
          {topic.summaryKo}
        </AppText>
        {state !== "locked" && <CompletionBar completedCount={completedCount} total={total} />}
      </View>
    </Touchable>
  );
}

type Props = { topics: TopicOutline[]; progress: CourseProgress };

/** A unit's topics on alternating sides, joined by a line. */
export default function TopicPath({ topics, progress }: Props): ReactNode {
  return (
    <View style={styles.path}>
      {topics.map((outline, index) => (
        <Fragment key={outline.topic.id}>
          <TopicNode outline={outline} progress={progress} isCoverLeft={index % 2 === 0} />
          {index < topics.length - 1 && (
            <Connector
              isRightward={index % 2 === 0}
              isCompleted={areStepsCompleted(outline.steps, progress.completedStepIds)}
            />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  path: { paddingHorizontal: 10, paddingVertical: 12 },
  node: { flexDirection: "row", alignItems: "center", gap: 4 },
  reversed: { flexDirection: "row-reverse" },
  frame: { width: "46%", padding: 3, borderWidth: 2, borderRadius: RADII.panel },
  cover: { height: 96, borderRadius: RADII.card },
  mascot: { position: "absolute", bottom: -8, alignSelf: "center" },
  text: { flex: 1, gap: 2, paddingHorizontal: 8 },
});
