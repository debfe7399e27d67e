import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "./app-text";
import Mascot, { type MascotPose } from "./mascot";

const MAX_MASCOT_SIZE = 230;

type Props = PropsWithChildren<{
  pose: MascotPose;
  title: string;
  message: string;
  mascotSize?: number;
}>;

/** The mascot with a headline and a message, centred in the free space of a scroll view. */
export default function EmptyState({
  pose,
  title,
  message,
  mascotSize,
  children,
}: Props): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Mascot pose={pose} size={mascotSize ?? Math.min(height * 0.26, MAX_MASCOT_SIZE)} />
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: 16,
  },
});
