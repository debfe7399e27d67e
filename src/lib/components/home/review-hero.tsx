import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import PracticeArt from "@/src/lib/components/practice-art";
import IllustratedHero from "./illustrated-hero";

type Props = { cardCount: number };

export default function ReviewHero({ cardCount }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <IllustratedHero
      overline={t("home.hero.review.overline")}
      title={t("home.hero.review.title", { cardCount })}
      caption={t("home.hero.review.caption")}
      actionTitle={t("home.hero.review.action")}
      actionIcon="cards"
      onPress={() => router.navigate("/review")}
    >
      <PracticeArt kind="review" size={136} />
    </IllustratedHero>
  );
}
