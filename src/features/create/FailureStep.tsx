import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Upload from 'lucide-react-native/icons/upload';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../api/queries';
import { spacing } from '../../theme';
import { InlineAlert, PressableButton, Screen, ScrollBody, StickyFooter, TextLink } from '../../ui';
import type { Failure } from './failures';
import { FileCard, type FileDetails } from './FileCard';
import { NewProjectBar } from './NewProjectBar';
import { countRemainingSummaries } from './quotas';
import type { StartActions } from './StartStep';
import { StatusHeading } from './StatusHeading';

interface FailureStepProps extends StartActions {
  file: FileDetails;
  failure: Failure;
  isScan?: boolean;
  isRetrying?: boolean;
  onRetry(): void;
}

export function FailureStep({
  file,
  failure,
  isScan,
  isRetrying,
  onRetry,
  onChooseFile,
  onStartBlank,
}: FailureStepProps) {
  const { data: account } = useAccount();
  const remainingCount = account && countRemainingSummaries(account);
  const { title, message, needsAnotherFile } = failure;
  return (
    <Screen>
      <NewProjectBar />
      <ScrollBody contentContainerStyle={styles.content}>
        <StatusHeading illustration={isScan ? 'scan' : 'failed'} title={title} message={message} />
        <FileCard
          file={file}
          trailing={
            !needsAnotherFile && (
              <TextLink label="Change" accessibilityLabel="Change file" onPress={onChooseFile} />
            )
          }
        />
        {!!remainingCount && (
          <InlineAlert
            message={`This didn’t use a PDF summary. You have ${remainingCount} left.`}
          />
        )}
      </ScrollBody>
      <StickyFooter hasDivider={false}>
        {needsAnotherFile ? (
          <PressableButton label="Choose another file" icon={Upload} onPress={onChooseFile} />
        ) : (
          <PressableButton label="Retry" icon={RotateCw} busy={isRetrying} onPress={onRetry} />
        )}
        <PressableButton variant="tonal" label="Switch to Blank" onPress={onStartBlank} />
      </StickyFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.cardGap } });
