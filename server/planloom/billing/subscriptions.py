"""Stores what a store reported, and derives User.premium_until from it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from planloom.accounts.models import User
from planloom.accounts.quota import lock_user
from planloom.billing.models import Subscription
from planloom.billing.purchases import PurchaseState, Store, SubscriptionStatus
from planloom.clock import get_now
from planloom.database import get_session
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic

SHORT_LOOKUP_INTERVAL = timedelta(minutes=5)
LONG_LOOKUP_INTERVAL = timedelta(hours=6)
# Longer than a store's billing retry or pause. A later purchase is reported by the device.
LOOKUP_PERIOD_AFTER_END = timedelta(days=120)


def find_current_subscription(user_id: UUID) -> Subscription | None:
    """Return the user's subscription whose access ends last."""
    query = select(Subscription).where(Subscription.user_id == user_id, ~Subscription.is_replaced)
    return max(get_session().scalars(query), key=lambda row: row.premium_until, default=None)


def lock_subscription(
    store: Store, purchase_id: str, user_id: UUID, state: PurchaseState
) -> Subscription:
    """Return the purchase's row under a row lock. A new row belongs to user_id."""
    session = get_session()
    subscriber_id = select(Subscription.user_id).filter_by(store=store, purchase_id=purchase_id)
    # An account's deletion locks the user before the subscription, so this must too.
    lock_user(session.scalar(subscriber_id) or user_id)
    session.execute(
        insert(Subscription)
        .values(
            user_id=user_id,
            store=store,
            purchase_id=purchase_id,
            product_id=state.product_id,
            status=state.status,
            period_end=state.period_end,
            reported_at=state.reported_at,
            is_test=state.is_test,
        )
        .on_conflict_do_nothing()
    )
    return session.scalars(
        select(Subscription)
        .filter_by(store=store, purchase_id=purchase_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).one()


def apply_state(subscription: Subscription, state: PurchaseState) -> None:
    """Update a locked subscription, unless it already holds a later report."""
    if subscription.is_replaced or state.reported_at < subscription.reported_at:
        return
    user_ids = {subscription.user_id}
    # The App Store keeps purchase_id when a lapsed subscriber buys again from another account.
    subscription.user_id = _find_buyer_id(state) or subscription.user_id
    user_ids.add(subscription.user_id)
    subscription.product_id = state.product_id
    subscription.status = state.status
    subscription.period_end = state.period_end
    subscription.reported_at = state.reported_at
    subscription.next_lookup_at = (
        get_now() + SHORT_LOOKUP_INTERVAL
        if state.needs_acknowledgement
        else get_next_lookup_time(subscription)
    )
    if state.replaced_purchase_id:
        # A row is created for an unknown token too, so that nobody can submit it later.
        replaced = lock_subscription(
            subscription.store, state.replaced_purchase_id, subscription.user_id, state
        )
        replaced.is_replaced = True
        replaced.next_lookup_at = None
        user_ids.add(replaced.user_id)
    for user_id in sorted(user_ids):
        _update_plan(user_id)


def get_next_lookup_time(subscription: Subscription) -> datetime | None:
    now = get_now()
    if subscription.period_end > now:
        return min(now + LONG_LOOKUP_INTERVAL, subscription.period_end)
    if subscription.period_end + LOOKUP_PERIOD_AFTER_END < now:
        return None
    is_renewing = subscription.status is SubscriptionStatus.ACTIVE
    return now + (SHORT_LOOKUP_INTERVAL if is_renewing else LONG_LOOKUP_INTERVAL)


def _find_buyer_id(state: PurchaseState) -> UUID | None:
    """Return None if the purchase names no account, or one that has been deleted."""
    try:
        user_id = UUID(state.account_token or "")
    except ValueError:
        return None
    return get_session().scalar(select(User.id).where(User.id == user_id))


def _update_plan(user_id: UUID) -> None:
    user = lock_user(user_id)
    subscription = find_current_subscription(user_id)
    user.premium_until = subscription.premium_until if subscription else None
    publish_user_change([user_id], UserTopic.ACCOUNT)
