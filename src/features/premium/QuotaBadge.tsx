import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';

import { useAccount } from '../../api/queries';
import { corners } from '../../theme';
import { AppText, createStyles, Icon, TextLink } from '../../ui';
import { usePaywall } from './usePaywall';

/** "3/5 projects" with Upgrade, or "Premium". It counts the projects created, not those joined. */
export function QuotaBadge() {
  const styles = useStyles();
  const { data: account } = useAccount();
  const { openPaywall } = usePaywall();
  if (!account) return null;

  const isPremium = account.plan === 'premium';
  const limit = account.freeProjectLimit;
  const usedCount = Math.min(account.projectsCreated, limit);
  return (
    <View style={styles.row}>
      <View style={styles.badge}>
        {isPremium ? (
          <Icon icon={Crown} size={13} color="selection" />
        ) : (
          <View style={styles.segments}>
            {Array.from({ length: limit }, (_, index) => (
              <View key={index} style={[styles.segment, index < usedCount && styles.usedSegment]} />
            ))}
          </View>
        )}
        <AppText variant="labelMedium" weight="600">
          {isPremium ? 'Premium' : `${usedCount}/${limit} projects`}
        </AppText>
      </View>
      {!isPremium && <TextLink label="Upgrade" onPress={() => openPaywall('upgrade')} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 48,
    paddingHorizontal: 4,
  },
  badge: {
    ...corners.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 26,
    paddingHorizontal: 10,
    backgroundColor: colors.layer2,
  },
  segments: { flexDirection: 'row', gap: 2 },
  segment: { width: 5, height: 10, borderRadius: 1.5, backgroundColor: colors.strokeEmphasis },
  usedSegment: { backgroundColor: colors.foregroundHigh },
}));
