import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Note from "@/src/lib/components/note";
import { useTapGuard } from "@/src/lib/hooks/use-tap-guard";
import { EMPTY_RECORDS } from "@/src/lib/schemas/records";
import LinkRow from "./link-row";
import ReplaceRecordsDialog from "./replace-records-dialog";

export default function ResetRow(): ReactNode {
  const { t } = useTranslation();
  // The confirmation button may appear under the finger, where a double tap would press it.
  const runGuarded = useTapGuard();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="trash-can-outline"
        title={t("backup.reset.title")}
        isDestructive
        onPress={() => runGuarded(() => setIsDialogOpen(true))}
      />
      {isDialogOpen && (
        <ReplaceRecordsDialog
          operation="reset"
          records={EMPTY_RECORDS}
          pose="puzzled"
          runGuarded={runGuarded}
          onClose={() => setIsDialogOpen(false)}
        >
          <Note variant="warning" message={t("backup.reset.warning")} />
        </ReplaceRecordsDialog>
      )}
    </>
  );
}
