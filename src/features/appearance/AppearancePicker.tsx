import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import { type Option, SegmentedControl } from '../../ui';
import { type Appearance, setAppearance, useAppearance } from './appearanceStore';

const OPTIONS: Option<Appearance>[] = [
  { value: 'dark', label: 'Dark', icon: Moon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'system', label: 'System', icon: Smartphone },
];

export function AppearancePicker() {
  return (
    <SegmentedControl
      accessibilityLabel="Appearance"
      options={OPTIONS}
      value={useAppearance()}
      onChange={setAppearance}
    />
  );
}
