"""Collects the sentences that a scope paragraph can use, and makes each one whole."""

from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import (
    count_words,
    polish_phrase,
    remove_noise,
    shorten_phrase,
    split_sentences,
)
from planloom.analysis.builtin.sections import (
    Sections,
    Sentence,
    get_sentences,
    select_project_level,
)
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_ITEM_LENGTH

_MAX_SENTENCE_WORD_COUNT = 60
_MIN_UNPUNCTUATED_WORD_COUNT = 12
_MAX_LIST_ITEM_WORD_COUNT = 12
_MAX_LIST_WORD_COUNT = 60
_MAX_GOAL_COUNT = 3
_MIN_PROSE_SENTENCE_COUNT = 3
_MIN_ITEM_WORD_COUNT = 6
_MAX_ITEM_COUNT = 10
_INSTRUCTION_TERMS = Terms(r"<scope.instructions>\b")
_COVER_TERMS = Terms(r"<titles.attribution>\b")


def collect_sentences(sections: Sections) -> list[Sentence]:
    sentences = list(sections.opening_sentences)
    summaries = sections.find_sections(Topic.SCOPE, Topic.OVERVIEW, Topic.PURPOSE)
    for section in select_project_level(summaries)[:4]:
        sentences += get_sentences(section)[:12]
        sentences += [
            Sentence(node.text.rstrip(":") + ":", node)
            for node in (section, *section.children)
            if node.subject.exact_topics == {Topic.SCOPE} and not node.label
        ]
    if not summaries:
        for section in sections.find_sections(Topic.GOALS)[:1]:
            sentences += _convert_items(section.children[:_MAX_GOAL_COUNT])
    if len(sentences) < _MIN_PROSE_SENTENCE_COUNT:
        items = [node for node in sections.nodes if count_words(node.text) >= _MIN_ITEM_WORD_COUNT]
        sentences += _convert_items(items)[:_MAX_ITEM_COUNT]
    cover_nodes = {sentence.node for sentence in sentences if _COVER_TERMS.match(sentence.text)}
    sentences = [
        sentence
        for sentence in sentences
        if sentence.node not in cover_nodes and not _INSTRUCTION_TERMS.match(sentence.text)
    ]
    return sorted(dict.fromkeys(sentences), key=lambda sentence: sentence.node.index)


def _convert_items(nodes: list[Node]) -> list[Sentence]:
    """Return list items as sentences, which stand in for a missing overview or for all prose."""
    texts = [
        (split_sentences(node.text)[0], node) for node in nodes if node.kind == NodeKind.LIST_ITEM
    ]
    return [
        Sentence(text if text.endswith((".", "?")) else f"{text}.", node)
        for text, node in texts
        if not node.text.endswith(":")
    ]


def _join_items(lead_in: Node) -> str:
    phrases: list[str] = []
    word_count = 0
    for item in lead_in.children:
        if item.kind == NodeKind.LIST_ITEM and Topic.EXCLUDED not in item.subject.exact_topics:
            phrase = shorten_phrase(item.label or item.text, _MAX_LIST_ITEM_WORD_COUNT)
            word_count += count_words(phrase)
            if phrases and word_count > _MAX_LIST_WORD_COUNT:
                break
            phrases.append(_lower_first_word(polish_phrase(phrase, MAX_ITEM_LENGTH)))
    return "; ".join(phrases)


def complete_sentence(sentence: Sentence) -> str:
    """Return a whole sentence, or an empty string. A lead-in is completed with its list."""
    text = remove_noise(shorten_phrase(sentence.text, _MAX_SENTENCE_WORD_COUNT))
    if text.endswith(":"):
        items = _join_items(sentence.node)
        return f"{text} {items}." if items else ""
    is_named = sentence.node.subject.is_exact
    is_whole = sentence.text.endswith((".", "!", ".”", '."', ".)")) or (
        count_words(text) >= _MIN_UNPUNCTUATED_WORD_COUNT and not sentence.node.label
    )
    first_word = text.partition(" ")[0]
    is_fragment = not is_whole or (first_word.isalpha() and first_word.islower())
    if not text or (is_fragment and (not is_named or sentence.node.kind == NodeKind.HEADING)):
        return ""
    if sentence.node.subject.exact_topics == {Topic.SCOPE} and _is_bare_list(sentence):
        text = f"{sentence.node.label}: {text}"
    elif is_named:
        text = text[0].upper() + text[1:]
    return text if text.endswith((".", "!", "?", ".”", '."')) else text.rstrip(",;") + "."


def _is_bare_list(sentence: Sentence) -> bool:
    """Return whether sentence is the "a, b, c" of "In scope: a, b, c"."""
    is_first = bool(sentence.node.label) and sentence.node.body.startswith(sentence.text)
    return is_first and count_words(sentence.text) < 6 * sentence.text.count(",")


def _lower_first_word(phrase: str) -> str:
    """Lower the capital of a sentence, and keep that of an acronym or a title."""
    words = phrase.split()[:2]
    is_sentence_case = len(words) == 2 and words[0][1:].islower() and words[1].islower()
    return phrase[0].lower() + phrase[1:] if is_sentence_case else phrase
