import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import Icon from "@/src/lib/components/icon";
import IconButton from "@/src/lib/components/icon-button";
import { useColors } from "@/src/lib/contexts/colors-context";
import { MIN_TOUCH_SIZE, RADII, TEXT_STYLES } from "@/src/lib/theme";

const MAX_QUERY_LENGTH = 100;

type Props = { query: string; onChange: (query: string) => void };

export default function SearchField({ query, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.border;

  function clearQuery(): void {
    onChange("");
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="magnify" size={22} color="textTertiary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t("search.fieldLabel")}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={t("search.placeholder")}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.primary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="outline"
          label={t("search.clear")}
          onPress={clearQuery}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    marginLeft: 2,
    marginRight: 10,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    paddingVertical: 0,
    fontFamily: TEXT_STYLES.bodyLarge.fontFamily,
    fontSize: TEXT_STYLES.bodyLarge.fontSize,
    // The border of the field shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
