import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ClipButton from "./clip-button";

type Props = { audio: string; audioSlow?: string };

export default function ListenButtons({ audio, audioSlow }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ClipButton path={audio} title={t("common.listen")} style={styles.button} />
      {audioSlow !== undefined && (
        <ClipButton
          path={audioSlow}
          title={t("common.listenSlowly")}
          variant="neutral"
          icon="tortoise"
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  button: { flex: 1 },
});
