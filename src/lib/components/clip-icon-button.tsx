import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useClipPlayer, useIsClipPlaying } from "@/src/lib/hooks/use-clip-player";
import IconButton, { type IconButtonProps } from "./icon-button";

type Props = Pick<IconButtonProps, "variant"> & {
  path: string;
  /** The text that the clip speaks, for the accessibility label. */
  text: string;
};

/** A round button that plays the clip at `path` and is highlighted while it plays. */
export default function ClipIconButton({ path, text, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const { playClips } = useClipPlayer();
  const isPlaying = useIsClipPlaying(path);
  return (
    <IconButton
      label={t("common.listenTo", { text })}
      variant={isPlaying ? "primary" : variant}
      icon={isPlaying ? "waveform" : "volume-high"}
      iconSize={20}
      onPress={() => playClips([path])}
    />
  );
}
