import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';

import { GroupedItem, type Option, OptionsSheet } from '../../ui';
import { type Appearance, setAppearance, useAppearance } from './appearanceStore';

const OPTIONS: Record<Appearance, Option<Appearance>> = {
  dark: { value: 'dark', label: 'Dark', icon: Moon },
  light: { value: 'light', label: 'Light', icon: Sun },
  system: { value: 'system', label: 'System', icon: Smartphone },
};

/** The Appearance row of a `GroupedList`. */
export function AppearanceItem() {
  const appearance = useAppearance();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <GroupedItem
        icon={OPTIONS[appearance].icon}
        title="Appearance"
        value={OPTIONS[appearance].label}
        chevron
        onPress={() => setIsChoosing(true)}
      />
      <OptionsSheet
        visible={isChoosing}
        title="Appearance"
        options={Object.values(OPTIONS)}
        value={appearance}
        onChange={setAppearance}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
