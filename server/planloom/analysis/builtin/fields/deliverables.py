"""Extracts what the project hands over."""

from dataclasses import replace

from planloom.analysis.builtin.entries import (
    Entry,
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
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import polish_phrase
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
from planloom.analysis.schemas import MAX_ITEM_LENGTH

_COLUMN_TERMS = Terms(r"\b<columns.deliverables>\b")
_RULES = EntryRules(frozenset([Topic.DELIVERABLES, Topic.OUTPUTS, Topic.OUTCOMES]), _COLUMN_TERMS)
_FEATURE_RULES = EntryRules(
    frozenset([Topic.FEATURES, Topic.SCOPE, Topic.DELIVERABLES]), _COLUMN_TERMS
)
_SCHEDULE_TOPICS = frozenset([Topic.MILESTONES, Topic.SCHEDULE])
_HEADER_TERMS = Terms(r"\b(?:<headings.deliverables>|<headings.outputs>)\b")
_NUMBERED_TERMS = compile_numbered_terms("deliverables")
_PHASE_TERMS = compile_numbered_terms("phases")
_STATED_TERMS = Terms(r"\b<sentences.stated_deliverable>:? ")
_CUE_TERMS = Terms(r"\b(?:<sentences.stated_deliverable>|<sentences.deliverable>):? ")
_PASSIVE_TERMS = Terms(
    r"(?P<subject><sentences.article> [^,]{3,80}?) <sentences.passive_deliverable>\b"
)
_ARTIFACT_TERMS = Terms(r"\b<sentences.artifact>s?\b")
_FINITE_VERB_TERMS = Terms(r"\b<sentences.auxiliary>\b|^<sentences.continuation>\b")
_THING_TERMS = Terms(r"<sentences.article> (?:\S+ ){0,5}<sentences.artifact>\b")
_ARTIFACT_NAME_TERMS = Terms(r"(?:\S+ ){0,4}<sentences.artifact>s?(?: \(.*)?\.?")
_CREATION_TERMS = Terms(r"<titles.creation> (?=<sentences.article> )")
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
        or _read_shared(unscheduled, goals)
        or _read_lists(unscheduled, _RULES)
        or _read_lists(stated, _RULES)
        or _read_lists(select_project_level(outputs), _RULES)
        or _read_numbered(sections.nodes)
        or _read_columns(sections)
        or _read_lists(_find_mentions(sections), _RULES)
        or _read_prose(stated or outputs)
        or _read_lists(sections.find_sections(Topic.FEATURES), _FEATURE_RULES)
        or _read_lists(sections.find_sections(Topic.SCOPE), _FEATURE_RULES)
        or _read_lists(sections.find_sections(Topic.FEATURES, is_exact=False), _FEATURE_RULES)
        or _read_outcomes(sections, goals)
        or _read_lists(sections.find_sections(Topic.SCOPE, is_exact=False), _FEATURE_RULES)
        or _read_overview(sections)
        or _read_promises(sections.opening_sentences)
        or _read_created(goals)
    )
    return remove_duplicates(deliverables)


def _find_mentions(sections: Sections) -> list[Node]:
    """Return the sections that mention deliverables, except those that list phases."""
    return [
        section
        for section in sections.find_sections(Topic.DELIVERABLES, is_exact=False)
        if not all(_PHASE_TERMS.match(child.text) for child in section.children)
    ]


def _read_lists(sections: list[Node], rules: EntryRules) -> list[Finding]:
    entries = read_first_group(sections, lambda section: collect_entries(section, rules))
    return [
        convert_entry(member, _MIN_NAME_WORD_COUNT)
        for entry in entries
        for member in _expand_group(entry)
    ]


def _expand_group(entry: Entry) -> list[Entry]:
    """Replace a group such as "Back end" with its members if they are things and it is not one."""
    members = _collect_members(entry)
    if len(members) < 2 or entry.description or _ARTIFACT_TERMS.search(entry.name):
        return [entry]
    artifact_count = sum(bool(_ARTIFACT_NAME_TERMS.fullmatch(member.name)) for member in members)
    return members if artifact_count > len(members) / 2 else [entry]


def _collect_members(entry: Entry) -> list[Entry]:
    return [create_entry(node) for node in entry.node.children if node.kind == NodeKind.LIST_ITEM]


def _read_shared(sections: list[Node], goals: list[Finding]) -> list[Finding]:
    """Read the items of a section such as "Goals and deliverables" that are not goals."""
    if not sections or Topic.GOALS not in sections[0].subject.topics:
        return []
    goal_quotes = {goal.quote for goal in goals}
    findings = []
    for entry in collect_entries(sections[0], _RULES):
        members = _collect_members(entry) if not entry.description else []
        findings += [convert_entry(member, _MIN_NAME_WORD_COUNT) for member in members or [entry]]
    others = [finding for finding in findings if finding.quote not in goal_quotes]
    return others if len(others) < len(findings) else []


def _read_created(goals: list[Finding]) -> list[Finding]:
    """Return the object of each goal such as "Build a booking website"."""
    return [
        replace(goal, text=polish_phrase(goal.text[match.end() :], MAX_ITEM_LENGTH))
        for goal in goals
        if (match := _CREATION_TERMS.match(goal.text)) and _names_artifact(goal.text[match.end() :])
    ]


def _names_artifact(text: str) -> bool:
    return bool(_ARTIFACT_TERMS.search(" ".join(text.split()[:_MAX_NOUN_PHRASE_WORD_COUNT])))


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
        is_list = all(not _FINITE_VERB_TERMS.search(sentence.text) for sentence in sentences)
        items = complements or (sentences if is_list else sentences[:1])
        findings += convert_sentences(items, splits_phrases=True)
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
        if _names_artifact(complement.text)
    ]
    return convert_sentences(complements[:_MAX_PROSE_DELIVERABLE_COUNT], splits_phrases=True)


def _read_outcomes(sections: Sections, goals: list[Finding]) -> list[Finding]:
    """Return the expected outcomes that are things, except a list that stands in for the goals."""
    goal_quotes = {goal.quote for goal in goals}
    stated = sections.find_sections(Topic.OUTCOMES)
    listed = [
        outcome
        for outcome in _read_lists(stated, _RULES)
        if outcome.quote not in goal_quotes and _ARTIFACT_TERMS.search(outcome.text)
    ]
    return listed or convert_sentences(
        sentence
        for section in stated
        for sentence in get_sentences(section)[:1]
        if _THING_TERMS.match(sentence.text)
    )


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
