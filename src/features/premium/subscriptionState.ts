import type { Schemas } from '../../api/types';
import { formatDate, getToday, toCalendarDate } from '../../lib/calendarDate';

interface PlanDescription {
  title: string;
  subtitle?: string;
  /** What the user should do about a failed payment. */
  paymentAdvice?: string;
}

export function describePlan(
  plan: Schemas['AccountPlan'],
  subscription: Schemas['SubscriptionDetail'] | null | undefined,
  today = getToday(),
): PlanDescription {
  const isPremium = plan === 'premium';
  const title = isPremium ? 'Premium' : 'Free plan';
  if (!subscription) return { title };

  const date = formatDate(toCalendarDate(new Date(subscription.periodEnd)), today);
  if (subscription.status === 'past_due') {
    return {
      title,
      subtitle: isPremium ? 'Payment overdue' : `Premium ended ${date}`,
      paymentAdvice: isPremium
        ? `Update your payment method by ${date} to keep Premium.`
        : 'Update your payment method to get Premium back.',
    };
  }
  if (!isPremium) return { title, subtitle: `Premium ended ${date}` };
  const isRenewing = subscription.status === 'active';
  return { title, subtitle: isRenewing ? `Renews ${date}` : `Canceled · ends ${date}` };
}
