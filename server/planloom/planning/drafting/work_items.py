"""Attaches the document's work items to the tasks that they describe."""

from collections import defaultdict

from planloom.analysis.schemas import WorkItem
from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.cleaning import split_name
from planloom.planning.drafting.matching import TermIndex, measure_similarity
from planloom.planning.drafting.tasks import Task
from planloom.planning.drafting.words import join_keys, list_keywords

MIN_PARENT_SIMILARITY = 0.7
MIN_TEXT_SCORE = 1.5
MIN_NAMED_TERM_RATIO = 0.6
MAX_RESTATEMENT_SIMILARITY = 0.8


def attach_work_items(tasks: list[Task], work_items: list[WorkItem], brief: Brief) -> None:
    """Attach each work item to at most one task.

    A work item under a specific heading that matches no task is dropped, because that heading can
    be a deliverable that the owner deleted.
    """
    index = TermIndex(task.terms for task in tasks)
    for parent_text, items in group_by_parent(work_items).items():
        parent = find_parent_task(parent_text, tasks, index, brief)
        if parent is None and not is_general_heading(parent_text, brief):
            continue
        for item in items:
            terms = brief.language.extract_terms(item.text)
            task = parent or find_described_task(terms, tasks, index)
            if task and measure_similarity(terms, task.terms) < MAX_RESTATEMENT_SIMILARITY:
                task.work_items.append(item)


def group_by_parent(work_items: list[WorkItem]) -> dict[str, list[WorkItem]]:
    distinct_items = {(item.parent_text, join_keys(item.text)): item for item in work_items}
    groups = defaultdict(list)
    for item in distinct_items.values():
        groups[item.parent_text].append(item)
    return groups


def find_parent_task(
    parent_text: str, tasks: list[Task], index: TermIndex, brief: Brief
) -> Task | None:
    for task in tasks:
        if task.source_text == parent_text:
            return task
    terms = brief.language.extract_terms(split_name(parent_text, brief.language)[0])
    candidates = [tasks[task_index] for task_index in sorted(index.score_matches(terms))]
    best = max(candidates, key=lambda task: measure_similarity(terms, task.terms), default=None)
    return best if best and measure_similarity(terms, best.terms) >= MIN_PARENT_SIMILARITY else None


def is_general_heading(text: str, brief: Brief) -> bool:
    """Return whether text is a heading such as "Requirements", which names no deliverable."""
    language = brief.language
    headings = language.wording.general_headings
    specific_terms = language.extract_terms(text) - language.general_heading_terms
    return not text or (not specific_terms and not headings.isdisjoint(list_keywords(text)))


def find_described_task(terms: frozenset[str], tasks: list[Task], index: TermIndex) -> Task | None:
    scores = index.score_matches(terms)
    for task_index in sorted(scores, key=lambda candidate: (-scores[candidate], candidate)):
        task = tasks[task_index]
        named_ratio = len(terms & task.terms) / len(task.terms)
        if scores[task_index] >= MIN_TEXT_SCORE or named_ratio >= MIN_NAMED_TERM_RATIO:
            return task
    return None
