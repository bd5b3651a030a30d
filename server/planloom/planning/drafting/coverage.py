"""Removes the tasks whose work a running project already has."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.matching import TermIndex, measure_similarity
from planloom.planning.drafting.tasks import Task
from planloom.planning.drafting.words import join_keys
from planloom.planning.drafts import ExistingTask

MIN_TITLE_SIMILARITY = 0.7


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
    linked_tasks = [task for task in tasks if task.deliverables]
    unlinked_count = len(tasks) - len(linked_tasks)
    has_plan = bool(covered_keys) or 2 * len(existing_tasks) >= unlinked_count + len(linked_tasks)
    candidates = [
        task
        for task in (linked_tasks if has_plan else tasks)
        if not task.deliverables
        or not covered_keys.issuperset(map(get_text_key, task.deliverables))
    ]
    unlinked_titles = [existing.title for existing in existing_tasks if not existing.deliverables]
    title_keys = {get_text_key(existing.title) for existing in existing_tasks}
    title_terms = [brief.language.extract_terms(title) for title in unlinked_titles]
    index = TermIndex(title_terms)

    def has_similar_title(task: Task) -> bool:
        terms = brief.language.extract_terms(task.title)
        return get_text_key(task.title) in title_keys or any(
            measure_similarity(terms, title_terms[match]) >= MIN_TITLE_SIMILARITY
            for match in index.score_matches(terms)
        )

    return [task for task in candidates if not has_similar_title(task)]


def get_text_key(text: str) -> str:
    return join_keys(text) or text
