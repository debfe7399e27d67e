import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Badge from "@/src/lib/components/badge";
import NotFoundScreen from "@/src/lib/components/not-found-screen";
import Screen from "@/src/lib/components/screen";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import StackHeader from "@/src/lib/components/stack-header";
import { getLicenses } from "@/src/lib/data/licenses";

type Props = { entryIndex: number };

export default function LicenseTextScreen({ entryIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const { entries, texts } = getLicenses();
  const entry = entries.find((_, index) => index === entryIndex);
  if (entry === undefined) return <NotFoundScreen />;

  const { name, license, textIndex } = entry;
  return (
    <Screen background="surface" hasBottomInset={false}>
      <StackHeader title={t("about.licenses.title")} />
      <ScreenScrollView coversBottomInset contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <Badge title={license} />
        {texts[textIndex].split("\n\n").map((paragraph, index) => (
          <AppText key={index} variant="caption" color="textSecondary" accessibilityLanguage="en">
            {paragraph}
          </AppText>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "flex-start", paddingHorizontal: 20, paddingTop: 8 },
});
