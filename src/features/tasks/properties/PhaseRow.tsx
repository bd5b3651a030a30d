import Layers from 'lucide-react-native/icons/layers';

import { OptionsSheet } from '../../../ui';
import { PropertyRow } from './PropertyRow';

interface PhaseRowProps {
  phaseNames: readonly string[];
  /** The phase's name, or an empty string for none. */
  value: string;
  onChange?: (phase: string) => void;
}

export function PhaseRow({ phaseNames, value, onChange }: PhaseRowProps) {
  // A form keeps its value after a teammate renames or drops that phase.
  const names = new Set([...phaseNames, value, '']);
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
