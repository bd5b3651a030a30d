"""Mounts the fake under /dev/github. The worker reaches its state over HTTP."""

from flask import Blueprint, Response, g, make_response, request
from pydantic import SecretStr

from dev.fake_github import api, web
from dev.fake_github.state import (
    CLIENT_ID,
    CLIENT_SECRET,
    URL_PREFIX,
    FakeGitHub,
    Fault,
    ResponseError,
    get_fake,
)
from planloom.github.settings import GitHubSettings


def create_fake_github_settings(server_url: str) -> GitHubSettings:
    return GitHubSettings(
        client_id=CLIENT_ID,
        client_secret=SecretStr(CLIENT_SECRET),
        web_url=server_url + URL_PREFIX,
        api_url=f"{server_url}{URL_PREFIX}/api",
    )


def create_fake_github_blueprint(fake: FakeGitHub) -> Blueprint:
    blueprint = Blueprint("fake_github", __name__, url_prefix=URL_PREFIX)
    blueprint.record_once(lambda setup: setup.app.extensions.update(fake_github=fake))
    blueprint.register_blueprint(api.blueprint, url_prefix="/api")
    blueprint.register_blueprint(web.blueprint)
    blueprint.before_request(_start_request)
    blueprint.after_request(_finish_request)
    blueprint.register_error_handler(ResponseError, lambda error: (error.body, error.status))
    return blueprint


def _start_request() -> Response | None:
    fake = get_fake()
    fake.request_log.append((request.method, request.path))
    for fault in fake.faults:
        if request.method == fault.method and request.path.endswith(fault.path_suffix):
            fake.faults.remove(fault)
            g.fault = fault
            return None if fault.is_applied else _render_fault(fault)
    return None


def _finish_request(response: Response) -> Response:
    if request.method != "GET":
        get_fake().save_state()
    return _render_fault(g.fault) if "fault" in g else response


def _render_fault(fault: Fault) -> Response:
    return make_response(fault.body, fault.status, fault.headers)
