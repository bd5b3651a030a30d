import { StyleSheet } from 'react-native';

import { useAccount } from '../../api/queries';
import { spacing } from '../../theme';
import { AppBar, GroupedList, Screen, ScrollBody, Skeleton, SkeletonRows } from '../../ui';
import { DeleteAccountItem } from '../accountDeletion/DeleteAccountItem';
import { AppearanceItem } from '../appearance/AppearanceItem';
import { VerifyEmailPrompt } from '../auth/VerifyEmailPrompt';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { ExportItem } from '../export/ExportItem';
import { GitHubAccountItem } from '../github/GitHubAccountItem';
import { NotificationsSection } from '../notifications/NotificationsSection';
import { PlanSection } from '../premium/PlanSection';
import { goBack } from '../shell/navigation';
import { LegalSection } from './LegalSection';
import { PasswordItem } from './PasswordItem';
import { ProfileHeader } from './ProfileHeader';
import { SignOutItem } from './SignOutItem';

export function AccountScreen() {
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
              <SkeletonRows rowCount={4} />
            </Skeleton>
          }
        >
          {(account) => (
            <>
              <ProfileHeader account={account} />
              <VerifyEmailPrompt style={styles.group} />
              <PlanSection account={account} style={styles.group} />
            </>
          )}
        </QueryContent>
        <NotificationsSection />
        {/* These rows stay when the account fails to load, so that signing out always works. */}
        <GroupedList style={styles.group}>
          <AppearanceItem />
          {accountQuery.data?.hasPassword && <PasswordItem />}
          {accountQuery.data?.githubLinked && <GitHubAccountItem />}
          <ExportItem />
        </GroupedList>
        <LegalSection style={styles.group} />
        <GroupedList style={styles.group}>
          <SignOutItem />
          <DeleteAccountItem />
        </GroupedList>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { marginTop: spacing.cardPadding } });
