import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import BottomPanel from "@/src/lib/components/bottom-panel";
import Button from "@/src/lib/components/button";
import QuizStat from "@/src/lib/components/quiz/quiz-stat";
import ScoreText from "@/src/lib/components/quiz/score-text";
import { useRecords } from "@/src/lib/contexts/records-context";
import { QUIZ_QUESTION_COUNT } from "@/src/lib/rules/quiz";

export default function LabFooter(): ReactNode {
  const { t } = useTranslation();
  const { bestScore, practiceCount } = useRecords((records) => records.labStats);
  return (
    <BottomPanel style={styles.footer}>
      <QuizStat title={t("quiz.bestScore")}>
        <ScoreText score={bestScore} total={QUIZ_QUESTION_COUNT} />
      </QuizStat>
      <QuizStat title={t("quiz.practiceCount")}>
        <AppText variant="title">{t("quiz.times", { practiceCount })}</AppText>
      </QuizStat>
      <Button
        title={t("lab.startQuiz")}
        onPress={() => router.navigate("/lab/quiz")}
        style={styles.button}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 16 },
  button: { flexGrow: 1 },
});
