from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from planloom.billing.purchases import Store, SubscriptionStatus
from planloom.database import Base, CreatedAt, PrimaryKey

# A renewal at period_end is found by the next lookup: up to SHORT_LOOKUP_INTERVAL later, plus the
# wait for a worker. Without this margin, a paying user would be on Free in between.
RENEWAL_MARGIN = timedelta(minutes=10)


class Subscription(Base):
    """A verified store subscription. PurchaseState describes the columns that it supplies."""

    __tablename__ = "subscriptions"
    # One purchase serves one account.
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    store: Mapped[Store]
    purchase_id: Mapped[str]
    product_id: Mapped[str]
    status: Mapped[SubscriptionStatus]
    period_end: Mapped[datetime]
    reported_at: Mapped[datetime]
    is_test: Mapped[bool]
    # A later purchase took this one's place. It grants nothing, whatever the store reports.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    # Null when the subscription needs no more lookups.
    next_lookup_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]

    @property
    def premium_until(self) -> datetime:
        is_renewing = self.status is SubscriptionStatus.ACTIVE
        return self.period_end + RENEWAL_MARGIN if is_renewing else self.period_end
