"""Finds the deliverables that a document promises in prose."""

from dataclasses import replace

from planloom.analysis.builtin.fields.findings import (
    Finding,
    convert_sentences,
    create_finding,
    find_complements,
)
from planloom.analysis.builtin.item_kinds import names_artifact
from planloom.analysis.builtin.layout.nodes import Node
from planloom.analysis.builtin.phrases import polish_phrase
from planloom.analysis.builtin.sections import Sentence, get_sentences
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_ITEM_LENGTH

_STATED_TERMS = Terms(r"\b<sentences.stated_deliverable>:? ")
_CUE_TERMS = Terms(r"\b(?:<sentences.stated_deliverable>|<sentences.deliverable>):? ")
_PASSIVE_TERMS = Terms(
    r"(?:[^,]+, )?(?!<sentences.continuation> )(?P<subject>(?:[^, ]+ ){1,8}?)"
    r"<sentences.passive_deliverable>\b(?P<topic> <sentences.about> .*)?"
)
_FINITE_VERB_TERMS = Terms(r"\b<sentences.auxiliary>\b|^<sentences.continuation>\b")
_FEATURE_TERMS = Terms(r"\b<items.features>\b")
_CREATION_TERMS = Terms(r"<titles.creation> (?=<sentences.article> )")
_MAX_PROMISE_COUNT = 4
_MAX_FEATURE_COUNT = 8


def read_section_prose(sections: list[Node]) -> list[Finding]:
    """Read sections on deliverables that have no list."""
    findings = []
    for section in sections:
        sentences = get_sentences(section)
        complements = find_complements(sentences, _CUE_TERMS)
        is_list = all(not _FINITE_VERB_TERMS.search(sentence.text) for sentence in sentences)
        items = complements or (sentences if is_list else sentences[:1])
        findings += convert_sentences(items, splits_phrases=True)
    return findings


def read_described_features(sections: list[Node]) -> list[Finding]:
    """Return the sentences of sections that say what a user can do."""
    sentences = [
        sentence
        for section in sections
        for sentence in get_sentences(section)
        if _FEATURE_TERMS.search(sentence.text)
    ]
    return convert_sentences(sentences[:_MAX_FEATURE_COUNT])


def read_stated(sentences: list[Sentence]) -> list[Finding]:
    """Return the artifacts in sentences such as "The deliverables are a map and a report"."""
    return convert_sentences(find_complements(sentences, _STATED_TERMS), splits_phrases=True)


def read_promised(sentences: list[Sentence]) -> list[Finding]:
    """Return the artifacts that sentences such as "We will build a dashboard" promise."""
    findings = []
    for sentence in sentences:
        if complements := find_complements([sentence], _CUE_TERMS):
            findings += _split_artifacts(complements[0])
        elif match := _PASSIVE_TERMS.match(sentence.text):
            # "A report will be written on the trial" gives "A report on the trial".
            subject, topic = (
                sentence.text[slice(*match.span(name))] for name in ("subject", "topic")
            )
            quote = sentence.text[match.start("subject") :]
            findings.append(create_finding(subject.strip() + topic, sentence.node.page, quote))
    return [finding for finding in findings if names_artifact(finding.text)][:_MAX_PROMISE_COUNT]


def _split_artifacts(phrase: Sentence) -> list[Finding]:
    """Return the members of phrase if each is an artifact, and otherwise phrase whole."""
    members = convert_sentences([phrase], splits_phrases=True)
    is_list = all(names_artifact(member.text) for member in members)
    return members if is_list else convert_sentences([phrase])


def read_created(goals: list[Finding]) -> list[Finding]:
    """Return the object of each goal such as "Build a booking website"."""
    return [
        replace(goal, text=polish_phrase(goal.text[match.end() :], MAX_ITEM_LENGTH))
        for goal in goals
        if (match := _CREATION_TERMS.match(goal.text)) and names_artifact(goal.text[match.end() :])
    ]
