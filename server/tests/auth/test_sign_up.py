import pytest

from tests.api_client import ApiClient, get_error
from tests.concurrency import run_concurrently

FORM = {"email": "maya@example.com", "password": "long enough", "displayName": "Maya Okafor"}


def test_sign_up_returns_a_working_token_for_a_free_account(app, anonymous):
    token = anonymous.post("/auth/signup", FORM).json["token"]

    account = ApiClient(app, token=token).get("/account").json

    assert (account["plan"], account["projectsCreated"]) == ("free", 0)


def test_email_is_trimmed_and_lowercased(anonymous):
    response = anonymous.post("/auth/signup", FORM | {"email": " Maya@Example.COM "})

    assert response.json["user"]["email"] == "maya@example.com"


def test_concurrent_sign_ups_create_one_account(anonymous):
    responses = run_concurrently([lambda: anonymous.post("/auth/signup", FORM)] * 3)

    assert sorted(map(get_error, responses)) == [(201, None), *[(409, "email_taken")] * 2]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("email", "maya"), ("password", "short"), ("displayName", " \x00"), ("timeZone", "Mars/Base")],
)
def test_invalid_field_is_named(anonymous, field_name, value):
    response = anonymous.post("/auth/signup", FORM | {field_name: value})

    assert list(response.json["details"]["fields"]) == [field_name]


def test_password_keeps_its_surrounding_spaces(anonymous):
    anonymous.post("/auth/signup", FORM | {"password": " long enough "})

    assert get_error(anonymous.post("/auth/login", FORM)) == (401, "invalid_credentials")


def test_composed_and_decomposed_passwords_are_equal(anonymous):
    anonymous.post("/auth/signup", FORM | {"password": "contrase\u00f1a"})

    response = anonymous.post("/auth/login", FORM | {"password": "contrasen\u0303a"})

    assert response.status_code == 200
