"""Signs transactions with the test chain, and serves Get All Subscription Statuses."""

from base64 import b64decode
from datetime import datetime, timedelta

import jwt
from appstoreserverlibrary.models.Status import Status
from flask import Blueprint, Response, abort, jsonify, request

from dev.fake_stores.credentials import Credentials, SigningChain, derive_public_key
from dev.fake_stores.purchases import (
    APPLICATION_ID,
    PRODUCT_IDS,
    FakePurchase,
    PurchaseRepository,
)
from planloom.billing.app_store import API_URLS, AppStoreClient, AppStoreCredentials
from planloom.clock import get_now

ISSUER_ID = "planloom-dev"
GRACE_PERIOD = timedelta(days=16)
STATUS_BY_STATE = {
    "active": Status.ACTIVE,
    "canceled": Status.ACTIVE,
    "grace_period": Status.BILLING_GRACE_PERIOD,
    "billing_retry": Status.BILLING_RETRY,
    "expired": Status.EXPIRED,
    "refunded": Status.REVOKED,
}


class FakeAppStore:
    def __init__(self, credentials: Credentials, purchases: PurchaseRepository, url: str) -> None:
        self._credentials = credentials
        self._purchases = purchases
        self._url = url

    def create_client(self) -> AppStoreClient:
        credentials = AppStoreCredentials(
            bundle_id=APPLICATION_ID,
            app_id=1,
            issuer_id=ISSUER_ID,
            key_id="dev",
            private_key=self._credentials.app_store_api_key,
            root_certificate=b64decode(self._credentials.chain.certificates[-1]),
        )
        api_urls = {environment: f"{self._url}/{environment.value}" for environment in API_URLS}
        return AppStoreClient(credentials, PRODUCT_IDS, api_urls)

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("app_store", __name__)
        blueprint.get("/<environment>/inApps/v1/subscriptions/<purchase_id>")(self._get_statuses)
        return blueprint

    def sign_transaction(
        self, purchase: FakePurchase, chain: SigningChain | None = None, **overrides: object
    ) -> str:
        is_in_grace_period = purchase.state == "grace_period"
        expires_at = purchase.expires_at - (GRACE_PERIOD if is_in_grace_period else timedelta())
        claims = {
            "transactionId": purchase.id,
            "bundleId": APPLICATION_ID,
            "type": "Auto-Renewable Subscription",
            "expiresDate": _to_milliseconds(expires_at),
            "appAccountToken": purchase.account_id,
            "revocationDate": _to_milliseconds(get_now()) if purchase.state == "refunded" else None,
        }
        return _sign_claims(purchase, claims | overrides, chain or self._credentials.chain)

    def _sign_renewal_info(self, purchase: FakePurchase) -> str:
        claims: dict[str, object] = {
            "autoRenewStatus": int(purchase.state in ("active", "grace_period", "billing_retry"))
        }
        if purchase.state == "grace_period":
            claims["gracePeriodExpiresDate"] = _to_milliseconds(purchase.expires_at)
        return _sign_claims(purchase, claims, self._credentials.chain)

    def _get_statuses(self, environment: str, purchase_id: str) -> Response:
        self._check_authorization()
        purchase = self._purchases.load(purchase_id)
        if environment != _get_environment(purchase) or purchase.state not in STATUS_BY_STATE:
            abort(404)
        item = {
            "originalTransactionId": purchase.id,
            "status": STATUS_BY_STATE[purchase.state].value,
            "signedTransactionInfo": self.sign_transaction(purchase),
            "signedRenewalInfo": self._sign_renewal_info(purchase),
        }
        group = {"subscriptionGroupIdentifier": "1", "lastTransactions": [item]}
        return jsonify(environment=environment, bundleId=APPLICATION_ID, data=[group])

    def _check_authorization(self) -> None:
        try:
            jwt.decode(
                request.headers.get("Authorization", "").removeprefix("Bearer "),
                derive_public_key(self._credentials.app_store_api_key, "ES256"),
                audience="appstoreconnect-v1",
                issuer=ISSUER_ID,
                options={"require": ["exp", "iat", "bid"]},
            )
        except jwt.PyJWTError:
            abort(401)


def _sign_claims(purchase: FakePurchase, claims: dict[str, object], chain: SigningChain) -> str:
    common_claims: dict[str, object] = {
        "originalTransactionId": purchase.id,
        "productId": purchase.product_id,
        "environment": _get_environment(purchase),
        "signedDate": _to_milliseconds(get_now()),
    }
    payload = {name: value for name, value in (common_claims | claims).items() if value is not None}
    key = jwt.Key.load(chain.leaf_key, "ES256")
    return jwt.encode(payload, key, headers={"x5c": chain.certificates})


def _get_environment(purchase: FakePurchase) -> str:
    return "Sandbox" if purchase.is_test else "Production"


def _to_milliseconds(instant: datetime) -> int:
    return int(instant.timestamp() * 1000)
