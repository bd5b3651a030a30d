import type { ExportFormat, ExportState } from './exportQueries';

export const PHASE_TITLES = {
  pending: 'Preparing your export…',
  ready: 'Your export is ready',
  failed: 'Export failed',
  expired: 'This export has expired',
};

interface ExportProgress {
  isStarting: boolean;
  startError: Error | null;
  openExport: ExportState | undefined;
}

export function getExportPhase(progress: ExportProgress): keyof typeof PHASE_TITLES {
  if (progress.isStarting) return 'pending';
  if (progress.startError) return 'failed';
  return progress.openExport?.status ?? 'expired';
}

export function describeContents(isProject: boolean, format: ExportFormat): string {
  if (!isProject) {
    return 'Includes your profile, friends, the projects you own with their tasks, comments and activity, and your work in other projects.';
  }
  return format === 'csv'
    ? 'One row for each task, with its status, assignee, dates and steps. Opens in Excel, Numbers or Google Sheets.'
    : 'Includes the summary, team, tasks, sprints, deliverables, comments, announcements and activity.';
}
