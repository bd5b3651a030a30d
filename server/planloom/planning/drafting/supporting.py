"""Adds the work that a type of project needs and that the brief does not mention."""

from dataclasses import replace

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import PLAN_KIND_NAME, load_kinds
from planloom.planning.drafting.phrases import NOUN_FORMS, QUOTED_FORMS, Form, Phrase, names_result
from planloom.planning.drafting.tasks import Origin, Task, create_titled_task
from planloom.planning.drafting.titles import write_quotation, write_title

MIN_DETAILED_TASK_COUNT = 3
MAX_COVERED_COUNT = 16
MAX_RESULT_NAME_LENGTH = 45


def create_supporting_tasks(tasks: list[Task], brief: Brief) -> list[Task]:
    """Return the essential tasks of the type's outline, or all of it when the brief is sparse.

    An entry is omitted when one of tasks is already of its kind. A delivered plan does not
    replace the kick-off of the remaining work.
    """
    present_names = {
        task.kind.name
        for task in tasks
        if task.is_classified and not (task.is_delivered and task.kind.name == PLAN_KIND_NAME)
    }
    all_names = {task.kind.name for task in tasks}
    stated_count = sum(bool(task.deliverables or task.page) for task in tasks)
    has_features = any(task.kind.is_feature for task in tasks)

    def is_needed(kind_name: str) -> bool:
        if kind_name in present_names or (has_features and load_kinds()[kind_name].is_feature):
            return False
        if stated_count < MIN_DETAILED_TASK_COUNT:
            return True
        triggers = brief.project_type.essential_kinds.get(kind_name)
        return triggers is not None and (not triggers or not all_names.isdisjoint(triggers))

    outline = create_type_tasks(brief.project_type.name, brief)
    supporting_tasks = [task for task in outline if is_needed(task.kind.name)]
    for task in supporting_tasks:
        task.subtasks = list_covered_results(task, tasks, brief)
    return supporting_tasks


def list_covered_results(task: Task, tasks: list[Task], brief: Brief) -> list[Task]:
    """Return the results that task tests or designs."""
    covered_tasks = [
        other
        for other in tasks
        if other.kind.name in task.kind.covers
        and not other.is_delivered
        and other.phrase.verb not in brief.language.grammar.chore_verbs
    ]
    return [convert_to_result(other, brief) for other in covered_tasks[:MAX_COVERED_COUNT]]


def convert_to_result(task: Task, brief: Brief) -> Task:
    """Return task as a short noun phrase, which can follow the step verb of another task."""
    language, phrase = brief.language, task.phrase
    if phrase.form in QUOTED_FORMS:
        name = language.wording.quotation.format(text=write_quotation(phrase.complement, brief))
    elif phrase.form not in NOUN_FORMS and not names_result(phrase, language):
        name = language.wording.quotation.format(text=write_title(phrase, "", brief))
    elif len(phrase.complement) > MAX_RESULT_NAME_LENGTH and phrase.noun_group.text:
        name = phrase.noun_group.text
    else:
        name = phrase.complement
    return replace(task, phrase=Phrase(Form.NOUN, "", name))


def create_type_tasks(type_name: str, brief: Brief) -> list[Task]:
    """Return every task of the outline of a type of project."""
    return [
        create_titled_task(title, Origin.PROJECT_TYPE, kind_name)
        for kind_name, title in brief.language.wording.types[type_name].tasks
    ]
