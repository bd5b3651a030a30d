"""The interface through which a job reaches a worker."""

from typing import Protocol

from flask import current_app

REDIS_TIMEOUT_SECONDS = 2


class JobQueue(Protocol):
    def send_job(self, name: str, arguments: tuple[object, ...], delay_seconds: float) -> None: ...


class CeleryJobQueue:
    def send_job(self, name: str, arguments: tuple[object, ...], delay_seconds: float) -> None:
        task = current_app.extensions["celery"].tasks[name]
        task.apply_async(arguments, countdown=delay_seconds or None, retry=False)
