import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useCardStyle } from "@/src/lib/components/card";
import Icon from "@/src/lib/components/icon";
import PracticeArt, { type PracticeKind } from "@/src/lib/components/practice-art";
import Touchable from "@/src/lib/components/touchable";

const ROUTES: Record<PracticeKind, Href> = {
  lab: "/lab",
  verb: "/verbs",
  episode: "/episodes",
  mission: "/missions",
  review: "/review",
};

type Props = { kind: PracticeKind; caption: string; isWide?: boolean };

export default function PracticeTile({ kind, caption, isWide = false }: Props): ReactNode {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  const title = t(`home.tiles.${kind}.title`);
  return (
    <Touchable
      label={`${title}, ${caption}`}
      onPress={() => router.navigate(ROUTES[kind])}
      style={[cardStyle, isWide ? styles.wideTile : styles.tile]}
    >
      <View style={!isWide && styles.cornerArt}>
        <PracticeArt kind={kind} size={isWide ? 50 : 64} />
      </View>
      <View style={isWide && styles.wideText}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="caption" color="textTertiary" style={!isWide && styles.caption}>
          {caption}
        </AppText>
      </View>
      {isWide && <Icon name="chevron-right" color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, minHeight: 98, paddingTop: 14, paddingRight: 8 },
  cornerArt: { position: "absolute", right: 6, bottom: 4 },
  caption: { marginRight: 54 },
  wideTile: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  wideText: { flex: 1 },
});
