"""Finds the texts that share distinctive terms with another text."""

from collections import defaultdict
from collections.abc import Iterable

MIN_COMMON_TERM_COUNT = 4
MAX_COMMON_TERM_COUNT = 12
COMMON_TERM_RATIO = 0.3


class TermIndex:
    """An inverted index of term sets. A term that many sets contain is ignored."""

    def __init__(self, term_sets: Iterable[frozenset[str]]) -> None:
        self._indexes_by_term: dict[str, list[int]] = defaultdict(list)
        set_count = 0
        for index, terms in enumerate(term_sets):
            set_count += 1
            for term in terms:
                self._indexes_by_term[term].append(index)
        self._max_count = min(
            max(MIN_COMMON_TERM_COUNT, set_count * COMMON_TERM_RATIO), MAX_COMMON_TERM_COUNT
        )

    def score_matches(self, terms: frozenset[str]) -> dict[int, float]:
        """Return a score by set index. Each term adds 1, divided among the sets that have it."""
        scores: dict[int, float] = defaultdict(float)
        for term in sorted(terms):
            indexes = self._indexes_by_term.get(term, [])
            if len(indexes) <= self._max_count:
                for index in indexes:
                    scores[index] += 1 / len(indexes)
        return scores

    def find_best_match(self, terms: frozenset[str], min_score: float) -> int | None:
        scores = self.score_matches(terms)
        best_index = max(sorted(scores), key=scores.__getitem__, default=None)
        return best_index if best_index is not None and scores[best_index] >= min_score else None


def measure_similarity(first: frozenset[str], second: frozenset[str]) -> float:
    """Return the Dice coefficient of two term sets, from 0 to 1."""
    return 2 * len(first & second) / (len(first) + len(second)) if first and second else 0


def measure_containment(part: frozenset[str], whole: frozenset[str]) -> float:
    """Return the fraction of the terms of part that whole contains."""
    return len(part & whole) / len(part) if part else 0
