"""Extracts what threatens the project, without the mitigations."""

import re
from dataclasses import replace
from statistics import median

from planloom.analysis.builtin.entries import (
    Entry,
    EntryRules,
    collect_entries,
    create_entry,
    read_entries,
)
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
from planloom.analysis.builtin.phrases import count_words, split_sentences
from planloom.analysis.builtin.sections import (
    Sections,
    Sentence,
    compile_numbered_terms,
    get_sentences,
    select_project_level,
)
from planloom.analysis.builtin.table_rows import find_column, get_headers
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms

# An item that starts with a verb is a mitigation.
_KIND_WEIGHTS = {
    ItemKind.ACTION: -2.0,
    ItemKind.CREATION: -3.0,
    ItemKind.AIM: -3.0,
}
_COLUMN_TERMS = Terms(r"\b<columns.risks>\b")
_RULES = EntryRules(
    frozenset([Topic.RISKS, Topic.CHALLENGES]),
    _COLUMN_TERMS,
    prefers_details=True,
    has_categories=True,
)
_HEADER_TERMS = Terms(r"\b<headings.risks>\b")
_NUMBERED_TERMS = compile_numbered_terms("risks")
_STATED_TERMS = Terms(r"\b<sentences.stated_risk> ")
_RISK_TERMS = Terms(r"\b<sentences.risk>\b")
_MITIGATION_TERMS = Terms(r"\b<sentences.mitigation>\b")
_RESPONSE_TERMS = Terms(r"\b(?:<sentences.mitigation>|<sentences.risk_process>)\b")
_CONDITION_TERMS = Terms(
    r"(?P<condition><sentences.condition> [^,]+), (?:\w+ )?<sentences.authors> "
)
_NON_RISK_TERMS = Terms(
    r"\b(?:<sentences.mitigation>|<sentences.reference>|<headings.risks>)\b|:$|^<sentences.none>\b"
)
_AUTHOR_TERMS = Terms(r"<sentences.authors> ")
_ARROW_PATTERN = re.compile(r"(?<=.) ?(?:→|⇒|->|=>)")
_MIN_NAME_WORD_COUNT = 2
_MAX_RISKS_PER_PARAGRAPH = 2
_MAX_RISKS_PER_SECTION = 4
_MAX_TERSE_WORD_COUNT = 12


def extract_risks(sections: Sections) -> list[Finding]:
    find = sections.find_sections
    stated = select_project_level(find(Topic.RISKS))
    mentions = find(Topic.RISKS, is_exact=False)
    sources: list[Source] = [
        ListSource(6, lambda: [_read_tables(sections)]),
        ListSource(6, lambda: [_read_lists(stated)]),
        ListSource(4.5, lambda: [_read_lists(mentions)]),
        ProseSource(4, lambda: _read_terse_prose(stated) or _read_prose(stated)),
        ListSource(3.5, lambda: [_read_lists(find(Topic.CHALLENGES))]),
        ProseSource(3, lambda: _read_prose(find(Topic.CHALLENGES))),
        ProseSource(
            3, lambda: _read_prose([node for node in mentions if node.kind == NodeKind.HEADING])
        ),
        ListSource(2.5, lambda: [_read_lists(_find_challenges(sections))]),
        ProseSource(2.5, lambda: _read_stated(sections.opening_sentences)),
    ]
    return select_items(sources, _KIND_WEIGHTS)


def _find_challenges(sections: Sections) -> list[Node]:
    """Return the sections that mention challenges, except those that the project is to solve."""
    return [
        section
        for section in sections.find_sections(Topic.CHALLENGES, is_exact=False)
        if not any(
            Topic.BACKGROUND in node.subject.topics for node in (section, *section.walk_ancestors())
        )
    ]


def _read_tables(sections: Sections) -> list[Finding]:
    """Read the risk registers, whose first columns name the risk, under any heading."""
    return [
        convert_entry(entry, _MIN_NAME_WORD_COUNT)
        for table in sections.tables
        if find_column(get_headers(table)[:3], _HEADER_TERMS)
        for entry in read_entries(table, _RULES)
    ]


def _read_lists(sections: list[Node]) -> list[Finding]:
    risks = []
    for section in sections:
        numbered = [node for node in section.walk_descendants() if _NUMBERED_TERMS.match(node.text)]
        entries = list(map(create_entry, numbered)) or collect_entries(section, _RULES)
        risks += [
            convert_entry(_remove_response(entry), _MIN_NAME_WORD_COUNT)
            for entry in entries
            if not _MITIGATION_TERMS.match(entry.name)
        ]
    return risks


def _read_terse_prose(sections: list[Node]) -> list[Finding]:
    """Read a section of one sentence, or of mostly short ones, each of which is a risk."""
    risks = []
    for section in sections:
        paragraph, *others = section.children or [section]
        if others or paragraph.kind != NodeKind.PARAGRAPH:
            continue
        prose = paragraph.body if paragraph is section else paragraph.text
        texts = split_sentences(prose)
        is_terse = len(texts) == 1 or median(map(count_words, texts)) <= _MAX_TERSE_WORD_COUNT
        if is_terse and not _NON_RISK_TERMS.search(prose):
            risks += convert_sentences(
                Sentence(text, paragraph)
                for text in texts
                if len(texts) == 1 or not _is_narration(text)
            )
    return risks


def _is_narration(sentence: str) -> bool:
    """Return whether sentence only says what the authors did, as "We visited the site" does."""
    return bool(_AUTHOR_TERMS.match(sentence)) and not _RISK_TERMS.search(sentence)


def _read_prose(sections: list[Node]) -> list[Finding]:
    paragraphs: dict[Node, list[Sentence]] = {}
    for section in sections:
        for sentence in get_sentences(section):
            is_labelled = sentence.node is section and section.body.startswith(sentence.text)
            threat = replace(sentence, text=_remove_plan(sentence.text))
            is_risk = is_labelled or _RISK_TERMS.search(threat.text)
            if is_risk and not _RESPONSE_TERMS.search(threat.text):
                paragraphs.setdefault(sentence.node, []).append(threat)
    risks = []
    for sentences in paragraphs.values():
        stated = find_complements(sentences, _STATED_TERMS)
        max_count = _MAX_RISKS_PER_PARAGRAPH if len(paragraphs) > 1 else _MAX_RISKS_PER_SECTION
        risks += convert_sentences(stated or sentences[:max_count])
    return risks


def _remove_plan(sentence: str) -> str:
    """Return only the condition of a sentence such as "If the supplier is late, we will rent"."""
    match = _CONDITION_TERMS.match(sentence)
    return sentence[: match.end("condition")] if match else sentence


def _read_stated(sentences: list[Sentence]) -> list[Finding]:
    """Outside a section on risks, a "challenge" is the problem that the project solves."""
    mentions = [sentence for sentence in sentences if _HEADER_TERMS.search(sentence.text)]
    return convert_sentences(find_complements(mentions, _STATED_TERMS), splits_phrases=True)


def _remove_response(entry: Entry) -> Entry:
    """Remove the mitigation from an entry of the form "risk → mitigation"."""
    return replace(entry, name=_ARROW_PATTERN.split(entry.name)[0])
