import Megaphone from 'lucide-react-native/icons/megaphone';

import { IconButton } from '../../ui';
import { openAnnouncements } from './openAnnouncements';

export function AnnouncementsButton({ projectId }: { projectId: string }) {
  return (
    <IconButton
      icon={Megaphone}
      accessibilityLabel="Announcements"
      onPress={() => openAnnouncements(projectId)}
    />
  );
}
