import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import ClipIconButton from "@/src/lib/components/clip-icon-button";
import Divider from "@/src/lib/components/divider";
import PatternText from "@/src/lib/components/pattern-text";
import Touchable from "@/src/lib/components/touchable";
import { getTopicExpressions } from "@/src/lib/data/course-path";
import { SPACING } from "@/src/lib/theme";

type Props = { topicId: number };

export default function TopicExpressions({ topicId }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card hasPadding={false}>
      {getTopicExpressions(topicId).map(({ id, es, ko, parts, audio }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <Touchable
              label={`${es}, ${ko}`}
              onPress={() => router.navigate(`/expressions/${id}`)}
              style={styles.text}
            >
              <PatternText parts={parts} variant="subtitle" />
              <AppText color="textSecondary">{ko}</AppText>
            </Touchable>
            <ClipIconButton
              path={audio}
              variant="neutral"
              label={t("common.listenTo", { text: es })}
            />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SPACING.cardPadding,
  },
  text: { flex: 1, paddingVertical: 10 },
});
