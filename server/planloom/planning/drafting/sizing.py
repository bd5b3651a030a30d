"""Estimates tasks, and splits a task that is too large along the parts that the brief gives it."""

import math
import re
from dataclasses import replace

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import Stage
from planloom.planning.drafting.phrases import split_list
from planloom.planning.drafting.tasks import Origin, Task, create_task
from planloom.planning.drafting.titles import shorten_text

MAX_ESTIMATE_DAYS = 10
MAX_PART_DAYS = 4
MAX_ITEMS_PER_TASK = 6
MAX_SPLIT_COUNT = 10
MAX_DETAIL_WORD_COUNT = 8
FREE_PART_COUNT = 1
DAYS_PER_PART_RATIO = 0.2

# A count of things, which excludes years, percentages and version numbers.
QUANTITY_PATTERN = re.compile(r"(?<![\w.$€£])(?!19\d\d|20\d\d)(\d{2,6}) [^\W\d]")


def list_details(task: Task, brief: Brief) -> list[str]:
    """Return the parts that the task's own text lists, as in "app with maps and payments"."""
    language = brief.language
    _, *rest = language.grammar.list_opener.split(task.phrase.complement, maxsplit=1)
    entries = split_list("".join(rest) or task.phrase.explanation, language)
    is_list = len(entries) > 1 and all(
        len(entry.split()) <= MAX_DETAIL_WORD_COUNT for entry in entries
    )
    return entries[:MAX_SPLIT_COUNT] if is_list else []


def measure_days(task: Task, brief: Brief) -> int:
    """Return the working days that task needs, which can exceed MAX_ESTIMATE_DAYS."""
    base_days = min(task.kind.days, MAX_PART_DAYS) if task.origin is Origin.PART else task.kind.days
    part_count = len(task.work_items) or len(list_details(task, brief))
    extra_days = max(part_count - FREE_PART_COUNT, 0) * base_days * DAYS_PER_PART_RATIO
    if match := QUANTITY_PATTERN.search(task.phrase.complement):
        extra_days += math.log10(max(int(match[1]), 1))
    return round(base_days + extra_days)


def estimate_days(task: Task, brief: Brief) -> int:
    return min(measure_days(task, brief), MAX_ESTIMATE_DAYS)


def split_large_tasks(tasks: list[Task], brief: Brief) -> list[Task]:
    return [part for task in tasks for part in split_task(task, brief)]


def split_task(task: Task, brief: Brief) -> list[Task]:
    item_count = len(task.work_items)
    if measure_days(task, brief) <= MAX_ESTIMATE_DAYS and item_count <= MAX_ITEMS_PER_TASK:
        return [task]
    is_divisible = task.kind.stage is Stage.BUILD or task.origin is Origin.PHASE
    if is_divisible and 1 < item_count <= MAX_SPLIT_COUNT:
        return [create_part(item.text, item.page, task, brief) for item in task.work_items]
    if item_count > MAX_ITEMS_PER_TASK:
        return split_evenly(task, brief)
    if is_divisible and (details := list_details(task, brief)):
        return [create_part(text, task.page, task, brief) for text in details]
    return [task]


def create_part(text: str, page: int | None, whole: Task, brief: Brief) -> Task:
    part = create_task(text, Origin.PART, brief, page, fallback_kind=whole.kind)
    return replace(part, deliverables=list(whole.deliverables), phase_index=whole.phase_index)


def split_evenly(task: Task, brief: Brief) -> list[Task]:
    """Return numbered tasks that each take a run of consecutive work items as their steps."""
    items = task.work_items[: MAX_SPLIT_COUNT * MAX_ITEMS_PER_TASK]
    count = math.ceil(len(items) / MAX_ITEMS_PER_TASK)
    runs = [items[len(items) * i // count : len(items) * (i + 1) // count] for i in range(count)]
    title = shorten_text(task.title, brief.language)
    template = brief.language.wording.part_title
    return [
        replace(
            task,
            title=template.format(title=title, number=number, count=count),
            page=run[0].page,
            deliverables=list(task.deliverables),
            work_items=run,
            risks=[],
        )
        for number, run in enumerate(runs, start=1)
    ]
