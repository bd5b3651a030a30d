import { Modal, View } from 'react-native';
import { create } from 'zustand';

import type { Offer } from '../../src/services/billing';
import { corners, spacing } from '../../src/theme';
import { AppText, createStyles, PressableButton } from '../../src/ui';

type PaymentChoice = 'succeed' | 'fail' | 'cancel';

interface PaymentRequest {
  offer: Offer;
  resolve(choice: PaymentChoice): void;
}

const usePaymentStore = create<{ request: PaymentRequest | null }>(() => ({ request: null }));

export function requestPayment(offer: Offer): Promise<PaymentChoice> {
  return new Promise((resolve) => usePaymentStore.setState({ request: { offer, resolve } }));
}

/** Takes the place of the store's payment sheet, and lets a developer choose its outcome. */
export function FakePaymentSheet() {
  const styles = useStyles();
  const request = usePaymentStore((state) => state.request);
  if (!request) return null;

  const submitChoice = (choice: PaymentChoice) => {
    usePaymentStore.setState({ request: null });
    request.resolve(choice);
  };
  return (
    <Modal transparent onRequestClose={() => submitChoice('cancel')}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <AppText role="heading" variant="titleLarge">
            Test store
          </AppText>
          <AppText color="foregroundMedium">
            {`${request.offer.displayPrice} a ${request.offer.period}. Nothing is charged.`}
          </AppText>
          <PressableButton label="Approve payment" onPress={() => submitChoice('succeed')} />
          <PressableButton
            label="Decline payment"
            variant="tonal"
            onPress={() => submitChoice('fail')}
          />
          <PressableButton label="Cancel" variant="text" onPress={() => submitChoice('cancel')} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: colors.backdrop },
  dialog: {
    ...corners.extraLarge,
    gap: spacing.cardGap,
    padding: spacing.screenMargin,
    backgroundColor: colors.layer1,
  },
}));
