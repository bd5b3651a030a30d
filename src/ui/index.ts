export { UiProvider } from './UiProvider';

export { AppText, type AppTextProps } from './foundation/AppText';
export { triggerHaptic, type HapticEvent } from './foundation/haptics';
export { Icon, type IconComponent } from './foundation/Icon';
export { createStyles, ThemeProvider, useTheme } from './foundation/ThemeProvider';
export type { Tone } from './foundation/tones';
export type { Action } from './foundation/types';
export { useAnnouncement } from './foundation/useAnnouncement';

export { AppBar } from './layout/AppBar';
export { BottomBar } from './layout/BottomBar';
export { FloatingButton } from './layout/FloatingButton';
export { Screen } from './layout/Screen';
export { ScrollBody } from './layout/ScrollBody';
export { StickyFooter } from './layout/StickyFooter';
export { useBottomPadding } from './layout/useBottomPadding';
export { useContentPadding } from './layout/useContentPadding';
export { useRefreshControl } from './layout/useRefreshControl';

export { BaseInput } from './controls/BaseInput';
export { ButtonRow } from './controls/ButtonRow';
export { FormField } from './controls/FormField';
export { IconButton } from './controls/IconButton';
export { PressableButton, type PressableButtonProps } from './controls/PressableButton';
export { TextField, type TextFieldProps } from './controls/TextField';
export { TextLink } from './controls/TextLink';

export { BrandMark } from './display/BrandMark';
export { Divider } from './display/Divider';
export { IconSquare } from './display/IconSquare';
export { InlineAlert } from './display/InlineAlert';
export { PlaceholderView } from './display/PlaceholderView';
export { Spinner } from './display/Spinner';

export { ConfirmSheet } from './overlays/ConfirmSheet';
export { ModalSheet } from './overlays/ModalSheet';
export { hideSnackbar, showSnackbar, type SnackbarOptions } from './overlays/snackbarStore';
