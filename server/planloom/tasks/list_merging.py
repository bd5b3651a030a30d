"""Applies an edit of a task's lists without undoing what teammates changed since it began."""

from collections.abc import Sequence
from typing import Any, TypeVar

from planloom.analysis.schemas import MAX_ITEM_COUNT
from planloom.errors import ErrorCode, InvalidFieldError, require_count_limit
from planloom.planning.drafts import MAX_DEPENDENCY_COUNT
from planloom.tasks.deliverable_links import list_deliverable_ids
from planloom.tasks.dependencies import list_dependency_ids
from planloom.tasks.models import Task
from planloom.tasks.schemas import TaskLists

Item = TypeVar("Item")


def merge_task_lists(task: Task, values: dict[str, Any], base: TaskLists) -> dict[str, Any]:
    """Return values with each list that base also has merged into the task's current one."""
    merged = dict(values)
    if base.risks is not None and "risks" in values:
        merged["risks"] = _merge_list(base.risks, values["risks"], task.risks)
        if len(merged["risks"]) > MAX_ITEM_COUNT:
            raise InvalidFieldError("risks", f"a task can have up to {MAX_ITEM_COUNT} risks")
    if base.depends_on is not None and "depends_on" in values:
        current_ids = list_dependency_ids(task)
        merged["depends_on"] = _merge_list(base.depends_on, values["depends_on"], current_ids)
        require_count_limit(
            ErrorCode.DEPENDENCY_LIMIT_EXCEEDED,
            "dependencies",
            len(merged["depends_on"]),
            MAX_DEPENDENCY_COUNT,
        )
    if base.deliverable_ids is not None and "deliverable_ids" in values:
        merged["deliverable_ids"] = _merge_list(
            base.deliverable_ids, values["deliverable_ids"], list_deliverable_ids(task)
        )
    return merged


def _merge_list(
    base: Sequence[Item], edited: Sequence[Item], current: Sequence[Item]
) -> list[Item]:
    """Keep the additions and the removals of both edited and current, in the order of edited."""
    kept_items = [item for item in edited if item in current or item not in base]
    added_items = [item for item in current if item not in base]
    return list(dict.fromkeys(kept_items + added_items))
