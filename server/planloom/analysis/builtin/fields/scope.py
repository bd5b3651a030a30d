"""Builds the scope paragraph from the document's own sentences."""

from collections import Counter
from dataclasses import dataclass

from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import (
    count_words,
    get_content_words,
    polish_phrase,
    remove_noise,
    shorten_phrase,
)
from planloom.analysis.builtin.sections import (
    Sections,
    Sentence,
    get_sentences,
    get_topics,
    select_project_level,
)
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_ITEM_LENGTH, MAX_SCOPE_LENGTH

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
_MIN_RELATIVE_SCORE = 0.55
_MAX_PASSAGE_COUNT = 4
_MIN_STATED_WORD_COUNT = 25
_MAX_SHARED_WORD_RATIO = 0.7
_MAX_SENTENCE_WORD_COUNT = 60
_MIN_UNPUNCTUATED_WORD_COUNT = 12
_MAX_LIST_ITEM_WORD_COUNT = 12
_MAX_LIST_ITEM_COUNT = 5
_DESCRIPTION_TERMS = Terms(r"\b<sentences.description>\b")
_GOAL_TERMS = Terms(r"\b<sentences.stated_goal>\b")
_CONTINUATION_TERMS = Terms(r"(?!<sentences.description>)<sentences.continuation>\b")
_COVER_TERMS = Terms(r"<titles.attribution>\b")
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


def extract_scope(sections: Sections, title: str) -> Finding | None:
    """Return the few passages that best say what the project is, in document order."""
    candidates = _score_sentences(_collect_sentences(sections), get_content_words(title))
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
    topics = [get_topics(candidate.sentence.node) for candidate in candidates]
    stated_word_count = sum(
        count_words(candidate.text)
        for candidate, candidate_topics in zip(candidates, topics, strict=True)
        if Topic.SCOPE in candidate_topics
    )
    if stated_word_count < _MIN_STATED_WORD_COUNT:
        return candidates
    return [
        candidate
        for candidate, candidate_topics in zip(candidates, topics, strict=True)
        if candidate_topics - {Topic.BACKGROUND} or _describes_project(candidate.text)
    ]


def _describes_project(text: str) -> bool:
    return bool(_GOAL_TERMS.search(text) or _DESCRIPTION_TERMS.search(text))


def _select_next(
    candidates: list[_Candidate], selected: dict[int, _Candidate]
) -> _Candidate | None:
    word_budget = MAX_SCOPE_WORD_COUNT - sum(count_words(other.text) for other in selected.values())
    can_start_passage = sum(index - 1 not in selected for index in selected) < _MAX_PASSAGE_COUNT
    best = None
    best_score = _MIN_RELATIVE_SCORE * max((other.score for other in selected.values()), default=0)
    for candidate in candidates:
        previous = selected.get(candidate.index - 1)
        is_continuation = previous is not None and previous.sentence.node is candidate.sentence.node
        score = candidate.score + _CONTINUATION_BONUS * is_continuation
        if (
            score > best_score
            and (is_continuation or (can_start_passage and not candidate.is_dependent))
            and count_words(candidate.text) <= word_budget
            and not any(_is_repetition(candidate, other) for other in selected.values())
        ):
            best, best_score = candidate, score
    return best


def _is_repetition(candidate: _Candidate, other: _Candidate) -> bool:
    return len(candidate.words & other.words) > _MAX_SHARED_WORD_RATIO * len(candidate.words)


def _collect_sentences(sections: Sections) -> list[Sentence]:
    sentences = list(sections.opening_sentences)
    summaries = sections.find_sections(Topic.SCOPE, Topic.OVERVIEW, Topic.PURPOSE)
    for section in select_project_level(summaries)[:4]:
        sentences += get_sentences(section)[:12]
        sentences += [
            Sentence(node.text.rstrip(":") + ":", node)
            for node in (section, *section.children)
            if node.subject.exact_topics == {Topic.SCOPE} and not node.label
        ]
    cover_nodes = {sentence.node for sentence in sentences if _COVER_TERMS.match(sentence.text)}
    sentences = [sentence for sentence in sentences if sentence.node not in cover_nodes]
    return sorted(dict.fromkeys(sentences), key=lambda sentence: sentence.node.index)


def _score_sentences(sentences: list[Sentence], title_words: frozenset[str]) -> list[_Candidate]:
    texts = [_complete_sentence(sentence) for sentence in sentences]
    word_sets = [get_content_words(text) for text in texts]
    frequencies = Counter(word for words in word_sets for word in words)
    section_counts: Counter[Node | None] = Counter()
    candidates = []
    for index, (sentence, text, words) in enumerate(zip(sentences, texts, word_sets, strict=True)):
        topics = get_topics(sentence.node)
        weight = max(
            (_TOPIC_WEIGHTS.get(topic, 0) for topic in topics), default=_UNKNOWN_TOPIC_WEIGHT
        )
        states_goal = bool(_GOAL_TERMS.search(text))
        if not (weight or states_goal) or words <= title_words or _EXCLUSION_TERMS.search(text):
            continue
        section_counts[sentence.node.parent] += 1
        score = (
            weight
            + (2.5 if states_goal else 1.5 * bool(_DESCRIPTION_TERMS.search(text)))
            + 1.0 / section_counts[sentence.node.parent]
            + 2.0 / (1 + index / 10)
            + 1.5 * len(words & title_words) / (len(title_words) or 1)
            + 2.0 * sum(frequencies[word] > 2 for word in words) / (len(words) + 4)
        )
        is_dependent = bool(_CONTINUATION_TERMS.match(text))
        candidates.append(_Candidate(index, text, sentence, score, words, is_dependent))
    return candidates


def _complete_sentence(sentence: Sentence) -> str:
    """Return a whole sentence, or an empty string. A lead-in is completed with its list."""
    text = remove_noise(shorten_phrase(sentence.text, _MAX_SENTENCE_WORD_COUNT))
    if text.endswith(":"):
        items = [
            polish_phrase(
                shorten_phrase(item.label or item.text, _MAX_LIST_ITEM_WORD_COUNT), MAX_ITEM_LENGTH
            )
            for item in sentence.node.children[:_MAX_LIST_ITEM_COUNT]
            if item.kind == NodeKind.LIST_ITEM
        ]
        return f"{text} {'; '.join(map(_lower_first_word, items))}." if items else ""
    is_named = sentence.node.subject.is_exact
    is_whole = sentence.text.endswith((".", "!", ".”", ".)")) or (
        count_words(text) >= _MIN_UNPUNCTUATED_WORD_COUNT and not sentence.node.label
    )
    first_word = text.partition(" ")[0]
    is_fragment = not is_whole or (first_word.isalpha() and first_word.islower())
    if not text or (is_fragment and not is_named):
        return ""
    if is_named:
        text = text[0].upper() + text[1:]
    return text if text.endswith((".", "!", "?", ".”")) else text.rstrip(",;") + "."


def _lower_first_word(phrase: str) -> str:
    """Lower the capital of a sentence, and keep that of an acronym or a title."""
    words = phrase.split()[:2]
    is_sentence_case = len(words) == 2 and words[0][1:].islower() and words[1].islower()
    return phrase[0].lower() + phrase[1:] if is_sentence_case else phrase
