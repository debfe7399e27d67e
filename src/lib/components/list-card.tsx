import { Children, type PropsWithChildren, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Card from "./card";
import Divider from "./divider";

type Props = PropsWithChildren<{ dividerStyle?: StyleProp<ViewStyle> }>;

/** A card with a divider between adjacent `children`. Empty children get no divider. */
export default function ListCard({ dividerStyle, children }: Props): ReactNode {
  const rows = Children.toArray(children);
  return (
    <Card hasPadding={false}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider style={dividerStyle} />}
          {row}
        </>
      ))}
    </Card>
  );
}
