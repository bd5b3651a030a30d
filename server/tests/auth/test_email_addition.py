from unittest.mock import Mock

import pytest

from planloom.auth.service import MAX_CANDIDATE_COUNT
from tests.api_client import get_error
from tests.factory import PASSWORD

EMAIL = "robin@example.com"


@pytest.fixture
def client(factory):
    return factory.create_client(email=None, email_verified=False, password_hash=None)


def request_code(client):
    return client.post("/auth/email-addition-code", {"email": EMAIL})


def verify_code(client, code):
    return client.post("/auth/verify-email", {"code": code})


def test_address_is_added_only_once_it_is_proved(client, read_code, sent_mail):
    request_code(client)
    code = read_code()
    assert sent_mail[0].recipients == [EMAIL]
    assert client.get("/account").json["email"] is None

    account = verify_code(client, code).json

    assert (account["email"], account["emailVerified"]) == (EMAIL, True)


def test_proof_releases_the_address_and_the_code_of_an_unverified_account(
    client, factory, read_code
):
    holder = factory.create_client(email=EMAIL, email_verified=False)
    holder.post("/auth/verification-code")
    holder_code = read_code()
    request_code(client)

    verify_code(client, read_code())

    assert holder.get("/account").json["email"] is None
    assert get_error(verify_code(holder, holder_code)) == (409, "invalid_code")


class TestReleasedAccount:
    @pytest.fixture
    def holder(self, client, factory, read_code):
        holder = factory.create_client(email=EMAIL, email_verified=False)
        request_code(client)
        verify_code(client, read_code())
        return holder

    @pytest.fixture
    def sign_in(self, anonymous):
        return lambda password: anonymous.post(
            "/auth/login", {"email": EMAIL, "password": password}
        )

    def test_still_signs_in_with_its_password(self, holder, sign_in):
        account = sign_in(PASSWORD).json["user"]

        assert (account["id"], account["email"]) == (str(holder.user.id), None)

    @pytest.mark.usefixtures("holder")
    def test_password_reset_reaches_only_the_verified_account(
        self, client, anonymous, read_code, sign_in
    ):
        anonymous.post("/auth/password-reset-code", {"email": EMAIL})
        body = {"email": EMAIL, "code": read_code(), "password": PASSWORD}
        anonymous.post("/auth/password-reset", body)

        assert sign_in(PASSWORD).json["user"]["id"] == str(client.user.id)

    def test_new_address_replaces_the_released_one(self, holder, read_code, sign_in):
        holder.post("/auth/email-addition-code", {"email": "vale@example.com"})
        verify_code(holder, read_code())

        assert get_error(sign_in(PASSWORD)) == (401, "invalid_credentials")


def test_address_released_many_times_costs_a_bounded_number_of_hashes(
    anonymous, factory, monkeypatch
):
    for _ in range(MAX_CANDIDATE_COUNT + 1):
        factory.create_user(email=None, email_verified=False, released_email=EMAIL)
    check_password = Mock(return_value=False)
    monkeypatch.setattr("planloom.auth.service.check_password", check_password)

    anonymous.post("/auth/login", {"email": EMAIL, "password": PASSWORD})

    assert check_password.call_count == MAX_CANDIDATE_COUNT


def test_verified_address_is_refused(client, factory):
    factory.create_user(email=EMAIL)

    assert get_error(request_code(client)) == (409, "email_taken")


def test_address_that_was_verified_in_the_meantime_is_refused(client, factory, read_code):
    request_code(client)
    factory.create_user(email=EMAIL)

    assert get_error(verify_code(client, read_code())) == (409, "email_taken")


def test_account_with_an_address_cannot_replace_it(owner):
    assert get_error(request_code(owner)) == (422, "invalid_request")


def test_friend_without_an_address_is_listed(client, owner, factory):
    factory.create_friendship(owner.user, client.user)

    assert [friend["email"] for friend in owner.get("/friends").json["friends"]] == [None]
