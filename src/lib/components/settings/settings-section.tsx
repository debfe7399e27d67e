import { Children, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import Divider from "@/src/lib/components/divider";
import { ROW_TEXT_INSET } from "./settings-row";

type Props = PropsWithChildren<{ title?: string }>;

/** A card of rows with a divider between each two. */
export default function SettingsSection({ title, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="caption" color="textTertiary" isBold style={styles.title}>
          {title}
        </AppText>
      )}
      <Card hasPadding={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { marginTop: 4, paddingHorizontal: 4 },
  divider: { marginLeft: ROW_TEXT_INSET },
});
