import { fieldLimits } from '../../api/generated/fieldLimits';
import type { Schemas } from '../../api/types';
import { MessageInput } from '../../ui';
import { ComposerNote } from '../messages/ComposerNote';
import { useComposer } from '../messages/useComposer';
import { type Announcement, postAnnouncement } from './announcementQueries';

interface AnnouncementComposerProps {
  project: Schemas['ProjectDetail'];
  announcements: readonly Announcement[];
  onPosted(): void;
}

function describeAudience(recipientCount: number): string {
  if (recipientCount === 0) return 'People who join later can read it.';
  if (recipientCount === 1) return 'Your teammate will be notified.';
  return `All ${recipientCount} members will be notified.`;
}

export function AnnouncementComposer(props: AnnouncementComposerProps) {
  const { project, announcements, onPosted } = props;
  const { inputProps } = useComposer({
    draftKey: project.id,
    pluralName: 'Announcements',
    maxLength: fieldLimits.AnnouncementCreation.body.maxLength,
    sendDraft: (draft) => postAnnouncement(project.id, draft).then(onPosted),
    findPostedText: (id) => announcements.find((item) => item.id === id)?.body,
  });
  return (
    <>
      <MessageInput
        {...inputProps}
        placeholder="Write an announcement"
        sendLabel="Post"
        showsSendLabel
      />
      {!inputProps.error && (
        <ComposerNote>{describeAudience(project.members.length - 1)}</ComposerNote>
      )}
    </>
  );
}
