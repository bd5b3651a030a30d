"""A fake App Store and a fake Play, which the real store clients call over HTTP.

`POST /dev/stores/purchases` buys a subscription and returns its id and proof.
`PATCH /dev/stores/purchases/ID` sets its `state` or `expiresAt`.
"""

from pathlib import Path

from flask import Blueprint, Response, jsonify, request

from dev.fake_stores.app_store import FakeAppStore
from dev.fake_stores.credentials import load_credentials
from dev.fake_stores.play import FakePlay
from dev.fake_stores.purchases import FakePurchase, PurchaseRepository
from planloom.billing.purchases import Store
from planloom.billing.settings import Billing, LegalDocument

URL_PREFIX = "/dev/stores"


class FakeStores:
    def __init__(self, directory: Path, server_url: str) -> None:
        """Every process that is given the same directory shares the keys and the purchases."""
        directory.mkdir(parents=True, exist_ok=True)
        self.credentials = load_credentials(directory / "credentials.json")
        self.purchases = PurchaseRepository(directory)
        self._url = server_url + URL_PREFIX
        self.app_store = FakeAppStore(self.credentials, self.purchases, f"{self._url}/app-store")
        self.play = FakePlay(self.credentials, self.purchases, f"{self._url}/play")

    def create_billing(self) -> Billing:
        return Billing(
            store_clients={
                Store.APP_STORE: self.app_store.create_client(),
                Store.PLAY: self.play.create_client(),
            },
            # A relative address also works from a phone, which cannot reach localhost.
            legal_urls={document: f"{URL_PREFIX}/legal/{document}" for document in LegalDocument},
        )

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("fake_stores", __name__, url_prefix=URL_PREFIX)
        blueprint.register_blueprint(self.app_store.create_blueprint(), url_prefix="/app-store")
        blueprint.register_blueprint(self.play.create_blueprint(), url_prefix="/play")
        blueprint.post("/purchases")(self._create_purchase)
        blueprint.patch("/purchases/<purchase_id>")(self._update_purchase)
        blueprint.get("/legal/<any(terms, privacy):document>")(_show_legal_document)
        return blueprint

    def create_proof(self, purchase: FakePurchase) -> str:
        is_app_store = purchase.store is Store.APP_STORE
        return self.app_store.sign_transaction(purchase) if is_app_store else purchase.id

    def _create_purchase(self) -> Response:
        purchase = self.purchases.save(FakePurchase.model_validate(request.get_json()))
        return jsonify(id=purchase.id, proof=self.create_proof(purchase))

    def _update_purchase(self, purchase_id: str) -> Response:
        fields = self.purchases.load(purchase_id).model_dump() | request.get_json()
        return jsonify(self.purchases.save(FakePurchase.model_validate(fields)).model_dump())


def _show_legal_document(document: str) -> Response:
    text = f"In production this link opens {document.upper()}_URL. See docs/configuration.md."
    return Response(text, mimetype="text/plain")
