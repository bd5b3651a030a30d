import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.api_client import get_error

AUTHORIZATION_FAILED = (409, "authorization_failed")


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"exp": 1_700_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"aud": "com.example.other"}, id="wrong audience"),
        pytest.param({"iss": "https://example.com"}, id="wrong issuer"),
        pytest.param({"nonce": "another nonce"}, id="wrong nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
    ],
)
def test_token_with_a_bad_claim_is_refused(flow, claims):
    assert get_error(flow.sign_in(**claims)) == AUTHORIZATION_FAILED


@pytest.mark.parametrize(
    ("algorithm", "create_key"),
    [
        ("RS256", lambda: jwt.Key.load(rsa.generate_private_key(65537, 2048), "RS256")),
        ("HS256", lambda: jwt.Key.load("x" * 32, "HS256")),
        ("none", lambda: None),
    ],
)
def test_wrongly_signed_token_is_refused(flow, apple, algorithm, create_key):
    form = flow.create_callback_form()
    claims = jwt.decode(form["id_token"], options={"verify_signature": False})
    form["id_token"] = jwt.encode(claims, create_key(), algorithm, {"kid": apple.key_id})

    assert get_error(flow.finish_sign_in(form)) == AUTHORIZATION_FAILED


def test_replayed_token_is_refused(flow):
    first_form = flow.create_callback_form()
    flow.finish_sign_in(first_form)

    form = flow.create_callback_form() | {"id_token": first_form["id_token"]}

    assert get_error(flow.finish_sign_in(form)) == AUTHORIZATION_FAILED


def test_code_that_apple_refuses_fails_the_sign_in(flow):
    form = flow.create_callback_form() | {"code": "unknown"}

    assert get_error(flow.finish_sign_in(form)) == AUTHORIZATION_FAILED


def test_code_of_another_apple_user_is_refused(flow):
    other_code = flow.create_callback_form("other@example.com")["code"]

    form = flow.create_callback_form() | {"code": other_code}

    assert get_error(flow.finish_sign_in(form)) == AUTHORIZATION_FAILED


def test_keys_are_cached(flow, apple):
    statuses = [flow.sign_in().status_code for _ in range(2)]

    assert (statuses, apple.key_request_count) == ([200, 200], 1)


def test_unknown_key_id_refetches_the_keys_after_the_cooldown(flow, apple, monkeypatch):
    flow.sign_in()
    monkeypatch.setattr(apple, "key_id", "rotated")
    assert get_error(flow.sign_in()) == AUTHORIZATION_FAILED
    get_monotonic_time = time.monotonic
    monkeypatch.setattr(time, "monotonic", lambda: get_monotonic_time() + 31)

    assert (flow.sign_in().status_code, apple.key_request_count) == (200, 2)
