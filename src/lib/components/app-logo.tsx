import type { ReactNode } from "react";
import { Image } from "react-native";
import logoImage from "@/assets/images/logo.png";

type Props = { size: number };

export default function AppLogo({ size }: Props): ReactNode {
  const style = { width: size, height: size, borderRadius: size * 0.28 };
  return <Image aria-hidden source={logoImage} fadeDuration={0} style={style} />;
}
