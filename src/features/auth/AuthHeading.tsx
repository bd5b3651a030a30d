import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui';
import { authStyles } from './authStyles';

export function AuthHeading({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={authStyles.heading}>
      <AppText role="heading" variant="headlineLarge">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="foregroundMedium">
        {children}
      </AppText>
    </View>
  );
}
