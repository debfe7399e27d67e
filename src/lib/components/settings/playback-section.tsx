import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import SwitchRow from "@/src/lib/components/switch-row";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { updateSettings } from "@/src/lib/data/actions/settings";
import SettingsSection from "./settings-section";

export default function PlaybackSection(): ReactNode {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const autoSubtitlesOn = useRecords((records) => records.settings.autoSubtitlesOn);
  const screenOffListeningOn = useRecords((records) => records.settings.screenOffListeningOn);
  return (
    <SettingsSection title={t("settings.sections.playback")}>
      <SwitchRow
        icon="subtitles-outline"
        title={t("settings.autoSubtitles.title")}
        caption={t("settings.autoSubtitles.caption")}
        isOn={autoSubtitlesOn}
        onChange={(isOn) => updateSettings(store, { autoSubtitlesOn: isOn })}
      />
      <SwitchRow
        icon="headphones"
        title={t("settings.screenOffListening.title")}
        caption={t("settings.screenOffListening.caption")}
        isOn={screenOffListeningOn}
        onChange={(isOn) => updateSettings(store, { screenOffListeningOn: isOn })}
      />
    </SettingsSection>
  );
}
