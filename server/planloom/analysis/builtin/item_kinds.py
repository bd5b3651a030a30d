"""Classifies an item by its own wording, whatever the heading above it says."""

from enum import Enum, auto

from planloom.analysis.builtin.phrases import count_words, starts_with_verb
from planloom.analysis.builtin.topics import Topic, classify_heading
from planloom.analysis.builtin.vocabulary import Terms

ARTIFACT_EXPRESSION = r"(?:<sentences.artifact>|<items.artifacts>)(?:e?s)?\b"

_NOISE_TERMS = Terms(r"<items.noise>")
_AIM_TERMS = Terms(r"(?:to )?<items.aims>\b")
_CREATION_TERMS = Terms(r"(?:to )?<items.creation>\b")
_FEATURE_TERMS = Terms(r"(?:(?!<items.name_ends> )\S+ ){0,4}?<items.features>\b")
_ARTIFACT_TERMS = Terms(rf"\b{ARTIFACT_EXPRESSION}")
_COMPOUND_TERMS = Terms(rf"\S+ {ARTIFACT_EXPRESSION}")
_OBJECT_TERMS = Terms(r"\w{4,} <items.objects> ")
_AUXILIARY_TERMS = Terms(r"\b<sentences.auxiliary>\b")
_NAME_END_TERMS = Terms(r"[:;(]| (?:[-–—]|<items.name_ends>) ")
# A deliverable or a risk can be named like other sections, such as "Budget" or "Schedule".
_HEADING_TOPICS = frozenset(
    [Topic.BACKGROUND, Topic.OVERVIEW, Topic.PURPOSE, Topic.GOALS, Topic.DELIVERABLES]
)
_MAX_HEADING_WORD_COUNT = 4
_MAX_NAME_WORD_COUNT = 9


class ItemKind(Enum):
    AIM = auto()  # Reduce waiting times
    CREATION = auto()  # Write a user manual
    ACTION = auto()  # Interview the staff
    ARTIFACT = auto()  # User manual
    FEATURE = auto()  # Visitors can book a room
    STATEMENT = auto()  # The building is old
    NAME = auto()  # Reception
    HEADING = auto()  # Project background
    NOISE = auto()  # Describe the goals here


def classify_item(text: str) -> ItemKind:
    if _NOISE_TERMS.match(text):
        return ItemKind.NOISE
    if _FEATURE_TERMS.match(text):
        return ItemKind.FEATURE
    if _AIM_TERMS.match(text):
        return ItemKind.AIM
    if creation := _CREATION_TERMS.match(text):
        return ItemKind.CREATION if names_artifact(text[creation.end() :]) else ItemKind.ACTION
    name = _get_name(text)
    if _AUXILIARY_TERMS.search(name) and not starts_with_verb(text):
        return ItemKind.STATEMENT
    # "Test plan" starts with a verb too.
    if (starts_with_verb(text) or _OBJECT_TERMS.match(text)) and not _COMPOUND_TERMS.fullmatch(
        name
    ):
        return ItemKind.ACTION
    if (
        count_words(text) <= _MAX_HEADING_WORD_COUNT
        and classify_heading(text).exact_topics & _HEADING_TOPICS
    ):
        return ItemKind.HEADING
    return ItemKind.ARTIFACT if _ARTIFACT_TERMS.search(name) else ItemKind.NAME


def names_artifact(text: str) -> bool:
    """Return whether the noun phrase at the start of text names an artifact."""
    return bool(_ARTIFACT_TERMS.search(_get_name(text)))


def _get_name(text: str) -> str:
    """Return the start of text, without a description, a relative clause or a purpose."""
    start = " ".join(text.split()[:_MAX_NAME_WORD_COUNT])
    end = _NAME_END_TERMS.search(start)
    return start[: end.start()] if end else start
