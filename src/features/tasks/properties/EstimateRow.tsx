import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { fieldLimits } from '../../../api/generated/fieldLimits';
import { formatCount } from '../../../lib/format';
import { ButtonRow, DayStepper, ModalSheet, PressableButton } from '../../../ui';
import { PropertyRow } from './PropertyRow';

const { minimum, maximum } = fieldLimits.TaskCreation.estimateDays;

interface EstimateProps {
  value: number | null;
  onChange: (estimateDays: number | null) => void;
}

export function EstimateRow({
  value,
  onChange,
}: Pick<EstimateProps, 'value'> & Partial<EstimateProps>) {
  return (
    <PropertyRow
      icon={Timer}
      title="Estimate"
      value={value === null ? null : formatCount(value, 'day')}
      renderSheet={
        onChange &&
        (({ onClose }) => <EstimateSheet value={value} onChange={onChange} onClose={onClose} />)
      }
    />
  );
}

function EstimateSheet({ value, onChange, onClose }: EstimateProps & { onClose: () => void }) {
  const [dayCount, setDayCount] = useState(value ?? minimum);

  function saveEstimate(estimateDays: number | null) {
    onClose();
    if (estimateDays !== value) onChange(estimateDays);
  }

  return (
    <ModalSheet
      visible
      title="Estimate"
      subtitle="How many working days will it take?"
      onClose={onClose}
      footer={
        <ButtonRow>
          {value !== null && (
            <PressableButton variant="tonal" label="Clear" onPress={() => saveEstimate(null)} />
          )}
          <PressableButton label="Save" onPress={() => saveEstimate(dayCount)} />
        </ButtonRow>
      }
    >
      <DayStepper
        accessibilityLabel="estimate"
        value={dayCount}
        min={minimum}
        max={maximum}
        onChange={setDayCount}
      />
    </ModalSheet>
  );
}
