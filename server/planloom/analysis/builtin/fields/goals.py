"""Extracts what the project is meant to achieve."""

from collections.abc import Iterable

from planloom.analysis.builtin.entries import EntryRules, collect_entries, create_entry
from planloom.analysis.builtin.fields.candidates import (
    ListSource,
    ProseSource,
    Source,
    select_items,
)
from planloom.analysis.builtin.fields.findings import (
    Finding,
    convert_entry,
    convert_sentences,
    find_complements,
)
from planloom.analysis.builtin.item_kinds import ItemKind
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import starts_with_verb
from planloom.analysis.builtin.sections import (
    INTRODUCTORY_TOPICS,
    Sections,
    Sentence,
    compile_numbered_terms,
    get_sentences,
    get_topics,
    read_first_group,
    select_project_level,
)
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms

_KIND_WEIGHTS = {
    ItemKind.AIM: 1.0,
    ItemKind.CREATION: 0.75,
    ItemKind.ACTION: 0.5,
    ItemKind.ARTIFACT: -0.5,
    ItemKind.HEADING: -3.0,
}
_RULES = EntryRules(
    topics=frozenset([Topic.GOALS, Topic.PURPOSE, Topic.OUTCOMES]),
    column_terms=Terms(r"\b<columns.goals>\b"),
    prefers_details=True,
)
_NUMBERED_TERMS = compile_numbered_terms("goals")
_STATED_TERMS = Terms(r"\b<sentences.stated_goal>(?: |(?<='))")
_IMPLIED_TERMS = Terms(r"\b<sentences.implied_goal>(?: |(?<='))")
_INTENTION_TERMS = Terms(r"\b(?:<sentences.implied_goal>|<sentences.intention>)(?: |(?<='))")
_MAIN_CLAUSE_TERMS = Terms(r", <sentences.authors> ")
_PROJECT_TERMS = Terms(
    r"\b(?:<sentences.description>|<titles.possessive>|<titles.labels>|<sentences.authors>"
    r"|^the (?:\w+ )?<headings.goals> is)\b"
)
_OVERVIEW_TOPICS = frozenset([Topic.OVERVIEW, Topic.SCOPE])
_MIN_NAME_WORD_COUNT = 3
_MAX_PROSE_GOAL_COUNT = 3
_MAX_PASSAGE_LENGTH = 15


def extract_goals(sections: Sections) -> list[Finding]:
    find = sections.find_sections
    sources: list[Source] = [
        ListSource(7, lambda: _read_numbered(sections)),
        ProseSource(6, lambda: _read_sections(select_project_level(find(Topic.GOALS)))),
        ProseSource(4.5, lambda: _read_sections(find(Topic.GOALS, is_exact=False)[:2])),
        ProseSource(4, lambda: _read_sections(find(Topic.PURPOSE)[:2])),
        ProseSource(3.5, lambda: _read_project_aims(sections.all_sentences)),
        ProseSource(3, lambda: _read_sections(find(Topic.OUTCOMES)[:1])),
        ProseSource(2.5, lambda: _read_stated(sections.opening_sentences)[:1]),
        ProseSource(2.5, lambda: _read_imperative_overview(sections)),
        ProseSource(2, lambda: _read_implied(sections.opening_sentences)),
        ListSource(1.25, lambda: map(_read_list, sections.find_lists(*INTRODUCTORY_TOPICS, None))),
    ]
    return select_items(sources, _KIND_WEIGHTS)


def _read_numbered(sections: Sections) -> list[list[Finding]]:
    entries = list(map(create_entry, sections.find_numbered(_NUMBERED_TERMS)))
    goals = [convert_entry(entry, _MIN_NAME_WORD_COUNT) for entry in entries]
    return [goals] if len(goals) > 1 else []


def _read_sections(sections: list[Node]) -> list[Finding]:
    return read_first_group(sections, _read_section)


def _read_list(section: Node) -> list[Finding]:
    return [
        convert_entry(entry, _MIN_NAME_WORD_COUNT) for entry in collect_entries(section, _RULES)
    ]


def _read_section(section: Node) -> list[Finding]:
    entries = collect_entries(section, _RULES)
    is_shared = Topic.DELIVERABLES in section.subject.topics
    if is_shared and not any(Topic.GOALS in child.subject.topics for child in section.children):
        entries = [entry for entry in entries if starts_with_verb(entry.name)]
    goals = [convert_entry(entry, _MIN_NAME_WORD_COUNT) for entry in entries]
    # A subsection such as "General objective" can be prose beside a list of specific objectives.
    for child in section.children:
        is_subsection = Topic.GOALS in child.subject.exact_topics and child.kind == NodeKind.HEADING
        if is_subsection and not collect_entries(child, _RULES):
            goals = _read_prose(child) + goals
    return goals or _read_prose(section)


def _read_prose(section: Node) -> list[Finding]:
    sentences = get_sentences(section)
    if stated := _read_stated(sentences):
        return stated
    if not section.subject.is_exact or not section.subject.topics <= _RULES.topics | {Topic.SCOPE}:
        return []
    goals = [goal for sentence in sentences for goal in _find_intentions(sentence)]
    # A long statement of purpose opens with background.
    is_statement = Topic.GOALS in section.subject.topics or len(sentences) <= _MAX_PROSE_GOAL_COUNT
    # Without its first sentence, which was about the document, the rest has no subject.
    statement = [first for first in sentences[:1] if is_statement and _opens_paragraph(first)]
    return convert_sentences(goals[:_MAX_PROSE_GOAL_COUNT] or statement)


def _opens_paragraph(sentence: Sentence) -> bool:
    return any(text.startswith(sentence.text) for text in (sentence.node.body, sentence.node.text))


def _find_intentions(sentence: Sentence) -> list[Sentence]:
    return (
        [sentence] if _is_imperative(sentence) else find_complements([sentence], _INTENTION_TERMS)
    )


def _is_imperative(sentence: Sentence) -> bool:
    return starts_with_verb(sentence.text) and not _MAIN_CLAUSE_TERMS.search(sentence.text)


def _read_project_aims(sentences: list[Sentence]) -> list[Finding]:
    """Read the first passage on the aims of the project, and not those of a tool or a method."""
    aims = [
        sentence
        for sentence in sentences
        if (cue := _STATED_TERMS.search(sentence.text))
        and _is_about_project(sentence, sentence.text[: cue.end()])
    ]
    return _read_stated(
        aim for aim in aims if aim.node.index - aims[0].node.index <= _MAX_PASSAGE_LENGTH
    )


def _is_about_project(sentence: Sentence, subject: str) -> bool:
    if _PROJECT_TERMS.search(subject):
        return True
    return bool(get_topics(sentence.node) & (_OVERVIEW_TOPICS | {Topic.PURPOSE}))


def _read_stated(sentences: Iterable[Sentence]) -> list[Finding]:
    return convert_sentences(find_complements(sentences, _STATED_TERMS)[:_MAX_PROSE_GOAL_COUNT])


def _read_imperative_overview(sections: Sections) -> list[Finding]:
    """Return the first sentence of an overview that starts like "To reduce waiting times"."""
    overviews = sections.find_sections(Topic.OVERVIEW)[:1]
    sentences = [sentence for section in overviews for sentence in get_sentences(section)[:1]]
    # A name such as "Build Together" starts with a verb too.
    return convert_sentences(
        sentence
        for sentence in sentences
        if _is_imperative(sentence) and sentence.text.partition(" ")[2][:1].islower()
    )


def _read_implied(sentences: list[Sentence]) -> list[Finding]:
    """Return the first intention that the overview states, or else that the introduction does."""
    overview = [sentence for sentence in sentences if get_topics(sentence.node) & _OVERVIEW_TOPICS]
    others = [
        sentence for sentence in sentences if get_topics(sentence.node) <= INTRODUCTORY_TOPICS
    ]
    return convert_sentences(find_complements(overview + others, _IMPLIED_TERMS)[:1])
