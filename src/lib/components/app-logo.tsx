import type { ReactNode } from "react";
import { View } from "react-native";
import AppIcon from "@/assets/svgs/app-icon.svg";

type Props = { size: number };

export default function AppLogo({ size }: Props): ReactNode {
  return (
    <View aria-hidden style={{ borderRadius: size * 0.28, overflow: "hidden" }}>
      <AppIcon width={size} height={size} />
    </View>
  );
}
