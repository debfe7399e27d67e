import { useRef, type ReactNode } from "react";
import { View, type LayoutChangeEvent, type ScrollView } from "react-native";
import Chip from "@/src/lib/components/chip";
import ChipRow from "@/src/lib/components/chip-row";
import { catalog } from "@/src/lib/data/catalog";
import type { Verb } from "@/src/lib/schemas/content";

/** The space left of a preselected chip, in which its neighbours stay visible. */
const SELECTED_CHIP_OFFSET = 160;

type Props = { selectedVerb: Verb; onSelect: (verb: Verb) => void };

export default function VerbPicker({ selectedVerb, onSelect }: Props): ReactNode {
  const rowRef = useRef<ScrollView>(null);

  function handleChipLayout(verb: Verb, { nativeEvent }: LayoutChangeEvent): void {
    if (verb !== selectedVerb) return;
    const offsetX = Math.max(nativeEvent.layout.x - SELECTED_CHIP_OFFSET, 0);
    rowRef.current?.scrollTo({ x: offsetX, animated: false });
  }

  return (
    <ChipRow ref={rowRef}>
      {catalog.verbs.getAll().map((verb) => (
        <View key={verb.id} onLayout={(event) => handleChipLayout(verb, event)}>
          <Chip
            title={verb.id}
            isSpanish
            isSelected={verb === selectedVerb}
            onPress={() => onSelect(verb)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
