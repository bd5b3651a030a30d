import pytest
from werkzeug.security import generate_password_hash

from planloom.auth import passwords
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


def test_display_name_of_only_whitespace_is_refused(owner):
    assert owner.patch("/account", {"displayName": "\x1c"}).status_code == 422


def test_a_burst_of_sign_ups_hashes_few_passwords_at_a_time(monkeypatch):
    running_passwords, running_counts = [], []

    def record_hash(password):
        running_passwords.append(password)
        running_counts.append(len(running_passwords))
        password_hash = generate_password_hash(password)
        running_passwords.pop()
        return password_hash

    monkeypatch.setattr(passwords, "generate_password_hash", record_hash)

    run_concurrently([lambda: passwords.hash_password("correct horse")] * 6)

    assert max(running_counts) <= passwords.MAX_CONCURRENT_HASH_COUNT
