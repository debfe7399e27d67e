import type { ReactNode } from "react";
import AppText from "@/src/lib/components/app-text";
import { useIsLargeFont } from "@/src/lib/hooks/use-is-large-font";

type Props = { action: string | null; caption: string; lineCount?: number };

export default function PlanItemCaption({ action, caption, lineCount = 1 }: Props): ReactNode {
  const isLargeFont = useIsLargeFont();
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={isLargeFont ? undefined : lineCount}
    >
      <AppText variant="caption" color="primaryText" isBold>
        {action}
      </AppText>
      {action === null ? caption : ` · ${caption}`}
    </AppText>
  );
}
