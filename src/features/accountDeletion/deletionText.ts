import { formatCount } from '../../lib/format';

/** `projectCount` counts the owned projects that are not being transferred. */
export function describeDeletion(projectCount: number, transferCount: number): string {
  if (projectCount === 0) return 'Your data will be deleted. This can’t be undone.';
  const projects = projectCount === 1 ? 'project' : formatCount(projectCount, 'project');
  const relation = transferCount > 0 ? 'you don’t transfer' : 'you own';
  return `Your data and the ${projects} ${relation} will be deleted for everyone. This can’t be undone.`;
}
