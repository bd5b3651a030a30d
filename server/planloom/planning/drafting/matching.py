"""Finds the texts that share distinctive terms with another text."""

import math
from collections import defaultdict
from collections.abc import Iterable

MIN_COMMON_TERM_COUNT = 4
MAX_COMMON_TERM_COUNT = 12
COMMON_TERM_RATIO = 0.3


class TermIndex:
    """An inverted index of term sets. A term that many sets contain is ignored."""

    def __init__(self, term_sets: Iterable[frozenset[str]]) -> None:
        self._indexes_by_term: dict[str, list[int]] = defaultdict(list)
        self._term_sets = list(term_sets)
        for index, terms in enumerate(self._term_sets):
            for term in terms:
                self._indexes_by_term[term].append(index)
        common_count = max(MIN_COMMON_TERM_COUNT, len(self._term_sets) * COMMON_TERM_RATIO)
        max_count = min(common_count, MAX_COMMON_TERM_COUNT)
        self._distinctive_terms = {
            term for term, indexes in self._indexes_by_term.items() if len(indexes) <= max_count
        }

    def score_matches(self, terms: frozenset[str]) -> dict[int, float]:
        """Return a score by set index. Each term adds 1, divided among the sets that have it."""
        scores: dict[int, float] = defaultdict(float)
        for term in sorted(terms & self._distinctive_terms):
            indexes = self._indexes_by_term[term]
            share = 1 / len(indexes)
            for index in indexes:
                scores[index] += share
        return scores

    def list_similar(self, terms: frozenset[str], min_similarity: float) -> list[int]:
        """Return the indexes of the sets with at least min_similarity to terms, best first."""
        # A set that has none of the rarest terms cannot have enough of the others.
        required_count = math.ceil(len(terms) * min_similarity / (2 - min_similarity))
        index_lists = sorted((self._indexes_by_term.get(term, []) for term in terms), key=len)
        indexes = set().union(*index_lists[: len(terms) - required_count + 1])
        ranking = sorted(
            (-measure_similarity(terms, self._term_sets[index]), index)
            for index in indexes
            if len(terms & self._term_sets[index]) >= required_count
        )
        return [index for negated, index in ranking if -negated >= min_similarity]

    def find_best_match(self, terms: frozenset[str], min_score: float) -> int | None:
        if self._distinctive_terms.isdisjoint(terms):
            return None
        scores = self.score_matches(terms)
        best_index = max(sorted(scores), key=scores.__getitem__)
        return best_index if scores[best_index] >= min_score else None


def measure_similarity(first: frozenset[str], second: frozenset[str]) -> float:
    """Return the Dice coefficient of two term sets, from 0 to 1."""
    return 2 * len(first & second) / (len(first) + len(second)) if first and second else 0


def measure_containment(part: frozenset[str], whole: frozenset[str]) -> float:
    """Return the fraction of the terms of part that whole contains."""
    return len(part & whole) / len(part) if part else 0
