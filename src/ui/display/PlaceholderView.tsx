import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableButton, type PressableButtonProps } from '../controls/PressableButton';
import { AppText } from '../foundation/AppText';
import type { IconComponent } from '../foundation/Icon';
import { IconSquare } from './IconSquare';

interface PlaceholderViewProps {
  icon?: IconComponent;
  /** A drawing shown in place of the icon square. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: PressableButtonProps;
  secondaryAction?: PressableButtonProps;
}

/** The empty or error state of a screen or list, centred in the available space. */
export function PlaceholderView({
  icon,
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: PlaceholderViewProps) {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconSquare icon={icon} size="large" />)}
      <View style={styles.text}>
        <AppText role="heading" variant="titleLarge" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="foregroundMedium" align="center" style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <PressableButton {...action} style={styles.action} />}
          {secondaryAction && <PressableButton variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 18, padding: 24 },
  text: { alignItems: 'center', gap: 6 },
  message: { maxWidth: 280 },
  actions: { gap: 2, marginTop: 4, maxWidth: '100%' },
  action: { paddingHorizontal: 24 },
});
