import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import CollectionsNote from "@/src/lib/components/collections-note";
import DeferredMount from "@/src/lib/components/deferred-mount";
import Screen from "@/src/lib/components/screen";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import StackHeader from "@/src/lib/components/stack-header";
import { useStorageStatus } from "@/src/lib/hooks/use-storage-status";
import AboutNote from "./about-note";
import BackupRow from "./backup-row";
import GoalRow from "./goal-row";
import PlaybackSection from "./playback-section";
import PurchaseSection from "./purchase-section";
import ReminderRow from "./reminder-row";
import ReminderTimeRow from "./reminder-time-row";
import ResetRow from "./reset-row";
import RestoreRow from "./restore-row";
import SettingsSection from "./settings-section";
import SupportSection from "./support-section";

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const unreadableCollections = useStorageStatus((status) => status.unreadableCollections);
  return (
    <Screen hasBottomInset={false}>
      <StackHeader title={t("common.settings")} />
      <ScreenScrollView coversBottomInset>
        <SettingsSection title={t("settings.sections.study")}>
          <GoalRow />
          <ReminderRow />
          <ReminderTimeRow />
        </SettingsSection>
        <PlaybackSection />
        <SettingsSection
          title={t("settings.sections.records")}
          warning={
            <CollectionsNote
              collectionNames={unreadableCollections}
              message={t("records.loadFailure.settingsWarning")}
            />
          }
        >
          <BackupRow />
          <RestoreRow />
          <ResetRow />
        </SettingsSection>
        <PurchaseSection />
        <DeferredMount>
          <SettingsSection title={t("settings.sections.about")}>
            <AboutNote />
          </SettingsSection>
          <SupportSection />
        </DeferredMount>
      </ScreenScrollView>
    </Screen>
  );
}
