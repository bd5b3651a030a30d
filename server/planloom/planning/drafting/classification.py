"""Decides which kind of work a phrase describes, chiefly from its verb and its head noun."""

from collections import defaultdict
from collections.abc import Iterator

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import Domain, Kind, load_kinds
from planloom.planning.drafting.phrases import Phrase, split_head_keys
from planloom.planning.drafting.words import split_keys

VERB_SCORE = 13.0
HEAD_SCORE = 10.0
MIN_MODIFIER_SCORE = 6.0
OUTSIDE_HEAD_SCORE = 2.0
COMPOUND_BONUS = 1.5
WEAK_NOUN_FACTOR = 0.4
CAPABILITY_KIND_NAME = "feature"


def classify_phrase(phrase: Phrase, brief: Brief) -> Kind | None:
    """Return the kind of phrase, or None when it contains no word of any kind."""
    kinds, language = load_kinds(), brief.language
    scores: dict[str, float] = defaultdict(float)
    verb_kind_name = language.kinds_by_verb.get(phrase.verb.rstrip(","))
    if verb_kind_name and kinds[verb_kind_name].domain in brief.domains:
        scores[verb_kind_name] = VERB_SCORE
    for noun, score in score_nouns(phrase, brief):
        for name in language.kinds_by_noun[noun]:
            is_weak = noun in language.kinds[name].weak_nouns
            if is_plausible(kinds[name], phrase, brief, score >= HEAD_SCORE and not is_weak):
                scores[name] = max(scores[name], score * WEAK_NOUN_FACTOR if is_weak else score)
    if not scores:
        return kinds[CAPABILITY_KIND_NAME] if phrase.is_capability else None
    return kinds[max(scores, key=scores.__getitem__)]


def is_plausible(kind: Kind, phrase: Phrase, brief: Brief, is_named_by_head: bool) -> bool:
    if phrase.is_capability:
        return kind.is_feature
    if kind.domain is Domain.PHYSICAL and phrase.verb:
        return kind.domain in brief.domains
    return kind.domain in brief.domains or is_named_by_head


def score_nouns(phrase: Phrase, brief: Brief) -> Iterator[tuple[str, float]]:
    """Yield each known word or compound of phrase, scored by its distance from the head noun."""
    language = brief.language
    keys = split_keys(phrase.complement)
    head_length = len(split_head_keys(phrase.complement, language))
    if language.grammar.head_is_last:
        head_index = head_length - 1
    else:
        head_index = next((i for i, key in enumerate(keys) if key not in language.ignored_keys), 0)

    def score_index(index: int) -> float:
        if index >= head_length:
            return OUTSIDE_HEAD_SCORE
        return max(HEAD_SCORE - abs(head_index - index), MIN_MODIFIER_SCORE)

    for index, key in enumerate(keys):
        if key in language.kinds_by_noun:
            yield key, score_index(index)
        for length in (2, 3):
            compound = " ".join(keys[index : index + length])
            if index + length <= len(keys) and compound in language.kinds_by_noun:
                score = max(score_index(index), score_index(index + length - 1))
                yield compound, score + COMPOUND_BONUS
