"""Chooses a field's items among the lists, tables and sentences that could hold them.

A candidate's score is the weight of its source, which says how clearly the document announces the
items, plus the mean weight of the items' kinds, which says how well they suit the field.
"""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass

from planloom.analysis.builtin.fields.findings import Finding, remove_duplicates
from planloom.analysis.builtin.item_kinds import ItemKind, classify_item

# A field stays empty unless a candidate has this score.
_MIN_SCORE = 2.0
# A candidate with this score ends the search, so that a well-structured document is read once.
_SUFFICIENT_SCORE = 5.5
_NOISE_WEIGHT = -3.0
_REUSE_WEIGHT = -2.0
_SINGLE_ITEM_WEIGHT = -1.0


@dataclass(frozen=True, slots=True)
class ListSource:
    """read returns alternative lists. A list of one item is weak evidence."""

    weight: float
    read: Callable[[], Iterable[list[Finding]]]


@dataclass(frozen=True, slots=True)
class ProseSource:
    """read returns the items of some sentences."""

    weight: float
    read: Callable[[], list[Finding]]


Source = ListSource | ProseSource


def select_items(
    sources: list[Source], kind_weights: Mapping[ItemKind, float], used: Iterable[Finding] = ()
) -> list[Finding]:
    """Return the best candidate. sources are in descending weight, and the first of equals wins.

    used holds the items of other fields, which count against a list that repeats them.
    """
    used_texts = {finding.text for finding in used}
    max_kind_weight = max(0, *kind_weights.values())
    best: list[Finding] = []
    best_score = _MIN_SCORE
    for source in sources:
        if best_score > source.weight + max_kind_weight:
            break
        candidates = source.read() if isinstance(source, ListSource) else [source.read()]
        for candidate in filter(None, candidates):
            score, items = _score_candidate(candidate, source, kind_weights, used_texts)
            if score > best_score or (score == best_score and not best):
                best, best_score = items, score
            if best_score >= _SUFFICIENT_SCORE:
                return remove_duplicates(best)
    return remove_duplicates(best)


def _score_candidate(
    candidate: list[Finding],
    source: Source,
    kind_weights: Mapping[ItemKind, float],
    used_texts: set[str],
) -> tuple[float, list[Finding]]:
    """Return the score of candidate and its items without the noise."""
    kinds = [classify_item(finding.text) for finding in candidate]
    items = [item for item, kind in zip(candidate, kinds, strict=True) if kind != ItemKind.NOISE]
    if not items:
        return 0, []
    total_weight = sum(kind_weights.get(kind, 0) for kind in kinds)
    total_weight += _NOISE_WEIGHT * (len(candidate) - len(items))
    if isinstance(source, ListSource):
        total_weight += _REUSE_WEIGHT * sum(item.text in used_texts for item in items)
        total_weight += _SINGLE_ITEM_WEIGHT * (len(items) == 1)
    return source.weight + total_weight / len(candidate), items
