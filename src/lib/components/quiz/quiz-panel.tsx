import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import BottomPanel from "@/src/lib/components/bottom-panel";
import FadeIn from "@/src/lib/components/fade-in";

type Props = PropsWithChildren<{ footer?: ReactNode }>;

/** The panel below a question. At large font sizes `children` scroll and `footer` stays in view. */
export default function QuizPanel({ footer, children }: Props): ReactNode {
  return (
    <FadeIn offsetY={24} style={styles.container}>
      <BottomPanel isRounded style={styles.panel}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer}
      </BottomPanel>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: "58%" },
  panel: { flexShrink: 1, gap: 10 },
  content: { gap: 8 },
});
