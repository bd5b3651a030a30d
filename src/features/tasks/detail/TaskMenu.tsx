import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ActionsSheet, IconButton } from '../../../ui';
import { useUserId } from '../../auth/sessionStore';
import { requireOnline } from '../../connectivity/requireOnline';
import { TaskFormSheet } from '../TaskFormSheet';
import { canDeleteTask } from '../taskRules';
import { DeleteTaskSheet } from './DeleteTaskSheet';
import type { TaskView } from './taskView';

export function TaskMenu({ view }: { view: TaskView }) {
  const { project, task, detail, canEdit } = view;
  const userId = useUserId();
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | 'deletion'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="Task actions"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionsSheet
        visible={openSheet === 'menu'}
        title={task.title}
        onClose={closeSheet}
        actions={[
          canEdit &&
            !!detail && {
              label: 'Edit task',
              icon: Pencil,
              onPress: requireOnline(() => setOpenSheet('form')),
            },
          {
            label: 'Open project',
            icon: FolderKanban,
            onPress: () => router.dismissTo(`/projects/${project.id}`),
          },
          !!detail &&
            canDeleteTask(detail, project, userId) && {
              label: 'Delete task',
              icon: Trash,
              destructive: true,
              onPress: requireOnline(() => setOpenSheet('deletion')),
            },
        ]}
      />
      {openSheet === 'form' && detail && (
        <TaskFormSheet visible projectId={project.id} task={detail} onClose={closeSheet} />
      )}
      {openSheet === 'deletion' && <DeleteTaskSheet view={view} onClose={closeSheet} />}
    </>
  );
}
