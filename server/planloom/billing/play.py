"""Looks up and acknowledges subscriptions in the Google Play Developer API."""

from collections.abc import Collection
from datetime import datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote, urlencode

import jwt
import requests
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

from planloom.billing.purchases import (
    REQUEST_TIMEOUT_SECONDS,
    InvalidPurchaseError,
    PendingPurchaseError,
    PurchaseState,
    StoreUnavailableError,
    SubscriptionStatus,
)
from planloom.clock import get_now
from planloom.schema import Schema

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=5)
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

# Each state's status, and whether it gives access until expiryTime.
ACCESS_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": (SubscriptionStatus.ACTIVE, True),
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": (SubscriptionStatus.PAST_DUE, True),
    "SUBSCRIPTION_STATE_CANCELED": (SubscriptionStatus.CANCELED, True),
    "SUBSCRIPTION_STATE_ON_HOLD": (SubscriptionStatus.PAST_DUE, False),
    "SUBSCRIPTION_STATE_PAUSED": (SubscriptionStatus.CANCELED, False),
    "SUBSCRIPTION_STATE_EXPIRED": (SubscriptionStatus.CANCELED, False),
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": (SubscriptionStatus.CANCELED, False),
}


class ServiceAccount(BaseModel):
    """The fields of a service account's JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class AccessToken(BaseModel):
    access_token: str
    expires_in: timedelta


class LineItem(Schema):
    product_id: str
    expiry_time: datetime | None = None


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(Schema):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None


class PlayClient:
    def __init__(
        self,
        package_name: str,
        service_account: ServiceAccount,
        product_ids: Collection[str],
        api_url: str = API_URL,
    ) -> None:
        self._package_name = package_name
        self._service_account = service_account
        self._product_ids = product_ids
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._access_token = ""
        self._access_token_expires_at = get_now()
        self._api_key = jwt.Key.load(service_account.private_key.get_secret_value(), "RS256")

    def verify_proof(self, proof: str) -> PurchaseState:
        return self.fetch_state(proof, is_test=False)

    def fetch_state(self, purchase_id: str, *, is_test: bool) -> PurchaseState:
        """Play serves test purchases at the same address, so is_test is not used."""
        now = get_now()
        purchase = self._fetch_purchase(purchase_id)
        items = [item for item in purchase.line_items if item.product_id in self._product_ids]
        if not items:
            raise InvalidPurchaseError("No line item is a Premium subscription")
        if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
            raise PendingPurchaseError("The payment is pending")
        if purchase.subscription_state not in ACCESS_BY_STATE:
            raise StoreUnavailableError(f"{purchase.subscription_state} is an unknown state")
        status, has_access = ACCESS_BY_STATE[purchase.subscription_state]
        item = max(items, key=lambda item: item.expiry_time or now)
        expires_at = item.expiry_time or now
        is_acknowledged = purchase.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING"
        return PurchaseState(
            purchase_id=purchase_id,
            product_id=item.product_id,
            status=status,
            period_end=expires_at if has_access else min(expires_at, now),
            reported_at=now,
            is_test=purchase.test_purchase is not None,
            account_token=purchase.external_account_identifiers.obfuscated_external_account_id,
            # A change of plan that was never paid leaves the earlier purchase in force.
            replaced_purchase_id=purchase.linked_purchase_token if has_access else None,
            needs_acknowledgement=has_access and not is_acknowledged,
        )

    def acknowledge_purchase(self, state: PurchaseState) -> None:
        """Play refunds a purchase that is not acknowledged within three days."""
        token = quote(state.purchase_id, safe="")
        path = f"subscriptions/{state.product_id}/tokens/{token}:acknowledge"
        response = self._call_api("POST", path, body={})
        if not response.ok:
            raise StoreUnavailableError(f"The acknowledgement returned {response.status_code}")

    def get_management_url(self, product_id: str) -> str:
        query = urlencode({"sku": product_id, "package": self._package_name})
        return f"https://play.google.com/store/account/subscriptions?{query}"

    def _fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        response = self._call_api("GET", f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidPurchaseError(f"The lookup returned {response.status_code}")
        if not response.ok:
            raise StoreUnavailableError(f"The lookup returned {response.status_code}")
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("The lookup's response is malformed") from error

    def _call_api(
        self, method: str, path: str, body: dict[str, str] | None = None
    ) -> requests.Response:
        try:
            return requests.request(
                method,
                f"{self._purchases_url}/{path}",
                json=body,
                headers={"Authorization": f"Bearer {self._get_access_token()}"},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except requests.RequestException as error:
            raise StoreUnavailableError(f"{method} failed: {type(error).__name__}") from error

    def _get_access_token(self) -> str:
        if get_now() < self._access_token_expires_at:
            return self._access_token
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": self._create_assertion(),
        }
        response = requests.post(
            self._service_account.token_uri, form, timeout=REQUEST_TIMEOUT_SECONDS
        )
        try:
            token = AccessToken.model_validate_json(response.content)
        except ValidationError as error:
            message = f"The token request returned {response.status_code} and no access_token"
            raise StoreUnavailableError(message) from error
        self._access_token = token.access_token
        self._access_token_expires_at = get_now() + token.expires_in - TOKEN_EXPIRY_MARGIN
        return self._access_token

    def _create_assertion(self) -> str:
        account = self._service_account
        now = get_now()
        claims = {
            "iss": account.client_email,
            "aud": account.token_uri,
            "scope": OAUTH_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        return jwt.encode(claims, self._api_key)
