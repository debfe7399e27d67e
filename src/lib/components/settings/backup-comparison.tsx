import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Badge from "@/src/lib/components/badge";
import Divider from "@/src/lib/components/divider";
import Note from "@/src/lib/components/note";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useRecords } from "@/src/lib/contexts/records-context";
import { summarizeRecords, type RecordsSummary } from "@/src/lib/data/records-summary";
import { i18n } from "@/src/lib/i18n";
import type { Backup } from "@/src/lib/schemas/backup";
import { RADII } from "@/src/lib/theme";
import { formatTime } from "./format-time";

const ROW_NAMES = [
  "lastStudyDate",
  "studyDays",
  "completedEpisodes",
  "reviewCards",
  "favorites",
] as const;

type RowName = (typeof ROW_NAMES)[number];

function formatSummary(summary: RecordsSummary): Record<RowName, string> {
  return {
    lastStudyDate: summary.lastStudyDate?.replaceAll("-", ".") ?? i18n.t("backup.comparison.none"),
    studyDays: i18n.t("backup.comparison.days", { dayCount: summary.studyDayCount }),
    completedEpisodes: i18n.t("backup.comparison.episodes", {
      episodeCount: summary.completedEpisodeCount,
    }),
    reviewCards: i18n.t("backup.comparison.cards", { cardCount: summary.cardCount }),
    favorites: i18n.t("backup.comparison.favorites", { favoriteCount: summary.favoriteCount }),
  };
}

type RowProps = { title: string; current: string; backup: string };

function ComparisonRow({ title, current, backup }: RowProps): ReactNode {
  const { t } = useTranslation();
  const label = t("backup.comparison.rowLabel", { title, current, backup });
  return (
    <View accessible aria-label={label} style={styles.row}>
      <AppText variant="caption" color="textTertiary" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.value}>
        {current}
      </AppText>
      <AppText variant="caption" isBold style={styles.value}>
        {backup}
      </AppText>
    </View>
  );
}

type Props = { backup: Backup };

/** The date of `backup`, and its counts beside those of the current records. */
export default function BackupComparison({ backup }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const currentSummary = summarizeRecords(useRecords((records) => records));
  const backupSummary = summarizeRecords(backup);
  const currentValues = formatSummary(currentSummary);
  const backupValues = formatSummary(backupSummary);
  const exportDate = new Date(backup.exportedAt);
  const exportLabel = t("backup.restore.exportedAt", {
    date: lightFormat(exportDate, "yyyy.MM.dd"),
    time: formatTime(lightFormat(exportDate, "HH:mm")),
  });
  return (
    <>
      <View style={styles.exportDate}>
        <Badge variant="primary" icon="clock-outline" title={exportLabel} />
      </View>
      <View style={[styles.table, { backgroundColor: colors.background }]}>
        <View aria-hidden>
          <ComparisonRow
            title=""
            current={t("backup.comparison.current")}
            backup={t("backup.comparison.backup")}
          />
        </View>
        <Divider />
        {ROW_NAMES.map((name) => (
          <ComparisonRow
            key={name}
            title={t(`backup.comparison.rows.${name}`)}
            current={currentValues[name]}
            backup={backupValues[name]}
          />
        ))}
      </View>
      {backupSummary.totalStudySeconds < currentSummary.totalStudySeconds && (
        <Note variant="warning" message={t("backup.restore.olderWarning")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  exportDate: { alignItems: "center", marginVertical: 4 },
  table: { gap: 8, padding: 12, borderRadius: RADII.thumbnail },
  row: { flexDirection: "row", gap: 4 },
  title: { flex: 1 },
  value: { flex: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
});
