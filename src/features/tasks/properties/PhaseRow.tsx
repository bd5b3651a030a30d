import Layers from 'lucide-react-native/icons/layers';

import { OptionsSheet } from '../../../ui';
import { PropertyRow } from './PropertyRow';

interface PhaseRowProps {
  phases: readonly { name: string }[];
  /** The phase's name, or an empty string for none. */
  value: string;
  onChange?: (phase: string) => void;
}

export function PhaseRow({ phases, value, onChange }: PhaseRowProps) {
  // A task keeps its phase after the summary renames or drops it.
  const names = new Set([...phases.map(({ name }) => name), value, '']);
  const options = [...names].map((name) => ({ value: name, label: name || 'No phase' }));
  return (
    <PropertyRow
      icon={Layers}
      title="Phase"
      value={value || null}
      renderSheet={
        onChange &&
        ((sheetProps) => (
          <OptionsSheet
            {...sheetProps}
            title="Phase"
            options={options}
            value={value}
            onChange={onChange}
          />
        ))
      }
    />
  );
}
