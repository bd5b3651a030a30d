"""The task that the drafting stages pass to one another and complete."""

from dataclasses import dataclass, field
from enum import StrEnum, auto

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import (
    FEATURE_KIND_NAME,
    GENERAL_KIND_NAME,
    Domain,
    Kind,
    Stage,
    load_kinds,
)
from planloom.planning.drafting.classification import classify_phrase
from planloom.planning.drafting.language import Language
from planloom.planning.drafting.phrases import Form, Phrase, parse_phrase
from planloom.planning.drafting.titles import write_quotation, write_title


class Origin(StrEnum):
    DELIVERABLE = auto()
    PART = auto()
    GOAL = auto()
    PHASE = auto()
    SCOPE = auto()
    PROJECT_TYPE = auto()
    DELIVERED_WORK = auto()


@dataclass(eq=False, slots=True)
class Task:
    """Subtasks become steps, or tasks of their own when this one is too large.

    notes are the document's sentences about the task that state no work. whole is the task that
    this one was split from, and is_core marks what remains of a product after such a split.
    is_delivered marks work that the brief reports as done. step_kind_name is the kind whose steps
    and variants apply, which is a neutral one when kind is in doubt.
    """

    origin: Origin
    source_text: str
    phrase: Phrase
    kind: Kind
    is_classified: bool
    terms: frozenset[str]
    is_named_by_head: bool = False
    is_core: bool = False
    is_delivered: bool = False
    step_kind_name: str = ""
    variant_name: str = ""
    title: str = ""
    whole: "Task | None" = None
    page: int | None = None
    phase_index: int | None = None
    deliverables: list[str] = field(default_factory=list)
    subtasks: list["Task"] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)
    risks: list[str] = field(default_factory=list)


def create_task(text: str, origin: Origin, brief: Brief, page: int | None = None) -> Task:
    phrase = parse_phrase(text, brief)
    classification = classify_phrase(phrase, brief)
    return Task(
        origin=origin,
        source_text=text,
        phrase=phrase,
        kind=classification.kind if classification else choose_default_kind(phrase, brief),
        is_classified=classification is not None,
        is_named_by_head=classification is not None and classification.is_named_by_head,
        terms=brief.language.select_terms(phrase.keys),
        is_delivered=bool(brief.language.grammar.delivered_marker.search(text)),
        page=page,
    )


def create_titled_task(title: str, origin: Origin, kind_name: str) -> Task:
    """Return a task whose title comes from the drafter's wording and not from the brief."""
    phrase = Phrase(Form.IMPERATIVE, "", title)
    kind = load_kinds()[kind_name]
    return Task(origin, title, phrase, kind, is_classified=True, terms=frozenset(), title=title)


def choose_default_kind(phrase: Phrase, brief: Brief) -> Kind:
    kind = load_kinds()[brief.project_type.default_kind]
    is_applicable = kind.is_feature or phrase.form is Form.IMPERATIVE
    return kind if is_applicable else load_kinds()[GENERAL_KIND_NAME]


def choose_verb(task: Task, brief: Brief) -> str:
    """Return the verb for a noun phrase. A kind's own verb fits only the nouns of that kind."""
    if task.phrase.verb:
        return task.phrase.verb
    language = brief.language
    if verb := language.verbs_by_head.get(task.phrase.noun_group.head_key):
        return verb
    is_verb_safe = task.is_named_by_head or task.kind.domain is Domain.SOFTWARE
    return language.kinds[task.kind.name if is_verb_safe else GENERAL_KIND_NAME].title_verb


def write_task_title(task: Task, brief: Brief) -> str:
    if task.title:
        return task.title
    language, phrase = brief.language, task.phrase
    # "Guessing what happens next" says what the product does, and is no instruction to the team.
    is_behavior = task.kind.name == FEATURE_KIND_NAME and phrase.form is Form.IMPERATIVE
    if is_behavior and language.grammar.vague_object.match(phrase.complement):
        return language.wording.feature_title.format(text=write_quotation(phrase.text, brief))
    return write_title(phrase, choose_verb(task, brief), brief)


def copy_deliverables(source: Task, target: Task) -> None:
    target.deliverables = list(dict.fromkeys(target.deliverables + source.deliverables))


def get_core(task: Task) -> Task | None:
    """Return the core of the product of which task is a feature, if it is one."""
    whole = task.whole
    is_feature = whole and whole.is_core and (task.kind.is_feature or task.kind is whole.kind)
    return whole if is_feature else None


def is_software_build(task: Task) -> bool:
    return task.kind.domain is Domain.SOFTWARE and task.kind.stage is Stage.BUILD


def is_named(task: Task, language: Language) -> bool:
    """Return whether the head noun gives the kind, or is too general to, as in "search page"."""
    kind = task.kind
    has_general_head = task.phrase.noun_group.head_key in language.compound_heads
    is_artifact = task.is_classified and (kind.is_document or kind.domain is Domain.SOFTWARE)
    return task.is_named_by_head or (has_general_head and is_artifact)
