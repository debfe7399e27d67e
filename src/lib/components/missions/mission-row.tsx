import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import AssetImage from "@/src/lib/components/asset-image";
import RegisterBadge from "@/src/lib/components/catalog/register-badge";
import Icon from "@/src/lib/components/icon";
import QuizStat from "@/src/lib/components/quiz/quiz-stat";
import ScoreText from "@/src/lib/components/quiz/score-text";
import Touchable from "@/src/lib/components/touchable";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { catalog } from "@/src/lib/data/catalog";
import { isTopicLocked } from "@/src/lib/rules/access";
import type { Mission } from "@/src/lib/schemas/content";
import type { QuizAttempt } from "@/src/lib/schemas/records";
import { RADII, SPACING } from "@/src/lib/theme";

type Props = { mission: Mission; bestAttempt: QuizAttempt | undefined };

function MissionRow({ mission, bestAttempt }: Props): ReactNode {
  const { t } = useTranslation();
  const isLocked = isTopicLocked(mission.topicId, useIsUnlocked());
  const topicName = catalog.topics.getById(mission.topicId).nameKo;
  const labelParts = [mission.titleKo, topicName, t(`common.registers.${mission.register}`)];
  if (bestAttempt !== undefined) {
    labelParts.push(
      t("missions.bestLabel", { score: bestAttempt.score, total: bestAttempt.total }),
    );
  }
  if (isLocked) labelParts.push(t("common.locked"));

  return (
    <Touchable
      label={labelParts.join(", ")}
      onPress={() => router.navigate(isLocked ? "/unlock" : `/missions/${mission.id}`)}
      style={styles.row}
    >
      <AssetImage
        path={catalog.characters.getById(mission.partnerId).avatar}
        style={styles.avatar}
      />
      <View style={styles.text}>
        <AppText variant="subtitle">{mission.titleKo}</AppText>
        <View style={styles.details}>
          <RegisterBadge register={mission.register} />
          <AppText variant="caption" color="textTertiary" style={styles.topic}>
            {topicName}
          </AppText>
        </View>
      </View>
      {bestAttempt !== undefined && (
        <QuizStat title={t("missions.best")}>
          <ScoreText
            score={bestAttempt.score}
            total={bestAttempt.total}
            color={bestAttempt.score === bestAttempt.total ? "success" : "text"}
          />
        </QuizStat>
      )}
      {isLocked && <Icon name="lock" size={20} color="outline" />}
      {!isLocked && bestAttempt === undefined && <Icon name="chevron-right" color="outline" />}
    </Touchable>
  );
}

export default memo(MissionRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 12,
  },
  avatar: { width: 44, height: 44, borderRadius: RADII.full },
  text: { flex: 1, gap: 4 },
  details: { flexDirection: "row", alignItems: "center", gap: 6 },
  topic: { flexShrink: 1 },
});
