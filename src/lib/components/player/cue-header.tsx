import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useTimeline } from "@/src/lib/contexts/playback-context";
import { catalog } from "@/src/lib/data/catalog";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme";

export const CUE_HEADER_HEIGHT = 20;

type Props = { cueIndex: number };

/** The speaker and number of a line, with a link to its expression. */
export default function CueHeader({ cueIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const { cues } = useTimeline();
  const { speakerId, expressionId } = cues[cueIndex];
  return (
    <View style={styles.header}>
      <AppText variant="caption" color="textTertiary" style={styles.speaker}>
        <AppText variant="caption" color="textSecondary" isBold>
          {catalog.characters.getById(speakerId).nameKo}
        </AppText>
        {` · ${cueIndex + 1} / ${cues.length}`}
      </AppText>
      {expressionId !== null && (
        <Touchable
          role="link"
          label={t("player.cue.openExpression")}
          onPress={() => router.navigate(`/expressions/${expressionId}`)}
          style={styles.link}
        >
          <AppText variant="caption" color="textTertiary">
            {t("player.cue.openExpression")}
          </AppText>
          <Icon name="chevron-right" size={18} color="textTertiary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the link's touch target from adding to the height of the card.
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: (CUE_HEADER_HEIGHT - MIN_TOUCH_SIZE) / 2,
    flexDirection: "row",
    alignItems: "center",
  },
  speaker: { flex: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", marginRight: -6 },
});
