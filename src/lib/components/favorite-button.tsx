import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFavorite } from "@/src/lib/hooks/use-favorite";
import type { Favorite } from "@/src/lib/schemas/records";
import IconButton from "./icon-button";

type Props = Pick<Favorite, "kind" | "refId">;

export default function FavoriteButton({ kind, refId }: Props): ReactNode {
  const { t } = useTranslation();
  const { isFavorite, onToggle } = useFavorite(kind, refId);
  return (
    <IconButton
      icon={isFavorite ? "star" : "star-outline"}
      color={isFavorite ? "accent" : "outline"}
      label={t(isFavorite ? "common.removeFavorite" : "common.addFavorite")}
      onPress={onToggle}
    />
  );
}
