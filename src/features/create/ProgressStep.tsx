import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import {
  AppText,
  GroupedItem,
  GroupedList,
  InlineAlert,
  PressableButton,
  ProgressBar,
  Screen,
  ScrollBody,
  Spinner,
  StatusSymbol,
  StickyFooter,
} from '../../ui';
import { FileCard, type FileDetails } from './FileCard';
import { NewProjectBar } from './NewProjectBar';
import { StatusHeading } from './StatusHeading';

type Stage = 'uploading' | Schemas['AnalysisStage'];

const STAGES: { stage: Stage; title: string }[] = [
  { stage: 'uploading', title: 'Upload the file' },
  { stage: 'reading_pages', title: 'Read the pages' },
  { stage: 'finding_items', title: 'Find goals, deliverables and risks' },
  { stage: 'matching_pages', title: 'Match each item to its page' },
];

interface ProgressStepProps {
  file: FileDetails;
  stage?: Stage;
  sentFraction?: number;
  isCanceling?: boolean;
  onCancel(): void;
}

export function ProgressStep({
  file,
  stage = 'uploading',
  sentFraction = 0,
  isCanceling,
  onCancel,
}: ProgressStepProps) {
  const isOnline = useIsOnline();
  const currentIndex = STAGES.findIndex((item) => item.stage === stage);
  return (
    <Screen>
      <NewProjectBar />
      <ScrollBody contentContainerStyle={styles.content}>
        {stage === 'uploading' ? (
          <>
            <StatusHeading
              illustration="uploading"
              title="Uploading…"
              message="Keep Planloom open until the upload finishes."
            />
            <FileCard
              file={file}
              trailing={<AppText weight="600">{`${Math.round(sentFraction * 100)}%`}</AppText>}
            >
              <ProgressBar progress={sentFraction} color="selection" accessibilityLabel="Upload" />
            </FileCard>
          </>
        ) : (
          <>
            {!isOnline && (
              <InlineAlert
                tone="warning"
                icon={WifiOff}
                title="Offline"
                message="The analysis continues. Reconnect to see the result."
              />
            )}
            <StatusHeading
              illustration="analyzing"
              title="Analyzing…"
              message="You can leave. It will be waiting in Projects."
            />
            <FileCard file={file} trailing={<StatusSymbol status="done" />} />
          </>
        )}
        <GroupedList>
          {STAGES.map(({ title }, index) => (
            <StageRow key={title} title={title} offset={index - currentIndex} />
          ))}
        </GroupedList>
      </ScrollBody>
      <StickyFooter hasDivider={false}>
        <PressableButton variant="tonal" label="Cancel" busy={isCanceling} onPress={onCancel} />
      </StickyFooter>
    </Screen>
  );
}

/** `offset` is negative for a finished stage, and 0 for the current one. */
function StageRow({ title, offset }: { title: string; offset: number }) {
  const pendingState = offset === 0 ? 'in progress' : 'waiting';
  return (
    <GroupedItem
      title={title}
      variant={offset === 0 ? 'default' : 'muted'}
      accessibilityLabel={`${title}, ${offset < 0 ? 'done' : pendingState}`}
      leading={
        <View aria-hidden style={styles.symbol}>
          {offset === 0 ? (
            <Spinner color="statusInProgress" />
          ) : (
            <StatusSymbol status={offset < 0 ? 'done' : 'todo'} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.cardGap },
  symbol: { width: 20, alignItems: 'center' },
});
