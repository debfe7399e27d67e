import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { ServicesContext } from "@/src/lib/contexts/services-context";
import type { Services } from "@/src/lib/services";

const routeContext = require.context("./app", true, /\.tsx$/);

type Props = { services: Services };

export default function AppRoot({ services }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
