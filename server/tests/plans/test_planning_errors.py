import pytest

from planloom.errors import ApiError
from planloom.planning.drafts import MAX_DEPENDENCY_COUNT
from planloom.planning.errors import PlanningError, PlanningErrorCode
from planloom.plans.planning_errors import convert_planning_errors


def test_dependency_limit_error_carries_max_count():
    with pytest.raises(ApiError) as raised, convert_planning_errors():
        raise PlanningError(PlanningErrorCode.TOO_MANY_DEPENDENCIES, "Too many", ["task-1"])

    assert raised.value.details == {"maxCount": MAX_DEPENDENCY_COUNT}
