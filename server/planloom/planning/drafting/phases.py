"""Puts each task in one of the summary's phases, or in a default phase when it has none."""

from collections import defaultdict
from dataclasses import dataclass, replace
from itertools import accumulate

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import Stage, load_kinds
from planloom.planning.drafting.cleaning import remove_label
from planloom.planning.drafting.matching import measure_similarity
from planloom.planning.drafting.tasks import Origin, Task, create_task
from planloom.planning.drafting.words import split_keys

MIN_NAME_SIMILARITY = 0.5
SAME_KIND_BONUS = 0.3
OTHER_STAGE_PENALTY = 0.15
MIN_COVERING_SIMILARITY = 0.6
GENERAL_KIND_NAME = "general"


@dataclass(frozen=True)
class StatedPhase:
    """A general phase, such as "Execution", names a stage and no particular work."""

    task: Task
    stage: Stage
    is_general: bool


def list_phase_names(brief: Brief) -> list[str]:
    default_names = brief.language.wording.types[brief.project_type.name].phases
    return [phase.name for phase in brief.summary.phases] or default_names


def read_phases(brief: Brief) -> list[StatedPhase]:
    phases = []
    for index, phase in enumerate(brief.summary.phases):
        task = create_task(phase.name, Origin.PHASE, brief, phase.page)
        task.phase_index = index
        keys = split_keys(remove_label(phase.name, brief.language))
        stages = [find_named_stage(key, brief) for key in keys]
        named_stages = [stage for stage in stages if stage is not None]
        is_general = all(
            stage is not None or key in brief.language.ignored_keys or key.isdigit()
            for key, stage in zip(keys, stages, strict=True)
        )
        if named_stages and (is_general or not task.is_classified):
            phases.append(StatedPhase(task, named_stages[0], is_general))
        else:
            phases.append(
                StatedPhase(task, Stage.BUILD if is_general else task.kind.stage, is_general)
            )
    return phases


def find_named_stage(key: str, brief: Brief) -> Stage | None:
    stage_names = brief.language.wording.stage_names
    return next((stage for stage in Stage if key in stage_names[stage]), None)


def match_named_phases(tasks: list[Task], phases: list[StatedPhase]) -> list[Task]:
    """Put tasks in the phases that name them. Return a task for each specific phase left over."""
    phase_indexes_by_term = defaultdict(list)
    for index, phase in enumerate(phases):
        for term in phase.task.terms:
            phase_indexes_by_term[term].append(index)
    covered_indexes = set()
    for task in tasks:
        candidates = sorted({i for term in task.terms for i in phase_indexes_by_term[term]})
        scores = {index: score_phase(task, phases[index]) for index in candidates}
        best_index = max(scores, key=scores.__getitem__, default=None)
        if best_index is not None and scores[best_index] >= MIN_NAME_SIMILARITY:
            task.phase_index = best_index
            if scores[best_index] >= MIN_COVERING_SIMILARITY:
                covered_indexes.add(best_index)
    return [
        phase.task
        for index, phase in enumerate(phases)
        if index not in covered_indexes and not phase.is_general
    ]


def score_phase(task: Task, phase: StatedPhase) -> float:
    score = measure_similarity(task.terms, phase.task.terms)
    if task.kind is phase.task.kind:
        return score + SAME_KIND_BONUS
    return score if task.kind.stage is phase.stage else score - OTHER_STAGE_PENALTY


def assign_remaining_phases(tasks: list[Task], phases: list[StatedPhase]) -> None:
    """Put each task that no phase names in a phase of its stage, keeping the document's order."""
    tasks_by_stage = defaultdict(list)
    for task in tasks:
        if task.phase_index is None:
            tasks_by_stage[task.kind.stage].append(task)
    for stage, stage_tasks in tasks_by_stage.items():
        indexes = find_stage_phases(stage, phases) if phases else [stage.value]
        for position, task in enumerate(stage_tasks):
            same_kind = (i for i in indexes if phases and phases[i].task.kind is task.kind)
            spread_index = indexes[position * len(indexes) // len(stage_tasks)]
            is_setup = task.origin is Origin.PROJECT_TYPE and stage < Stage.BUILD
            task.phase_index = indexes[0] if is_setup else next(same_kind, spread_index)


def find_stage_phases(stage: Stage, phases: list[StatedPhase]) -> list[int]:
    """Return the indexes of the phases in which work of stage can take place."""
    indexes = [index for index, phase in enumerate(phases) if phase.stage is stage]
    if stage is Stage.DEFINE:
        return [0]
    if stage is Stage.CLOSE:
        return [len(phases) - 1]
    if indexes:
        return [index for index in indexes if phases[index].is_general] or indexes
    reached_stages = accumulate((phase.stage for phase in phases), max)
    earlier_count = sum(reached < stage for reached in reached_stages)
    if stage > Stage.BUILD:
        earlier_count = max((i + 1 for i, p in enumerate(phases) if p.stage < stage), default=0)
    return [max(earlier_count - 1, 0)]


def create_empty_phase_tasks(
    tasks: list[Task], phases: list[StatedPhase], brief: Brief
) -> list[Task]:
    """Return a task for each general phase that has none, so that the plan uses every phase."""
    used_indexes = {task.phase_index for task in tasks}
    return [
        replace(
            phase.task,
            kind=phase.task.kind if phase.task.is_classified else load_kinds()[GENERAL_KIND_NAME],
            title=brief.language.wording.phase_title.format(name=phase.task.source_text[:80]),
        )
        for index, phase in enumerate(phases)
        if index not in used_indexes
    ]
