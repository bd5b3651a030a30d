"""What the server needs from a store, in terms that are the same for both."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol

# A confirmation makes up to two requests within the app's 15 s timeout.
REQUEST_TIMEOUT_SECONDS = 6


class Store(StrEnum):
    APP_STORE = auto()
    PLAY = auto()


class SubscriptionStatus(StrEnum):
    ACTIVE = auto()
    PAST_DUE = auto()
    CANCELED = auto()


class InvalidPurchaseError(Exception):
    """The proof is not that of a Premium subscription to this app. The message quotes no proof."""


class PendingPurchaseError(Exception):
    """The store has not received the payment yet."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer, which says nothing about the purchase."""


@dataclass(frozen=True)
class PurchaseState:
    """A subscription as its store reported it at reported_at."""

    # The App Store's originalTransactionId, or Play's purchase token.
    purchase_id: str
    product_id: str
    status: SubscriptionStatus
    # The end of access: it includes a grace period, and a refund brings it forward.
    period_end: datetime
    reported_at: datetime
    is_test: bool
    # The user id that the app attached to the purchase.
    account_token: str | None
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    def verify_proof(self, proof: str) -> PurchaseState:
        """Return the current state of the subscription that a device's proof names."""

    def fetch_state(self, purchase_id: str, *, is_test: bool) -> PurchaseState: ...

    def acknowledge_purchase(self, state: PurchaseState) -> None: ...

    def get_management_url(self, product_id: str) -> str: ...
