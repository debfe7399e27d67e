import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import SettingsRow, { type SettingsRowProps } from "@/src/lib/components/settings-row";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";

type Props = SettingsRowProps & { value?: string; isLoading?: boolean; onPress: () => void };

export default function LinkRow({
  value,
  isLoading = false,
  onPress,
  ...rowProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={value === undefined ? rowProps.title : `${rowProps.title}, ${value}`}
      accessibilityHint={rowProps.caption}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
    >
      <SettingsRow {...rowProps}>
        {isLoading ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <View style={styles.accessory}>
            {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
            <Icon name="chevron-right" size={22} color="outline" />
          </View>
        )}
      </SettingsRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: "row", alignItems: "center", gap: 2, marginRight: -6 },
});
