import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Badge from "@/src/lib/components/badge";
import type { Register } from "@/src/lib/schemas/content";

type Props = { register: Register; hasPronoun?: boolean };

export default function RegisterBadge({ register, hasPronoun = false }: Props): ReactNode {
  const { t } = useTranslation();
  const title = hasPronoun
    ? t(`common.registersWithPronoun.${register}`)
    : t(`common.registers.${register}`);
  return <Badge title={title} variant={register} />;
}
