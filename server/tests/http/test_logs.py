import json
import logging

import pytest

from planloom.logs import JsonFormatter


@pytest.fixture
def logs(caplog):
    caplog.set_level(logging.INFO, "planloom.requests")
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


def test_log_entry_has_the_request_id_of_the_response(anonymous, logs):
    response = anonymous.get("/health")

    assert json.loads(logs.text)["requestId"] == response.headers["X-Request-Id"]


def test_request_id_of_a_proxy_is_kept(anonymous):
    response = anonymous.get("/health", headers={"X-Request-Id": "proxy-17"})

    assert response.headers["X-Request-Id"] == "proxy-17"


def test_log_entry_names_the_route_and_no_request_value(owner, project, logs):
    owner.get(f"/projects/{project.id}?code=secret")

    assert json.loads(logs.text)["route"] == "/projects/<uuid:project_id>"
    assert not any(value in logs.text for value in (owner.token, "secret", str(project.id)))


def test_exceeded_rate_limit_logs_no_email(anonymous, caplog):
    caplog.set_level(logging.INFO)

    for _ in range(6):
        anonymous.post("/auth/password-reset-code", {"email": "maya@example.com"})

    assert "ratelimit" in caplog.text
    assert "maya" not in caplog.text
