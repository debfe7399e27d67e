import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/src/lib/components/button";
import EmptyState from "@/src/lib/components/empty-state";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";

type Props = { isFavoritesOnly: boolean; onClearFilters: () => void };

/** Every topic has episodes of every type, so without the favorites filter all are completed. */
export default function LibraryEmpty({ isFavoritesOnly, onClearFilters }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView>
        {isFavoritesOnly ? (
          <EmptyState
            pose="puzzled"
            title={t("library.empty.title")}
            message={t("library.empty.favoritesMessage")}
          />
        ) : (
          <EmptyState
            pose="celebrating"
            title={t("library.empty.completedTitle")}
            message={t("library.empty.completedMessage")}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button title={t("library.empty.clearFilters")} onPress={onClearFilters} />
      </ScreenFooter>
    </>
  );
}
