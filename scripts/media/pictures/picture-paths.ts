import { PICTURE_DIRECTORY } from "@/scripts/media/directories";
import { formatTopicId } from "@/scripts/media/sources/expressions";

export function getThumbnailPath(episodeId: string): string {
  return `${PICTURE_DIRECTORY}/${episodeId}.webp`;
}

export function getCoverPath(topicId: number): string {
  return `${PICTURE_DIRECTORY}/cover_${formatTopicId(topicId)}.webp`;
}

export function getAvatarPath(characterId: string): string {
  return `${PICTURE_DIRECTORY}/avatar_${characterId}.webp`;
}
