import type { ReactNode } from "react";
import { useClipPlayer, useIsClipPlaying } from "@/src/lib/hooks/use-clip-player";
import IconButton, { type IconButtonProps } from "./icon-button";

type Props = Omit<IconButtonProps, "onPress" | "icon"> & { path: string };

/** A round button that plays the clip at `path` and is highlighted while it plays. */
export default function ClipIconButton({
  path,
  variant,
  iconSize = 20,
  ...buttonProps
}: Props): ReactNode {
  const { playClips } = useClipPlayer();
  const isPlaying = useIsClipPlaying(path);
  return (
    <IconButton
      {...buttonProps}
      variant={isPlaying ? "primary" : variant}
      icon={isPlaying ? "waveform" : "volume-high"}
      iconSize={iconSize}
      onPress={() => playClips([path])}
    />
  );
}
