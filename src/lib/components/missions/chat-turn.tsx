import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText, { SPANISH_LANGUAGE_TAG } from "@/src/lib/components/app-text";
import AssetImage from "@/src/lib/components/asset-image";
import ClipIconButton from "@/src/lib/components/clip-icon-button";
import FadeIn from "@/src/lib/components/fade-in";
import Icon from "@/src/lib/components/icon";
import { useColors } from "@/src/lib/contexts/colors-context";
import { catalog } from "@/src/lib/data/catalog";
import type { MissionPrompt } from "@/src/lib/rules/mission-questions";
import type { QuizStep } from "@/src/lib/rules/quiz";
import { RADII } from "@/src/lib/theme";
import TranslatedLine from "./translated-line";

type PartnerBubbleProps = { prompt: MissionPrompt; isTranslated: boolean };

function PartnerBubble({ prompt, isTranslated }: PartnerBubbleProps): ReactNode {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <FadeIn offsetY={12} style={styles.partnerRow}>
      <AssetImage path={catalog.characters.getById(prompt.speaker).avatar} style={styles.avatar} />
      <View style={[styles.bubble, styles.partnerBubble, colorStyle]}>
        <TranslatedLine es={prompt.es} ko={isTranslated ? prompt.ko : undefined} />
        <ClipIconButton path={prompt.audio} text={prompt.es} />
      </View>
    </FadeIn>
  );
}

/** Has no audio: an incorrect reply is never voiced. */
function IncorrectReplyBubble({ es }: { es: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.errorContainer, borderColor: colors.error };
  return (
    <FadeIn
      accessible
      aria-label={es}
      accessibilityLanguage={SPANISH_LANGUAGE_TAG}
      accessibilityHint={t("missions.incorrectReplyLabel")}
      offsetY={12}
      style={[styles.bubble, styles.learnerBubble, colorStyle]}
    >
      <Icon name="close-circle" size={20} color="error" />
      <AppText color="error" isBold style={styles.incorrectText}>
        {es}
      </AppText>
    </FadeIn>
  );
}

function CorrectReplyBubble({ es, prompt }: { es: string; prompt: MissionPrompt }): ReactNode {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.successContainer, borderColor: colors.success };
  return (
    <FadeIn offsetY={12} style={[styles.bubble, styles.learnerBubble, colorStyle]}>
      <Icon name="check-circle" size={20} color="success" />
      <TranslatedLine es={es} ko={prompt.replyKo} />
      <ClipIconButton path={prompt.replyAudio} text={es} />
    </FadeIn>
  );
}

/** The partner's line and, once the turn is answered, its translation and the learner's reply. */
function ChatTurn({ question, selectedIndex }: QuizStep<MissionPrompt>): ReactNode {
  const { prompt, choices, correctIndex } = question;
  const isAnswered = selectedIndex !== undefined;
  return (
    <>
      <PartnerBubble prompt={prompt} isTranslated={isAnswered} />
      {isAnswered && selectedIndex !== correctIndex && (
        <IncorrectReplyBubble es={choices[selectedIndex]} />
      )}
      {isAnswered && <CorrectReplyBubble es={choices[correctIndex]} prompt={prompt} />}
    </>
  );
}

export default memo(ChatTurn);

const styles = StyleSheet.create({
  partnerRow: { flexDirection: "row", alignItems: "flex-start", gap: 8, paddingRight: 8 },
  avatar: { width: 40, height: 40, borderRadius: RADII.full },
  bubble: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  partnerBubble: { flexShrink: 1, gap: 4, borderTopLeftRadius: 6 },
  learnerBubble: {
    maxWidth: "92%",
    alignSelf: "flex-end",
    gap: 6,
    paddingLeft: 12,
    borderTopRightRadius: 6,
  },
  incorrectText: { flexShrink: 1, marginRight: 8 },
});
