import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { catalog } from "@/src/lib/data/catalog";
import { SPACING } from "@/src/lib/theme";
import WordCard from "./word-card";

type Props = { contrastSetId: string };

/** What to listen for in a set of similar words, followed by their cards. */
function ContrastSetSection({ contrastSetId }: Props): ReactNode {
  const words = catalog.pronWords.getAll().filter((word) => word.contrastSetId === contrastSetId);
  return (
    <View style={styles.section}>
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {catalog.contrastSets.getById(contrastSetId).noteKo}
      </AppText>
      <View style={styles.cards}>
        {words.map((word) => (
          <WordCard key={word.id} word={word} />
        ))}
      </View>
    </View>
  );
}

export default memo(ContrastSetSection);

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 6, paddingBottom: 12 },
  note: { paddingHorizontal: 4 },
  cards: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.cardGap },
});
