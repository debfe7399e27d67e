import type { ReactNode } from "react";
import { playHaptic } from "@/src/lib/haptics";
import SettingsRow, { type SettingsRowProps } from "./settings-row";
import SwitchIndicator from "./switch-indicator";
import Touchable from "./touchable";

type Props = SettingsRowProps & { isOn: boolean; onChange: (isOn: boolean) => void };

export default function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  function handlePress(): void {
    playHaptic("selection");
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={rowProps.title}
      accessibilityHint={rowProps.caption}
      onPress={handlePress}
    >
      <SettingsRow {...rowProps}>
        <SwitchIndicator isOn={isOn} />
      </SettingsRow>
    </Touchable>
  );
}
