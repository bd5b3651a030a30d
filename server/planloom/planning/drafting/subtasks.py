"""Turns the document's work items into subtasks, without the prose and the deleted work."""

from collections import defaultdict
from dataclasses import dataclass

from planloom.analysis.schemas import WorkItem
from planloom.planning.drafting.brief import Brief, read_brief
from planloom.planning.drafting.cleaning import split_name
from planloom.planning.drafting.matching import measure_containment, measure_similarity
from planloom.planning.drafting.phrases import Form
from planloom.planning.drafting.tasks import Origin, Task, create_task
from planloom.planning.drafting.words import join_keys
from planloom.planning.drafts import DraftRequest

MAX_NOUN_WORD_COUNT = 9
MAX_SENTENCE_WORD_COUNT = 10
MAX_RESULT_WORD_COUNT = 16
MIN_REWORDING_SIMILARITY = 0.5
MIN_RESTATEMENT_SIMILARITY = 0.85
MIN_MENTION_RATIO = 0.66
MAX_NESTING_DEPTH = 2


@dataclass
class WorkItemGroups:
    """The work items by the text that they are listed under."""

    items_by_parent: dict[str, list[WorkItem]]
    deleted_terms: list[frozenset[str]]
    brief: Brief

    def take_items(self, parent_text: str, depth: int = 0) -> tuple[list[Task], list[str]]:
        """Remove the items under parent_text. Return those that state work, and the other texts."""
        subtasks, notes = [], []
        for item in self.items_by_parent.pop(parent_text, []):
            if self.mentions_deleted_deliverable(item.text):
                continue
            subtask = create_task(item.text, Origin.PART, self.brief, item.page)
            if not is_actionable(subtask, self.brief):
                notes.append(item.text)
                continue
            if depth < MAX_NESTING_DEPTH:
                children, subtask.notes = self.take_items(item.text, depth + 1)
                subtask.subtasks = [
                    child for child in children if not is_restatement(child, subtask)
                ]
            subtasks.append(subtask)
        return subtasks, notes

    def remove_repeated_items(self, parent_texts: list[str]) -> None:
        """Remove the items under parent_texts that another parent also lists."""
        listed_texts = {
            item.text.casefold()
            for parent_text, items in self.items_by_parent.items()
            if parent_text not in parent_texts
            for item in items
        }
        for parent_text in parent_texts:
            items = self.items_by_parent[parent_text]
            items[:] = [item for item in items if item.text.casefold() not in listed_texts]

    def mentions_deleted_deliverable(self, text: str) -> bool:
        if not self.deleted_terms:
            return False
        terms = self.brief.language.extract_terms(text)
        return any(
            measure_containment(deleted, terms) >= MIN_MENTION_RATIO
            for deleted in self.deleted_terms
        )


def group_work_items(
    work_items: list[WorkItem], analyzed_deliverables: list[str], brief: Brief
) -> WorkItemGroups:
    distinct_items = {(item.parent_text, join_keys(item.text)): item for item in work_items}
    items_by_parent = defaultdict(list)
    for item in distinct_items.values():
        items_by_parent[item.parent_text].append(item)
    deleted_texts = find_deleted_deliverables(analyzed_deliverables, brief)
    for text in deleted_texts:
        items_by_parent.pop(text, None)
    deleted_terms = [extract_name_terms(text, brief) for text in deleted_texts]
    return WorkItemGroups(dict(items_by_parent), deleted_terms, brief)


def list_remaining_work_items(request: DraftRequest) -> list[WorkItem]:
    """Return the work items that neither belong to nor mention a deleted deliverable."""
    brief = read_brief(request.summary, request.work_items)
    groups = group_work_items(request.work_items, request.analyzed_deliverables, brief)
    kept_texts = {item.text for item in request.summary.deliverables}
    return [
        item
        for parent_text, items in groups.items_by_parent.items()
        if parent_text in kept_texts or not groups.mentions_deleted_deliverable(parent_text)
        for item in items
        if not groups.mentions_deleted_deliverable(item.text)
    ]


def find_deleted_deliverables(analyzed_texts: list[str], brief: Brief) -> list[str]:
    """Return the analyzed deliverables that the summary neither keeps nor rewords."""
    current_texts = {item.text for item in brief.summary.deliverables}
    if current_texts.issuperset(analyzed_texts):
        return []
    new_terms = [extract_name_terms(text, brief) for text in current_texts - set(analyzed_texts)]
    return [
        text
        for text in analyzed_texts
        if text not in current_texts
        and not any(
            measure_similarity(extract_name_terms(text, brief), terms) > MIN_REWORDING_SIMILARITY
            for terms in new_terms
        )
    ]


def extract_name_terms(text: str, brief: Brief) -> frozenset[str]:
    """Return the terms of the part of text that names its subject."""
    language = brief.language
    name, _ = split_name(text, language)
    return language.extract_terms(language.grammar.list_opener.split(name, maxsplit=1)[0])


def is_restatement(item: Task, task: Task) -> bool:
    return measure_similarity(item.terms, task.terms) >= MIN_RESTATEMENT_SIMILARITY


def is_actionable(subtask: Task, brief: Brief) -> bool:
    grammar, phrase = brief.language.grammar, subtask.phrase
    if not subtask.terms or subtask.is_delivered or grammar.non_work.search(subtask.source_text):
        return False
    word_count = len(phrase.complement.split())
    match phrase.form:
        case Form.NOUN:
            return word_count <= MAX_NOUN_WORD_COUNT
        case Form.SENTENCE:
            return word_count <= MAX_SENTENCE_WORD_COUNT
        case Form.RESULT:
            return word_count <= MAX_RESULT_WORD_COUNT
        case Form.STATEMENT:
            return bool(grammar.obligation.search(phrase.complement))
        case _:
            return phrase.form is not Form.PROSE
