import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import CollectionsNote from "@/src/lib/components/collections-note";
import Dialog from "@/src/lib/components/dialog";
import { useStorageStatus } from "@/src/lib/hooks/use-storage-status";

/** Names the collections that did not load at launch. It renders nothing if all of them did. */
export default function LoadFailureDialog(): ReactNode {
  const { t } = useTranslation();
  const unreadableCollections = useStorageStatus((status) => status.unreadableCollections);
  const invalidCollections = useStorageStatus((status) => status.invalidCollections);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || unreadableCollections.length + invalidCollections.length === 0) return null;
  return (
    <Dialog
      pose="puzzled"
      title={t("records.loadFailure.title")}
      dismissTitle={t("common.confirm")}
      onDismiss={() => setIsDismissed(true)}
    >
      <CollectionsNote
        collectionNames={unreadableCollections}
        message={t("records.loadFailure.unreadable")}
      />
      <CollectionsNote
        collectionNames={invalidCollections}
        message={t("records.loadFailure.invalid")}
      />
    </Dialog>
  );
}
