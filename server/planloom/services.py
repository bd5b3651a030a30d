"""The collaborators that an entry point hands to create_app."""

from dataclasses import dataclass
from typing import cast

from flask import current_app
from socketio import Manager, RedisManager

from planloom.engines import Engines, EngineSettings, create_engines
from planloom.job_queue import REDIS_TIMEOUT_SECONDS, CeleryJobQueue, JobQueue
from planloom.settings import Settings


@dataclass(frozen=True)
class Services:
    engines: Engines
    job_queue: JobQueue
    socket_manager: Manager


def create_services(settings: Settings) -> Services:
    return Services(
        engines=create_engines(EngineSettings()),
        job_queue=CeleryJobQueue(),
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
