import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/src/lib/components/button";
import ScreenFooter from "@/src/lib/components/screen-footer";
import UpcomingCardList from "./upcoming-card-list";

export default function ReviewEmpty(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <UpcomingCardList
        pose="sleeping"
        title={t("review.empty.title")}
        message={t("review.empty.message")}
      />
      <ScreenFooter>
        <Button
          title={t("review.empty.openEpisodes")}
          onPress={() => router.navigate("/episodes")}
        />
        <Button
          title={t("review.empty.openVerbs")}
          variant="outlined"
          onPress={() => router.navigate("/verbs")}
        />
      </ScreenFooter>
    </>
  );
}
