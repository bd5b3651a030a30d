"""Adds the work that a type of project needs and that the brief does not mention."""

from dataclasses import replace

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import load_kinds
from planloom.planning.drafting.phrases import Form, Phrase
from planloom.planning.drafting.tasks import Origin, Task, get_core

MIN_DETAILED_TASK_COUNT = 3
MAX_COVERED_COUNT = 5


def create_supporting_tasks(tasks: list[Task], brief: Brief) -> list[Task]:
    """Return the essential tasks of the type's outline, or all of it when the brief is sparse.

    An entry is omitted when one of tasks is already of its kind.
    """
    present_names = {task.kind.name for task in tasks if task.is_classified}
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
        task.subtasks = list_covered_results(task, tasks)
    return supporting_tasks


def list_covered_results(task: Task, tasks: list[Task]) -> list[Task]:
    """Return the results that task tests or designs, if they are few and all have short names."""
    covered_tasks = [
        other for other in tasks if other.kind.name in task.kind.covers and not get_core(other)
    ]
    are_named = all(other.phrase.form in (Form.NOUN, Form.RESULT) for other in covered_tasks)
    if not are_named or len(covered_tasks) > MAX_COVERED_COUNT:
        return []
    return [
        replace(other, phrase=other.phrase._replace(form=Form.NOUN, verb="", explanation=""))
        for other in covered_tasks
    ]


def create_type_tasks(type_name: str, brief: Brief) -> list[Task]:
    """Return every task of the outline of a type of project."""
    return [
        Task(
            origin=Origin.PROJECT_TYPE,
            source_text=title,
            phrase=Phrase(Form.IMPERATIVE, "", title),
            kind=load_kinds()[kind_name],
            is_classified=True,
            terms=frozenset(),
            title=title,
        )
        for kind_name, title in brief.language.wording.types[type_name].tasks
    ]
