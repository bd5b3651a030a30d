import type { Schemas } from './types';

/** `['project', projectId, topic, ...rest]`: refetched whenever the server reports `topic` stale. */
export function getProjectKey(
  projectId: string,
  topic: Schemas['ProjectTopic'],
  ...rest: unknown[]
) {
  return ['project', projectId, topic, ...rest] as const;
}

/** `['user', topic, ...rest]`: refetched whenever the server reports `topic` stale. */
export function getUserKey(topic: Schemas['UserTopic'], ...rest: unknown[]) {
  return ['user', topic, ...rest] as const;
}

/** The prefix of every key of one project. */
export function getProjectPrefix(projectId: string) {
  return ['project', projectId] as const;
}
