"""Estimates tasks, and splits a task that is too large along the parts that the brief gives it."""

import math
import re
from dataclasses import replace

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import (
    FEATURE_KIND_NAME,
    PRODUCT_KIND_NAME,
    Stage,
    load_kinds,
)
from planloom.planning.drafting.phrases import INSTRUCTION_FORMS, Form
from planloom.planning.drafting.sources import create_entry_tasks
from planloom.planning.drafting.tasks import Origin, Task, create_task, write_task_title

MAX_ESTIMATE_DAYS = 10
MAX_PART_DAYS = 4
MAX_SUBTASKS_PER_TASK = 6
MIN_SPLIT_COUNT = 3
MAX_SPLIT_COUNT = 36
DAYS_PER_SUBTASK_RATIO = 0.2
DAYS_PER_SECTION_RATIO = 0.1

# A count of things, which excludes years, prices and percentages.
QUANTITY_PATTERN = re.compile(r"^(?!19\d\d|20\d\d)(?:\d+[-–])?(\d{2,6}) [^\W\d]")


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
    return entries if forms <= {Form.NOUN, Form.RESULT} else []


def measure_days(task: Task) -> int:
    """Return the working days that task needs, which can exceed MAX_ESTIMATE_DAYS."""
    is_whole = task.origin is not Origin.PART and (task.is_named_by_head or not task.is_classified)
    is_full_size = is_whole or task.origin in (Origin.PHASE, Origin.PROJECT_TYPE, Origin.GOAL)
    base_days = task.kind.days if is_full_size else min(task.kind.days, MAX_PART_DAYS)
    ratio = DAYS_PER_SECTION_RATIO if task.kind.is_document else DAYS_PER_SUBTASK_RATIO
    extra_days = max(len(task.subtasks) - 1, 0) * base_days * ratio
    if match := QUANTITY_PATTERN.search(task.phrase.complement):
        extra_days += math.log10(max(int(match[1]), 1))
    return round(base_days + extra_days)


def estimate_days(task: Task) -> int:
    return min(measure_days(task), MAX_ESTIMATE_DAYS)


def split_large_tasks(tasks: list[Task], brief: Brief) -> list[Task]:
    for task in tasks:
        task.subtasks = task.subtasks or list_own_subtasks(task, brief)
    return [part for task in tasks for part in split_task(task, brief)]


def split_task(task: Task, brief: Brief) -> list[Task]:
    """Split large production work. A document or a meeting stays one task, however detailed."""
    subtask_count = len(task.subtasks)
    is_large = measure_days(task) > MAX_ESTIMATE_DAYS or subtask_count > MAX_SUBTASKS_PER_TASK
    verb_count = sum(bool(subtask.phrase.verb) for subtask in task.subtasks)
    is_production = task.kind.stage is Stage.BUILD or 2 * verb_count > subtask_count
    if not is_large or not is_production or task.kind.is_document:
        return [task]
    if subtask_count > MAX_SPLIT_COUNT:
        return split_evenly(task, brief)
    return split_by_subtask(task)


def split_by_subtask(task: Task) -> list[Task]:
    """Return a task for each subtask that is a piece of work. The conditions remain steps."""
    conditions = [item for item in task.subtasks if item.phrase.form is Form.STATEMENT]
    parts = [item for item in task.subtasks if item not in conditions]
    if len(parts) < MIN_SPLIT_COUNT:
        return [task]
    for part in parts:
        part.deliverables = list(task.deliverables)
        part.phase_index = task.phase_index
        part.whole = task
        if not part.is_classified and task.kind.stage is Stage.BUILD and not task.kind.is_feature:
            part.kind = task.kind
        elif part.kind.name == PRODUCT_KIND_NAME:
            part.kind = load_kinds()[FEATURE_KIND_NAME]
    # The features of a product still need the product's own skeleton.
    needs_whole = task.kind.is_feature or conditions
    return [replace(task, subtasks=conditions), *parts] if needs_whole else parts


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
