import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Badge from "@/src/lib/components/badge";
import Button from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import ClipIconButton from "@/src/lib/components/clip-icon-button";
import FadeIn from "@/src/lib/components/fade-in";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useRecords } from "@/src/lib/contexts/records-context";
import type { VerbSentence } from "@/src/lib/schemas/content";
import type { VerbResult } from "@/src/lib/schemas/records";
import MaskedSentence from "./masked-sentence";
import RevealedSentence from "./revealed-sentence";

export type VerbRowState = "masked" | "revealed" | "graded";

type Props = {
  sentence: VerbSentence;
  state: VerbRowState;
  onReveal: () => void;
  onGrade: (grade: VerbResult["last"]) => void;
};

function LastResultBadge({ sentenceId }: { sentenceId: string }): ReactNode {
  const { t } = useTranslation();
  const lastResult = useRecords(
    ({ verbResults }) => verbResults.find((result) => result.sentenceId === sentenceId)?.last,
  );
  if (lastResult === undefined) return null;
  const isRecalled = lastResult === "recalled";
  return (
    <Badge
      title={t(`verbs.lastResults.${lastResult}`)}
      variant={isRecalled ? "success" : "error"}
      icon={isRecalled ? "check" : "close"}
    />
  );
}

function GradeButtons({ onGrade }: Pick<Props, "onGrade">): ReactNode {
  const { t } = useTranslation();
  return (
    <FadeIn style={styles.grading}>
      <View style={styles.row}>
        <Button
          title={t("verbs.grades.missed")}
          icon="close"
          variant="neutral"
          isSmall
          onPress={() => onGrade("missed")}
          style={styles.flexible}
        />
        <Button
          title={t("verbs.grades.recalled")}
          icon="check"
          variant="tonal"
          isSmall
          onPress={() => onGrade("recalled")}
          style={styles.flexible}
        />
      </View>
      <AppText variant="caption" color="textTertiary" isCentered>
        {t("verbs.gradeHint")}
      </AppText>
    </FadeIn>
  );
}

export default function VerbRow({ sentence, state, onReveal, onGrade }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { subject } = sentence;
  return (
    <Card
      style={[
        styles.card,
        state === "revealed" && [styles.active, { borderColor: colors.primary }],
      ]}
    >
      {state === "masked" ? (
        <MaskedSentence sentence={sentence} variant="subtitle" onReveal={onReveal} />
      ) : (
        <FadeIn style={styles.row}>
          <View style={styles.flexible}>
            <RevealedSentence
              sentence={sentence}
              variant={state === "revealed" ? "title" : "subtitle"}
            />
          </View>
          <ClipIconButton path={sentence.audio} variant="tonal" text={sentence.sentenceEs} />
        </FadeIn>
      )}
      <View style={styles.details}>
        <View style={styles.meaning}>
          <AppText color="textSecondary">{sentence.meaningKo}</AppText>
          {(subject === "el" || subject === "ellos") && (
            <AppText variant="caption" color="textTertiary">
              {t(`verbs.sharedFormNotes.${subject}`)}
            </AppText>
          )}
        </View>
        {state !== "revealed" && <LastResultBadge sentenceId={sentence.id} />}
      </View>
      {state === "revealed" && <GradeButtons onGrade={onGrade} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 10, paddingBottom: 12 },
  active: { paddingHorizontal: 15, paddingTop: 11, borderWidth: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  flexible: { flex: 1 },
  details: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: 8,
  },
  meaning: { flexShrink: 1, minHeight: 26, gap: 2 },
  grading: { gap: 8, marginTop: 6 },
});
