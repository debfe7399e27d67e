import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { useExclusiveTask } from "@/src/lib/hooks/use-exclusive-task";
import { useShareLog } from "@/src/lib/hooks/use-share-log";
import LinkRow from "./link-row";
import SettingsSection from "./settings-section";

export default function SupportSection(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const shareLog = useShareLog();
  const shareTask = useExclusiveTask(shareLog, () => showToast(t("errors.unexpected.shareFailed")));
  return (
    <SettingsSection>
      <LinkRow
        icon="file-document-outline"
        title={t("settings.about.licenses")}
        onPress={() => router.navigate("/licenses")}
      />
      <LinkRow
        icon="bug-outline"
        title={t("errors.unexpected.shareLog")}
        caption={t("settings.about.shareLogCaption")}
        isLoading={shareTask.isPending}
        onPress={shareTask.runTask}
      />
    </SettingsSection>
  );
}
