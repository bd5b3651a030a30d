"""The fake stores' purchases, one file each."""

import secrets
from datetime import datetime, timedelta
from pathlib import Path
from typing import Literal
from uuid import uuid4

from flask import abort
from pydantic import Field

from planloom.billing.purchases import Store
from planloom.clock import get_now
from planloom.schema import Schema

APPLICATION_ID = "app.planloom.dev"
# dev/billing/fakeBilling.ts offers these.
PRODUCT_IDS = ("premium.monthly", "premium.yearly")

State = Literal[
    "active", "canceled", "grace_period", "billing_retry", "expired", "refunded", "pending"
]


class FakePurchase(Schema):
    id: str = Field(default_factory=lambda: str(secrets.randbits(62)), pattern=r"^\d+$")
    store: Store
    product_id: str = PRODUCT_IDS[0]
    account_id: str | None = None
    state: State = "active"
    # In the grace period, this is the end of that period.
    expires_at: datetime = Field(default_factory=lambda: get_now() + timedelta(days=30))
    is_test: bool = True
    # Play only.
    is_acknowledged: bool = False
    replaced_id: str | None = None


class PurchaseRepository:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save(self, purchase: FakePurchase) -> FakePurchase:
        # Renaming keeps a reader from seeing half a file.
        path = self._directory / f"{uuid4()}.partial"
        path.write_text(purchase.model_dump_json())
        path.replace(self._directory / f"{purchase.id}.json")
        return purchase

    def load(self, purchase_id: str) -> FakePurchase:
        """Abort the request with 404 if there is no such purchase."""
        path = self._directory / f"{purchase_id}.json"
        if not purchase_id.isdigit() or not path.exists():
            abort(404)
        return FakePurchase.model_validate_json(path.read_text())
