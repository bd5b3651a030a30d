"""Decides which kind of work a phrase describes, chiefly from its verb and its head noun."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import (
    FEATURE_KIND_NAME,
    PRODUCT_KIND_NAME,
    Domain,
    Kind,
    Stage,
    load_kinds,
)
from planloom.planning.drafting.heads import NounGroup
from planloom.planning.drafting.language import Language
from planloom.planning.drafting.phrases import Form, Phrase, find_action_verb
from planloom.planning.drafting.words import get_key

VERB_SCORE = 13.0
WEAK_VERB_SCORE = 5.0
HEAD_SCORE = 10.0
ADJACENT_SCORE = HEAD_SCORE - 1
MIN_MODIFIER_SCORE = 6.0
OUTSIDE_HEAD_SCORE = 2.0
COMPOUND_BONUS = 0.5
WEAK_NOUN_FACTOR = 0.4
MAX_COMPOUND_LENGTH = 3
MAX_SCORED_WORD_COUNT = 14


class Classification(NamedTuple):
    kind: Kind
    is_named_by_head: bool


def classify_phrase(phrase: Phrase, brief: Brief) -> Classification | None:
    """Return the kind of phrase, or None when it contains no word of any plausible kind."""
    kinds, language = load_kinds(), brief.language
    scores: dict[str, float] = defaultdict(float)
    head_kind_names = set()
    verb = find_action_verb(phrase, language)
    verb_kind = kinds.get(language.kinds_by_verb.get(verb, ""))
    # Users who select or order something do not make a decision or a purchase of the project.
    is_allowed = verb_kind and (verb_kind.is_feature or phrase.form is not Form.CAPABILITY)
    if verb_kind and is_allowed and verb_kind.domain in brief.domains:
        is_weak = verb in language.kinds[verb_kind.name].weak_verbs
        scores[verb_kind.name] = WEAK_VERB_SCORE if is_weak else VERB_SCORE
    for noun, score in score_nouns(phrase, language):
        for name in language.kinds_by_noun[noun]:
            is_weak = noun in language.kinds[name].weak_nouns
            if is_plausible(kinds[name], phrase, brief, score, is_weak):
                scores[name] = max(scores[name], score * WEAK_NOUN_FACTOR if is_weak else score)
                if score >= HEAD_SCORE:
                    head_kind_names.add(name)
    if not scores:
        is_capability = phrase.form is Form.CAPABILITY
        return Classification(kinds[FEATURE_KIND_NAME], False) if is_capability else None
    # "Prototype" is a noun of both hardware and software, so the type of project breaks a tie.
    domain = brief.project_type.domain
    best_name = max(scores, key=lambda name: (scores[name], kinds[name].domain is domain))
    overriding_names = [name for name in scores if best_name in kinds[name].overrides]
    kind = kinds[overriding_names[0] if overriding_names else best_name]
    return Classification(kind, best_name in head_kind_names)


def is_plausible(kind: Kind, phrase: Phrase, brief: Brief, score: float, is_weak: bool) -> bool:
    """Return whether a noun of kind, which has score in phrase, is evidence for kind."""
    is_head = score >= HEAD_SCORE
    if kind.name == PRODUCT_KIND_NAME and (not is_head or phrase.form is Form.CAPABILITY):
        return False
    if phrase.form is Form.CAPABILITY:
        return kind.is_feature
    if kind.domain not in brief.domains:
        return is_head and not is_weak and not (phrase.verb and kind.domain is Domain.PHYSICAL)
    is_foreign = brief.is_software_product and kind.domain is not Domain.SOFTWARE
    if is_foreign and not is_plausible_in_software(kind, phrase, brief.language, is_head, is_weak):
        return False
    if is_head:
        return True
    # A modifier says what the work is about, and seldom that it comes first or last.
    if kind.stage is Stage.BUILD:
        return score > OUTSIDE_HEAD_SCORE or not is_weak
    is_near = score >= ADJACENT_SCORE if kind.stage is Stage.CLOSE else score > OUTSIDE_HEAD_SCORE
    return is_near and not is_weak


def is_plausible_in_software(
    kind: Kind, phrase: Phrase, language: Language, is_head: bool, is_weak: bool
) -> bool:
    """In a software project, "export the photos" is a feature and not photography."""
    is_made = not phrase.verb or phrase.verb in language.grammar.making_verbs
    if kind.stage is Stage.BUILD:
        return is_head and is_made and not is_weak
    if phrase.verb in language.grammar.behavior_verbs or (is_weak and not is_made):
        return False
    # "Donation history page" is a page and not fundraising.
    head_kind_names = language.kinds_by_noun.get(phrase.noun_group.head_key, ())
    return is_head or not any(load_kinds()[name].is_feature for name in head_kind_names)


def score_nouns(phrase: Phrase, language: Language) -> Iterator[tuple[str, float]]:
    """Yield each known word or compound of phrase, scored by its distance from the head noun."""
    verb, group, kinds_by_noun = phrase.verb, phrase.noun_group, language.kinds_by_noun
    # A verb and its object can be listed together, as "train model" is.
    if verb and (action := f"{get_key(verb)} {group.head_key}") in kinds_by_noun:
        yield action, VERB_SCORE + COMPOUND_BONUS
    keys = phrase.keys[:MAX_SCORED_WORD_COUNT]
    for start, key in enumerate(keys):
        if key in kinds_by_noun:
            yield key, score_position(start, group)
        if key in language.compound_first_keys:
            for end in range(start + 2, min(start + MAX_COMPOUND_LENGTH, len(keys)) + 1):
                if (noun := " ".join(keys[start:end])) in kinds_by_noun:
                    nearest_index = min(max(group.head_index, start), end - 1)
                    bonus = COMPOUND_BONUS * (end - start - 1)
                    yield noun, score_position(nearest_index, group) + bonus


def score_position(index: int, group: NounGroup) -> float:
    if index >= len(group.keys):
        return OUTSIDE_HEAD_SCORE
    return max(HEAD_SCORE - abs(group.head_index - index), MIN_MODIFIER_SCORE)
