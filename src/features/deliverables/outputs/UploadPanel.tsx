import Upload from 'lucide-react-native/icons/upload';

import { formatFileSize } from '../../../lib/format';
import {
  AppText,
  ButtonRow,
  GroupedItem,
  GroupedList,
  IconSquare,
  InlineAlert,
  PressableButton,
  ProgressBar,
} from '../../../ui';
import { FileCard } from '../../create/FileCard';
import { MAX_OUTPUT_BYTES, type OutputUploadState } from './useOutputUpload';

export function UploadPanel({ upload }: { upload: OutputUploadState }) {
  const { file, sentFraction, isUploading, errorMessage } = upload;
  if (!file) {
    return (
      <GroupedList>
        <GroupedItem
          leading={<IconSquare icon={Upload} size="medium" />}
          title={`Any file up to ${formatFileSize(MAX_OUTPUT_BYTES)}`}
          subtitle="Only this project’s members can download it."
        />
      </GroupedList>
    );
  }

  const percentage = (
    <AppText variant="labelLarge" color="foregroundMedium">
      {`${Math.round(sentFraction * 100)}%`}
    </AppText>
  );
  return (
    <>
      <FileCard
        file={{ fileName: file.name, sizeBytes: file.sizeBytes }}
        trailing={isUploading && percentage}
      >
        {isUploading && (
          <ProgressBar progress={sentFraction} color="selection" accessibilityLabel="Uploading" />
        )}
      </FileCard>
      {errorMessage && <InlineAlert tone="error" title="Upload failed" message={errorMessage} />}
    </>
  );
}

export function UploadActions({ upload }: { upload: OutputUploadState }) {
  if (upload.isUploading) {
    return <PressableButton variant="tonal" label="Cancel upload" onPress={upload.cancelUpload} />;
  }
  return (
    <ButtonRow>
      <PressableButton
        variant={upload.canRetry ? 'tonal' : 'filled'}
        label="Choose file"
        onPress={upload.pickFile}
      />
      {upload.canRetry && <PressableButton label="Retry" onPress={upload.retryUpload} />}
    </ButtonRow>
  );
}
