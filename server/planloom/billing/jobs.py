"""Follows renewals, failed payments and refunds by looking each subscription up in its store."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from planloom.billing.models import Subscription
from planloom.billing.purchases import (
    InvalidPurchaseError,
    PendingPurchaseError,
    StoreUnavailableError,
)
from planloom.billing.subscriptions import (
    SHORT_LOOKUP_INTERVAL,
    apply_state,
    get_next_lookup_time,
    lock_subscription,
)
from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.errors import NotFoundError
from planloom.jobs import QueueName, define_job
from planloom.services import get_services

logger = logging.getLogger(__name__)

LOOKUP_RETRY_DELAY = timedelta(minutes=15)


@define_job(interval=SHORT_LOOKUP_INTERVAL)
def enqueue_due_subscription_lookups() -> None:
    # A successful lookup overwrites this time, so a failed or lost one is repeated.
    now = get_now()
    subscription_ids = get_session().scalars(
        update(Subscription)
        .where(Subscription.next_lookup_at <= now)
        .values(next_lookup_at=now + LOOKUP_RETRY_DELAY)
        .returning(Subscription.id)
    )
    for subscription_id in subscription_ids:
        refresh_subscription.enqueue(subscription_id)


# The long queue keeps a slow store from delaying notifications.
@define_job(QueueName.LONG)
def refresh_subscription(subscription_id: UUID) -> None:
    session = get_session()
    subscription = session.get(Subscription, subscription_id)
    clients = get_services().billing.store_clients
    if subscription is None or subscription.store not in clients:
        return
    client = clients[subscription.store]
    # The lookup must hold no pooled connection.
    commit_transaction()
    try:
        state = client.fetch_state(subscription.purchase_id, is_test=subscription.is_test)
        locked = lock_subscription(
            subscription.store, state.purchase_id, subscription.user_id, state
        )
        apply_state(locked, state)
        commit_transaction()
        if state.needs_acknowledgement:
            client.acknowledge_purchase(state)
    except NotFoundError:
        logger.info("The user of subscription %s was deleted during the lookup", subscription_id)
    except StoreUnavailableError as error:
        logger.warning("The store of subscription %s is unavailable: %s", subscription_id, error)
    except (InvalidPurchaseError, PendingPurchaseError) as error:
        # A wrong setting causes this too, so the period that was paid for runs to its end.
        logger.warning("The store did not confirm subscription %s: %s", subscription_id, error)
        subscription.next_lookup_at = get_next_lookup_time(subscription)
