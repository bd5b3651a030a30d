"""The task that the drafting stages pass to one another and complete."""

from dataclasses import dataclass, field
from enum import Enum, auto

from planloom.analysis.schemas import WorkItem
from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import Kind, load_kinds
from planloom.planning.drafting.classification import classify_phrase
from planloom.planning.drafting.phrases import Phrase, parse_phrase
from planloom.planning.drafting.titles import shorten_text, write_instruction


class Origin(Enum):
    DELIVERABLE = auto()
    PART = auto()
    GOAL = auto()
    PHASE = auto()
    SCOPE = auto()
    PROJECT_TYPE = auto()


@dataclass(eq=False)
class Task:
    origin: Origin
    source_text: str
    phrase: Phrase
    kind: Kind
    is_classified: bool
    title: str
    terms: frozenset[str]
    page: int | None = None
    deliverables: list[str] = field(default_factory=list)
    work_items: list[WorkItem] = field(default_factory=list)
    phase_index: int | None = None
    risks: list[str] = field(default_factory=list)


def create_task(
    text: str,
    origin: Origin,
    brief: Brief,
    page: int | None = None,
    fallback_kind: Kind | None = None,
) -> Task:
    phrase = parse_phrase(text, brief)
    classified_kind = classify_phrase(phrase, brief)
    kind = classified_kind or fallback_kind or load_kinds()[brief.project_type.default_kind]
    return Task(
        origin=origin,
        source_text=text,
        phrase=phrase,
        kind=kind,
        is_classified=classified_kind is not None,
        title=shorten_text(write_instruction(phrase, kind, brief), brief.language),
        terms=brief.language.extract_terms(phrase.complement or text),
        page=page,
    )
