"""Reads the summary's phases: the stage of each, and whether its name states any work."""

from dataclasses import dataclass

from planloom.analysis.schemas import Phase
from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import MILESTONE_KIND_NAME, Stage, load_kinds
from planloom.planning.drafting.cleaning import split_name
from planloom.planning.drafting.language import Language
from planloom.planning.drafting.phrases import SENTENCE_FORMS, Form
from planloom.planning.drafting.tasks import Origin, Task, create_task, is_named
from planloom.planning.drafting.titles import write_quotation
from planloom.planning.drafting.words import join_keys, list_key_pairs, split_keys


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
    keys = list_key_pairs(keys) + keys
    stages = [language.stages_by_key[key] for key in keys if key in language.stages_by_key]
    is_priority = bool(language.grammar.priority_name.fullmatch(name))
    is_milestone = not is_priority and names_no_work(name, task, language)
    is_general = is_priority or (
        not is_milestone and is_general_name(name, task, bool(stages), language)
    )
    if stages and (is_general or not task.is_classified):
        stage = stages[0]
    else:
        stage = Stage.BUILD if is_general else task.kind.stage
    if is_milestone:
        task.kind = load_kinds()[MILESTONE_KIND_NAME]
        task.title = language.wording.milestone_title.format(text=write_quotation(name, brief))
    elif task.phrase.form is Form.NOUN and not has_fitting_verb(task, language):
        task.title = language.wording.phase_title.format(text=write_quotation(name, brief))
    return StatedPhase(task, join_keys(name), stage, is_general)


def is_general_name(name: str, task: Task, has_stage_word: bool, language: Language) -> bool:
    keys = split_keys(name)
    is_unrecognized = not task.is_classified and not task.phrase.verb
    return (
        (len(keys) == 1 and not task.is_classified)
        or (has_stage_word and is_unrecognized)
        or bool(language.grammar.section_name.fullmatch(name))
        or bool(language.grammar.label.fullmatch(name))
        or all(
            key in language.stages_by_key or key in language.ignored_keys or key.isdigit()
            for key in split_keys(task.phrase.complement if is_unrecognized else name)
        )
    )


def has_fitting_verb(task: Task, language: Language) -> bool:
    """Return whether a verb is known to fit the noun phrase of task, which is otherwise quoted."""
    group = task.phrase.noun_group
    is_known = is_named(task, language) or group.head_key in language.verbs_by_head
    return is_known and not language.grammar.list_separator.search(group.text)


def names_no_work(name: str, task: Task, language: Language) -> bool:
    """Return whether name is a state or a moment, such as "Registration opens"."""
    is_sentence = task.phrase.form in SENTENCE_FORMS
    return is_sentence or bool(language.grammar.milestone_name.search(name))
