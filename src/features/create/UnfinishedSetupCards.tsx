import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAccount } from '../../api/queries';
import { getErrorMessage } from '../../api/errorMessages';
import { spacing } from '../../theme';
import {
  AppText,
  ButtonRow,
  ConfirmSheet,
  ContentCard,
  IconSquare,
  PressableButton,
  SectionHeader,
} from '../../ui';
import { deleteDocument, documentListQueryOptions } from './documentQueries';
import { deleteDraft, useDraftStore } from './draftStore';
import { listUnfinishedSetups, type UnfinishedSetup } from './unfinishedSetups';

/** The "Finish setting up" cards of Projects. Renders nothing when there is none. */
export function UnfinishedSetupCards({ style }: { style?: StyleProp<ViewStyle> }) {
  const { data } = useQuery(documentListQueryOptions);
  const drafts = useDraftStore((state) => state.drafts);
  const setups = listUnfinishedSetups(data?.documents ?? [], drafts);
  if (setups.length === 0) return null;
  return (
    <View style={style}>
      <SectionHeader label="Finish setting up" isFirst />
      <View style={styles.cards}>
        {setups.map((setup) => (
          <SetupCard key={setup.id} setup={setup} />
        ))}
      </View>
    </View>
  );
}

function SetupCard({ setup }: { setup: UnfinishedSetup }) {
  const { id, title, detail, status } = setup;
  const isBlank = status === 'blank';
  const { data: account } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useMutation({
    mutationFn: async () => {
      if (!isBlank) await deleteDocument(id);
      deleteDraft(id);
    },
    meta: { handlesErrors: true, runsOffline: isBlank },
  });
  const hasUsedQuota = status === 'done' && account?.plan === 'free';

  function continueSetup() {
    router.navigate({ pathname: '/new', params: isBlank ? { draftId: id } : { documentId: id } });
  }

  function closeSheet() {
    setIsConfirming(false);
    discard.reset();
  }

  return (
    <ContentCard style={styles.card}>
      <View accessible style={styles.header}>
        <IconSquare
          icon={isBlank ? SquarePen : FileText}
          size="medium"
          color={status === 'failed' ? 'statusOverdue' : 'selection'}
        />
        <View style={styles.text}>
          <AppText variant="bodyLarge" weight="600" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="labelLarge" color="foregroundMedium" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <PressableButton
          compact
          variant="outlined"
          label="Discard"
          accessibilityLabel={`Discard ${title}`}
          onPress={() => setIsConfirming(true)}
        />
        <PressableButton
          compact
          variant="tonal"
          label="Continue"
          accessibilityLabel={`Continue ${title}`}
          onPress={continueSetup}
        />
      </ButtonRow>
      <ConfirmSheet
        visible={isConfirming}
        title={isBlank || status === 'done' ? 'Discard this summary?' : 'Discard this upload?'}
        message={`“${title}” will be deleted.${hasUsedQuota ? ' This doesn’t restore a free PDF summary.' : ''}`}
        confirmLabel="Discard"
        destructive
        busy={discard.isPending}
        error={discard.isError && getErrorMessage(discard.error)}
        onConfirm={() => discard.mutate()}
        onClose={closeSheet}
      />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.cardGap },
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
