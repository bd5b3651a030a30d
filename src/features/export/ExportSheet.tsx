import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { getErrorMessage } from '../../api/errorMessages';
import { shareFile } from '../../api/fileTransfers';
import { refreshQueries } from '../../api/queryClient';
import { formatDateTime } from '../../lib/time';
import { useServices } from '../../services/services';
import { AppText, InlineAlert, ModalSheet, PressableButton } from '../../ui';
import { ExportFileCard } from './ExportFileCard';
import { ExportFormatControl } from './ExportFormatControl';
import { type ExportFormat, exportListQueryOptions, type ExportState } from './exportQueries';
import { describeContents, getExportPhase, PHASE_TITLES } from './exportText';
import type { ExportController } from './useExport';

const MIME_TYPES = { json: 'application/json', zip: 'application/zip', csv: 'text/csv' };

interface ExportSheetProps {
  controller: ExportController;
}

export function ExportSheet({ controller }: ExportSheetProps) {
  const format = controller.openFormat;
  return format && <OpenExportSheet controller={controller} format={format} />;
}

function useShareExport() {
  const { fileTransfer } = useServices();
  return useMutation({
    mutationFn: ({ id, fileName, format }: ExportState) =>
      shareFile(fileTransfer, '/exports/{export_id}', {
        path: { export_id: id },
        fileName,
        mimeType: MIME_TYPES[format],
      }),
    meta: { handlesErrors: true },
    // The export may have expired.
    onError: () => refreshQueries(exportListQueryOptions.queryKey),
  });
}

function OpenExportSheet({ controller, format }: ExportSheetProps & { format: ExportFormat }) {
  const { projectId, openExport, startError, startExport, showExport, closeSheet } = controller;
  const isOnline = useIsOnline();
  const share = useShareExport();
  const phase = getExportPhase(controller);
  const readyExport = phase === 'ready' ? openExport : undefined;
  const hasFile = phase === 'pending' || phase === 'ready';
  const shareError = share.variables?.id === readyExport?.id ? share.error : null;

  const footer = hasFile ? (
    <>
      {shareError && <InlineAlert tone="error" message={getErrorMessage(shareError)} />}
      <PressableButton
        icon={Share}
        label="Save or share"
        disabled={!readyExport}
        busy={share.isPending}
        onPress={() => readyExport && share.mutate(readyExport)}
      />
      <PressableButton
        variant="text"
        label="Export again"
        disabled={!readyExport || share.isPending}
        onPress={() => startExport(format)}
      />
    </>
  ) : (
    <PressableButton
      icon={RotateCw}
      label={phase === 'failed' ? 'Retry' : 'Export again'}
      onPress={() => startExport(format)}
    />
  );

  return (
    <ModalSheet visible title={PHASE_TITLES[phase]} footer={footer} onClose={closeSheet}>
      {hasFile && <ExportFileCard format={format} readyExport={readyExport} />}
      {phase === 'failed' && (
        <InlineAlert
          tone="error"
          message={startError ? getErrorMessage(startError) : 'We couldn’t prepare the file.'}
        />
      )}
      <ExportFormatControl isProject={projectId !== null} format={format} onChange={showExport} />
      <AppText variant="labelLarge" color="foregroundMedium" style={styles.note}>
        {describeContents(projectId !== null, format)}
      </AppText>
      {hasFile && (
        <AppText variant="labelMedium" color="foregroundLow" style={styles.note}>
          {readyExport && `Your data as of ${formatDateTime(readyExport.createdAt)}. `}
          We keep the file for 24 hours.
        </AppText>
      )}
      {phase === 'pending' && !isOnline && (
        <InlineAlert
          tone="warning"
          icon={WifiOff}
          message="You’re offline. Your export will be here when you reconnect."
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 4 } });
