"""The dependency graph of a list of tasks, with each task represented by its list index."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from graphlib import CycleError, TopologicalSorter
from typing import Protocol

from planloom.planning.errors import PlanningError, PlanningErrorCode


class DependentTask(Protocol):
    @property
    def id(self) -> str: ...

    @property
    def depends_on(self) -> Sequence[str]: ...


@dataclass(frozen=True, slots=True)
class TaskGraph:
    predecessors: list[list[int]]
    topological_order: list[int]

    def list_successors(self) -> list[list[int]]:
        successors: list[list[int]] = [[] for _ in self.predecessors]
        for index, predecessors in enumerate(self.predecessors):
            for predecessor in predecessors:
                successors[predecessor].append(index)
        return successors


def build_graph(
    tasks: Sequence[DependentTask], satisfied_ids: frozenset[str] = frozenset()
) -> TaskGraph:
    """Resolve depends_on, skipping satisfied_ids. Raise PlanningError for an invalid graph."""
    index_by_id = {task.id: index for index, task in enumerate(tasks)}
    if len(index_by_id) < len(tasks):
        task_id = Counter(task.id for task in tasks).most_common(1)[0][0]
        raise PlanningError(
            PlanningErrorCode.DUPLICATE_TASK, f"Task id {task_id!r} is not unique.", [task_id]
        )
    predecessors = [_resolve_dependencies(task, index_by_id, satisfied_ids) for task in tasks]
    # A drafted plan is already in order, which is much cheaper to check than to sort.
    if all(max(indexes, default=-1) < index for index, indexes in enumerate(predecessors)):
        return TaskGraph(predecessors, list(range(len(tasks))))
    try:
        order = list(TopologicalSorter(dict(enumerate(predecessors))).static_order())
    except CycleError as error:
        cycle_ids = [tasks[index].id for index in error.args[1][1:]]
        raise PlanningError(
            PlanningErrorCode.DEPENDENCY_CYCLE, f"Tasks {cycle_ids} form a cycle.", cycle_ids
        ) from error
    return TaskGraph(predecessors, order)


def _resolve_dependencies(
    task: DependentTask, index_by_id: dict[str, int], satisfied_ids: frozenset[str]
) -> list[int]:
    try:
        return [index_by_id[task_id] for task_id in task.depends_on if task_id not in satisfied_ids]
    except KeyError as error:
        raise PlanningError(
            PlanningErrorCode.UNKNOWN_TASK,
            f"Task {task.id!r} depends on the unknown id {error.args[0]!r}.",
            [task.id],
        ) from error
