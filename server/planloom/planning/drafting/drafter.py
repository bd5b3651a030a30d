"""Runs the drafting stages in order and converts their result to drafts."""

from functools import cache

from planloom.planning.drafting.brief import Brief, read_brief
from planloom.planning.drafting.coverage import select_uncovered_tasks
from planloom.planning.drafting.delivered import mark_delivered_tasks, replace_delivered_tasks
from planloom.planning.drafting.dependencies import find_dependencies, sort_tasks
from planloom.planning.drafting.descriptions import write_descriptions
from planloom.planning.drafting.duplicates import resolve_duplicates
from planloom.planning.drafting.estimates import estimate_days
from planloom.planning.drafting.overlaps import merge_overlapping_tasks
from planloom.planning.drafting.phase_assignment import assign_phases
from planloom.planning.drafting.phase_matching import match_named_phases
from planloom.planning.drafting.phases import StatedPhase, read_phases
from planloom.planning.drafting.risks import attach_risks
from planloom.planning.drafting.rules import fold_rules
from planloom.planning.drafting.sections import assign_section_phases
from planloom.planning.drafting.sizing import split_large_tasks
from planloom.planning.drafting.sources import create_deliverable_tasks, create_outline_tasks
from planloom.planning.drafting.steps import write_steps
from planloom.planning.drafting.subtasks import group_work_items
from planloom.planning.drafting.supporting import create_supporting_tasks
from planloom.planning.drafting.tasks import Task
from planloom.planning.drafting.variants import list_skill_hints, select_variants
from planloom.planning.drafting.work_items import WorkItemRouter
from planloom.planning.drafts import DraftRequest, TaskDraft, TechStep

MIN_STATED_TASK_COUNT = 4


class BuiltinDrafter:
    def draft_tasks(self, request: DraftRequest) -> list[TaskDraft]:
        brief = read_brief(request.summary, request.work_items)
        phases = read_phases(brief)
        tasks = create_tasks(request, phases, brief)
        phase_names = assign_phases(tasks, phases, brief)
        select_variants(tasks, brief)
        tasks = resolve_duplicates(sort_tasks(tasks), brief)
        attach_risks(tasks, brief)
        if request.existing_tasks:
            tasks = select_uncovered_tasks(tasks, request.existing_tasks, brief)
        return convert_to_drafts(tasks, phase_names, brief)


def create_tasks(request: DraftRequest, phases: list[StatedPhase], brief: Brief) -> list[Task]:
    tasks = create_deliverable_tasks(brief)
    groups = group_work_items(request.work_items, request.analyzed_deliverables, brief)
    tasks += WorkItemRouter(tasks, phases, brief).route_items(groups)
    assign_section_phases(tasks, brief)
    tasks = fold_rules(tasks, brief)
    if not brief.summary.deliverables and len(tasks) < MIN_STATED_TASK_COUNT:
        tasks += create_outline_tasks(brief)
    tasks += match_named_phases(tasks, phases)
    tasks = merge_overlapping_tasks(split_large_tasks(tasks, brief), brief)
    mark_delivered_tasks(tasks, phases)
    return replace_delivered_tasks(tasks + create_supporting_tasks(tasks, brief), brief)


def convert_to_drafts(tasks: list[Task], phase_names: list[str], brief: Brief) -> list[TaskDraft]:
    descriptions = write_descriptions(tasks, brief)
    dependencies = find_dependencies(tasks, has_stated_phases=bool(brief.summary.phases))
    ids = [f"task-{number}" for number in range(1, len(tasks) + 1)]
    # Tasks of one kind share most of their steps, which are validated once.
    create_step = cache(lambda text: TechStep(text=text))
    return [
        TaskDraft(
            id=ids[index],
            title=task.title,
            description=descriptions[index],
            tech_steps=list(map(create_step, write_steps(task, brief))),
            deliverables=task.deliverables,
            risks=task.risks,
            phase=phase_names[task.phase_index or 0],
            estimate_days=estimate_days(task, brief),
            depends_on=[ids[prerequisite] for prerequisite in dependencies[index]],
            source_page=task.page,
            skill_hints=list_skill_hints(task),
        )
        for index, task in enumerate(tasks)
    ]
