"""Estimates a task from its kind, its subtasks and the words and numbers that give its size."""

import math
import re

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.phrases import QUOTED_FORMS
from planloom.planning.drafting.tasks import Origin, Task
from planloom.planning.drafting.variants import get_variant
from planloom.planning.drafting.words import add_key_pairs

MAX_ESTIMATE_DAYS = 10
MAX_PART_DAYS = 4
MAX_CHORE_DAYS = 2
WORKING_DAYS_PER_WEEK = 5
CORE_RATIO = 0.6
SMALL_RATIO = 0.55
LARGE_RATIO = 1.4
DAYS_PER_SUBTASK_RATIO = 0.2
DAYS_PER_SECTION_RATIO = 0.1
MAX_SECTION_COUNT = 8

DIGIT_PATTERN = re.compile(r"\d")
# A count of items, which excludes years, prices, percentages, durations and versions.
QUANTITY_PATTERN = re.compile(
    r"(?:^|(?<=[a-z] ))(?!19\d\d|20\d\d)(?:\d+[-–])?(\d{1,3}(?:,\d{3})+|\d{2,6})"
    r"(?:-page\b| (?!(?:second|minute|hour|day|week|month|year|percent|ms)s?\b)[a-zà-ÿ]{3})"
)


def estimate_days(task: Task, brief: Brief) -> int:
    return min(measure_days(task, brief), MAX_ESTIMATE_DAYS)


def measure_days(task: Task, brief: Brief) -> int:
    """Return the working days that task needs, which can exceed MAX_ESTIMATE_DAYS."""
    if stated_days := find_stated_days(task.source_text, brief):
        return stated_days
    is_whole = task.origin is not Origin.PART and (task.is_named_by_head or not task.is_classified)
    is_full_size = is_whole or task.origin in (Origin.PHASE, Origin.PROJECT_TYPE, Origin.GOAL)
    if variant := get_variant(task):
        base_days = variant.days
    else:
        base_days = task.kind.days if is_full_size else min(task.kind.days, MAX_PART_DAYS)
    if task.phrase.verb in brief.language.grammar.chore_verbs:
        base_days = min(base_days, MAX_CHORE_DAYS)
    extra_count = max(len(task.subtasks) - 1, 0)
    if task.kind.is_document or task.origin is Origin.PROJECT_TYPE:
        extra_ratio = min(extra_count, MAX_SECTION_COUNT) * DAYS_PER_SECTION_RATIO
    else:
        extra_ratio = extra_count * DAYS_PER_SUBTASK_RATIO
    days = base_days * (measure_size_ratio(task, brief) + extra_ratio)
    text = task.phrase.complement
    if DIGIT_PATTERN.search(text) and (match := QUANTITY_PATTERN.search(text)):
        days += math.log10(max(int(match[1].replace(",", "")), 1))
    return max(round(days), 1)


def find_stated_days(text: str, brief: Brief) -> int:
    """Return the working days that text gives itself, as "Floor plan (3 days)" does, or 0."""
    match = brief.language.grammar.stated_duration.search(text)
    if match is None:
        return 0
    return int(match["count"]) * (WORKING_DAYS_PER_WEEK if match["weeks"] else 1)


def measure_size_ratio(task: Task, brief: Brief) -> float:
    if task.is_core:
        return CORE_RATIO
    if task.phrase.form in QUOTED_FORMS:
        return 1
    grammar = brief.language.grammar
    keywords = add_key_pairs(task.phrase.noun_group.keys)
    if not grammar.large_words.isdisjoint(keywords):
        return LARGE_RATIO
    return 1 if grammar.small_words.isdisjoint(keywords) else SMALL_RATIO
