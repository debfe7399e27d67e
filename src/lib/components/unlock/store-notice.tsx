import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import FadeIn from "@/src/lib/components/fade-in";
import Icon, { type IconName } from "@/src/lib/components/icon";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { StoreOutcome } from "@/src/lib/hooks/use-store-request";
import { CONTAINER_COLORS, RADII, type ColorPair } from "@/src/lib/theme";

type NoticeStyle = ColorPair & { icon: IconName };

function getNoticeStyle(outcome: StoreOutcome | null): NoticeStyle {
  switch (outcome) {
    case null:
      return { icon: "airplane", fill: "background", content: "textSecondary" };
    case "pending":
      return { icon: "clock-outline", ...CONTAINER_COLORS.accent };
    case "unreachable":
      return { icon: "wifi-off", ...CONTAINER_COLORS.error };
    case "failed":
      return { icon: "alert-circle-outline", ...CONTAINER_COLORS.error };
    default:
      return { icon: "information-outline", ...CONTAINER_COLORS.info };
  }
}

type Props = { outcome: StoreOutcome | null };

/** The outcome of the last store request or, when there is none, the note on offline use. */
export default function StoreNotice({ outcome }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, fill, content } = getNoticeStyle(outcome);
  return (
    <FadeIn key={outcome} style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={20} color={content} />
      <AppText variant="caption" color={content} isBold style={styles.message}>
        {outcome === null ? t("unlock.offline") : t(`unlock.outcomes.${outcome}`)}
      </AppText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  notice: {
    // Two lines fit, so that a message does not move the layout.
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.thumbnail,
  },
  message: { flexShrink: 1 },
});
