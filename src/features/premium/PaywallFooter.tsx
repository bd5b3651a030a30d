import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import type { Offer } from '../../services/billing';
import type { Schemas } from '../../api/types';
import { useServices } from '../../services/services';
import { AppText, InlineAlert, PressableButton, StickyFooter, TextLink } from '../../ui';
import { LEGAL_DOCUMENT_TITLES, openLegalDocument } from '../links/legalDocuments';
import { goBack } from '../shell/navigation';
import { describeRenewal } from './offers';
import type { Checkout } from './useCheckout';
import type { OffersState } from './useOffers';

interface PaywallFooterProps {
  isPremium: boolean;
  offersState: OffersState;
  offer: Offer | undefined;
  checkout: Checkout;
}

/** The main action with what stands in its way, so that both stay in view on a small phone. */
export function PaywallFooter({ isPremium, offersState, offer, checkout }: PaywallFooterProps) {
  const isOnline = useIsOnline();

  if (isPremium) {
    return (
      <StickyFooter>
        <InlineAlert tone="success" title="You already have Premium" />
        <PressableButton label="Done" onPress={goBack} />
      </StickyFooter>
    );
  }
  if (checkout.hasUnconfirmedPurchase) {
    return (
      <StickyFooter>
        <InlineAlert
          tone="info"
          title="We’re confirming your purchase"
          message={`You don’t need to buy again. Premium starts ${
            isOnline ? 'as soon as it’s confirmed' : 'once you reconnect'
          }, even if you close this screen.`}
        />
        <PressableButton
          label="Check again"
          disabled={!isOnline}
          busy={checkout.isConfirming}
          onPress={checkout.retryConfirmation}
        />
      </StickyFooter>
    );
  }
  if (offersState.status === 'unavailable') {
    return (
      <StickyFooter>
        <InlineAlert
          title="Subscriptions aren’t available right now"
          message="Your projects keep working, and you can still join other people’s."
        />
        <PressableButton label="Continue with Free" variant="tonal" onPress={goBack} />
      </StickyFooter>
    );
  }
  return (
    <StickyFooter>
      {!isOnline && <InlineAlert tone="warning" icon={WifiOff} title="Reconnect to subscribe." />}
      {isOnline && checkout.notice && <InlineAlert {...checkout.notice} />}
      <PressableButton
        label="Subscribe"
        disabled={!offer || !isOnline}
        busy={checkout.isBusy}
        onPress={() => offer && checkout.subscribe(offer)}
      />
      {offer && <RenewalTerms offer={offer} />}
    </StickyFooter>
  );
}

function RenewalTerms({ offer }: { offer: Offer }) {
  const { apiUrl } = useServices();
  const renderLink = (document: Schemas['LegalDocument']) => (
    <TextLink
      label={LEGAL_DOCUMENT_TITLES[document]}
      variant="labelMedium"
      color="foregroundMedium"
      onPress={() => openLegalDocument(apiUrl, document)}
    />
  );
  return (
    <View style={styles.terms}>
      <AppText variant="labelMedium" color="foregroundLow" align="center">
        {describeRenewal(offer)}
      </AppText>
      <View style={styles.links}>
        {renderLink('terms')}
        {renderLink('privacy')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: 2, marginTop: 2 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 24 },
});
