import iconFont from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { useFonts } from "expo-font";
import boldFont from "@/assets/fonts/Pretendard-Bold.otf";
import extraBoldFont from "@/assets/fonts/Pretendard-ExtraBold.otf";
import mediumFont from "@/assets/fonts/Pretendard-Medium.otf";
import { FONT_FAMILIES } from "@/src/lib/theme";

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.medium]: mediumFont,
    [FONT_FAMILIES.bold]: boldFont,
    [FONT_FAMILIES.extraBold]: extraBoldFont,
    MaterialDesignIcons: iconFont,
  });
  return isLoaded || error !== null;
}
