import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../src/api/queries';
import { AppearancePicker } from '../../src/features/appearance/AppearancePicker';
import { VerifyEmailPrompt } from '../../src/features/auth/VerifyEmailPrompt';
import { OfflineBanner } from '../../src/features/connectivity/OfflineBanner';
import { QueryContent } from '../../src/features/connectivity/QueryContent';
import { SignOutItem } from '../../src/features/moves/SignOutItem';
import { goBack } from '../../src/features/shell/navigation';
import { spacing } from '../../src/theme';
import {
  AppBar,
  AppText,
  GroupedList,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  UserAvatar,
} from '../../src/ui';

export default function AccountRoute() {
  const accountQuery = useAccount();
  return (
    <Screen>
      <AppBar title="Account" onBack={goBack} />
      <OfflineBanner updatedAt={accountQuery.dataUpdatedAt} />
      <ScrollBody>
        <QueryContent
          query={accountQuery}
          subject="your account"
          skeleton={
            <Skeleton>
              <SkeletonRows rowCount={1} />
            </Skeleton>
          }
        >
          {(account) => (
            <View style={styles.profile}>
              <UserAvatar user={account} size={48} />
              <View style={styles.profileText}>
                <AppText variant="titleLarge">{account.displayName}</AppText>
                <AppText variant="labelLarge" color="foregroundMedium">
                  {account.email}
                </AppText>
              </View>
            </View>
          )}
        </QueryContent>
        <VerifyEmailPrompt style={styles.section} />
        <SectionHeader label="Appearance" />
        <AppearancePicker />
        <GroupedList style={styles.section}>
          <SignOutItem />
        </GroupedList>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  profileText: { flex: 1 },
  section: { marginTop: spacing.sectionGap },
});
