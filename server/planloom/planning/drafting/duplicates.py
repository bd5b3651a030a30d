"""Gives each task a title of its own, and merges the tasks that no title can tell apart."""

from collections import defaultdict

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.shortening import find_longest_prefix
from planloom.planning.drafting.tasks import Task, choose_verb, copy_deliverables, write_task_title
from planloom.planning.drafting.titles import write_instruction

MAX_EXTENDED_TITLE_LENGTH = 85
MAX_QUALIFIER_LENGTH = 30


def resolve_duplicates(tasks: list[Task], brief: Brief) -> list[Task]:
    """Set each title. Equal titles are lengthened, or else merged within a phase, or numbered."""
    tasks_by_title = defaultdict(list)
    for task in tasks:
        title = write_task_title(task, brief)
        tasks_by_title[title.casefold()].append((task, title))
    merged_tasks = set()
    for duplicates in tasks_by_title.values():
        if len(duplicates) == 1:
            task, task.title = duplicates[0]
        else:
            merged_tasks.update(resolve_equal_titles(duplicates, brief))
    distinct_tasks = [task for task in tasks if task not in merged_tasks]
    number_equal_titles(distinct_tasks)
    return distinct_tasks


def resolve_equal_titles(duplicates: list[tuple[Task, str]], brief: Brief) -> list[Task]:
    """Set the titles of duplicates, and return those that were merged into an earlier one."""
    is_ambiguous = False
    for task, title in duplicates:
        task.title = task.title or write_extended_title(task, brief) or title
        # A title that was cut and cannot be lengthened would read as a copy of the others.
        is_ambiguous |= task.title == title and len(task.phrase.text) > MAX_EXTENDED_TITLE_LENGTH
    is_ambiguous &= len({task.phase_index for task, _ in duplicates}) == 1
    first_tasks: dict[tuple[int | None, str], Task] = {}
    merged_tasks = []
    for task, title in duplicates:
        task.title = title if is_ambiguous else task.title
        first = first_tasks.setdefault((task.phase_index, task.title.casefold()), task)
        if first is not task:
            merge_task(task, first)
            merged_tasks.append(task)
    return merged_tasks


def merge_task(task: Task, target: Task) -> None:
    copy_deliverables(task, target)
    target.subtasks = target.subtasks + task.subtasks
    own_texts = [task.source_text] if task.source_text != target.source_text else []
    target.notes = own_texts + target.notes + task.notes


def number_equal_titles(tasks: list[Task]) -> None:
    used_titles = set()
    for task in tasks:
        title, number = task.title, 1
        while task.title.casefold() in used_titles:
            number += 1
            task.title = f"{title} ({number})"
        used_titles.add(task.title.casefold())


def write_extended_title(task: Task, brief: Brief) -> str:
    instruction = write_instruction(task.phrase, choose_verb(task, brief), brief)
    if task.phrase.explanation:
        instruction += f": {task.phrase.explanation}"
    elif task.whole and len(task.whole.phrase.text) <= MAX_QUALIFIER_LENGTH:
        instruction += f" ({task.whole.phrase.text})"
    return find_longest_prefix(instruction, brief.language, MAX_EXTENDED_TITLE_LENGTH)
