"""Turns a device's proof of purchase into Premium."""

import logging
from http import HTTPStatus

from planloom.accounts.models import User
from planloom.billing.jobs import refresh_subscription
from planloom.billing.purchases import (
    InvalidPurchaseError,
    PendingPurchaseError,
    PurchaseState,
    Store,
    StoreUnavailableError,
)
from planloom.billing.subscriptions import apply_state, lock_subscription
from planloom.clock import get_now
from planloom.database import commit_transaction
from planloom.errors import ApiError, ErrorCode
from planloom.services import get_services

logger = logging.getLogger(__name__)


def confirm_purchase(user: User, store: Store, proof: str) -> None:
    """Record the subscription that proof names, and raise unless it gives user Premium now."""
    # The lookup must hold no pooled connection.
    commit_transaction()
    state = _verify_proof(store, proof)
    subscription = lock_subscription(store, state.purchase_id, user.id, state)
    apply_state(subscription, state)
    if state.needs_acknowledgement:
        refresh_subscription.enqueue(subscription.id)
    # The store's report holds, a refund included, even if the request is then refused.
    commit_transaction()
    if subscription.is_replaced or subscription.period_end <= get_now():
        raise ApiError(ErrorCode.PURCHASE_EXPIRED, "The subscription has ended")
    if subscription.user_id != user.id:
        raise ApiError(ErrorCode.PURCHASE_CLAIMED, "The purchase belongs to another account")


def _verify_proof(store: Store, proof: str) -> PurchaseState:
    client = get_services().billing.store_clients.get(store)
    if client is None:
        raise _create_unavailable_error(f"Store {store} is not configured")
    try:
        return client.verify_proof(proof)
    except InvalidPurchaseError as error:
        raise ApiError(ErrorCode.PURCHASE_INVALID, str(error)) from error
    except PendingPurchaseError as error:
        raise ApiError(ErrorCode.PURCHASE_PENDING, str(error)) from error
    except StoreUnavailableError as error:
        logger.warning("Store %s is unavailable: %s", store, error)
        raise _create_unavailable_error(f"Store {store} is unavailable") from error


def _create_unavailable_error(message: str) -> ApiError:
    return ApiError(ErrorCode.STORE_UNAVAILABLE, message, status=HTTPStatus.SERVICE_UNAVAILABLE)
