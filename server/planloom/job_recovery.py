"""Decides what becomes of a long job whose message or worker was lost."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from enum import Enum, auto
from typing import Protocol
from uuid import UUID
from zlib import crc32

from sqlalchemy import func, select

from planloom.clock import get_now
from planloom.database import commit_transaction, db, get_session
from planloom.jobs import TERMINATION_DELAY_SECONDS

MAX_ATTEMPT_COUNT = 2
RECOVERY_INTERVAL = timedelta(seconds=30)
QUEUE_TIMEOUT = timedelta(minutes=30)


class PendingRow(Protocol):
    @property
    def attempt_count(self) -> int: ...
    @property
    def attempt_started_at(self) -> datetime | None: ...
    @property
    def updated_at(self) -> datetime: ...


class RecoveryAction(Enum):
    WAIT = auto()
    ENQUEUE = auto()
    REPEAT_ATTEMPT = auto()
    FAIL_UNSTARTED = auto()
    FAIL_EXHAUSTED = auto()


@contextmanager
def hold_worker_lock(row_id: UUID) -> Iterator[None]:
    """Mark the job of row_id as running, and commit at the end. A killed process releases it."""
    with db.engine.begin() as lock_holder:
        # The lock is shared, so that a duplicate message does not wait for the running attempt.
        lock_holder.execute(select(func.pg_advisory_xact_lock_shared(*_get_lock_keys(row_id))))
        yield
        commit_transaction()


def choose_recovery(row_id: UUID, row: PendingRow, time_limit_seconds: float) -> RecoveryAction:
    """The caller holds the lock under which row changes."""
    now = get_now()
    if row.attempt_started_at is None:
        if now - row.updated_at > QUEUE_TIMEOUT:
            return RecoveryAction.FAIL_UNSTARTED
        is_overdue = now - row.updated_at > RECOVERY_INTERVAL
        return RecoveryAction.ENQUEUE if is_overdue else RecoveryAction.WAIT

    # The connection of a worker whose host has failed can stay open, and keep its lock.
    hard_time_limit = timedelta(seconds=time_limit_seconds + TERMINATION_DELAY_SECONDS)
    if now - row.attempt_started_at <= hard_time_limit and _is_worker_connected(row_id):
        return RecoveryAction.WAIT
    is_exhausted = row.attempt_count >= MAX_ATTEMPT_COUNT
    return RecoveryAction.FAIL_EXHAUSTED if is_exhausted else RecoveryAction.REPEAT_ATTEMPT


def _is_worker_connected(row_id: UUID) -> bool:
    return not get_session().scalar(select(func.pg_try_advisory_xact_lock(*_get_lock_keys(row_id))))


def _get_lock_keys(row_id: UUID) -> tuple[int, int]:
    """PostgreSQL keeps pairs of keys apart from the single keys of GitHub's connection locks."""
    return divmod(crc32(str(row_id).encode()), 2**16)
