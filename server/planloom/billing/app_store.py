"""Verifies App Store transactions and looks up subscriptions in the App Store Server API.

The request is made here because the client of Apple's library has a fixed address and a 30 s
timeout.
"""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta

import jwt
import requests
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import ValidationError

from planloom.billing.purchases import (
    REQUEST_TIMEOUT_SECONDS,
    InvalidPurchaseError,
    PurchaseState,
    StoreUnavailableError,
    SubscriptionStatus,
)
from planloom.clock import get_now
from planloom.schema import Schema

# App Review makes Sandbox purchases against the production server. Apple signs no other
# environment, and its library skips the signature check when it is configured for one.
API_URLS = {
    Environment.PRODUCTION: "https://api.storekit.apple.com",
    Environment.SANDBOX: "https://api.storekit-sandbox.apple.com",
}
API_TOKEN_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppStoreCredentials:
    bundle_id: str
    app_id: int
    issuer_id: str
    key_id: str
    private_key: str = field(repr=False)
    # In DER.
    root_certificate: bytes


class Transaction(Schema):
    """pydantic reads Apple's dates, which are epoch milliseconds, by their magnitude."""

    original_transaction_id: str
    product_id: str
    environment: Environment
    expires_date: datetime
    signed_date: datetime
    revocation_date: datetime | None
    app_account_token: str | None


class RenewalInfo(Schema):
    auto_renew_status: int
    grace_period_expires_date: datetime | None


class StatusItem(Schema):
    original_transaction_id: str
    status: Status
    signed_transaction_info: str
    signed_renewal_info: str


class StatusGroup(Schema):
    last_transactions: list[StatusItem]


class StatusResponse(Schema):
    data: list[StatusGroup]


class AppStoreClient:
    def __init__(
        self,
        credentials: AppStoreCredentials,
        product_ids: Collection[str],
        api_urls: Mapping[Environment, str] = API_URLS,
    ) -> None:
        self._credentials = credentials
        self._product_ids = product_ids
        self._api_urls = api_urls
        # No OCSP request is made: every decision rests on a lookup over TLS, not on the proof.
        self._verifiers = {
            environment: SignedDataVerifier(
                root_certificates=[credentials.root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=credentials.bundle_id,
                app_apple_id=credentials.app_id,
            )
            for environment in API_URLS
        }
        self._api_key = jwt.Key.load(credentials.private_key, "ES256")

    def verify_proof(self, proof: str) -> PurchaseState:
        # A signed transaction stays valid after a refund, so it only identifies the subscription.
        transaction = self._decode_transaction(proof)
        is_test = transaction.environment is Environment.SANDBOX
        return self.fetch_state(transaction.original_transaction_id, is_test=is_test)

    def fetch_state(self, purchase_id: str, *, is_test: bool) -> PurchaseState:
        environment = Environment.SANDBOX if is_test else Environment.PRODUCTION
        item = self._fetch_status(purchase_id, environment)
        transaction = self._decode_transaction(item.signed_transaction_info)
        try:
            renewal = RenewalInfo.model_validate(
                self._verifiers[environment].verify_and_decode_renewal_info(
                    item.signed_renewal_info
                )
            )
        except (VerificationException, ValidationError) as error:
            raise StoreUnavailableError("signedRenewalInfo failed verification") from error
        status, period_end = _derive_access(item.status, transaction, renewal)
        return PurchaseState(
            purchase_id=purchase_id,
            product_id=transaction.product_id,
            status=status,
            period_end=period_end,
            reported_at=transaction.signed_date,
            is_test=is_test,
            account_token=transaction.app_account_token,
        )

    def acknowledge_purchase(self, state: PurchaseState) -> None:
        """The App Store has no acknowledgement: the device finishes the transaction."""

    def get_management_url(self, product_id: str) -> str:
        return "https://apps.apple.com/account/subscriptions"

    def _decode_transaction(self, signed_transaction: str) -> Transaction:
        for verifier in self._verifiers.values():
            try:
                payload = verifier.verify_and_decode_signed_transaction(signed_transaction)
            except VerificationException as error:
                if error.status is VerificationStatus.INVALID_ENVIRONMENT:
                    continue
                raise InvalidPurchaseError(str(error)) from error
            if payload.productId not in self._product_ids or payload.expiresDate is None:
                raise InvalidPurchaseError(f"{payload.productId} is not a Premium subscription")
            return Transaction.model_validate(payload)
        raise InvalidPurchaseError("environment is neither Production nor Sandbox")

    def _fetch_status(self, purchase_id: str, environment: Environment) -> StatusItem:
        try:
            response = requests.get(
                f"{self._api_urls[environment]}/inApps/v1/subscriptions/{purchase_id}",
                headers={"Authorization": f"Bearer {self._create_api_token()}"},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except requests.RequestException as error:
            raise StoreUnavailableError(f"The lookup failed: {type(error).__name__}") from error
        # Apple signed purchase_id, so even a 404 does not prove the purchase invalid.
        if not response.ok:
            raise StoreUnavailableError(f"The lookup returned {response.status_code}")
        try:
            groups = StatusResponse.model_validate_json(response.content).data
        except ValidationError as error:
            raise StoreUnavailableError("The lookup's response is malformed") from error
        for group in groups:
            for item in group.last_transactions:
                if item.original_transaction_id == purchase_id:
                    return item
        raise StoreUnavailableError("The lookup's response omits the subscription")

    def _create_api_token(self) -> str:
        credentials = self._credentials
        now = get_now()
        claims = {
            "iss": credentials.issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": credentials.bundle_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self._api_key, headers={"kid": credentials.key_id})


def _derive_access(
    status: Status, transaction: Transaction, renewal: RenewalInfo
) -> tuple[SubscriptionStatus, datetime]:
    """Return the subscription's status and the end of its access."""
    expires_at = transaction.expires_date
    if transaction.revocation_date or status in (Status.EXPIRED, Status.REVOKED):
        ended_at = transaction.revocation_date or get_now()
        return SubscriptionStatus.CANCELED, min(expires_at, ended_at, get_now())
    if status is Status.BILLING_GRACE_PERIOD:
        return SubscriptionStatus.PAST_DUE, renewal.grace_period_expires_date or expires_at
    if status is Status.BILLING_RETRY:
        return SubscriptionStatus.PAST_DUE, expires_at
    if renewal.auto_renew_status:
        return SubscriptionStatus.ACTIVE, expires_at
    return SubscriptionStatus.CANCELED, expires_at
