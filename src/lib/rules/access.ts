/** The episodes and missions of topics 1 to this id need no purchase. */
export const LAST_FREE_TOPIC_ID = 3;

export function isTopicLocked(topicId: number, isUnlocked: boolean): boolean {
  return !isUnlocked && topicId > LAST_FREE_TOPIC_ID;
}
