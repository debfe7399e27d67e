import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsLargeFont } from "@/src/lib/hooks/use-is-large-font";
import { navigateBack } from "@/src/lib/navigation";
import AppText from "./app-text";
import HeaderRow from "./header-row";
import IconButton from "./icon-button";

type Props = PropsWithChildren<{ title: string; caption?: string }>;

/** A back button and a title, followed by a caption or by `children`. A large font omits the caption. */
export default function StackHeader({ title, caption, children }: Props): ReactNode {
  const { t } = useTranslation();
  const isLargeFont = useIsLargeFont();
  return (
    <HeaderRow>
      <IconButton icon="arrow-left" color="text" label={t("common.back")} onPress={navigateBack} />
      <AppText role="heading" variant="subtitle" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {caption !== undefined && !isLargeFont && (
        <AppText variant="caption" color="textTertiary" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      )}
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: 2 },
  caption: { maxWidth: "50%", marginLeft: 8, marginRight: 12 },
});
