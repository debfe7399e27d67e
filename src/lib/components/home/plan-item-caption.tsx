import type { ReactNode } from "react";
import AppText from "@/src/lib/components/app-text";
import { useIsLargeFont } from "@/src/lib/hooks/use-is-large-font";

type Props = { action: string | null; caption: string };

export default function PlanItemCaption({ action, caption }: Props): ReactNode {
  const isLargeFont = useIsLargeFont();
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={isLargeFont ? undefined : 1}>
      <AppText variant="caption" color="primaryText" isBold>
        {action}
      </AppText>
      {action === null ? caption : ` · ${caption}`}
    </AppText>
  );
}
