import { AppText } from '../../ui';

/** A line below a composer, or in its place for a user who cannot post. */
export function ComposerNote({ children }: { children: string }) {
  return (
    <AppText variant="labelMedium" color="foregroundLow" align="center">
      {children}
    </AppText>
  );
}
