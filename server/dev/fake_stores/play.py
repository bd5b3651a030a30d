"""Serves Google's token endpoint, and the lookup and acknowledgement of a subscription."""

import jwt
from flask import Blueprint, Response, abort, jsonify, request
from pydantic import SecretStr

from dev.fake_stores.credentials import Credentials, derive_public_key
from dev.fake_stores.purchases import APPLICATION_ID, PRODUCT_IDS, PurchaseRepository
from planloom.billing.play import PlayClient, ServiceAccount

CLIENT_EMAIL = "billing@example.com"
ACCESS_TOKEN = "fake-play-access-token"
PLAY_STATES = {
    "active": "ACTIVE",
    "canceled": "CANCELED",
    "grace_period": "IN_GRACE_PERIOD",
    "billing_retry": "ON_HOLD",
    "expired": "EXPIRED",
    "refunded": "EXPIRED",
    "pending": "PENDING",
}


class FakePlay:
    def __init__(self, credentials: Credentials, purchases: PurchaseRepository, url: str) -> None:
        self._private_key = credentials.play_api_key
        self._purchases = purchases
        self._url = url

    def create_client(self) -> PlayClient:
        account = ServiceAccount(
            client_email=CLIENT_EMAIL,
            private_key=SecretStr(self._private_key),
            token_uri=f"{self._url}/token",
        )
        return PlayClient(APPLICATION_ID, account, PRODUCT_IDS, self._url)

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("play", __name__)
        path = f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
        blueprint.post("/token")(self._issue_token)
        blueprint.get(f"{path}/subscriptionsv2/tokens/<token>")(self._get_purchase)
        blueprint.post(f"{path}/subscriptions/<product_id>/tokens/<token>:acknowledge")(
            self._acknowledge_purchase
        )
        return blueprint

    def _issue_token(self) -> Response:
        try:
            jwt.decode(
                request.form["assertion"],
                derive_public_key(self._private_key, "RS256"),
                audience=f"{self._url}/token",
                issuer=CLIENT_EMAIL,
                options={"require": ["exp", "iat", "scope"]},
            )
        except jwt.PyJWTError:
            abort(400)
        return jsonify(access_token=ACCESS_TOKEN, expires_in=3599, token_type="Bearer")

    def _get_purchase(self, token: str) -> Response:
        _check_authorization()
        purchase = self._purchases.load(token)
        acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
        item = {"productId": purchase.product_id, "expiryTime": purchase.expires_at.isoformat()}
        body: dict[str, object] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{PLAY_STATES[purchase.state]}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [item],
        }
        if purchase.account_id:
            body["externalAccountIdentifiers"] = {
                "obfuscatedExternalAccountId": purchase.account_id
            }
        if purchase.replaced_id:
            body["linkedPurchaseToken"] = purchase.replaced_id
        if purchase.is_test:
            body["testPurchase"] = {}
        return jsonify(body)

    def _acknowledge_purchase(self, product_id: str, token: str) -> Response:
        _check_authorization()
        purchase = self._purchases.load(token)
        if product_id != purchase.product_id:
            abort(400)
        purchase.is_acknowledged = True
        self._purchases.save(purchase)
        return Response(status=204)


def _check_authorization() -> None:
    if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
        abort(401)
