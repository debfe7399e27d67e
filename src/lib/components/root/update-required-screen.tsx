import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "@/src/lib/components/empty-state";
import Note from "@/src/lib/components/note";
import SafeAreaFrame from "@/src/lib/components/safe-area-frame";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";

/** Replaces the whole app while the stored records have a newer `schemaVersion`. */
export default function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeAreaFrame>
      <StatusBar style="auto" />
      <ScreenScrollView>
        <EmptyState
          pose="puzzled"
          title={t("records.updateRequired.title")}
          message={t("records.updateRequired.message")}
        />
        <Note
          variant="success"
          title={t("records.updateRequired.noteTitle")}
          message={t("records.updateRequired.noteMessage")}
        />
      </ScreenScrollView>
    </SafeAreaFrame>
  );
}
