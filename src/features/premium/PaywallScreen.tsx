import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAccount } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import {
  AppBar,
  AppText,
  BrandMark,
  InlineAlert,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonRows,
} from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { requireOnline } from '../connectivity/requireOnline';
import { goBack } from '../shell/navigation';
import { OfferList } from './OfferList';
import { PaywallFooter } from './PaywallFooter';
import { PlanComparison } from './PlanComparison';
import { useCheckout } from './useCheckout';
import { useOffers } from './useOffers';
import type { PaywallReason } from './usePaywall';
import { useOnUpgrade } from './usePremiumActivation';

const SHORT_SCREEN_HEIGHT = 780;
const BENEFIT = 'Premium removes both limits.';

function describeReason(reason: PaywallReason | undefined, account: Schemas['Account']): string {
  switch (reason) {
    case 'projects':
      return `You’ve created all ${account.freeProjectLimit} free projects. ${BENEFIT}`;
    case 'summaries':
      return `You’ve used all ${account.freeSummaryLimit} free PDF summaries. ${BENEFIT}`;
    default:
      return 'Create as many projects and PDF summaries as you need.';
  }
}

export function PaywallScreen({ reason }: { reason: PaywallReason | undefined }) {
  const query = useAccount();
  const offersState = useOffers();
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState<string>();
  const isFocused = useIsFocused();
  useOnUpgrade(() => isFocused && goBack());

  // On a short screen the prices come first, so that they are in view with Subscribe.
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = height / fontScale < SHORT_SCREEN_HEIGHT;

  // After a purchase, the screen keeps its content while it slides away.
  const [wasFree, setWasFree] = useState(false);
  if (query.data?.plan === 'free' && !wasFree) setWasFree(true);
  const isPremium = query.data?.plan === 'premium' && !wasFree;
  const offers = query.data && offersState.status === 'ready' ? offersState.offers : [];
  const offer = offers.find(({ id }) => id === selectedId) ?? offers[0];
  const isSelling =
    !isPremium && !checkout.hasUnconfirmedPurchase && offersState.status !== 'unavailable';
  const restoreAction = {
    label: 'Restore purchases',
    onPress: requireOnline(checkout.restorePurchases, 'Reconnect to restore your purchases.'),
  };
  const prices = isSelling && (
    <>
      {offersState.status === 'loading' && <RowsSkeleton rowCount={2} />}
      {offersState.status === 'failed' && (
        <InlineAlert
          tone="error"
          title="Couldn’t load prices"
          action={{ label: 'Retry', onPress: offersState.retry }}
        />
      )}
      {offer && (
        <OfferList
          offers={offers}
          selectedId={offer.id}
          disabled={checkout.isBusy}
          onSelect={setSelectedId}
        />
      )}
    </>
  );

  return (
    <Screen>
      <AppBar onClose={goBack} textAction={isSelling ? restoreAction : undefined} />
      <ScrollBody>
        <View style={styles.heading}>
          {!isShortScreen && <BrandMark size={56} />}
          <AppText
            variant="labelLarge"
            weight="600"
            color="selection"
            style={!isShortScreen && styles.product}
          >
            Planloom Premium
          </AppText>
          <AppText role="heading" variant="headlineLarge" align="center">
            Plan without limits
          </AppText>
        </View>
        <QueryContent query={query} subject="your account" skeleton={<RowsSkeleton rowCount={3} />}>
          {(account) => (
            <>
              <AppText color="foregroundMedium" align="center" style={styles.reason}>
                {describeReason(reason, account)}
              </AppText>
              <View style={styles.sections}>
                {isShortScreen && prices}
                <PlanComparison account={account} />
                {!isShortScreen && prices}
              </View>
            </>
          )}
        </QueryContent>
      </ScrollBody>
      <PaywallFooter
        isPremium={isPremium}
        offersState={offersState}
        offer={offer}
        checkout={checkout}
      />
    </Screen>
  );
}

function RowsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4, marginBottom: 6 },
  sections: { gap: spacing.cardPadding },
  product: { marginTop: 12 },
  reason: { alignSelf: 'center', maxWidth: 310, marginBottom: spacing.sectionGap },
});
