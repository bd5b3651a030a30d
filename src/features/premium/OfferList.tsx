import { StyleSheet, View } from 'react-native';

import type { Offer } from '../../services/billing';
import { spacing } from '../../theme';
import { AppText, ContentCard, RadioIndicator, Tag } from '../../ui';
import { describeBilling, getSavingPercentage, PERIOD_TITLES } from './offers';

interface OfferListProps {
  offers: Offer[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect(offerId: string): void;
}

export function OfferList({ offers, selectedId, disabled, onSelect }: OfferListProps) {
  return (
    <View role="radiogroup" aria-label="Billing period" style={styles.list}>
      {offers.map((offer) => {
        const isSelected = offer.id === selectedId;
        const savingPercentage = getSavingPercentage(offer, offers);
        return (
          <ContentCard
            key={offer.id}
            role="radio"
            checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(offer.id)}
            style={styles.card}
          >
            <RadioIndicator checked={isSelected} />
            <View style={styles.text}>
              <View style={styles.title}>
                <AppText variant="bodyLarge" weight="600">
                  {PERIOD_TITLES[offer.period]}
                </AppText>
                {savingPercentage > 0 && (
                  <Tag label={`Save ${savingPercentage}%`} color="statusDone" />
                )}
              </View>
              <AppText variant="labelMedium" color="foregroundLow">
                {describeBilling(offer)}
              </AppText>
            </View>
            <AppText variant="bodyLarge" weight="600">
              {offer.displayPrice}
            </AppText>
          </ContentCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
