"""The result of extracting an item, and the wording rules that the fields share."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date

from planloom.analysis.builtin.entries import Entry
from planloom.analysis.builtin.phrases import (
    count_words,
    get_content_words,
    is_category,
    polish_phrase,
    shorten_phrase,
    split_enumeration,
)
from planloom.analysis.builtin.sections import Sentence
from planloom.analysis.builtin.topics import Topic, classify_heading
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_ITEM_COUNT, MAX_ITEM_LENGTH

MAX_ITEM_WORD_COUNT = 26

_MAX_LABELLED_WORD_COUNT = 18
_DUPLICATE_OVERLAP = 0.8
_PREAMBLE_TERMS = Terms(r"(?:<sentences.connective>, )?(?:<sentences.obligation> |to (?=\w))?")


@dataclass(frozen=True, slots=True)
class Finding:
    """text is what the owner reads, and quote is the document's wording of it near page."""

    text: str
    quote: str
    page: int
    start_date: date | None = None
    end_date: date | None = None


def create_finding(text: str, page: int, quote: str = "") -> Finding:
    phrase = shorten_phrase(text, MAX_ITEM_WORD_COUNT)
    if match := _PREAMBLE_TERMS.match(phrase):
        phrase = phrase[match.end() :]
    return Finding(polish_phrase(phrase, MAX_ITEM_LENGTH), quote or text, page)


def convert_entry(entry: Entry, min_name_word_count: int) -> Finding:
    """Word an entry as "name: description", or as its name if that alone says enough."""
    if not (entry.description or entry.details):
        return create_finding(entry.name, entry.page)
    name = polish_phrase(entry.name, MAX_ITEM_LENGTH)
    is_vague = is_category(name) or count_words(name) < min_name_word_count
    description = entry.description or (entry.details if is_vague else "")
    if not description:
        return create_finding(entry.name, entry.page)
    quote = f"{entry.name} {description}"
    if entry.description and _is_generic_label(entry):
        return create_finding(description, entry.page, quote)
    word_budget = MAX_ITEM_WORD_COUNT if is_vague else _MAX_LABELLED_WORD_COUNT - count_words(name)
    text = f"{name}: {shorten_phrase(description, word_budget)}"
    if not is_vague and count_words(text) > _MAX_LABELLED_WORD_COUNT:
        text = shorten_phrase(name, MAX_ITEM_WORD_COUNT)
    return Finding(polish_phrase(text, MAX_ITEM_LENGTH), quote, entry.page)


def _is_generic_label(entry: Entry) -> bool:
    """Return whether the label only names the field, as "Primary objective" does."""
    topics = classify_heading(entry.name).exact_topics
    is_field = bool(topics & {Topic.GOALS, Topic.DELIVERABLES, Topic.PURPOSE, Topic.OUTCOMES})
    return is_field or (count_words(entry.name) == 1 and bool(topics))


def find_complements(sentences: Iterable[Sentence], cue_terms: Terms) -> list[Sentence]:
    """Return what follows the cue in each sentence that has one, as in "Our goal is to ..."."""
    complements = []
    for sentence in sentences:
        if match := cue_terms.search(sentence.text):
            text = sentence.text[match.end() :].strip()
            if count_words(text) >= 3 and not text.endswith(":"):
                complements.append(replace(sentence, text=text))
    return complements


def convert_sentences(sentences: Iterable[Sentence], splits_phrases: bool = False) -> list[Finding]:
    """Return a finding for each sentence, or for each member of a list inside it."""
    return [
        create_finding(text, sentence.node.page)
        for sentence in sentences
        for text in split_enumeration(sentence.text, splits_phrases)
    ]


def remove_duplicates(findings: Iterable[Finding]) -> list[Finding]:
    """Keep the first of the findings that have nearly the same words, and none without words."""
    kept: list[tuple[frozenset[str], Finding]] = []
    for finding in findings:
        words = get_content_words(finding.text)
        if sum(map(str.isalpha, finding.text)) >= 3 and not any(
            len(words & other) > _DUPLICATE_OVERLAP * max(len(words), len(other))
            for other, _ in kept
        ):
            kept.append((words, finding))
            if len(kept) == MAX_ITEM_COUNT:
                break
    return [finding for _, finding in kept]
