from collections.abc import Iterator
from contextlib import contextmanager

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


@contextmanager
def convert_planning_errors() -> Iterator[None]:
    """Raise the ApiError that corresponds to a PlanningError."""
    try:
        yield
    except PlanningError as error:
        is_limit = error.code is PlanningErrorCode.TOO_MANY_DEPENDENCIES
        details = {"maxCount": MAX_DEPENDENCY_COUNT} if is_limit else None
        raise ApiError(_ERROR_CODES[error.code], str(error), details) from error
