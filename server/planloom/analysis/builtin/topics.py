"""Classifies a heading, a label or the sentence that introduces a list by its subject."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import lru_cache

from planloom.analysis.builtin.vocabulary import FUNCTION_WORDS, Terms, fold_text, get_words


class Topic(StrEnum):
    """Each value is a key of [headings]. Where two terms start together, the first topic wins."""

    EXCLUDED = auto()
    OTHER = auto()
    TITLE = auto()
    OUTCOMES = auto()
    GOALS = auto()
    PURPOSE = auto()
    DELIVERABLES = auto()
    OUTPUTS = auto()
    FEATURES = auto()
    RISKS = auto()
    CHALLENGES = auto()
    MILESTONES = auto()
    SCHEDULE = auto()
    SCOPE = auto()
    OVERVIEW = auto()
    BACKGROUND = auto()
    ACTIVITIES = auto()


@dataclass(frozen=True, slots=True)
class Subject:
    """is_exact means that the text has no word besides the topics' terms and qualifiers."""

    topics: frozenset[Topic] = frozenset()
    is_exact: bool = False

    @property
    def exact_topics(self) -> frozenset[Topic]:
        return self.topics if self.is_exact else frozenset()


NO_SUBJECT = Subject()
SCHEDULE_TOPICS = frozenset([Topic.MILESTONES, Topic.SCHEDULE])

_MAX_UNKNOWN_WORD_COUNT = 3
_MAX_UNKNOWN_LEAD_IN_WORD_COUNT = 8
_MAX_TERM_WORD_COUNT = 4
_TOPIC_TERMS = Terms(
    r"\b(?:" + "|".join(f"<headings.{topic}>(?P<{topic}>)" for topic in Topic) + r")\b"
)
_LEAD_IN_TERMS = {
    topic: Terms(rf"\b<lead_ins.{topic}>\b")
    for topic in (Topic.EXCLUDED, Topic.DELIVERABLES, Topic.GOALS, Topic.FEATURES, Topic.SCOPE)
}
_ANY_LEAD_IN_TERMS = Terms(
    r"\b(?:" + "|".join(f"<lead_ins.{topic}>" for topic in _LEAD_IN_TERMS) + r")\b"
)
_IGNORED_WORDS = FUNCTION_WORDS | get_words("words.qualifiers")
_PARENTHESES_PATTERN = re.compile(r"\(.*?(?:\)|$)")
_SECONDARY_TOPICS = frozenset([Topic.EXCLUDED, Topic.OTHER, Topic.ACTIVITIES])
_CONJUNCTION_TERMS = Terms(r"[&/,]|\b(?:<sentences.conjunction>|vs)\b")
_DECORATION = " :.?*#"
_WORD_PATTERN = re.compile(r"[^\W\d_]{2,}")


@lru_cache(maxsize=2048)
def classify_heading(text: str) -> Subject:
    topics, unknown_count = _find_topics(_PARENTHESES_PATTERN.sub(" ", text).strip(_DECORATION))
    if not topics or unknown_count > _MAX_UNKNOWN_WORD_COUNT:
        return NO_SUBJECT
    return Subject(topics, is_exact=unknown_count == 0)


def classify_lead_in(sentence: str) -> Subject:
    """Classify the sentence before a list, such as "We will deliver the following:"."""
    cue_topic = _find_cue_topic(sentence)
    if cue_topic == Topic.EXCLUDED:
        return Subject(frozenset([cue_topic]), is_exact=True)
    word_count = sum(word not in _IGNORED_WORDS for word in sentence.lower().split())
    is_short = word_count <= _MAX_UNKNOWN_LEAD_IN_WORD_COUNT + _MAX_TERM_WORD_COUNT
    topics, unknown_count = _find_topics(sentence) if is_short else (frozenset(), 0)
    if cue_topic and (not topics or unknown_count):
        return Subject(frozenset([cue_topic]))
    if not topics or unknown_count > _MAX_UNKNOWN_LEAD_IN_WORD_COUNT:
        return NO_SUBJECT
    return Subject(topics, is_exact=unknown_count == 0)


def _find_cue_topic(sentence: str) -> Topic | None:
    # Most sentences have no cue, which a single search shows.
    if not _ANY_LEAD_IN_TERMS.search(sentence):
        return None
    return next(topic for topic, terms in _LEAD_IN_TERMS.items() if terms.search(sentence))


def _find_topics(text: str) -> tuple[frozenset[Topic], int]:
    """Return the topics that text names and the number of its other significant words."""
    topics = set()
    remainder = fold_text(text)
    for match in reversed(list(_TOPIC_TERMS.finditer(text))):
        topics.add(Topic(str(match.lastgroup)))
        remainder = f"{remainder[: match.start()]} {remainder[match.end() :]}"
    if not topics:
        return frozenset(), 0
    # "Activities out of scope" is an exclusion, and "Goals and non-goals" is not.
    is_qualified = topics <= _SECONDARY_TOPICS or not _CONJUNCTION_TERMS.search(remainder)
    if Topic.EXCLUDED in topics and is_qualified:
        topics = {Topic.EXCLUDED}
    words = _WORD_PATTERN.findall(remainder)
    return frozenset(topics), sum(word not in _IGNORED_WORDS for word in words)
