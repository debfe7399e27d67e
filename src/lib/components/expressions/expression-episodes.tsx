import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import CompactEpisodeRow from "@/src/lib/components/catalog/compact-episode-row";
import Icon from "@/src/lib/components/icon";
import ListCard from "@/src/lib/components/list-card";
import SectionHeader from "@/src/lib/components/section-header";
import Touchable from "@/src/lib/components/touchable";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { getExpressionEpisodes } from "@/src/lib/data/expression-episodes";
import type { Expression } from "@/src/lib/schemas/content";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme";

const PREVIEW_EPISODE_COUNT = 3;

type Props = { expression: Expression };

export default function ExpressionEpisodes({ expression }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const episodes = getExpressionEpisodes(expression, useIsUnlocked());
  const listedEpisodes = isExpanded ? episodes : episodes.slice(0, PREVIEW_EPISODE_COUNT);
  const toggleTitle = isExpanded
    ? t("expression.showFewerEpisodes")
    : t("expression.showAllEpisodes", { episodeCount: episodes.length });
  return (
    <View style={styles.section}>
      <SectionHeader title={t("expression.episodes")}>
        <View style={styles.toggleSlot}>
          {episodes.length > PREVIEW_EPISODE_COUNT && (
            <Touchable
              label={toggleTitle}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.toggle}
            >
              <AppText variant="caption" color="textTertiary">
                {toggleTitle}
              </AppText>
              <Icon
                name={isExpanded ? "chevron-up" : "chevron-down"}
                size={18}
                color="textTertiary"
              />
            </Touchable>
          )}
        </View>
      </SectionHeader>
      <ListCard>
        {listedEpisodes.map((episode) => (
          <CompactEpisodeRow key={episode.id} episode={episode} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header is as tall as a touch target, which already provides the gaps around its title.
  section: { marginTop: -10 },
  toggleSlot: { minHeight: MIN_TOUCH_SIZE },
  toggle: {
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
});
