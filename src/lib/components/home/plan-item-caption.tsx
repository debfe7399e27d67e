import type { ReactNode } from "react";
import AppText from "@/src/lib/components/app-text";

type Props = { action: string | null; caption: string };

export default function PlanItemCaption({ action, caption }: Props): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
      <AppText variant="caption" color="primaryText" isBold>
        {action}
      </AppText>
      {action === null ? caption : ` · ${caption}`}
    </AppText>
  );
}
