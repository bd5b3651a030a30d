import json

import pytest
from pydantic import ValidationError
from sqlalchemy import select

from planloom.apple.client import AppleClient, AppleError
from planloom.apple.jobs import enqueue_pending_apple_revocations
from planloom.apple.models import AppleIdentity, AppleRevocation
from planloom.apple.settings import AppleSettings
from tests.api_client import ApiClient, get_error
from tests.factory import PASSWORD

EMAIL = "robin@example.com"


def sign_in_with_name(flow, first_name, last_name):
    user = json.dumps({"name": {"firstName": first_name, "lastName": last_name}})
    return flow.finish_sign_in(flow.create_callback_form() | {"user": user}).json["user"]


def sign_in_and_delete_account(app, flow):
    assert ApiClient(app, token=flow.sign_in().json["token"]).delete("/account").status_code == 204


def test_unconfigured_server_offers_no_apple_sign_in(anonymous):
    response = anonymous.post("/auth/apple", {"code": "code", "codeVerifier": "x" * 43})

    assert not anonymous.get("/integrations").json["appleSignIn"]
    assert get_error(response) == (404, "not_found")


def test_configured_server_offers_apple_sign_in(anonymous, apple):
    assert anonymous.get("/integrations").json["appleSignIn"]


def test_incomplete_settings_are_refused():
    with pytest.raises(ValidationError, match="all or none"):
        AppleSettings(client_id="app.planloom.sign-in")


def test_first_sign_in_creates_a_verified_account_without_a_password(app, flow):
    token = flow.sign_in("Robin@Example.com").json["token"]

    account = ApiClient(app, token=token).get("/account").json
    assert (account["email"], account["emailVerified"]) == (EMAIL, True)
    assert not account["hasPassword"]


def test_later_sign_in_keeps_the_account_and_its_first_name(flow):
    first_user = sign_in_with_name(flow, "Robin", "Vale")

    user = flow.sign_in(email="changed@example.com").json["user"]

    assert (user["id"], user["displayName"]) == (first_user["id"], "Robin Vale")


@pytest.mark.parametrize(
    ("first_name", "last_name", "expected_name"),
    [(" Ro\x00bin\n", None, "Robin"), ("R" * 80, "Vale", "R" * 60), ("", "", "Apple user")],
)
def test_name_is_treated_as_input(flow, first_name, last_name, expected_name):
    assert sign_in_with_name(flow, first_name, last_name)["displayName"] == expected_name


def test_verified_addresses_join(flow, factory):
    user = factory.create_user(email=EMAIL)

    assert flow.sign_in().json["user"]["id"] == str(user.id)


@pytest.mark.parametrize("claims", [{"email_verified": "false"}, {"email": None}, {"email": ""}])
def test_unproved_apple_address_is_neither_joined_nor_stored(flow, factory, claims):
    user = factory.create_user(email=EMAIL)

    account = flow.sign_in(**claims).json["user"]

    assert account["id"] != str(user.id)
    assert account["email"] is None


class TestUnverifiedAccountWithTheAddress:
    @pytest.fixture
    def holder(self, factory):
        return factory.create_client(email=EMAIL, email_verified=False)

    @pytest.fixture
    def callback(self, flow, holder):
        """A first authorization, whose grant the app has sent once."""
        user = json.dumps({"name": {"firstName": "Robin", "lastName": "Vale"}})
        callback = flow.post_callback(flow.create_callback_form() | {"user": user})
        flow.redeem_code(callback)
        return callback

    def test_nothing_changes_until_the_user_answers(self, flow, holder):
        expected_account = holder.get("/account").json

        response = flow.sign_in()

        assert get_error(response) == (409, "unverified_account_exists")
        assert response.json["details"] == {"email": EMAIL}
        assert holder.get("/account").json == expected_account

    def test_its_password_verifies_it_and_joins_apple(self, flow, holder, callback):
        account = flow.redeem_code(callback, password=PASSWORD).json["user"]

        assert (account["id"], account["emailVerified"]) == (str(holder.user.id), True)
        assert flow.sign_in(email=None).json["user"]["id"] == account["id"]

    def test_wrong_password_is_refused_and_can_be_corrected(self, flow, holder, callback):
        assert get_error(flow.redeem_code(callback, password="wrong")) == (403, "wrong_password")
        assert not holder.get("/account").json["emailVerified"]
        assert flow.redeem_code(callback, password=PASSWORD).status_code == 200

    def test_answered_grant_cannot_be_replayed(self, flow, callback):
        flow.redeem_code(callback, password=PASSWORD)

        response = flow.redeem_code(callback, password=PASSWORD)

        assert get_error(response) == (409, "authorization_failed")

    def test_new_account_takes_the_address(self, flow, holder, callback, anonymous):
        account = flow.redeem_code(callback, createsAccount=True).json["user"]

        assert account["id"] != str(holder.user.id)
        assert (account["email"], account["displayName"]) == (EMAIL, "Robin Vale")
        assert holder.get("/account").json["email"] is None
        response = anonymous.post("/auth/login", {"email": EMAIL, "password": PASSWORD})
        assert response.json["user"]["id"] == str(holder.user.id)

    def test_returning_apple_user_is_not_asked(self, flow, holder):
        first_user = flow.sign_in(email="earlier@example.com").json["user"]

        assert flow.sign_in().json["user"]["id"] == first_user["id"]


def test_refresh_token_is_stored_encrypted(flow, apple, session):
    flow.sign_in()

    [refresh_token] = apple.subjects_by_refresh_token
    assert refresh_token not in session.scalar(select(AppleIdentity.encrypted_refresh_token))


def test_grant_is_revoked_after_deletion(app, flow, apple, run_jobs, session):
    sign_in_and_delete_account(app, flow)

    run_jobs()

    assert apple.subjects_by_refresh_token == {}
    assert session.scalar(select(AppleRevocation)) is None


def test_failed_revocation_is_retried(app, flow, apple, run_jobs, monkeypatch):
    def fail_revocation(_client, _token):
        raise AppleError("POST /auth/revoke returned 503")

    sign_in_and_delete_account(app, flow)
    with monkeypatch.context() as patch:
        patch.setattr(AppleClient, "revoke_token", fail_revocation)
        run_jobs()
    assert len(apple.subjects_by_refresh_token) == 1

    enqueue_pending_apple_revocations.run(app)
    run_jobs()

    assert apple.subjects_by_refresh_token == {}
