import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CollectionName } from "@/src/lib/schemas/records";
import Note from "./note";

type Props = { collectionNames: CollectionName[]; message: string };

/** A warning that names the affected collections. It renders nothing if there are none. */
export default function CollectionsNote({ collectionNames, message }: Props): ReactNode {
  const { t } = useTranslation();
  if (collectionNames.length === 0) return null;
  const title = collectionNames.map((name) => t(`records.collections.${name}`)).join(", ");
  return <Note variant="warning" title={title} message={message} />;
}
