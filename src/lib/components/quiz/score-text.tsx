import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import type { ColorName } from "@/src/lib/theme";

type Props = { score: number; total: number; color?: ColorName; isLarge?: boolean };

/** Shows "score/total" with the score emphasized. */
export default function ScoreText({ score, total, color, isLarge = false }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText
      variant={isLarge ? "score" : "title"}
      color={color}
      aria-label={t("quiz.scoreLabel", { score, total })}
      style={styles.text}
    >
      {score}
      <AppText
        variant={isLarge ? "title" : "caption"}
        color="textTertiary"
        isBold
        style={styles.total}
      >
        {`/${total}`}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: 1 },
  // On Android a nested line height would apply to the whole line and clip the score.
  total: { letterSpacing: 1, lineHeight: undefined },
});
