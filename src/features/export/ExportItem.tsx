import Download from 'lucide-react-native/icons/download';

import { GroupedItem } from '../../ui';
import { ExportSheet } from './ExportSheet';
import { useExport } from './useExport';

const STATUS_VALUES = { pending: 'Preparing…', ready: 'Ready', failed: 'Failed' };

/** The export row of a `GroupedList`: for the account, or for the project `projectId`. */
export function ExportItem({ projectId = null }: { projectId?: string | null }) {
  const controller = useExport(projectId);
  const { latestExport, showExport } = controller;
  const formatNames = projectId ? 'JSON or CSV' : 'JSON';
  return (
    <>
      <GroupedItem
        icon={Download}
        title={projectId ? 'Export project' : 'Export data'}
        value={latestExport ? STATUS_VALUES[latestExport.status] : formatNames}
        chevron
        onPress={() => showExport(latestExport?.format ?? 'json')}
      />
      <ExportSheet controller={controller} />
    </>
  );
}
