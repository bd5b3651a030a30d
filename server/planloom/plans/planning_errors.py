from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import JsonValue

from planloom.errors import ApiError, ErrorCode
from planloom.planning.drafts import MAX_DEPENDENCY_COUNT
from planloom.planning.errors import PlanningError, PlanningErrorCode

_ERROR_CODES = {
    PlanningErrorCode.DEPENDENCY_CYCLE: ErrorCode.DEPENDENCY_CYCLE,
    PlanningErrorCode.DUPLICATE_TASK: ErrorCode.ID_CONFLICT,
    PlanningErrorCode.UNKNOWN_TASK: ErrorCode.DEPENDENCY_NOT_FOUND,
    PlanningErrorCode.UNKNOWN_MEMBER: ErrorCode.ASSIGNEE_NOT_MEMBER,
    PlanningErrorCode.TOO_MANY_DEPENDENCIES: ErrorCode.DEPENDENCY_LIMIT_EXCEEDED,
    PlanningErrorCode.SCHEDULE_TOO_LONG: ErrorCode.SCHEDULE_TOO_LONG,
}
_DETAILS: dict[PlanningErrorCode, dict[str, JsonValue]] = {
    PlanningErrorCode.TOO_MANY_DEPENDENCIES: {"maxCount": MAX_DEPENDENCY_COUNT},
}


@contextmanager
def convert_planning_errors() -> Iterator[None]:
    """Raise the ApiError that corresponds to a PlanningError."""
    try:
        yield
    except PlanningError as error:
        raise ApiError(_ERROR_CODES[error.code], str(error), _DETAILS.get(error.code)) from error
