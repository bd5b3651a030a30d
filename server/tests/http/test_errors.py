import pytest

from planloom.http.router import MAX_JSON_BODY_BYTES
from tests.api_client import get_error


def test_authentication_precedes_validation(anonymous):
    assert get_error(anonymous.patch("/account", {"displayName": 7})) == (401, "unauthenticated")


def test_unknown_path_has_the_error_shape(anonymous):
    assert set(anonymous.get("/missing").json) == {"code", "message", "details"}


@pytest.mark.parametrize("data", ["", "{", "[]", "[" * 100_000], ids=len)
def test_malformed_body_is_an_invalid_request(owner, data):
    response = owner.patch("/account", data=data, content_type="application/json")

    assert get_error(response) == (422, "invalid_request")


def test_oversized_body_names_the_limit(owner):
    response = owner.patch("/account", {"displayName": "a" * MAX_JSON_BODY_BYTES})

    assert response.json["details"] == {"maxBytes": MAX_JSON_BODY_BYTES}
