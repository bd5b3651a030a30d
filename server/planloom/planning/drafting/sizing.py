"""Splits a task that is too large along the parts that the brief gives it."""

import math
import re
from dataclasses import replace

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import (
    FEATURE_KIND_NAME,
    PRODUCT_KIND_NAME,
    Kind,
    Stage,
    load_kinds,
)
from planloom.planning.drafting.estimates import MAX_ESTIMATE_DAYS, measure_days
from planloom.planning.drafting.language import apply_rewrites
from planloom.planning.drafting.phrases import (
    INSTRUCTION_FORMS,
    NOUN_FORMS,
    QUOTED_FORMS,
    RULE_FORMS,
    Form,
    Phrase,
)
from planloom.planning.drafting.sources import create_entry_tasks
from planloom.planning.drafting.tasks import Origin, Task, create_task, write_task_title
from planloom.planning.drafting.titles import add_article

MAX_SUBTASKS_PER_TASK = 6
MIN_SPLIT_COUNT = 3
MAX_SPLIT_COUNT = 36
MAX_CORE_NAME_LENGTH = 45

# A lowercase start excludes a list of technologies.
BRACKETED_LIST_PATTERN = re.compile(r"\(([a-zà-ÿ][^(),]*,[^()]*)\)")


def list_own_subtasks(task: Task, brief: Brief) -> list[Task]:
    """Return the parts that the text of task gives, as in "app with maps and payments"."""
    language = brief.language
    _, *rest = language.grammar.list_opener.split(task.phrase.complement, maxsplit=1)
    text = "".join(rest) or task.phrase.explanation
    entries = create_entry_tasks(text, task.page, brief)
    forms = {entry.phrase.form for entry in entries}
    if forms and forms <= INSTRUCTION_FORMS:
        return entries
    if task.phrase.explanation:
        explanation = create_task(task.phrase.explanation, Origin.PART, brief, task.page)
        if explanation.phrase.form in INSTRUCTION_FORMS:
            return [explanation]
    return entries if forms <= NOUN_FORMS else []


def list_product_parts(task: Task, brief: Brief) -> list[Task]:
    """Return the parts of a product in "app (maps, chat)" or "API for stays, rooms and rates"."""
    language = brief.language
    match = BRACKETED_LIST_PATTERN.search(task.source_text)
    if match and (entries := create_entry_tasks(match[1], task.page, brief)):
        return entries if all(entry.phrase.form not in QUOTED_FORMS for entry in entries) else []
    _, *rest = language.grammar.purpose_opener.split(task.phrase.complement, maxsplit=1)
    entries = create_entry_tasks("".join(rest), task.page, brief)
    if any(entry.phrase.form in INSTRUCTION_FORMS for entry in entries):
        return [entry for entry in entries if entry.phrase.form in INSTRUCTION_FORMS]
    texts = [entry.source_text for entry in entries]
    kind = load_kinds()[FEATURE_KIND_NAME] if task.kind.is_feature else task.kind
    return [
        Task(
            origin=Origin.PART,
            source_text=text,
            phrase=Phrase(Form.IMPERATIVE, "", language.wording.purpose_part.format(text=text)),
            kind=kind,
            is_classified=True,
            terms=language.extract_terms(text),
            page=task.page,
        )
        # A list of names, as in "for iOS, Android and Windows", gives platforms and not parts.
        for text in (texts if len(texts) >= MIN_SPLIT_COUNT else [])
        if text.islower()
    ]


def split_large_tasks(tasks: list[Task], brief: Brief) -> list[Task]:
    for task in tasks:
        task.subtasks = task.subtasks or list_own_subtasks(task, brief)
        if task.kind.split_count and not task.subtasks:
            task.subtasks = list_product_parts(task, brief)
    return [part for task in tasks for part in split_task(task, brief)]


def split_task(task: Task, brief: Brief) -> list[Task]:
    """Split large production work. A document or a purchase stays one task, however detailed."""
    subtask_count = len(task.subtasks)
    if not subtask_count or task.kind.is_document or task.kind.is_procedure:
        return [task]
    is_large = (
        subtask_count >= (task.kind.split_count or MAX_SUBTASKS_PER_TASK + 1)
        or measure_days(task, brief) > MAX_ESTIMATE_DAYS
    )
    verb_count = sum(bool(subtask.phrase.verb) for subtask in task.subtasks)
    is_production = task.kind.stage is Stage.BUILD or 2 * verb_count > subtask_count
    if not is_large or not is_production:
        return [task]
    if subtask_count > MAX_SPLIT_COUNT:
        return split_evenly(task, brief)
    return split_by_subtask(task, brief)


def split_by_subtask(task: Task, brief: Brief) -> list[Task]:
    """Return a task for each subtask that is a piece of work. Conditions and checks stay steps."""
    steps = [item for item in task.subtasks if is_step(item, task, brief)]
    parts = [item for item in task.subtasks if item not in steps]
    if len(parts) < (task.kind.split_count or MIN_SPLIT_COUNT):
        return [task]
    for part in parts:
        part.deliverables = list(task.deliverables)
        part.phase_index = task.phase_index
        part.whole = task
        part.kind = choose_part_kind(part, task)
    task.subtasks = steps
    if task.kind.split_count:
        task.is_core = True
        task.title = write_core_title(task, brief)
    return [task, *parts] if task.is_core or task.kind.is_feature or steps else parts


def is_step(item: Task, whole: Task, brief: Brief) -> bool:
    """Return whether item is a condition, a check, or the product that whole already is."""
    group = item.phrase.noun_group
    is_unqualified = bool(item.phrase.verb) and group.text == item.phrase.complement
    has_same_name = is_unqualified and group.head_key == whole.phrase.noun_group.head_key
    is_product = item.kind.name == PRODUCT_KIND_NAME and (
        has_same_name or item.terms <= whole.terms
    )
    return is_product or is_constraint(item, brief)


def is_constraint(item: Task, brief: Brief) -> bool:
    """Return whether item is a rule or a check, which says nothing of how to do the work."""
    phrase = item.phrase
    return phrase.form in RULE_FORMS or phrase.verb in brief.language.grammar.checking_verbs


def choose_part_kind(part: Task, whole: Task) -> Kind:
    is_production = whole.is_classified and whole.kind.stage is Stage.BUILD
    if not part.is_classified and is_production and not whole.kind.is_feature:
        return whole.kind
    return load_kinds()[FEATURE_KIND_NAME] if part.kind.name == PRODUCT_KIND_NAME else part.kind


def write_core_title(task: Task, brief: Brief) -> str:
    """Return a title for a product without its parts, or "" when its text has no short name."""
    language, phrase = brief.language, task.phrase
    name = phrase.noun_group.text
    is_made = not phrase.verb or phrase.verb in language.grammar.making_verbs
    if not is_made or not task.is_named_by_head or not 0 < len(name) <= MAX_CORE_NAME_LENGTH:
        return ""
    title = language.wording.core_title.format(subject=add_article(name, brief))
    return apply_rewrites(title, language.grammar.contractions)


def split_evenly(task: Task, brief: Brief) -> list[Task]:
    """Return numbered tasks that each take a run of consecutive subtasks as their steps."""
    subtasks = task.subtasks
    count = math.ceil(len(subtasks) / MAX_SUBTASKS_PER_TASK)
    title = write_task_title(task, brief)
    parts = []
    for index in range(count):
        run = subtasks[len(subtasks) * index // count : len(subtasks) * (index + 1) // count]
        part_title = brief.language.wording.part_title.format(
            title=title, number=index + 1, count=count
        )
        parts.append(replace(task, title=part_title, page=run[0].page, subtasks=run, risks=[]))
    return parts
