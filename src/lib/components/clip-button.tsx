import type { ReactNode } from "react";
import { useClipPlayer, useIsClipPlaying } from "@/src/lib/hooks/use-clip-player";
import Button, { type ButtonProps } from "./button";

type Props = Omit<ButtonProps, "onPress" | "isSmall"> & { path: string };

/** A small button that plays the clip at `path` and is highlighted while it plays. */
export default function ClipButton({
  path,
  variant = "tonal",
  icon = "volume-high",
  ...buttonProps
}: Props): ReactNode {
  const { playClips } = useClipPlayer();
  const isPlaying = useIsClipPlaying(path);
  return (
    <Button
      {...buttonProps}
      isSmall
      variant={isPlaying ? "primary" : variant}
      icon={isPlaying ? "waveform" : icon}
      onPress={() => playClips([path])}
    />
  );
}
