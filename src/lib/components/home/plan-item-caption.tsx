import type { ReactNode } from "react";
import AppText from "@/src/lib/components/app-text";

type Props = { action: string; detail: string };

export default function PlanItemCaption({ action, detail }: Props): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary">
      <AppText variant="caption" color="primaryText" isBold>
        {action}
      </AppText>
      {` · ${detail}`}
    </AppText>
  );
}
