import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactNode } from "react";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { ColorName } from "@/src/lib/theme";

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative glyph. The control around it carries the accessibility label. */
export default function Icon({ name, size = 24, color = "textSecondary" }: Props): ReactNode {
  const colors = useColors();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
