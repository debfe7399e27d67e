import { createContext, use, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "@/src/lib/theme";

const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function ColorsProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}
