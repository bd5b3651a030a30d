import pytest
from sqlalchemy import update

from planloom.auth.mailed_codes import MAX_FAILED_ATTEMPT_COUNT
from planloom.auth.models import MailedCode
from planloom.clock import get_now
from tests.api_client import get_error


@pytest.fixture
def client(factory):
    return factory.create_client(email_verified=False)


@pytest.fixture
def code(client, read_code):
    client.post("/auth/verification-code")
    return read_code()


def test_sign_up_sends_a_code(anonymous, run_jobs, sent_mail):
    form = {"email": "maya@example.com", "password": "long enough", "displayName": "Maya"}

    anonymous.post("/auth/signup", form)
    run_jobs()

    assert [message.recipients for message in sent_mail] == [["maya@example.com"]]


def test_code_typed_with_a_space_verifies_the_address(client, code):
    response = client.post("/auth/verify-email", {"code": f"{code[:3]} {code[3:]}"})

    assert response.json["emailVerified"]


def test_expired_code_is_refused(client, code, session):
    session.execute(update(MailedCode).values(expires_at=get_now()))
    session.commit()

    assert get_error(client.post("/auth/verify-email", {"code": code})) == (409, "invalid_code")


def test_repeated_wrong_codes_invalidate_the_right_one(client, code):
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        client.post("/auth/verify-email", {"code": "wrong!"})

    assert get_error(client.post("/auth/verify-email", {"code": code})) == (409, "invalid_code")
