import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import FavoriteButton from "@/src/lib/components/favorite-button";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { isExpressionLocked } from "@/src/lib/data/expression-access";
import type { Expression, ExpressionExample } from "@/src/lib/schemas/content";
import { MIN_TOUCH_SIZE, SPACING } from "@/src/lib/theme";
import MatchedExample from "./matched-example";
import SentenceRow from "./sentence-row";

type Props = {
  expression: Expression;
  matchedExample?: ExpressionExample;
  hasFavoriteButton?: boolean;
};

/** A full-width row with its own margins. A locked row shows the Korean meaning only. */
function ExpressionRow({
  expression,
  matchedExample,
  hasFavoriteButton = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isLocked = isExpressionLocked(expression, useIsUnlocked());
  const favoriteButton = hasFavoriteButton && (
    <FavoriteButton kind="expression" refId={expression.id} />
  );

  if (!isLocked) {
    return (
      <SentenceRow
        sentence={expression}
        matchedExample={matchedExample}
        onPress={() => router.navigate(`/expressions/${expression.id}`)}
      >
        {favoriteButton}
      </SentenceRow>
    );
  }
  return (
    <View style={styles.row}>
      <Touchable
        label={`${expression.ko}, ${t("common.locked")}`}
        accessibilityHint={matchedExample?.ko}
        onPress={() => router.navigate("/unlock")}
        style={styles.link}
      >
        <View style={styles.text}>
          <AppText color="textSecondary" isBold>
            {expression.ko}
          </AppText>
          {matchedExample !== undefined && <MatchedExample example={matchedExample} isLocked />}
          <AppText variant="label" color="primaryText" isBold>
            {t("common.locked")}
          </AppText>
        </View>
        <View style={styles.lock}>
          <Icon name="lock" size={20} color="outline" />
        </View>
      </Touchable>
      {favoriteButton}
    </View>
  );
}

export default memo(ExpressionRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.cardPadding },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
  lock: { width: MIN_TOUCH_SIZE, alignItems: "center" },
});
