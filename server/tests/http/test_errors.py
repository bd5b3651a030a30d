from functools import partial
from uuid import uuid4

import pytest

from planloom.http.json_bodies import MAX_JSON_BODY_BYTES, MAX_JSON_VALUE_COUNT
from tests.api_client import get_error
from tests.concurrency import run_concurrently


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


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_chunked_body_has_the_same_limit(owner, excess_bytes, expected_status):
    response = owner.patch(
        "/account",
        data="{}".ljust(MAX_JSON_BODY_BYTES + excess_bytes),
        content_type="application/json",
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == expected_status


def test_body_with_too_many_values_is_refused_before_validation(owner):
    response = owner.patch("/account", {"displayName": [[1] * 100] * (MAX_JSON_VALUE_COUNT // 100)})

    assert response.json["message"] == f"body: expected at most {MAX_JSON_VALUE_COUNT} values"


def test_rate_limit_is_named(owner):
    responses = [owner.post("/auth/verification-code") for _ in range(6)]

    assert responses[-1].json["message"] == "The request exceeds the rate limit of 5 per 1 hour"


def test_one_id_sent_to_several_projects_at_once_creates_one_row(factory, owner):
    body = {"id": uuid4(), "title": "Order the docks"}
    paths = [f"/projects/{factory.create_project(owner.user).id}/tasks" for _ in range(6)]

    responses = run_concurrently([partial(owner.post, path, body) for path in paths])

    assert sorted(map(get_error, responses)) == [(201, None), *[(409, "id_conflict")] * 5]
