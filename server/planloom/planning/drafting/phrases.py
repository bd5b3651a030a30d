"""Parses an item, however it is worded, into an optional verb and the words that follow it."""

from collections.abc import Sequence
from enum import StrEnum, auto
from typing import NamedTuple

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import Domain
from planloom.planning.drafting.cleaning import normalize_case, split_name
from planloom.planning.drafting.heads import EMPTY_NOUN_GROUP, NounGroup, find_noun_group
from planloom.planning.drafting.language import Language, apply_rewrites
from planloom.planning.drafting.verbs import (
    find_participle_verb,
    has_finite_verb,
    has_subject_and_verb,
    parse_imperative,
    parse_opened_clause,
    parse_passive,
)
from planloom.planning.drafting.words import split_keys

MAX_PARSED_LENGTH = 400
MAX_USER_VERB_INDEX = 3


class Form(StrEnum):
    IMPERATIVE = auto()  # "Build the app", "Building the app", "The vendor shall build the app"
    CAPABILITY = auto()  # "Users can save a search"
    RESULT = auto()  # "Server installed", "Updated form", "Data migration"
    NOUN = auto()  # "User guide"
    STATEMENT = auto()  # "Pages must load in two seconds"
    SENTENCE = auto()  # "The search ignores accents"
    PROSE = auto()  # Any other sentence or fragment


INSTRUCTION_FORMS = frozenset({Form.IMPERATIVE, Form.CAPABILITY})
NOUN_FORMS = frozenset({Form.NOUN, Form.RESULT})
RULE_FORMS = frozenset({Form.STATEMENT, Form.SENTENCE})
QUOTED_FORMS = frozenset({Form.SENTENCE, Form.PROSE})
SENTENCE_FORMS = RULE_FORMS | QUOTED_FORMS


class Phrase(NamedTuple):
    """Only IMPERATIVE, CAPABILITY and RESULT phrases have a verb."""

    form: Form
    verb: str
    complement: str
    explanation: str = ""
    noun_group: NounGroup = EMPTY_NOUN_GROUP
    keys: Sequence[str] = ()
    """The keys of the words of complement."""

    @property
    def text(self) -> str:
        return f"{self.verb} {self.complement}".strip()


def parse_phrase(text: str, brief: Brief) -> Phrase:
    name, explanation = split_name(text[:MAX_PARSED_LENGTH], brief.language)
    form, verb, complement = parse_clause(normalize_case(name or text, brief), brief)
    group = find_noun_group(complement, brief.language)
    if form is Form.NOUN:
        form = check_noun_group(group, brief.language)
    keys = group.keys + split_keys(complement[len(group.text) :])
    return Phrase(form, verb, complement, explanation, group, keys)


def parse_clause(original_clause: str, brief: Brief) -> tuple[Form, str, str]:
    """Return the form, the verb and the complement of original_clause."""
    language, grammar = brief.language, brief.language.grammar
    clause = apply_rewrites(original_clause, grammar.rewrites).strip() or original_clause
    if brief.is_software_product:
        clause = apply_rewrites(clause, grammar.feature_rewrites)
    imperative = parse_opened_clause(clause, language) or parse_imperative(clause, language)
    if Domain.SOFTWARE in brief.domains and (action := find_action(clause, imperative, language)):
        verb, _, complement = language.wording.capability.format(action=action).partition(" ")
        return Form.CAPABILITY, verb, complement
    if imperative:
        is_capability = language.wording.capability.startswith(f"{imperative[0]} ")
        is_feature = is_capability and Domain.SOFTWARE in brief.domains
        return Form.CAPABILITY if is_feature else Form.IMPERATIVE, *imperative
    if grammar.prose.search(clause):
        return Form.PROSE, "", original_clause
    if passive := parse_passive(clause, language):
        return Form.RESULT, *passive
    if grammar.statement.match(clause):
        return Form.STATEMENT, "", clause
    if has_finite_verb(clause, language):
        return Form.SENTENCE, "", clause
    verb, noun_phrase = parse_noun_phrase(clause, language)
    return Form.RESULT if verb else Form.NOUN, verb, noun_phrase


def check_noun_group(group: NounGroup, language: Language) -> Form:
    """Return NOUN only when a verb can precede group. Any other form is quoted as it stands."""
    if has_subject_and_verb(group.text, language):
        return Form.SENTENCE
    return Form.PROSE if language.grammar.malformed_noun_group.search(group.text) else Form.NOUN


def find_action(clause: str, imperative: tuple[str, str] | None, language: Language) -> str:
    """Return what clause says that users can do, or "" when it describes no such action."""
    grammar = language.grammar
    if match := grammar.capability.match(clause):
        return apply_rewrites(match["action"], grammar.capability_rewrites)
    if imperative is None:
        return ""
    action = " ".join(imperative)
    if imperative[0] in grammar.user_verbs or grammar.user_reference.match(imperative[1]):
        return apply_rewrites(action, grammar.capability_rewrites)
    return ""


def find_action_verb(phrase: Phrase, language: Language) -> str:
    """Return the verb of phrase, which for "let users pay" is "pay", or "" when it has none."""
    if phrase.form is not Form.CAPABILITY:
        return phrase.verb.rstrip(",")
    words = phrase.complement.split()[:MAX_USER_VERB_INDEX]
    return next((word for word in words if word in language.verbs), "")


def names_result(phrase: Phrase, language: Language) -> bool:
    """Return whether phrase is an instruction whose complement is the artifact that it makes."""
    grammar = language.grammar
    return (
        phrase.form is Form.IMPERATIVE
        and phrase.verb in grammar.making_verbs
        and phrase.complement.partition(" ")[0] not in grammar.particles
    )


def parse_noun_phrase(clause: str, language: Language) -> tuple[str, str]:
    """Return the verb that clause implies, which can be "", and the remaining noun phrase."""
    grammar = language.grammar
    clause = apply_rewrites(clause, grammar.noun_rewrites).strip() or clause
    first_word, _, rest = clause.partition(" ")
    if rest and first_word in grammar.leading_participles:
        return find_participle_verb(first_word, language), rest
    if grammar.action_nouns.keys().isdisjoint(clause.split()):
        return "", clause
    for pattern in grammar.action_noun:
        match = pattern.match(clause)
        if match and (verb := grammar.action_nouns.get(match["action"])):
            return verb, match["subject"]
    return "", clause


def split_list(text: str, language: Language) -> list[str]:
    """Return the entries of an enumeration such as "maps, search and payments"."""
    entries = (entry.strip(" .") for entry in language.grammar.list_separator.split(text))
    return [entry for entry in entries if entry]
