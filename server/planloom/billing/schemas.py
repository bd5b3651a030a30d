from datetime import datetime

from pydantic import Field

from planloom.billing.purchases import Store, SubscriptionStatus
from planloom.schema import InputSchema, Schema


class PurchaseProof(InputSchema):
    store: Store
    # The App Store's signed transaction, or Play's purchase token.
    proof: str = Field(min_length=1, max_length=16_000)


class SubscriptionDetail(Schema):
    store: Store
    status: SubscriptionStatus
    period_end: datetime
    # Null if the server is no longer configured for the store.
    management_url: str | None


class CurrentSubscription(Schema):
    subscription: SubscriptionDetail | None
