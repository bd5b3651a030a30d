"""Removes the tasks whose work a running project already has."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.matching import TermIndex
from planloom.planning.drafting.tasks import Task
from planloom.planning.drafting.words import join_keys
from planloom.planning.drafts import ExistingTask

MIN_TITLE_SIMILARITY = 0.7
MIN_PLAN_SIZE_RATIO = 0.5
MIN_PLAN_DELIVERABLE_COUNT = 2


def select_uncovered_tasks(
    tasks: list[Task], existing_tasks: list[ExistingTask], brief: Brief
) -> list[Task]:
    """Return the tasks that no existing task covers.

    A link to a deliverable survives renaming. A task without a deliverable cannot be recognized
    once renamed, so such tasks are proposed only to a project that has no plan yet.
    """
    covered_keys = {
        get_text_key(text) for existing in existing_tasks for text in existing.deliverables
    }
    has_plan = len(existing_tasks) >= MIN_PLAN_SIZE_RATIO * len(tasks)

    def is_covered(task: Task) -> bool:
        if task.deliverables:
            return covered_keys.issuperset(map(get_text_key, task.deliverables))
        return has_plan or len(covered_keys) >= MIN_PLAN_DELIVERABLE_COUNT

    return remove_namesakes([task for task in tasks if not is_covered(task)], existing_tasks, brief)


def remove_namesakes(
    tasks: list[Task], existing_tasks: list[ExistingTask], brief: Brief
) -> list[Task]:
    """Remove the tasks whose title an existing task has, or nearly has if it is not linked."""
    extract_terms = brief.language.extract_terms
    title_keys = {get_text_key(existing.title) for existing in existing_tasks}
    title_terms = [
        extract_terms(existing.title) for existing in existing_tasks if not existing.deliverables
    ]
    index = TermIndex(title_terms)

    def has_namesake(task: Task) -> bool:
        return get_text_key(task.title) in title_keys or any(
            index.list_similar(terms, MIN_TITLE_SIMILARITY)
            for terms in (extract_terms(task.title), task.terms)
        )

    return [task for task in tasks if not has_namesake(task)]


def get_text_key(text: str) -> str:
    return join_keys(text) or text
