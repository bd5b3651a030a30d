import pytest
from sqlalchemy import select, update

from planloom.clock import get_now
from planloom.oauth.jobs import delete_expired_authorizations
from planloom.oauth.models import OAuthProvider, PendingAuthorization
from tests.api_client import get_error

AUTHORIZATION_FAILED = (409, "authorization_failed")


def update_authorizations(session, **values):
    session.execute(update(PendingAuthorization).values(**values))
    session.commit()


def test_callback_returns_to_the_app_with_its_state_and_no_provider_secret(flow):
    form = flow.create_callback_form()

    response = flow.post_callback(form)

    parameters = flow.parse_redirect(response)
    assert response.location.startswith("planloom://oauth?")
    assert parameters.keys() == {"code", "state"}
    assert parameters["state"] == "app-state"
    assert parameters["code"] != form["code"]


@pytest.mark.parametrize(
    "redirect_uri", ["https://example.com/oauth", "planloom://oauth/x", "http://localhost:80/oauth"]
)
def test_foreign_redirect_uri_is_refused(flow, redirect_uri):
    response = flow.request_authorization(redirect_uri=redirect_uri)

    assert get_error(response) == (422, "invalid_request")


def test_plain_code_challenge_is_refused(flow):
    assert flow.request_authorization(code_challenge_method="plain").status_code == 422


@pytest.mark.parametrize(
    ("provider_error", "app_error"),
    [("user_cancelled_authorize", "access_denied"), ("invalid_request", "server_error")],
)
def test_provider_error_returns_to_the_app(flow, provider_error, app_error):
    state = flow.create_callback_form()["state"]

    response = flow.post_callback({"state": state, "error": provider_error})

    assert flow.parse_redirect(response) == {"error": app_error, "state": "app-state"}


def test_callback_works_once(flow):
    form = flow.create_callback_form()
    flow.post_callback(form)

    assert flow.post_callback(form).status_code == 400


def test_code_works_once(flow):
    callback = flow.post_callback(flow.create_callback_form())

    assert flow.redeem_code(callback).status_code == 200
    assert get_error(flow.redeem_code(callback)) == AUTHORIZATION_FAILED


def test_wrong_verifier_is_refused_and_uses_up_the_code(flow):
    callback = flow.post_callback(flow.create_callback_form())

    assert get_error(flow.redeem_code(callback, "x" * 43)) == AUTHORIZATION_FAILED
    assert get_error(flow.redeem_code(callback)) == AUTHORIZATION_FAILED


def test_expired_code_is_refused(flow, session):
    callback = flow.post_callback(flow.create_callback_form())
    update_authorizations(session, expires_at=get_now())

    assert get_error(flow.redeem_code(callback)) == AUTHORIZATION_FAILED


def test_code_of_another_provider_is_refused(flow, session):
    callback = flow.post_callback(flow.create_callback_form())
    update_authorizations(session, provider=OAuthProvider.GITHUB)

    assert get_error(flow.redeem_code(callback)) == AUTHORIZATION_FAILED


def test_cleanup_deletes_only_expired_authorizations(app, flow, session):
    flow.request_authorization(state="expired")
    update_authorizations(session, expires_at=get_now())
    flow.request_authorization(state="current")

    delete_expired_authorizations.run(app)

    assert session.scalars(select(PendingAuthorization.app_state)).all() == ["current"]
