"""Runs the drafting stages in order and converts their result to drafts."""

from collections import Counter

from planloom.analysis.schemas import WorkItem
from planloom.planning.drafting.brief import Brief, read_brief
from planloom.planning.drafting.coverage import select_uncovered_tasks
from planloom.planning.drafting.dependencies import find_dependencies, sort_tasks
from planloom.planning.drafting.descriptions import write_descriptions
from planloom.planning.drafting.phases import (
    assign_remaining_phases,
    create_empty_phase_tasks,
    list_phase_names,
    match_named_phases,
    read_phases,
)
from planloom.planning.drafting.risks import attach_risks
from planloom.planning.drafting.sizing import estimate_days, split_large_tasks
from planloom.planning.drafting.sources import create_source_tasks
from planloom.planning.drafting.steps import write_steps
from planloom.planning.drafting.supporting import create_supporting_tasks
from planloom.planning.drafting.tasks import Task
from planloom.planning.drafting.titles import shorten_text, write_instruction
from planloom.planning.drafting.work_items import attach_work_items
from planloom.planning.drafts import DraftRequest, TaskDraft, TechStep

EXTENDED_TITLE_LENGTH = 70


class BuiltinDrafter:
    def draft_tasks(self, request: DraftRequest) -> list[TaskDraft]:
        brief = read_brief(request.summary)
        tasks = create_tasks(brief, request.work_items)
        attach_risks(tasks, brief)
        make_titles_distinct(tasks, brief)
        if request.existing_tasks:
            tasks = select_uncovered_tasks(tasks, request.existing_tasks, brief)
        return convert_to_drafts(tasks, brief)


def create_tasks(brief: Brief, work_items: list[WorkItem]) -> list[Task]:
    phases = read_phases(brief)
    tasks = create_source_tasks(brief)
    tasks += match_named_phases(tasks, phases)
    attach_work_items(tasks, work_items, brief)
    tasks = split_large_tasks(tasks, brief)
    tasks += create_supporting_tasks(tasks, brief)
    assign_remaining_phases(tasks, phases)
    tasks += create_empty_phase_tasks(tasks, phases, brief)
    return sort_tasks(tasks)


def make_titles_distinct(tasks: list[Task], brief: Brief) -> None:
    """Lengthen equal titles with more of their text, and number those that remain equal."""
    title_counts = Counter(task.title.casefold() for task in tasks)
    used_titles = set()
    for task in tasks:
        if title_counts[task.title.casefold()] > 1:
            instruction = write_instruction(task.phrase, task.kind, brief)
            if task.phrase.explanation:
                instruction += f": {task.phrase.explanation}"
            task.title = shorten_text(instruction, brief.language, EXTENDED_TITLE_LENGTH)
        base_title, number = task.title, 1
        while task.title.casefold() in used_titles:
            number += 1
            task.title = f"{base_title} ({number})"
        used_titles.add(task.title.casefold())


def convert_to_drafts(tasks: list[Task], brief: Brief) -> list[TaskDraft]:
    phase_names = list_phase_names(brief)
    descriptions = write_descriptions(tasks, brief)
    dependencies = find_dependencies(tasks)
    ids = [f"task-{number}" for number in range(1, len(tasks) + 1)]
    return [
        TaskDraft(
            id=ids[index],
            title=task.title,
            description=descriptions[index],
            tech_steps=[TechStep(text=text) for text in write_steps(task, brief)],
            deliverables=task.deliverables,
            risks=task.risks,
            phase=phase_names[task.phase_index or 0],
            estimate_days=estimate_days(task, brief),
            depends_on=[ids[prerequisite] for prerequisite in dependencies[index]],
            source_page=task.page,
            skill_hints=list(task.kind.skills),
        )
        for index, task in enumerate(tasks)
    ]
