"""Builds the scope paragraph from the document's own sentences."""

import re
from collections import Counter
from dataclasses import dataclass

from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.fields.scope_sentences import collect_sentences, complete_sentence
from planloom.analysis.builtin.layout.nodes import Node
from planloom.analysis.builtin.phrases import (
    count_words,
    get_content_words,
    load_content_words,
)
from planloom.analysis.builtin.sections import (
    Sections,
    Sentence,
    get_topics,
)
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_SCOPE_LENGTH

MAX_SCOPE_WORD_COUNT = 130
_TOPIC_WEIGHTS = {
    Topic.SCOPE: 3.0,
    Topic.OVERVIEW: 3.0,
    Topic.PURPOSE: 2.5,
    Topic.GOALS: 2.0,
    Topic.BACKGROUND: 1.5,
}
_UNKNOWN_TOPIC_WEIGHT = 1.0
_CONTINUATION_BONUS = 1.5
_MIN_RELATIVE_SCORE = 0.48
_MAX_PASSAGE_COUNT = 5
_MIN_STATED_WORD_COUNT = 25
_MAX_SHARED_WORD_RATIO = 0.7
_OPENING_SENTENCE_COUNT = 6
_OPENING_WEIGHT = 2.0
_SCOPE_LEAD_WEIGHT = 2.5
_ELABORATION_BONUS = 1.0
_ADMINISTRATIVE_WORDS = load_content_words("words.administration")
_PROBLEM_WORDS = load_content_words("scope.problems")
_DIAGRAM_PATTERN = re.compile(r"-->|<--|\| ")
_DEFINITION_TERMS = Terms(r"(?:\S+ ){1,6}<titles.definition> (?:\S+ ){0,5}<sentences.artifact>\b")
_DESCRIPTION_TERMS = Terms(r"\b<sentences.description>\b")
_GOAL_TERMS = Terms(r"\b<sentences.stated_goal>\b")
_CONTINUATION_TERMS = Terms(r"(?!<sentences.description>)<sentences.continuation>\b")
_EXCLUSION_TERMS = Terms(r"\b<lead_ins.excluded>\b|https?:")


@dataclass(frozen=True, slots=True)
class _Candidate:
    """is_dependent marks a sentence that refers to the one before it."""

    index: int
    text: str
    sentence: Sentence
    score: float
    words: frozenset[str]
    is_dependent: bool
    topics: frozenset[Topic]
    describes_project: bool
    word_count: int


def extract_scope(sections: Sections, title: str) -> Finding | None:
    """Return the few passages that best say what the project is, in document order."""
    candidates = _score_sentences(collect_sentences(sections), get_content_words(title))
    candidates = _remove_background(candidates)
    selected: dict[int, _Candidate] = {}
    while candidate := _select_next(candidates, selected):
        selected[candidate.index] = candidate
    if not selected:
        return None
    text = " ".join(selected[index].text for index in sorted(selected))
    best = next(iter(selected.values())).sentence
    return Finding(text[:MAX_SCOPE_LENGTH], best.text, best.node.page)


def _remove_background(candidates: list[_Candidate]) -> list[_Candidate]:
    """Keep only what describes the project when the document's scope section says enough."""
    stated_word_count = sum(
        candidate.word_count for candidate in candidates if Topic.SCOPE in candidate.topics
    )
    if stated_word_count < _MIN_STATED_WORD_COUNT:
        return candidates
    return [
        candidate
        for candidate in candidates
        if candidate.topics - {Topic.BACKGROUND} or candidate.describes_project
    ]


def _select_next(
    candidates: list[_Candidate], selected: dict[int, _Candidate]
) -> _Candidate | None:
    word_count = sum(other.word_count for other in selected.values())
    can_start_passage = sum(index - 1 not in selected for index in selected) < _MAX_PASSAGE_COUNT
    best = None
    best_score = _MIN_RELATIVE_SCORE * max((other.score for other in selected.values()), default=0)
    for candidate in candidates:
        previous = selected.get(candidate.index - 1)
        is_continuation = previous is not None and previous.sentence.node is candidate.sentence.node
        score = candidate.score
        if previous and is_continuation:
            score += _CONTINUATION_BONUS + _ELABORATION_BONUS * previous.describes_project
        if (
            score > best_score
            and (is_continuation or (can_start_passage and not candidate.is_dependent))
            and word_count + candidate.word_count <= MAX_SCOPE_WORD_COUNT
            and not any(_is_repetition(candidate, other) for other in selected.values())
        ):
            best, best_score = candidate, score
    return best


def _is_repetition(candidate: _Candidate, other: _Candidate) -> bool:
    return (
        len(candidate.words & other.words) > _MAX_SHARED_WORD_RATIO * len(candidate.words)
        or _lists_item(candidate.sentence, other.sentence)
        or _lists_item(other.sentence, candidate.sentence)
    )


def _lists_item(lead_in: Sentence, item: Sentence) -> bool:
    return item.node.parent is lead_in.node and lead_in.text.endswith(":")


def _score_sentences(sentences: list[Sentence], title_words: frozenset[str]) -> list[_Candidate]:
    texts = [complete_sentence(sentence) for sentence in sentences]
    word_sets = [get_content_words(text) for text in texts]
    frequencies = Counter(word for words in word_sets for word in words)
    frequent_words = {word for word, count in frequencies.items() if count > 2}
    section_counts: Counter[Node | None] = Counter()
    candidates = []
    for index, (sentence, text, words) in enumerate(zip(sentences, texts, word_sets, strict=True)):
        if words <= title_words:
            continue
        topics = get_topics(sentence.node)
        weight = _get_weight(topics, index)
        states_goal = bool(_GOAL_TERMS.search(text))
        if not (weight or states_goal) or _EXCLUSION_TERMS.search(text) or not _is_prose(text):
            continue
        is_description = states_goal or bool(_DESCRIPTION_TERMS.search(text))
        section_counts[sentence.node.parent] += 1
        lead_weight = _SCOPE_LEAD_WEIGHT if Topic.SCOPE in topics else 1.0
        score = (
            weight
            + (2.5 if states_goal or _DEFINITION_TERMS.match(text) else 1.5 * is_description)
            + lead_weight / section_counts[sentence.node.parent]
            + 2.0 / (1 + index / 10)
            + 1.5 * len(words & title_words) / (len(title_words) or 1)
            + 2.0 * len(words & frequent_words) / (len(words) + 4)
            - 1.0 * (not words.isdisjoint(_PROBLEM_WORDS) or text.endswith("?"))
            - 2.5 * (not words.isdisjoint(_ADMINISTRATIVE_WORDS))
        )
        candidates.append(
            _Candidate(
                index,
                text,
                sentence,
                score,
                words,
                is_dependent=bool(_CONTINUATION_TERMS.match(text)),
                topics=topics,
                describes_project=is_description,
                word_count=count_words(text),
            )
        )
    return candidates


def _get_weight(topics: frozenset[Topic], index: int) -> float:
    """Weigh a sentence by its section. The first prose, under any heading, is often a summary."""
    weight = max((_TOPIC_WEIGHTS.get(topic, 0) for topic in topics), default=_UNKNOWN_TOPIC_WEIGHT)
    if index < _OPENING_SENTENCE_COUNT and topics <= {Topic.ACTIVITIES, Topic.FEATURES}:
        return _OPENING_WEIGHT
    return weight


def _is_prose(text: str) -> bool:
    """Return False for a diagram drawn with characters and for a letter-spaced heading."""
    return len(text) > 3.5 * text.count(" ") and not _DIAGRAM_PATTERN.search(text)
