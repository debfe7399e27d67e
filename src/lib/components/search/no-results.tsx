import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Chip from "@/src/lib/components/chip";
import EmptyState from "@/src/lib/components/empty-state";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";

const EXAMPLE_NAMES = ["korean", "initials", "spanish"] as const;
/** Small enough to leave the message above an open keyboard. */
const MASCOT_SIZE = 132;

type Props = { onSearch: (query: string) => void };

export default function NoResults({ onSearch }: Props): ReactNode {
  const { t } = useTranslation();
  const exampleQueries = EXAMPLE_NAMES.map((name) => t(`search.empty.examples.${name}`));
  return (
    <ScreenScrollView
      coversBottomInset
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <EmptyState
        pose="puzzled"
        mascotSize={MASCOT_SIZE}
        title={t("search.empty.title")}
        message={t("search.empty.message")}
      >
        <View style={styles.examples}>
          {exampleQueries.map((query) => (
            <Chip
              key={query}
              title={query}
              label={t("search.empty.exampleLabel", { query })}
              leadingIcon="magnify"
              isSelected={false}
              onPress={() => onSearch(query)}
            />
          ))}
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 6 },
});
