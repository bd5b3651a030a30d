import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { Icon } from '../foundation/Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'label' | 'leading' | 'trailing'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { placeholder, value, onChangeText } = props;
  return (
    <TextField
      role="searchbox"
      label={placeholder}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="foregroundLow" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            size={16}
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
