import Package from 'lucide-react-native/icons/package';

import type { Schemas } from '../../../api/types';
import { formatCount } from '../../../lib/format';
import {
  CheckboxIndicator,
  GroupedItem,
  GroupedList,
  ModalSheet,
  PressableButton,
} from '../../../ui';
import { PropertyRow } from '../../tasks/properties/PropertyRow';

interface DeliverablesRowProps {
  deliverables: readonly Schemas['PlanDeliverable'][];
  value: readonly string[];
  onChange: (deliverableIds: string[]) => void;
}

export function DeliverablesRow({ deliverables, value, onChange }: DeliverablesRowProps) {
  const linked = deliverables.filter(({ id }) => value.includes(id));
  const summary = linked.length > 1 ? formatCount(linked.length, 'deliverable') : linked[0]?.name;

  function toggleDeliverable(id: string) {
    onChange(value.includes(id) ? value.filter((linkedId) => linkedId !== id) : [...value, id]);
  }

  return (
    <PropertyRow
      icon={Package}
      title="Deliverables"
      value={summary ?? null}
      renderSheet={(sheetProps) => (
        <ModalSheet
          {...sheetProps}
          title="Deliverables"
          subtitle="What does this task work on?"
          footer={<PressableButton label="Done" onPress={sheetProps.onClose} />}
        >
          <GroupedList>
            {deliverables.map(({ id, name }) => (
              <GroupedItem
                key={id}
                role="checkbox"
                checked={value.includes(id)}
                title={name}
                trailing={<CheckboxIndicator checked={value.includes(id)} />}
                onPress={() => toggleDeliverable(id)}
              />
            ))}
          </GroupedList>
        </ModalSheet>
      )}
    />
  );
}
