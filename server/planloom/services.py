"""The collaborators that an entry point hands to create_app."""

import re
from dataclasses import dataclass
from typing import cast

from flask import current_app
from socketio import Manager, RedisManager

from planloom.apple.client import AppleClient, create_apple_client
from planloom.apple.settings import AppleSettings
from planloom.billing.settings import Billing, create_billing
from planloom.engines import Engines, EngineSettings, create_engines
from planloom.github.oauth_app import GitHubOAuthApp, create_github_oauth_app
from planloom.github.settings import GitHubSettings
from planloom.job_queue import REDIS_TIMEOUT_SECONDS, CeleryJobQueue, JobQueue
from planloom.push.gorush import create_push_sender
from planloom.push.sender import PushSender
from planloom.settings import Settings

APP_REDIRECT_URI = "planloom://oauth"


@dataclass(frozen=True)
class Services:
    apple_client: AppleClient | None
    billing: Billing
    engines: Engines
    github_oauth_app: GitHubOAuthApp | None
    job_queue: JobQueue
    # The addresses to which an OAuth authorization may return.
    redirect_uri_pattern: re.Pattern[str]
    push_sender: PushSender | None
    socket_manager: Manager


def create_services(settings: Settings) -> Services:
    return Services(
        apple_client=create_apple_client(AppleSettings()),
        billing=create_billing(),
        engines=create_engines(EngineSettings()),
        github_oauth_app=create_github_oauth_app(GitHubSettings()),
        job_queue=CeleryJobQueue(),
        redirect_uri_pattern=re.compile(APP_REDIRECT_URI),
        push_sender=create_push_sender(settings),
        socket_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:sockets",
            redis_options={"socket_connect_timeout": REDIS_TIMEOUT_SECONDS},
        ),
    )


def get_services() -> Services:
    return cast(Services, current_app.extensions["planloom.services"])


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["planloom.settings"])
