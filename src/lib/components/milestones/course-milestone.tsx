import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { catalog } from "@/src/lib/data/catalog";
import Bunting from "./bunting";
import MilestoneDialog from "./milestone-dialog";

const COUNTED_COLLECTIONS = ["topics", "expressions", "episodes"] as const;

type Props = { onDismiss: () => void };

export default function CourseMilestone({ onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <MilestoneDialog
      backdrop={<Bunting />}
      exclamationEs={t("course.milestones.exclamations.course")}
      title={t("course.milestones.course.title")}
      message={t("course.milestones.course.message")}
      onDismiss={onDismiss}
    >
      <View style={styles.totals}>
        {COUNTED_COLLECTIONS.map((name) => (
          <View key={name} accessible style={styles.total}>
            <AppText variant="caption" color="textSecondary">
              {t(`course.milestones.course.${name}`)}
            </AppText>
            <AppText variant="display">{catalog[name].getAll().length}</AppText>
          </View>
        ))}
      </View>
    </MilestoneDialog>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row" },
  total: { flex: 1, alignItems: "center" },
});
