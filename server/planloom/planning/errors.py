"""The reasons for which a set of tasks cannot be scheduled."""

from collections.abc import Sequence
from enum import StrEnum


class PlanningErrorCode(StrEnum):
    DEPENDENCY_CYCLE = "dependency_cycle"
    DUPLICATE_TASK = "duplicate_task"
    UNKNOWN_TASK = "unknown_task"
    UNKNOWN_MEMBER = "unknown_member"
    TOO_MANY_DEPENDENCIES = "too_many_dependencies"
    SCHEDULE_TOO_LONG = "schedule_too_long"


class PlanningError(Exception):
    def __init__(self, code: PlanningErrorCode, message: str, task_ids: Sequence[str] = ()) -> None:
        super().__init__(message)
        self.code = code
        self.task_ids = list(task_ids)
