import json
from base64 import b64decode
from hashlib import sha256

import pytest

from dev.fake_stores.credentials import generate_chain
from dev.fake_stores.purchases import APPLICATION_ID, PRODUCT_IDS
from planloom.billing.purchases import Store
from planloom.billing.settings import create_billing
from tests.api_client import get_error


@pytest.fixture
def set_environment(monkeypatch):
    def set_variables(**variables):
        common_variables = {
            "PREMIUM_PRODUCT_IDS": ", ".join(PRODUCT_IDS),
            "TERMS_URL": "https://example.com/terms",
            "PRIVACY_URL": "https://example.com/privacy",
        }
        for name, value in (common_variables | variables).items():
            monkeypatch.setenv(name, str(value))

    return set_variables


@pytest.fixture
def configure_app_store(stores, set_environment, tmp_path):
    def configure_with_root(root_certificate, **variables):
        path = tmp_path / "root.cer"
        path.write_bytes(root_certificate)
        set_environment(
            APP_STORE_BUNDLE_ID=APPLICATION_ID,
            APP_STORE_APP_ID=1,
            APP_STORE_ISSUER_ID="issuer",
            APP_STORE_KEY_ID="key",
            APP_STORE_PRIVATE_KEY=stores.fakes.credentials.app_store_api_key.replace("\n", "\\n"),
            APP_STORE_ROOT_CERTIFICATE_FILE=path,
            **variables,
        )

    return configure_with_root


@pytest.fixture
def configure_play(stores, set_environment, tmp_path):
    def configure_with_variables(**variables):
        path = tmp_path / "service-account.json"
        key = {
            "client_email": "billing@example.com",
            "private_key": stores.fakes.credentials.play_api_key,
            "token_uri": f"http://127.0.0.1:{stores.server.port}/dev/stores/play/token",
        }
        path.write_text(json.dumps(key))
        set_environment(
            PLAY_PACKAGE_NAME=APPLICATION_ID, PLAY_SERVICE_ACCOUNT_FILE=path, **variables
        )

    return configure_with_variables


def test_production_without_a_store_grants_nothing(stores, store, owner, replace_services):
    replace_services(billing=create_billing())

    response = stores.submit_purchase(owner, stores.create_purchase(store, owner))

    assert get_error(response) == (503, "store_unavailable")
    assert owner.get("/integrations").json["billingStores"] == []


def test_production_does_not_start_with_the_test_root(stores, configure_app_store):
    configure_app_store(b64decode(stores.fakes.credentials.chain.certificates[-1]))

    with pytest.raises(ValueError, match="not Apple Root CA - G3"):
        create_billing()


def test_production_refuses_the_fakes_transaction(
    stores, owner, configure_app_store, replace_services, monkeypatch
):
    # Another generated root takes the place of Apple's, which is not in the repository.
    root = b64decode(generate_chain().certificates[-1])
    monkeypatch.setattr(
        "planloom.billing.settings.APPLE_ROOT_CA_G3_SHA256", sha256(root).hexdigest()
    )
    configure_app_store(root)
    replace_services(billing=create_billing())

    response = stores.submit_purchase(owner, stores.create_purchase(Store.APP_STORE, owner))

    assert get_error(response) == (409, "purchase_invalid")


def test_production_serves_no_fake_store(anonymous):
    assert anonymous.post("/dev/stores/purchases", {"store": "play"}).status_code == 404


def test_a_store_needs_the_terms(configure_play):
    configure_play(TERMS_URL="")

    with pytest.raises(ValueError, match="terms_url"):
        create_billing()


def test_a_configured_store_is_reported_to_the_app(configure_play, replace_services, anonymous):
    configure_play()
    replace_services(billing=create_billing())

    assert anonymous.get("/integrations").json["billingStores"] == ["play"]


@pytest.mark.parametrize("document", ["terms", "privacy"])
def test_a_legal_link_leads_to_its_setting(configure_play, replace_services, anonymous, document):
    configure_play()
    replace_services(billing=create_billing())

    assert anonymous.get(f"/legal/{document}").location == f"https://example.com/{document}"


def test_a_privacy_policy_needs_no_store(monkeypatch, replace_services, anonymous):
    monkeypatch.setenv("PRIVACY_URL", "https://example.com/privacy")
    replace_services(billing=create_billing())

    assert anonymous.get("/integrations").json["legalDocuments"] == ["privacy"]
    assert anonymous.get("/legal/privacy").location == "https://example.com/privacy"
