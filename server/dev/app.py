"""The production app with stand-ins for outside services, and routes to inspect them."""

import os
from dataclasses import replace
from typing import Literal

from flask import Flask
from flask_cors import CORS
from pydantic import HttpUrl

from dev import fake_gorush
from dev.fake_apple import FakeApple, create_fake_apple_settings
from dev.fake_github.app import create_fake_github_blueprint, create_fake_github_settings
from dev.fake_github.state import STATE_PATH, FakeGitHub
from dev.fake_stores import FakeStores
from dev.mail_capture import capture_mail
from dev.redirects import DEV_REDIRECT_URI_PATTERN, make_redirect_relative
from dev.settings import load_dev_settings
from planloom.app import create_app
from planloom.apple.client import AppleClient
from planloom.github.oauth_app import GitHubOAuthApp
from planloom.services import create_services


def create_dev_app(async_mode: Literal["gevent", "threading"] = "threading") -> Flask:
    settings = load_dev_settings()
    stores = FakeStores(
        settings.storage_directory / "stores", f"http://127.0.0.1:{os.environ['PORT']}"
    )
    # An empty PUSH_GATEWAY_URL runs the server without a gateway.
    if "PUSH_GATEWAY_URL" not in os.environ:
        settings.push_gateway_url = HttpUrl(f"http://127.0.0.1:{os.environ['PORT']}/dev/gorush")
    app = create_app(
        settings,
        replace(
            create_services(settings),
            apple_client=AppleClient(create_fake_apple_settings(settings.get_public_url(""))),
            billing=stores.create_billing(),
            github_oauth_app=GitHubOAuthApp(
                create_fake_github_settings(settings.get_public_url(""))
            ),
            redirect_uri_pattern=DEV_REDIRECT_URI_PATTERN,
        ),
        async_mode=async_mode,
        flask_config={"MAIL_SUPPRESS_SEND": True, "RATELIMIT_ENABLED": False},
    )
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Content-Disposition", "ETag", "X-Server-Time"], max_age=3600)
    app.after_request(make_redirect_relative)
    app.register_blueprint(FakeApple().create_blueprint())
    fake_github = FakeGitHub(settings.storage_directory / STATE_PATH)
    app.register_blueprint(create_fake_github_blueprint(fake_github))
    capture_mail(app)
    app.register_blueprint(stores.create_blueprint())
    app.register_blueprint(fake_gorush.blueprint)
    return app
