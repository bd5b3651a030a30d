"""Writes a task's steps: the brief's own words first, completed with the steps of its kind."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import FEATURE_KIND_NAME, GENERAL_KIND_NAME, PLAN_KIND_NAME
from planloom.planning.drafting.language import apply_rewrites
from planloom.planning.drafting.phrases import NOUN_FORMS, Form
from planloom.planning.drafting.shortening import shorten_text
from planloom.planning.drafting.sizing import MAX_SUBTASKS_PER_TASK
from planloom.planning.drafting.tasks import Task, choose_verb
from planloom.planning.drafting.titles import add_article, write_instruction
from planloom.planning.drafting.variants import get_step_texts
from planloom.planning.drafting.verbs import hides_verb
from planloom.planning.drafting.words import capitalize_first

MAX_STEP_COUNT = 7
TARGET_STEP_LENGTH = 140
MAX_SUBJECT_LENGTH = 45
MIN_SUFFICIENT_STEP_COUNT = 3


def write_steps(task: Task, brief: Brief) -> list[str]:
    subtasks = task.subtasks[:MAX_SUBTASKS_PER_TASK]
    stated_steps = list(dict.fromkeys(write_stated_step(item, task, brief) for item in subtasks))
    first_step, *middle_steps, last_step = write_kind_steps(task, brief)
    # The default steps of work of no known kind add nothing to even one stated step.
    is_general = task.kind.name == GENERAL_KIND_NAME and not task.variant_name
    if len(stated_steps) >= (1 if is_general else MIN_SUFFICIENT_STEP_COUNT):
        middle_steps = []
    if task.risks and task.kind.name == PLAN_KIND_NAME:
        middle_steps.append(brief.language.wording.risk_step)
    opening_steps = [first_step] if len(stated_steps) < MAX_SUBTASKS_PER_TASK else []
    steps = [*opening_steps, *stated_steps, *middle_steps][: MAX_STEP_COUNT - 1]
    return list(dict.fromkeys([*steps, last_step]))


def write_kind_steps(task: Task, brief: Brief) -> list[str]:
    language = brief.language
    steps = get_step_texts(task, brief).steps
    if "{" not in "".join(steps):
        return steps
    subject = write_subject(task, brief) or language.kinds[task.kind.name].subject
    contractions = language.grammar.contractions
    return [apply_rewrites(step.format(subject=subject), contractions) for step in steps]


def write_subject(task: Task, brief: Brief) -> str:
    """Return a short name of the result of task, or "" when its text has none."""
    phrase = task.phrase
    if phrase.form is Form.IMPERATIVE and phrase.verb in brief.language.grammar.making_verbs:
        noun_phrase = phrase.complement
    elif phrase.form in NOUN_FORMS:
        noun_phrase = add_article(phrase.complement, brief)
    else:
        return ""
    if not task.is_named_by_head and task.kind.name not in (FEATURE_KIND_NAME, GENERAL_KIND_NAME):
        return ""
    subject = shorten_text(noun_phrase, brief.language, MAX_SUBJECT_LENGTH)
    return subject if len(subject) <= MAX_SUBJECT_LENGTH else ""


def write_stated_step(subtask: Task, task: Task, brief: Brief) -> str:
    language, phrase = brief.language, subtask.phrase
    if phrase.form is Form.NOUN and hides_verb(phrase.noun_group.text, language):
        text = shorten_text(phrase.complement, language, TARGET_STEP_LENGTH)
        return language.wording.requirement_step.format(text=capitalize_first(text))
    step = write_instruction(phrase, choose_step_verb(subtask, task, brief), brief)
    if phrase.explanation:
        step = f"{step}: {phrase.explanation}"
    return shorten_text(step, language, TARGET_STEP_LENGTH)


def choose_step_verb(subtask: Task, task: Task, brief: Brief) -> str:
    """Return the verb of the subtask's own kind only where task is a loose group of work."""
    is_recognized = subtask.is_named_by_head and subtask.kind.domain in brief.domains
    if is_recognized and not task.is_classified and not task.kind.is_feature:
        return choose_verb(subtask, brief)
    return brief.language.kinds[task.kind.name].step_verb
