import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Badge from "@/src/lib/components/badge";
import Card from "@/src/lib/components/card";
import PatternLabel from "@/src/lib/components/catalog/pattern-label";
import PatternText from "@/src/lib/components/catalog/pattern-text";
import RegisterBadge from "@/src/lib/components/catalog/register-badge";
import Divider from "@/src/lib/components/divider";
import ListenButtons from "@/src/lib/components/listen-buttons";
import Touchable from "@/src/lib/components/touchable";
import { getCardContent } from "@/src/lib/data/card-content";
import type { ReviewCard } from "@/src/lib/schemas/records";
import { SPACING } from "@/src/lib/theme";
import BoxIndicator from "./box-indicator";

/** In a shorter window the answer uses smaller type, so that its audio buttons stay in view. */
const MIN_DISPLAY_TYPE_WINDOW_HEIGHT = 720;

type Props = { card: ReviewCard };

function CardFace({ card, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const { topicNameKo, register } = getCardContent(card);
  return (
    <Card hasPadding={false} style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.badges}>
            <Badge title={topicNameKo ?? t("review.verbBadge")} />
            {register !== "neutral" && <RegisterBadge register={register} />}
          </View>
          <BoxIndicator box={card.box} />
        </View>
        {children}
      </ScrollView>
    </Card>
  );
}

export function CardFront({ card, onPress }: Props & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { ko } = getCardContent(card);
  return (
    <CardFace card={card}>
      <Touchable
        label={ko}
        accessibilityHint={t("review.instruction")}
        onPress={onPress}
        style={styles.body}
      >
        <AppText variant="caption" color="primaryText" isBold isCentered>
          {t("review.instruction")}
        </AppText>
        <AppText variant="headline" isCentered>
          {ko}
        </AppText>
      </Touchable>
    </CardFace>
  );
}

export function CardBack({ card }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const { ko, parts, pattern, audio, audioSlow } = getCardContent(card);
  const answerVariant = height < MIN_DISPLAY_TYPE_WINDOW_HEIGHT ? "headline" : "display";
  return (
    <CardFace card={card}>
      <View style={styles.body}>
        <AppText variant="bodyLarge" color="textSecondary" isCentered>
          {ko}
        </AppText>
        <Divider style={styles.divider} />
        <PatternText parts={parts} variant={answerVariant} isCentered />
        <PatternLabel pattern={pattern} style={styles.pattern} />
      </View>
      <ListenButtons audio={audio} audioSlow={audioSlow} />
    </CardFace>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.cardPadding },
  header: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 6 },
  badges: { flexDirection: "row", gap: 6 },
  body: { flexGrow: 1, justifyContent: "center", gap: 12, paddingVertical: 10 },
  divider: { width: 40, height: 2, alignSelf: "center" },
  pattern: { alignSelf: "center" },
});
