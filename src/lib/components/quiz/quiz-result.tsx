import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import CloseButton from "@/src/lib/components/close-button";
import Divider from "@/src/lib/components/divider";
import EmptyState from "@/src/lib/components/empty-state";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import type { QuizController } from "@/src/lib/hooks/use-quiz";
import { countCorrectAnswers } from "@/src/lib/rules/quiz";
import { addScoreToStats, rateScore } from "@/src/lib/rules/quiz-attempts";
import QuizStat from "./quiz-stat";
import ScoreText from "./score-text";

type Props = PropsWithChildren<{
  controller: QuizController<unknown>;
  /** The mascot's size as a share of the window height. */
  mascotRatio?: number;
  /** If false, the primary button leaves instead of restarting. */
  suggestsRetry?: boolean;
}>;

/** The result of a finished quiz or mission, with `children` below the score. */
export default function QuizResult({
  controller: { quiz, previousStats, restartQuiz, leaveQuiz },
  mascotRatio = 0.25,
  suggestsRetry = true,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const score = countCorrectAnswers(quiz);
  const total = quiz.questions.length;
  const { bestScore, practiceCount } = addScoreToStats(previousStats, score);
  const rating = rateScore(score, total, previousStats);
  const retryAction = { title: t("quiz.retry"), onPress: restartQuiz };
  const [secondaryAction, primaryAction] = suggestsRetry
    ? [{ title: t("quiz.back"), onPress: leaveQuiz }, retryAction]
    : [retryAction, { title: t("quiz.continueCourse"), onPress: leaveQuiz }];
  const title = t(`quiz.ratings.${rating}.title`);
  useAnnouncement(`${title} ${t("quiz.scoreLabel", { score, total })}`);
  return (
    <>
      <ScreenScrollView>
        <View style={styles.close}>
          <CloseButton onPress={leaveQuiz} />
        </View>
        <EmptyState
          pose={rating === "low" ? "listening" : "celebrating"}
          title={title}
          message={t(`quiz.ratings.${rating}.message`, { score: previousStats.bestScore })}
          mascotSize={height * mascotRatio}
        />
        <Card style={styles.scoreCard}>
          <ScoreText score={score} total={total} color="primaryText" isLarge />
          <Divider isVertical />
          <QuizStat title={t("quiz.bestScore")}>
            <AppText variant="title">{t("quiz.points", { score: bestScore })}</AppText>
          </QuizStat>
          <Divider isVertical />
          <QuizStat title={t("quiz.practiceCount")}>
            <AppText variant="title">{t("quiz.times", { practiceCount })}</AppText>
          </QuizStat>
        </Card>
        {children}
      </ScreenScrollView>
      <ScreenFooter style={styles.footer}>
        <Button {...secondaryAction} variant="outlined" style={styles.button} />
        <Button {...primaryAction} style={styles.button} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  // Beside the mascot rather than in a header, which leaves more room on a small phone.
  close: { position: "absolute", top: 4, left: 6, zIndex: 1 },
  scoreCard: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
  footer: { flexDirection: "row" },
  button: { flex: 1 },
});
