import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import AssetImage from "@/src/lib/components/asset-image";
import Button from "@/src/lib/components/button";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import { catalog } from "@/src/lib/data/catalog";
import { useCoursePrice } from "@/src/lib/hooks/use-course-price";
import { useStoreRequest, type StoreOutcome } from "@/src/lib/hooks/use-store-request";
import { RADII } from "@/src/lib/theme";
import PaidContentList from "./paid-content-list";
import StoreNotice from "./store-notice";
import UnlockHeader from "./unlock-header";

/** The topic whose cover illustrates the offer. */
const COVER_TOPIC_ID = 7;

export default function UnlockOffer(): ReactNode {
  const { t } = useTranslation();
  const price = useCoursePrice();
  const [lastOutcome, setLastOutcome] = useState<StoreOutcome | null>(null);
  const { activeRequest, sendRequest } = useStoreRequest((outcome) => {
    setLastOutcome(outcome);
    AccessibilityInfo.announceForAccessibility(t(`unlock.outcomes.${outcome}`));
  });
  const isIdle = activeRequest === null;
  const buyTitle =
    price.status === "ready" ? t("unlock.buy", { price: price.text }) : t("unlock.buyWithoutPrice");

  return (
    <>
      <UnlockHeader activeRequest={activeRequest} onRestore={() => sendRequest("restore")} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.coverFrame}>
          <AssetImage path={catalog.topics.getById(COVER_TOPIC_ID).cover} style={styles.cover} />
        </View>
        <View style={styles.description}>
          <View>
            <AppText role="heading" variant="headline">
              {t("unlock.title")}
            </AppText>
            <AppText color="textSecondary">{t("unlock.subtitle")}</AppText>
          </View>
          <PaidContentList />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <StoreNotice outcome={isIdle ? lastOutcome : null} />
        <Button
          title={buyTitle}
          isLoading={activeRequest === "purchase"}
          isDisabled={activeRequest === "restore"}
          onPress={() => sendRequest("purchase")}
        />
        <AppText variant="caption" color="textTertiary" isCentered>
          {isIdle ? t(`unlock.price.${price.status}`) : t("unlock.waiting")}
        </AppText>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 2 },
  // The cover takes the free height, and is cropped from below so that the faces stay visible.
  coverFrame: { flexGrow: 4, minHeight: 124, borderRadius: RADII.card, overflow: "hidden" },
  cover: { position: "absolute", width: "100%", height: "100%", minHeight: 160 },
  description: { flexGrow: 1, justifyContent: "space-evenly", gap: 10, paddingHorizontal: 4 },
});
