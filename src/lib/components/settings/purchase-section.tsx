import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Badge from "@/src/lib/components/badge";
import SettingsRow from "@/src/lib/components/settings-row";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { useRestorePurchase } from "@/src/lib/hooks/use-restore-purchase";
import LinkRow from "./link-row";
import SettingsSection from "./settings-section";

export default function PurchaseSection(): ReactNode {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked();
  const { isRestoring, restorePurchase } = useRestorePurchase();

  if (isUnlocked) {
    return (
      <SettingsSection title={t("settings.sections.purchase")}>
        <SettingsRow
          icon="lock-open-variant-outline"
          title={t("settings.purchase.unlocked")}
          caption={t("settings.purchase.unlockedCaption")}
        >
          <Badge variant="success" icon="check" title={t("settings.purchase.purchased")} />
        </SettingsRow>
      </SettingsSection>
    );
  }
  return (
    <SettingsSection title={t("settings.sections.purchase")}>
      <LinkRow
        icon="lock-outline"
        title={t("settings.purchase.unlock")}
        caption={t("settings.purchase.unlockCaption")}
        onPress={() => router.navigate("/unlock")}
      />
      <LinkRow
        icon="restore"
        title={t("settings.purchase.restore")}
        caption={t("settings.purchase.restoreCaption")}
        isLoading={isRestoring}
        onPress={restorePurchase}
      />
    </SettingsSection>
  );
}
