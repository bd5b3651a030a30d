"""Builds the scope paragraph from the document's own sentences."""

from collections import Counter
from dataclasses import dataclass

from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.layout.outline import Node, NodeKind
from planloom.analysis.builtin.phrases import (
    count_words,
    get_content_words,
    remove_noise,
    shorten_phrase,
)
from planloom.analysis.builtin.sections import Sections, Sentence, get_sentences, get_topics
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_SCOPE_LENGTH

MAX_SCOPE_WORD_COUNT = 140

_TOPIC_WEIGHTS = {
    Topic.SCOPE: 3.0,
    Topic.OVERVIEW: 3.0,
    Topic.PURPOSE: 2.5,
    Topic.GOALS: 2.0,
    Topic.BACKGROUND: 1.0,
}
_UNTITLED_WEIGHT = 1.0
_MIN_RELATIVE_SCORE = 0.4
_MAX_SENTENCE_WORD_COUNT = 60
_MAX_LIST_ITEM_WORD_COUNT = 12
_MAX_LIST_ITEM_COUNT = 6
_DESCRIPTION_TERMS = Terms(r"\b(?:<sentences.description>|<sentences.stated_goal>)\b")
_EXCLUSION_TERMS = Terms(r"\b<lead_ins.excluded>\b|https?:")


@dataclass(frozen=True, slots=True)
class _Candidate:
    text: str
    sentence: Sentence
    score: float
    words: frozenset[str]


def extract_scope(sections: Sections, title: str) -> Finding | None:
    """Return the sentences that best say what the project is, in document order."""
    candidates = _score_sentences(_collect_sentences(sections), get_content_words(title))
    ranked = sorted(candidates, key=lambda candidate: -candidate.score)
    selected: list[_Candidate] = []
    word_count = 0
    for candidate in ranked:
        if candidate.score < _MIN_RELATIVE_SCORE * ranked[0].score:
            break
        is_repetition = any(
            len(candidate.words & other.words) > 0.7 * len(candidate.words) for other in selected
        )
        if not is_repetition and word_count + count_words(candidate.text) <= MAX_SCOPE_WORD_COUNT:
            selected.append(candidate)
            word_count += count_words(candidate.text)
    if not selected:
        return None
    text = " ".join(candidate.text for candidate in candidates if candidate in selected)
    best = selected[0].sentence
    return Finding(text[:MAX_SCOPE_LENGTH], best.text, best.node.page)


def _collect_sentences(sections: Sections) -> list[Sentence]:
    sentences = list(sections.opening_sentences)
    for section in sections.find_sections(Topic.SCOPE, Topic.OVERVIEW, Topic.PURPOSE)[:4]:
        sentences += get_sentences(section)[:12]
        for node in (section, *section.children):
            is_scope_list = (
                node.subject.topics & {Topic.SCOPE} and Topic.EXCLUDED not in node.subject.topics
            )
            if is_scope_list and _get_list_items(node) and count_words(node.text) < 5:
                sentences.append(Sentence(node.text.rstrip(":") + ":", node))
    return sorted(dict.fromkeys(sentences), key=lambda sentence: sentence.node.index)


def _score_sentences(sentences: list[Sentence], title_words: frozenset[str]) -> list[_Candidate]:
    texts = [_complete_sentence(sentence) for sentence in sentences]
    word_sets = [get_content_words(text) for text in texts]
    frequencies = Counter(word for words in word_sets for word in words)
    section_counts: Counter[Node | None] = Counter()
    candidates = []
    for index, (sentence, text, words) in enumerate(zip(sentences, texts, word_sets, strict=True)):
        if not words or _EXCLUSION_TERMS.search(text):
            continue
        topics = get_topics(sentence.node) or sentence.node.subject.topics
        weights = [_TOPIC_WEIGHTS.get(topic, 0.0) for topic in topics]
        position = section_counts[sentence.node.parent]
        section_counts[sentence.node.parent] += 1
        score = (
            max(weights, default=_UNTITLED_WEIGHT)
            + 1.5 * bool(_DESCRIPTION_TERMS.search(text))
            + 1.5 / (1 + position)
            + 1.5 / (1 + index / 10)
            + 1.5 * len(words & title_words) / (len(title_words) or 1)
            + 2.0 * sum(frequencies[word] > 2 for word in words) / (len(words) + 4)
        )
        candidates.append(_Candidate(text, sentence, score, words))
    return candidates


def _complete_sentence(sentence: Sentence) -> str:
    """Return a whole sentence, or an empty string. A lead-in is completed with its list."""
    text = remove_noise(shorten_phrase(sentence.text, _MAX_SENTENCE_WORD_COUNT))
    if text.endswith(":"):
        items = [
            shorten_phrase(item.label or item.text, _MAX_LIST_ITEM_WORD_COUNT).rstrip(".,;: ")
            for item in _get_list_items(sentence.node)[:_MAX_LIST_ITEM_COUNT]
        ]
        return remove_noise(f"{text} {'; '.join(items)}.") if items else ""
    is_whole = sentence.text.endswith((".", "!", "”", ")")) or count_words(text) >= 8
    if not is_whole or not text or (text[0].islower() and not sentence.node.label):
        return ""
    return text[0].upper() + text[1:].rstrip(",;") + ("" if text.endswith((".", "!", "?")) else ".")


def _get_list_items(node: Node) -> list[Node]:
    return [child for child in node.children if child.kind == NodeKind.LIST_ITEM]
