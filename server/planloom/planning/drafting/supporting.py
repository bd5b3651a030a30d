"""Adds the work that a type of project needs and that the brief does not mention."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import load_kinds
from planloom.planning.drafting.phrases import Phrase
from planloom.planning.drafting.tasks import Origin, Task

MIN_DETAILED_TASK_COUNT = 5


def create_supporting_tasks(tasks: list[Task], brief: Brief) -> list[Task]:
    """Return the type's essential tasks, or its whole outline when tasks are few.

    An entry is omitted when one of tasks is already of its kind.
    """
    project_type = brief.project_type
    present_kind_names = {task.kind.name for task in tasks}
    is_detailed = len(tasks) >= MIN_DETAILED_TASK_COUNT
    has_features = any(task.kind.is_feature for task in tasks)
    return [
        create_supporting_task(kind_name, title, brief)
        for kind_name, title in brief.language.wording.types[project_type.name].tasks
        if kind_name not in present_kind_names
        and (kind_name in project_type.essential_kinds or not is_detailed)
        and not (has_features and load_kinds()[kind_name].is_feature)
    ]


def create_supporting_task(kind_name: str, title: str, brief: Brief) -> Task:
    verb, _, complement = title.partition(" ")
    return Task(
        origin=Origin.PROJECT_TYPE,
        source_text=title,
        phrase=Phrase(verb, complement, has_noun_complement=False),
        kind=load_kinds()[kind_name],
        is_classified=True,
        title=title,
        terms=frozenset(),
    )
