import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import CoverBanner from "@/src/lib/components/catalog/cover-banner";
import RegisterBadge from "@/src/lib/components/catalog/register-badge";
import Divider from "@/src/lib/components/divider";
import Icon from "@/src/lib/components/icon";
import Mascot, { type MascotPose } from "@/src/lib/components/mascot";
import type { Topic } from "@/src/lib/schemas/content";
import { SPACING } from "@/src/lib/theme";
import CompletionBar from "./completion-bar";
import type { StepsSummary } from "./summarize-steps";

const MASCOT_POSES: Record<StepsSummary["state"], MascotPose> = {
  locked: "sleeping",
  notStarted: "listening",
  inProgress: "listening",
  completed: "celebrating",
};

type Props = { topic: Topic; summary: StepsSummary };

export default function TopicSceneCard({ topic, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const { state, label, completedCount, total } = summary;
  const message = t(`course.topic.${state}`);
  return (
    <Card hasPadding={false}>
      <CoverBanner topicId={topic.id} aspectRatio={2.7} />
      <View style={styles.description}>
        <View style={styles.row}>
          <AppText role="heading" variant="headline" style={styles.flexible}>
            {topic.nameKo}
          </AppText>
          <RegisterBadge register={topic.register} hasPronoun />
        </View>
        <AppText color="textSecondary">{topic.summaryKo}</AppText>
        <View style={styles.row}>
          <Icon name="map-marker" size={16} color="outline" />
          <AppText variant="caption" color="textTertiary" style={styles.flexible}>
            {topic.sceneKo}
          </AppText>
        </View>
      </View>
      <Divider />
      <View accessible aria-label={`${message}, ${label}`} style={styles.status}>
        <Mascot pose={MASCOT_POSES[state]} size={52} />
        <View style={styles.statusText}>
          <AppText isBold>{message}</AppText>
          {state !== "locked" && <CompletionBar completedCount={completedCount} total={total} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { gap: 4, paddingHorizontal: SPACING.cardPadding, paddingVertical: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  flexible: { flex: 1 },
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 12,
    paddingRight: SPACING.cardPadding,
    paddingVertical: 8,
  },
  statusText: { flex: 1, gap: 2 },
});
