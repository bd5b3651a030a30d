import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps } from 'react';

import { formatCount } from '../../../lib/format';
import { DependencyPickerSheet } from '../dependencies/DependencyPickerSheet';
import { indexTasks, listDependencies } from '../taskRules';
import { PropertyRow } from './PropertyRow';

type DependenciesRowProps = Omit<ComponentProps<typeof DependencyPickerSheet>, 'onClose'>;

export function DependenciesRow(props: DependenciesRowProps) {
  const dependencies = listDependencies({ dependsOn: props.value }, indexTasks(props.tasks));
  const summary =
    dependencies.length > 1 ? formatCount(dependencies.length, 'task') : dependencies[0]?.title;
  return (
    <PropertyRow
      icon={Lock}
      title="Blocked by"
      value={summary ?? null}
      placeholder="Nothing"
      renderSheet={({ onClose }) => <DependencyPickerSheet {...props} onClose={onClose} />}
    />
  );
}
