"""Extracts what the project hands over."""

from dataclasses import replace

from planloom.analysis.builtin.entries import (
    EntryRules,
    collect_entries,
    create_entry,
    read_entries,
)
from planloom.analysis.builtin.fields.findings import (
    Finding,
    convert_entry,
    convert_sentences,
    find_complements,
    remove_duplicates,
)
from planloom.analysis.builtin.layout.nodes import Node
from planloom.analysis.builtin.sections import (
    Sections,
    Sentence,
    compile_numbered_terms,
    get_sentences,
    read_first_group,
    select_project_level,
)
from planloom.analysis.builtin.table_rows import find_column, get_headers
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms

_COLUMN_TERMS = Terms(r"\b<columns.deliverables>\b")
_RULES = EntryRules(frozenset([Topic.DELIVERABLES, Topic.OUTPUTS, Topic.OUTCOMES]), _COLUMN_TERMS)
_FEATURE_RULES = EntryRules(
    frozenset([Topic.FEATURES, Topic.SCOPE, Topic.DELIVERABLES]), _COLUMN_TERMS
)
_SCHEDULE_TOPICS = frozenset([Topic.MILESTONES, Topic.SCHEDULE])
_HEADER_TERMS = Terms(r"\b(?:<headings.deliverables>|<headings.outputs>)\b")
_NUMBERED_TERMS = compile_numbered_terms("deliverables")
_STATED_TERMS = Terms(r"\b<sentences.stated_deliverable>:? ")
_CUE_TERMS = Terms(r"\b(?:<sentences.stated_deliverable>|<sentences.deliverable>):? ")
_PASSIVE_TERMS = Terms(
    r"(?P<subject><sentences.article> [^,]{3,80}?) <sentences.passive_deliverable>\b"
)
_ARTIFACT_TERMS = Terms(r"\b<sentences.artifact>s?\b")
_MAX_NOUN_PHRASE_WORD_COUNT = 8
_MIN_NAME_WORD_COUNT = 2
_MAX_PROSE_DELIVERABLE_COUNT = 4


def extract_deliverables(sections: Sections, goals: list[Finding]) -> list[Finding]:
    """Read the stated deliverables, or else the features or the scope that stand in for them."""
    stated = select_project_level(sections.find_sections(Topic.DELIVERABLES))
    outputs = sections.find_sections(Topic.OUTPUTS)
    unscheduled = [node for node in stated if node.subject.topics.isdisjoint(_SCHEDULE_TOPICS)]
    deliverables = (
        _read_numbered([node for section in stated for node in section.walk_descendants()])
        or _read_lists(unscheduled, _RULES)
        or _read_lists(stated, _RULES)
        or _read_lists(select_project_level(outputs), _RULES)
        or _read_numbered(sections.nodes)
        or _read_columns(sections)
        or _read_lists(sections.find_sections(Topic.DELIVERABLES, is_exact=False), _RULES)
        or _read_prose(stated or outputs)
        or _read_lists(sections.find_sections(Topic.FEATURES), _FEATURE_RULES)
        or _read_lists(sections.find_sections(Topic.SCOPE), _FEATURE_RULES)
        or _read_lists(sections.find_sections(Topic.FEATURES, is_exact=False), _FEATURE_RULES)
        or _read_outcomes(sections, goals)
        or _read_lists(sections.find_sections(Topic.SCOPE, is_exact=False), _FEATURE_RULES)
        or _read_overview(sections)
        or _read_promises(sections.opening_sentences)
    )
    return remove_duplicates(deliverables)


def _read_lists(sections: list[Node], rules: EntryRules) -> list[Finding]:
    entries = read_first_group(sections, lambda section: collect_entries(section, rules))
    return [convert_entry(entry, _MIN_NAME_WORD_COUNT) for entry in entries]


def _read_numbered(nodes: list[Node]) -> list[Finding]:
    entries = [create_entry(node) for node in nodes if _NUMBERED_TERMS.match(node.text[:40])]
    return [convert_entry(entry, _MIN_NAME_WORD_COUNT) for entry in entries if len(entries) > 1]


def _read_columns(sections: Sections) -> list[Finding]:
    rules = EntryRules(frozenset(), _HEADER_TERMS)
    return [
        convert_entry(entry, _MIN_NAME_WORD_COUNT)
        for table in sections.tables
        if find_column(get_headers(table), _HEADER_TERMS)
        for entry in read_entries(table, rules)
    ]


def _read_prose(sections: list[Node]) -> list[Finding]:
    findings = []
    for section in sections:
        sentences = get_sentences(section)
        complements = find_complements(sentences, _CUE_TERMS)
        findings += convert_sentences(complements or sentences[:1], splits_phrases=True)
    return findings


def _read_promises(sentences: list[Sentence]) -> list[Finding]:
    """Return the things that sentences such as "We will build a dashboard" promise."""
    if stated := find_complements(sentences, _STATED_TERMS):
        return convert_sentences(stated, splits_phrases=True)
    complements = [
        complement
        for sentence in sentences
        for complement in find_complements([sentence], _CUE_TERMS)
        or _find_passive_subjects(sentence)
        if _ARTIFACT_TERMS.search(" ".join(complement.text.split()[:_MAX_NOUN_PHRASE_WORD_COUNT]))
    ]
    return convert_sentences(complements[:_MAX_PROSE_DELIVERABLE_COUNT], splits_phrases=True)


def _read_outcomes(sections: Sections, goals: list[Finding]) -> list[Finding]:
    """Return the expected outcomes that are things, unless they already stand in for the goals."""
    goal_quotes = {goal.quote for goal in goals}
    outcomes = _read_lists(sections.find_sections(Topic.OUTCOMES), _RULES)
    return [
        outcome
        for outcome in outcomes
        if outcome.quote not in goal_quotes and _ARTIFACT_TERMS.search(outcome.text)
    ]


def _find_passive_subjects(sentence: Sentence) -> list[Sentence]:
    """Return the subject of a sentence such as "A report will be written"."""
    match = _PASSIVE_TERMS.match(sentence.text)
    return [replace(sentence, text=sentence.text[: match.end("subject")])] if match else []


def _read_overview(sections: Sections) -> list[Finding]:
    """Return the parts of the project that the first description with a list of them names."""
    for section in sections.find_sections(Topic.OVERVIEW):
        entries = collect_entries(section, _FEATURE_RULES)
        parts = [entry for entry in entries if entry.node.block and entry.node.block.marker]
        if len(parts) > 1 and all(
            entry.node.subject.topics <= _FEATURE_RULES.topics for entry in parts
        ):
            return [convert_entry(entry, _MIN_NAME_WORD_COUNT) for entry in parts]
    return []
