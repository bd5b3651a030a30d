import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { ButtonRow, PressableButton, showSnackbar, StickyFooter } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { goBack } from '../shell/navigation';
import { RemovalSheet } from './RemovalSheet';
import { clearTeamDraft } from './teamDraftStore';
import { useSaveTeam } from './teamQueries';
import { buildTeamUpdate, getProfileErrors, type TeamRow } from './teamRows';

interface TeamFooterProps {
  project: Schemas['ProjectDetail'];
  rows: TeamRow[];
  isCreateFlow: boolean;
}

/** The screen that follows a save. */
type Destination = 'plan' | 'project' | 'previous';

function openDestination(destination: Destination, projectId: string): void {
  if (destination === 'plan') return router.push(`/projects/${projectId}/plan?flow=create`);
  if (destination === 'project') return router.replace(`/projects/${projectId}`);
  showSnackbar({ message: 'Team saved', tone: 'success' });
  goBack();
}

export function TeamFooter({ project, rows, isCreateFlow }: TeamFooterProps) {
  const saveTeam = useSaveTeam(project.id);
  const [destination, setDestination] = useState<Destination>('previous');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const update = buildTeamUpdate(rows, project.members);
  const hasChanges = Object.values(update).some((items) => items.length > 0);
  const removedRows = rows.filter((row) => update.removedUserIds.includes(row.userId));

  function sendUpdate(nextDestination: Destination) {
    saveTeam.mutate({ update, onSaved: () => openDestination(nextDestination, project.id) });
  }

  const submitTeam = requireOnline((nextDestination: Destination) => {
    for (const row of rows.filter(({ isIncluded }) => isIncluded)) {
      const message = Object.values(getProfileErrors(row)).find(Boolean);
      if (message) return showSnackbar({ message, detail: row.displayName, tone: 'error' });
    }
    Keyboard.dismiss();
    setDestination(nextDestination);
    if (removedRows.length > 0) setIsConfirmingRemoval(true);
    else sendUpdate(nextDestination);
  });

  const getButtonProps = (buttonDestination: Destination) => ({
    busy: saveTeam.isPending && destination === buttonDestination,
    disabled: saveTeam.isPending && destination !== buttonDestination,
    onPress: () => submitTeam(buttonDestination),
  });

  return (
    <StickyFooter>
      {isCreateFlow ? (
        <View style={styles.buttons}>
          <PressableButton
            variant="tonal"
            label="Plan later"
            style={styles.laterButton}
            {...getButtonProps('project')}
          />
          <PressableButton
            label="Generate tasks"
            icon={Sparkles}
            style={styles.mainButton}
            {...getButtonProps('plan')}
          />
        </View>
      ) : (
        <ButtonRow>
          {hasChanges && (
            <PressableButton
              variant="tonal"
              label="Discard"
              accessibilityLabel="Discard changes"
              disabled={saveTeam.isPending}
              onPress={() => clearTeamDraft(project.id)}
            />
          )}
          <PressableButton label="Save" {...getButtonProps('previous')} disabled={!hasChanges} />
        </ButtonRow>
      )}
      {isConfirmingRemoval && (
        <RemovalSheet
          displayNames={removedRows.map((row) => row.displayName)}
          onConfirm={() => sendUpdate(destination)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  laterButton: { flexGrow: 1 },
  mainButton: { flexGrow: 20, paddingHorizontal: 8 },
});
