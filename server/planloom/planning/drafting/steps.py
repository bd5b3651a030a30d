"""Writes a task's steps: the brief's own words first, completed with the steps of its kind."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import (
    CRITERIA_KIND_NAME,
    FEATURE_KIND_NAME,
    GENERAL_KIND_NAME,
    PLAN_KIND_NAME,
    Stage,
)
from planloom.planning.drafting.language import apply_rewrites
from planloom.planning.drafting.phrases import NOUN_FORMS, Form, names_result
from planloom.planning.drafting.shortening import shorten_text
from planloom.planning.drafting.sizing import MAX_SUBTASKS_PER_TASK, is_constraint
from planloom.planning.drafting.tasks import Origin, Task, choose_verb
from planloom.planning.drafting.titles import add_article, write_instruction
from planloom.planning.drafting.variants import get_step_texts
from planloom.planning.drafting.verbs import hides_verb
from planloom.planning.drafting.words import capitalize_first

MAX_STEP_COUNT = 7
TARGET_STEP_LENGTH = 140
MAX_SUBJECT_LENGTH = 45
MIN_SUFFICIENT_STEP_COUNT = 3


def write_steps(task: Task, brief: Brief) -> list[str]:
    """Return the stated steps alone when they describe the work, and else within the kind's."""
    subtasks = task.subtasks[:MAX_SUBTASKS_PER_TASK]
    stated_steps = list(dict.fromkeys(write_stated_step(item, task, brief) for item in subtasks))
    first_step, *middle_steps, last_step = write_kind_steps(task, brief)
    if task.risks and task.kind.name == PLAN_KIND_NAME:
        middle_steps.append(brief.language.wording.risk_step)
    work_items = [item for item in subtasks if not is_constraint(item, brief)]
    action_count = sum(bool(item.phrase.verb) for item in work_items)
    if min(action_count, len(stated_steps)) >= MIN_SUFFICIENT_STEP_COUNT:
        return stated_steps
    # The default steps of work of no known kind add nothing to even one stated step.
    is_general = task.step_kind_name == GENERAL_KIND_NAME and not task.variant_name
    if len(work_items) >= (1 if is_general else MIN_SUFFICIENT_STEP_COUNT):
        middle_steps = []
    # The first of the middle steps is the main work, which the stated steps detail.
    steps = [first_step, *middle_steps[:1], *stated_steps, *middle_steps[1:]]
    excess_count = max(len(steps) + 1 - MAX_STEP_COUNT, 0)
    for step in [*reversed(middle_steps), first_step][:excess_count]:
        steps.remove(step)
    return list(dict.fromkeys([*steps, last_step]))[:MAX_STEP_COUNT]


def write_kind_steps(task: Task, brief: Brief) -> list[str]:
    language = brief.language
    steps = get_step_texts(task, brief).steps
    if "{" not in "".join(steps):
        return steps
    subject = write_subject(task, brief)
    contractions = language.grammar.contractions
    return [
        apply_rewrites(step.format(subject=subject), contractions) if "{" in step else step
        for step in steps
    ]


def write_subject(task: Task, brief: Brief) -> str:
    """Return a short name of the result of task, or the general one of its kind."""
    is_neutral = task.step_kind_name in (FEATURE_KIND_NAME, GENERAL_KIND_NAME)
    is_nameable = task.is_named_by_head or (is_neutral and task.origin is not Origin.PHASE)
    name = find_result_name(task, brief) if is_nameable else ""
    return name or brief.language.kinds[task.step_kind_name].subject


def find_result_name(task: Task, brief: Brief) -> str:
    phrase = task.phrase
    if names_result(phrase, brief.language):
        noun_phrase = phrase.complement
    elif phrase.form in NOUN_FORMS:
        noun_phrase = add_article(phrase.complement, brief)
    else:
        return ""
    name = shorten_text(noun_phrase, brief.language, MAX_SUBJECT_LENGTH)
    return name if len(name) <= MAX_SUBJECT_LENGTH else ""


def write_stated_step(subtask: Task, task: Task, brief: Brief) -> str:
    language, phrase = brief.language, subtask.phrase
    is_stated_noun = phrase.form is Form.NOUN and task.origin is not Origin.PROJECT_TYPE
    is_rule = is_stated_noun and (
        task.kind.name == CRITERIA_KIND_NAME
        or hides_verb(phrase.complement, phrase.noun_group.text, language)
    )
    if is_rule or phrase.form is Form.SENTENCE:
        text = shorten_text(phrase.complement, language, TARGET_STEP_LENGTH)
        return language.wording.requirement_step.format(text=capitalize_first(text))
    step = write_instruction(phrase, choose_step_verb(subtask, task, brief), brief)
    if phrase.explanation:
        step = f"{step}: {phrase.explanation}"
    return shorten_text(step, language, TARGET_STEP_LENGTH)


def choose_step_verb(subtask: Task, task: Task, brief: Brief) -> str:
    """Return the verb of the subtask's own kind only where task is a loose group of work."""
    verb = brief.language.verbs_by_head.get(subtask.phrase.noun_group.head_key)
    if verb and subtask.kind.stage is Stage.VERIFY and task.origin is not Origin.PROJECT_TYPE:
        return verb
    is_recognized = subtask.is_named_by_head and subtask.kind.domain in brief.domains
    if is_recognized and not task.is_classified and not task.kind.is_feature:
        return choose_verb(subtask, brief)
    return brief.language.kinds[task.step_kind_name].step_verb
