"""Writes a task's steps: the brief's own words first, completed with the steps of its kind."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.language import apply_rewrites
from planloom.planning.drafting.phrases import parse_phrase
from planloom.planning.drafting.sizing import MAX_ITEMS_PER_TASK, list_details
from planloom.planning.drafting.tasks import Task
from planloom.planning.drafting.titles import (
    add_article,
    shorten_text,
    write_instruction,
    write_subject,
)
from planloom.planning.drafting.words import capitalize_first

MAX_STEP_COUNT = 7
TARGET_STEP_LENGTH = 160
MIN_SUFFICIENT_STEP_COUNT = 3


def write_steps(task: Task, brief: Brief) -> list[str]:
    language = brief.language
    texts = [item.text for item in task.work_items] or list_details(task, brief)
    stated_steps = [write_stated_step(text, task, brief) for text in texts[:MAX_ITEMS_PER_TASK]]
    first_step, *middle_steps, last_step = write_kind_steps(task, brief)
    if len(stated_steps) >= MIN_SUFFICIENT_STEP_COUNT:
        middle_steps = []
    if task.risks and task.kind.name == "plan":
        middle_steps.append(language.wording.risk_step)
    opening_steps = [first_step] if len(stated_steps) < MAX_ITEMS_PER_TASK else []
    steps = list(dict.fromkeys([*opening_steps, *stated_steps, *middle_steps]))
    return [*steps[: MAX_STEP_COUNT - 1], last_step]


def write_kind_steps(task: Task, brief: Brief) -> list[str]:
    subject = write_subject(task.phrase, task.title, brief)
    contractions = brief.language.grammar.contractions
    return [
        apply_rewrites(step.format(subject=subject), contractions) if "{" in step else step
        for step in brief.language.kinds[task.kind.name].steps
    ]


def write_stated_step(text: str, task: Task, brief: Brief) -> str:
    language = brief.language
    phrase = parse_phrase(text, brief)
    kind_text = language.kinds[task.kind.name]
    if phrase.verb:
        step = write_instruction(phrase, task.kind, brief)
    else:
        step = f"{kind_text.step_verb} {add_article(phrase.complement, brief)}"
        step = capitalize_first(apply_rewrites(step, language.grammar.contractions))
    if phrase.explanation:
        step = f"{step}: {phrase.explanation}"
    return shorten_text(step, language, TARGET_STEP_LENGTH)
