import { Asset } from "expo-asset";
import type { VideoSource } from "expo-video";
import { findAsset } from "@/src/lib/data/assets";
import { i18n } from "@/src/lib/i18n";
import type { Episode } from "@/src/lib/schemas/content";

/** Returns the video of `episode` with its lock-screen metadata, or `null` if it is not bundled. */
export function getVideoSource(episode: Episode): VideoSource {
  const assetId = findAsset(episode.video);
  if (assetId === undefined) return null;
  return {
    uri: Asset.fromModule(assetId).uri,
    metadata: { title: episode.titleKo, artist: i18n.t("common.appName") },
  };
}
