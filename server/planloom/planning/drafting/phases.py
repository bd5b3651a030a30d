"""Reads the summary's phases, and finds the tasks that their names describe."""

from collections import defaultdict
from dataclasses import dataclass

from planloom.analysis.schemas import Phase
from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import Stage
from planloom.planning.drafting.cleaning import split_name
from planloom.planning.drafting.matching import measure_similarity
from planloom.planning.drafting.tasks import Origin, Task, create_task
from planloom.planning.drafting.words import join_keys, split_keys

MIN_NAME_SCORE = 0.5
MIN_COVERING_SCORE = 0.6
SAME_KIND_BONUS = 0.3
OTHER_STAGE_PENALTY = 0.2


@dataclass(frozen=True)
class StatedPhase:
    """A general phase, such as "Execution" or "Week 2", names no particular work."""

    task: Task
    key: str
    stage: Stage
    is_general: bool


def list_phase_names(brief: Brief) -> list[str]:
    default_names = brief.language.wording.types[brief.project_type.name].phases
    return [phase.name for phase in brief.summary.phases] or default_names


def read_phases(brief: Brief) -> list[StatedPhase]:
    return [read_phase(phase, brief) for phase in brief.summary.phases]


def read_phase(phase: Phase, brief: Brief) -> StatedPhase:
    language = brief.language
    task = create_task(phase.name, Origin.PHASE, brief, phase.page)
    task.phase_index = phase.order
    name, _ = split_name(phase.name, language)
    keys = split_keys(name)
    stages = [language.stages_by_key[key] for key in keys if key in language.stages_by_key]
    is_general = (len(keys) == 1 and not task.is_classified) or all(
        key in language.stages_by_key or key in language.ignored_keys or key.isdigit()
        for key in keys
    )
    is_general = is_general or bool(language.grammar.section_name.fullmatch(name))
    if stages and (is_general or not task.is_classified):
        stage = stages[0]
    else:
        stage = Stage.BUILD if is_general else task.kind.stage
    return StatedPhase(task, join_keys(name), stage, is_general)


def match_named_phases(tasks: list[Task], phases: list[StatedPhase]) -> list[Task]:
    """Put tasks in the phases that name them. Return a task for each specific phase left over."""
    specific_phases = [phase for phase in phases if not phase.is_general]
    indexes_by_term = defaultdict(list)
    for index, phase in enumerate(specific_phases):
        for term in phase.task.terms:
            indexes_by_term[term].append(index)
    covered_indexes = set()
    phase_tasks_by_text = {phase.task.source_text: phase.task for phase in phases}
    for task in tasks:
        if task.source_text in phase_tasks_by_text:
            task.phase_index = phase_tasks_by_text[task.source_text].phase_index
        candidates = sorted({index for term in task.terms for index in indexes_by_term[term]})
        scores = {index: score_phase(task, specific_phases[index]) for index in candidates}
        best_index = max(scores, key=scores.__getitem__, default=None)
        if best_index is None or scores[best_index] < MIN_NAME_SCORE:
            continue
        phase_task = specific_phases[best_index].task
        if task.phase_index is None:
            task.phase_index = phase_task.phase_index
        if scores[best_index] >= MIN_COVERING_SCORE and task.phase_index == phase_task.phase_index:
            if best_index not in covered_indexes:
                task.subtasks = task.subtasks or phase_task.subtasks
            covered_indexes.add(best_index)
    task_texts = {task.source_text for task in tasks}
    return [
        phase.task
        for index, phase in enumerate(specific_phases)
        if index not in covered_indexes and phase.task.source_text not in task_texts
    ]


def score_phase(task: Task, phase: StatedPhase) -> float:
    score = measure_similarity(task.terms, phase.task.terms)
    is_same_kind = task.kind is phase.task.kind and task.is_classified
    is_same_verb = bool(task.phrase.verb) and task.phrase.verb == phase.task.phrase.verb
    # "Hardware procurement" names "The specified hardware is procured", however long that is.
    if (is_same_kind or is_same_verb) and phase.task.terms <= task.terms:
        return max(score + SAME_KIND_BONUS, MIN_COVERING_SCORE)
    if is_same_kind:
        return score + SAME_KIND_BONUS
    return score if task.kind.stage is phase.stage else score - OTHER_STAGE_PENALTY
