import type { Offer } from '../../services/billing';

const MONTHS_PER_YEAR = 12;

export const PERIOD_TITLES: Record<Offer['period'], string> = { year: 'Yearly', month: 'Monthly' };

/** Yearly offers come first. */
export function sortOffers(offers: Offer[]): Offer[] {
  return [...offers].sort((a, b) => Number(b.period === 'year') - Number(a.period === 'year'));
}

/** The percentage that `offer` saves over paying monthly, rounded down. 0 if it saves nothing. */
export function getSavingPercentage(offer: Offer, offers: Offer[]): number {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthlyOffer) return 0;
  const ratio = offer.price / (monthlyOffer.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.floor(100 - ratio * 100));
}

export function describeBilling({ period, price, currency }: Offer): string {
  if (period === 'month') return 'Billed every month';
  const format = new Intl.NumberFormat(undefined, { style: 'currency', currency });
  return `${format.format(price / MONTHS_PER_YEAR)} a month, billed once a year`;
}

export function describeRenewal({ displayPrice, period }: Offer): string {
  return `Renews at ${displayPrice} a ${period} until you cancel in your store account.`;
}
