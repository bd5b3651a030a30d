from datetime import timedelta

from sqlalchemy import select

from planloom.auth.jobs import delete_expired_credentials
from planloom.auth.models import UserSession
from planloom.clock import get_now
from tests.api_client import get_error
from tests.factory import PASSWORD


def test_wrong_password_is_refused(anonymous, owner):
    response = anonymous.post("/auth/login", {"email": owner.user.email, "password": "wrong"})

    assert get_error(response) == (401, "invalid_credentials")


def test_sign_in_is_rate_limited_per_account(anonymous, owner, member):
    for _ in range(10):
        anonymous.post("/auth/login", {"email": owner.user.email, "password": "wrong"})

    responses = [
        anonymous.post("/auth/login", {"email": client.user.email, "password": PASSWORD})
        for client in (owner, member)
    ]

    assert list(map(get_error, responses)) == [(429, "rate_limited"), (200, None)]


def test_sign_out_ends_only_that_session(factory, owner):
    other_device = factory.sign_in(owner.user)

    owner.post("/auth/logout")

    assert [client.get("/account").status_code for client in (owner, other_device)] == [401, 200]


def test_expired_token_is_refused(factory):
    client = factory.sign_in(factory.create_user(), lifetime=timedelta(seconds=-1))

    assert get_error(client.get("/account")) == (401, "unauthenticated")


def test_use_extends_a_session(factory, session):
    factory.sign_in(factory.create_user(), lifetime=timedelta(days=1)).get("/account")

    assert session.scalar(select(UserSession.expires_at)) > get_now() + timedelta(days=80)


def test_periodic_job_deletes_only_expired_sessions(app, factory, session, owner):
    factory.sign_in(factory.create_user(), lifetime=timedelta(seconds=-1))

    delete_expired_credentials.run(app)

    assert session.scalars(select(UserSession.user_id)).all() == [owner.user.id]
