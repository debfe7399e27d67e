import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import CoverBanner from "@/src/lib/components/catalog/cover-banner";
import PatternText from "@/src/lib/components/catalog/pattern-text";
import Icon from "@/src/lib/components/icon";
import { catalog, getTopicExpressions } from "@/src/lib/data/catalog";
import MilestoneDialog from "./milestone-dialog";

type Props = { topicId: number; onDismiss: () => void };

export default function TopicMilestone({ topicId, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const topicName = catalog.topics.getById(topicId).nameKo;
  return (
    <MilestoneDialog
      backdrop={<CoverBanner topicId={topicId} aspectRatio={16 / 9} />}
      mascotSize={124}
      exclamationEs={t("course.milestones.exclamations.topic")}
      title={t("course.milestones.topic.title", { topicName })}
      message={t("course.milestones.topic.message")}
      onDismiss={onDismiss}
    >
      {getTopicExpressions(topicId).map(({ id, parts, ko }) => (
        <View key={id} style={styles.expression}>
          <Icon name="check-circle" size={20} color="success" />
          <View style={styles.text}>
            <PatternText parts={parts} isBold />
            <AppText variant="caption" color="textSecondary">
              {ko}
            </AppText>
          </View>
        </View>
      ))}
    </MilestoneDialog>
  );
}

const styles = StyleSheet.create({
  expression: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
});
