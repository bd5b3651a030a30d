"""Background jobs on Celery.

A job can run twice, and its message is lost if Redis is down. So a job's state is a database row,
the job is idempotent, and a periodic job enqueues the rows that are still pending.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Generic, TypeVarTuple

from celery import Celery
from flask import Flask

from planloom.database import commit_transaction, run_after_commit
from planloom.job_queue import REDIS_TIMEOUT_SECONDS
from planloom.services import get_services
from planloom.settings import Settings

Arguments = TypeVarTuple("Arguments")

DEFAULT_TIME_LIMIT_SECONDS = 60
# The time between a job's SoftTimeLimitExceeded and the termination of its process.
TERMINATION_DELAY_SECONDS = 15
# Python keeps much of the memory that a large job has freed, so such a process is replaced.
MAX_WORKER_MEMORY_KIB = 300 * 1024


class QueueName(StrEnum):
    SHORT = "short"
    LONG = "long"


@dataclass(frozen=True)
class Job(Generic[*Arguments]):
    function: Callable[[*Arguments], None]
    queue: QueueName
    interval: timedelta | None
    get_time_limit_seconds: Callable[[], float]

    @property
    def name(self) -> str:
        return f"{self.function.__module__}.{self.function.__name__}"

    def enqueue(self, *arguments: *Arguments, delay_seconds: float = 0) -> None:
        """Send the job to a worker once the current transaction has committed."""
        run_after_commit(
            lambda: get_services().job_queue.send_job(self.name, arguments, delay_seconds)
        )

    def run(self, app: Flask, *arguments: *Arguments) -> None:
        """Run the job in its own application context and commit its transaction."""
        with app.app_context():
            self.function(*arguments)
            commit_transaction()


JOBS_BY_NAME: dict[str, Job[*tuple[object, ...]]] = {}


def define_job(
    queue: QueueName = QueueName.SHORT,
    *,
    interval: timedelta | None = None,
    get_time_limit_seconds: Callable[[], float] = lambda: DEFAULT_TIME_LIMIT_SECONDS,
) -> Callable[[Callable[[*Arguments], None]], Job[*Arguments]]:
    """Declare a job. With interval, Celery beat also runs it periodically, without arguments."""

    def register_job(function: Callable[[*Arguments], None]) -> Job[*Arguments]:
        job = Job(function, queue, interval, get_time_limit_seconds)
        JOBS_BY_NAME[job.name] = job
        return job

    return register_job


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery("planloom", broker=settings.redis_url, set_as_current=False)
    time_limits = [_add_celery_task(celery, app, job) for job in JOBS_BY_NAME.values()]
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_queues={name.value: {"routing_key": name.value} for name in QueueName},
        task_default_queue=QueueName.SHORT.value,
        worker_max_memory_per_child=MAX_WORKER_MEMORY_KIB,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        broker_connection_retry_on_startup=True,
        broker_connection_timeout=REDIS_TIMEOUT_SECONDS,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:jobs:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
            # Redis redelivers a message that is unacknowledged for this long.
            "visibility_timeout": 2 * max(time_limits),
        },
    )
    return celery


def _add_celery_task(celery: Celery, app: Flask, job: Job[*tuple[object, ...]]) -> float:
    """Register job with celery and return its hard time limit in seconds."""
    with app.app_context():
        soft_time_limit = int(job.get_time_limit_seconds())
    time_limit = soft_time_limit + TERMINATION_DELAY_SECONDS

    @celery.task(
        name=job.name,
        queue=job.queue.value,
        soft_time_limit=soft_time_limit,
        time_limit=time_limit,
        shared=False,
    )
    def run_job(*arguments: object) -> None:
        job.run(app, *arguments)

    if job.interval:
        celery.conf.beat_schedule[job.name] = {
            "task": job.name,
            "schedule": job.interval,
            # Runs that were missed during a worker outage are dropped, not replayed in a burst.
            "options": {"expires": job.interval.total_seconds()},
        }
    return time_limit
