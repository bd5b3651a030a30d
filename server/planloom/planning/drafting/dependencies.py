"""Orders tasks and links each one to the work that must finish before it can start."""

from collections import defaultdict
from dataclasses import dataclass, field

from planloom.planning.drafting.catalog import (
    GENERAL_KIND_NAME,
    IMPROVEMENT_KIND_NAME,
    PLAN_KIND_NAME,
    PRODUCT_KIND_NAME,
    Stage,
)
from planloom.planning.drafting.matching import TermIndex
from planloom.planning.drafting.tasks import Origin, Task, get_core, is_software_build
from planloom.planning.drafting.words import get_stem
from planloom.planning.drafts import MAX_DEPENDENCY_COUNT

MIN_RELATED_SCORE = 0.3
MIN_CONTINUATION_SCORE = 1.0


def sort_tasks(tasks: list[Task]) -> list[Task]:
    """Return tasks by phase and then by kind. A task depends only on tasks that precede it."""
    return sorted(tasks, key=lambda task: (task.phase_index, get_rank(task)))


def get_rank(task: Task) -> float:
    """Return the rank of the kind of task, or for a feature a rank after its product's core."""
    core = get_core(task)
    return max(task.kind.rank, core.kind.rank + 0.5) if core else task.kind.rank


@dataclass
class EarlierTasks:
    """The tasks before one task, as bit masks in which bit i stands for the task at index i."""

    by_kind: dict[str, int] = field(default_factory=lambda: defaultdict(int))
    by_stage: list[int] = field(default_factory=lambda: [0] * len(Stage))
    by_term: dict[str, int] = field(default_factory=lambda: defaultdict(int))
    from_phase_names: int = 0
    software_builds: int = 0
    in_earlier_phases: int = 0

    def add_task(self, task: Task, index: int) -> None:
        bit = 1 << index
        self.by_kind[task.kind.name] |= bit
        self.by_stage[task.kind.stage] |= bit
        for term in task.terms:
            self.by_term[term] |= bit
        self.from_phase_names |= bit if task.origin is Origin.PHASE else 0
        self.software_builds |= bit if is_software_build(task) else 0


def find_dependencies(tasks: list[Task], has_stated_phases: bool) -> list[list[int]]:
    """Return the indexes of the direct prerequisites of each of the sorted tasks."""
    term_index = TermIndex(task.terms for task in tasks)
    shared_terms = find_shared_terms(tasks)
    earlier = EarlierTasks()
    prerequisite_masks = []
    bits_by_task: dict[Task | None, int] = {}
    for index, task in enumerate(tasks):
        if index and task.phase_index != tasks[index - 1].phase_index:
            earlier.in_earlier_phases = (1 << index) - 1
        subject_mask = find_subject_mask(task, shared_terms[task.kind.name], earlier)
        mask = find_kind_mask(task, earlier, subject_mask) | find_phase_mask(task, earlier)
        # Work of no particular kind has no other order than that of the summary's phases.
        if has_stated_phases and task.kind.name in (GENERAL_KIND_NAME, IMPROVEMENT_KIND_NAME):
            mask |= earlier.in_earlier_phases
        mask |= bits_by_task.get(get_core(task), 0)
        for other_index, score in term_index.score_matches(task.terms).items():
            if other_index < index and is_related_prerequisite(task, tasks[other_index], score):
                mask |= 1 << other_index
        prerequisite_masks.append(mask or find_fallback_mask(task, earlier))
        earlier.add_task(task, index)
        bits_by_task[task] = 1 << index
    return remove_redundant_edges(prerequisite_masks)


def find_shared_terms(tasks: list[Task]) -> dict[str, frozenset[str]]:
    """Return, by kind name, the terms that every task of the kind has."""
    shared_terms: dict[str, frozenset[str]] = {}
    for task in tasks:
        shared_terms[task.kind.name] = shared_terms.get(task.kind.name, task.terms) & task.terms
    return shared_terms


def find_subject_mask(task: Task, shared_terms: frozenset[str], earlier: EarlierTasks) -> int:
    """Return the earlier tasks that have a term that tells task from the others of its kind."""
    mask = 0
    for term in task.terms - shared_terms - {get_stem(task.phrase.noun_group.head_key)}:
        mask |= earlier.by_term[term]
    return mask


def find_kind_mask(task: Task, earlier: EarlierTasks, subject_mask: int) -> int:
    """Return the tasks of the kinds and stages that task follows.

    A kind or stage with tasks in subject_mask contributes only those: of two guides, the one on
    billing follows the billing API and not the booking API.
    """
    kind = task.kind
    group_masks = [earlier.by_kind[name] for name in kind.follows]
    if kind.follows_stages:
        group_masks += earlier.by_stage[: kind.stage]
    mask = 0
    for group_mask in group_masks:
        mask |= group_mask & subject_mask or group_mask
    return mask


def find_phase_mask(task: Task, earlier: EarlierTasks) -> int:
    """Return the prerequisites that the order of the summary's phases implies."""
    if not is_software_build(task):
        return find_stated_order_mask(task, earlier) & earlier.in_earlier_phases
    # Software builds on the product of an earlier phase, but unrelated features stay parallel.
    is_product = task.kind.name == PRODUCT_KIND_NAME
    mask = earlier.software_builds if is_product else earlier.by_kind[PRODUCT_KIND_NAME]
    if task.origin is Origin.PHASE:
        mask |= earlier.by_kind[task.kind.name] & earlier.from_phase_names
    return mask & earlier.in_earlier_phases


def find_stated_order_mask(task: Task, earlier: EarlierTasks) -> int:
    """Return the tasks that task follows if the summary puts them in an earlier phase."""
    kind = task.kind
    mask = earlier.from_phase_names if task.origin is Origin.PHASE else 0
    if kind.is_document:
        # A detailed specification builds on the outline that precedes it.
        return mask | (earlier.by_kind[kind.name] if kind.stage < Stage.BUILD else 0)
    # A decision or an analysis that is planned after a pilot needs its results.
    if kind.stage in (Stage.DEFINE, Stage.BUILD):
        mask |= earlier.by_stage[Stage.LAUNCH]
    return mask


def is_related_prerequisite(task: Task, other: Task, score: float) -> bool:
    """Return whether other, which precedes task and shares terms with it, must finish first."""
    if other.kind.name in task.kind.follows_related:
        return score >= MIN_RELATED_SCORE
    return other.phase_index != task.phase_index and score >= MIN_CONTINUATION_SCORE


def find_fallback_mask(task: Task, earlier: EarlierTasks) -> int:
    """Return the prerequisites of a task whose kind names none that the plan contains."""
    plan_mask = earlier.by_kind[PLAN_KIND_NAME]
    first_plan_mask = plan_mask & -plan_mask
    if task.kind.stage >= Stage.VERIFY:
        return earlier.by_stage[Stage.BUILD] or first_plan_mask
    return first_plan_mask


def remove_redundant_edges(prerequisite_masks: list[int]) -> list[list[int]]:
    """Return the transitive reduction of a graph whose edges all lead to lower indexes."""
    ancestor_masks: list[int] = []
    dependencies = []
    for remaining_mask in prerequisite_masks:
        direct_indexes: list[int] = []
        ancestor_mask = 0
        while remaining_mask and len(direct_indexes) < MAX_DEPENDENCY_COUNT:
            index = remaining_mask.bit_length() - 1
            direct_indexes.append(index)
            ancestor_mask |= ancestor_masks[index] | 1 << index
            remaining_mask &= ~ancestor_mask
        ancestor_masks.append(ancestor_mask)
        dependencies.append(direct_indexes[::-1])
    return dependencies
