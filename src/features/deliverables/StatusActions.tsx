import { useState } from 'react';

import { AppText, ButtonRow, PressableButton } from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { requireOnline } from '../connectivity/requireOnline';
import { type DeliverableProps, useStatusChange } from './deliverableQueries';
import { SendBackSheet } from './SendBackSheet';

interface StatusActionsProps extends DeliverableProps {
  /** False keeps Accept unfilled, since a screen has one filled action. */
  isPrimary?: boolean;
}

/** What the user can do next with a deliverable, given their role and its status. */
export function StatusActions({ project, deliverable, isPrimary = true }: StatusActionsProps) {
  const isOwner = useUserId() === project.ownerId;
  const submission = useStatusChange(deliverable.id, 'submit');
  const acceptance = useStatusChange(deliverable.id, 'accept');
  const [isSendingBack, setIsSendingBack] = useState(false);
  const { status, name } = deliverable;

  if (!isOwner && status === 'pending') {
    return (
      <PressableButton
        label="Submit for review"
        busy={submission.isPending}
        onPress={() => submission.mutate()}
      />
    );
  }
  if (!isOwner) {
    return (
      <AppText variant="labelLarge" color="foregroundMedium">
        {status === 'submitted'
          ? 'Waiting for the owner to accept.'
          : 'Only the owner can reopen it.'}
      </AppText>
    );
  }

  const sendBackLabel = status === 'accepted' ? 'Reopen' : 'Send back';
  return (
    <>
      <ButtonRow>
        {status !== 'pending' && (
          <PressableButton
            variant="tonal"
            label={sendBackLabel}
            accessibilityLabel={`${sendBackLabel} ${name}`}
            disabled={acceptance.isPending}
            onPress={requireOnline(() => setIsSendingBack(true))}
          />
        )}
        {status !== 'accepted' && (
          <PressableButton
            variant={isPrimary ? 'filled' : 'outlined'}
            label="Accept"
            accessibilityLabel={`Accept ${name}`}
            busy={acceptance.isPending}
            onPress={() => acceptance.mutate()}
          />
        )}
      </ButtonRow>
      {isSendingBack && (
        <SendBackSheet
          deliverable={deliverable}
          actionLabel={sendBackLabel}
          onClose={() => setIsSendingBack(false)}
        />
      )}
    </>
  );
}
