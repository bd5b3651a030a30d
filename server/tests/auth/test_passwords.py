import pytest
from sqlalchemy import select, update

from planloom.auth.mailed_codes import MAX_FAILED_ATTEMPT_COUNT
from planloom.auth.models import MailedCode
from planloom.clock import get_now
from planloom.github.models import GitHubConnection
from tests.api_client import ApiClient, get_error
from tests.factory import PASSWORD

EMAIL = "maya@example.com"
NEW_PASSWORD = "a new password"
INVALID_CODE = (409, "invalid_code")


@pytest.fixture
def client(factory):
    return factory.create_client(email=EMAIL, email_verified=False)


@pytest.fixture
def code(client, anonymous, read_code):
    request_code(anonymous, " Maya@Example.com ")
    return read_code()


def request_code(client, email=EMAIL):
    return client.post("/auth/password-reset-code", {"email": email})


def reset_password(client, code, email=EMAIL, password=NEW_PASSWORD):
    return client.post("/auth/password-reset", {"email": email, "code": code, "password": password})


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-change", body)


def can_sign_in(client, password):
    return client.post("/auth/login", {"email": EMAIL, "password": password}).status_code == 200


def test_reset_replaces_the_password(anonymous, code):
    reset_password(anonymous, code)

    assert can_sign_in(anonymous, NEW_PASSWORD)
    assert not can_sign_in(anonymous, PASSWORD)


def test_reset_signs_in_and_proves_the_address(app, anonymous, code):
    token = reset_password(anonymous, code).json["token"]

    assert ApiClient(app, token=token).get("/account").json["emailVerified"]


def test_reset_ends_the_other_sessions(anonymous, client, code):
    reset_password(anonymous, code)

    assert get_error(client.get("/account")) == (401, "unauthenticated")


@pytest.mark.parametrize("is_verified", [False, True])
def test_reset_keeps_a_github_connection_only_if_the_address_was_verified(
    anonymous, factory, read_code, session, is_verified
):
    user = factory.create_user(email=EMAIL, email_verified=is_verified)
    factory.save(
        GitHubConnection(user_id=user.id, github_user_id=1, login="maya", encrypted_access_token="")
    )
    request_code(anonymous)

    assert reset_password(anonymous, read_code()).status_code == 200
    assert session.scalars(select(GitHubConnection.login)).all() == (
        ["maya"] if is_verified else []
    )


def test_reset_code_works_once(anonymous, code):
    reset_password(anonymous, code)

    assert get_error(reset_password(anonymous, code)) == INVALID_CODE


def test_expired_reset_code_is_refused(anonymous, code, session):
    session.execute(update(MailedCode).values(expires_at=get_now()))
    session.commit()

    assert get_error(reset_password(anonymous, code)) == INVALID_CODE


def test_repeated_wrong_codes_invalidate_the_reset_code(anonymous, code):
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        reset_password(anonymous, "wrong!")

    assert get_error(reset_password(anonymous, code)) == INVALID_CODE


def test_short_password_keeps_the_reset_code(anonymous, code):
    assert reset_password(anonymous, code, password="short").status_code == 422
    assert reset_password(anonymous, code).status_code == 200


def test_verification_code_does_not_reset_a_password(anonymous, client, read_code):
    client.post("/auth/verification-code")

    assert get_error(reset_password(anonymous, read_code())) == INVALID_CODE


def test_answers_do_not_reveal_whether_an_address_has_an_account(anonymous, client):
    def collect_answers(email):
        responses = [request_code(anonymous, email) for _ in range(6)]
        responses.append(reset_password(anonymous, "wrong!", email))
        return [(response.status_code, response.data) for response in responses]

    answers = collect_answers(EMAIL)

    assert answers == collect_answers("nobody@example.com")
    assert [status for status, _ in answers] == [204] * 5 + [429, 409]


def test_spellings_of_an_address_share_the_code_limit(anonymous):
    statuses = [request_code(anonymous, f"Name{index} <{EMAIL}>").status_code for index in range(6)]

    assert statuses == [204] * 5 + [429]


def test_account_without_a_password_gets_one_by_reset(anonymous, factory, read_code):
    factory.create_user(email=EMAIL, password_hash=None)
    assert not can_sign_in(anonymous, "")
    request_code(anonymous)

    reset_password(anonymous, read_code())

    assert can_sign_in(anonymous, NEW_PASSWORD)


def test_change_replaces_the_password_and_keeps_only_this_session(anonymous, client, factory):
    other_device = factory.sign_in(client.user)

    change_password(client)

    assert can_sign_in(anonymous, NEW_PASSWORD)
    assert client.get("/account").status_code == 200
    assert other_device.get("/account").status_code == 401


@pytest.mark.parametrize("fields", [{}, {"password_hash": None}])
def test_change_needs_the_current_password(factory, fields):
    response = change_password(factory.create_client(**fields), "")

    assert get_error(response) == (403, "wrong_password")


def test_change_invalidates_a_pending_reset_code(anonymous, client, code):
    change_password(client)

    assert get_error(reset_password(anonymous, code)) == INVALID_CODE


def test_change_notifies_a_verified_address(owner, run_jobs, sent_mail):
    change_password(owner)
    run_jobs()

    assert [message.subject for message in sent_mail] == ["Your Planloom password was changed"]
