"""Lexical comparison of predicted texts with labels."""

import re
import unicodedata
from typing import NamedTuple

from planloom.analysis.evaluation.labels import LabelledItem

MIN_SHARED_FRACTION = 0.7
MIN_LABEL_FRACTION = 0.5
MAX_PREDICTION_WORD_COUNT = 60
SCOPE_WORD_COUNT = 150

_ENGLISH_STOP_WORDS = (
    "a an and are as at be by for from in is it its of on or our s that the their this to we "
    "will with"
)
_SPANISH_AND_FRENCH_STOP_WORDS = "con de del des du el en et la le les los par que un una une y"
STOP_WORDS = frozenset(f"{_ENGLISH_STOP_WORDS} {_SPANISH_AND_FRENCH_STOP_WORDS}".split())


class PredictedItem(NamedTuple):
    text: str
    page: int | None


def tokenize_text(text: str) -> frozenset[str]:
    """Return the content tokens of text: no case, accents, stop words or plural suffix."""
    characters = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(filter(lambda item: not unicodedata.combining(item), characters))
    words = set(re.split(r"[\W_]+", unaccented)) - STOP_WORDS - {""}
    return frozenset(word.removesuffix("s") for word in words)


def measure_similarity(label: str, prediction: str) -> float:
    """Return the Dice coefficient of the texts' tokens if the texts match, and otherwise 0."""
    label_tokens = tokenize_text(label)
    prediction_tokens = tokenize_text(prediction)
    label_size, prediction_size = len(label_tokens), len(prediction_tokens)
    if prediction_size > 4 * label_size + 8 or len(prediction.split()) > MAX_PREDICTION_WORD_COUNT:
        return 0
    shared_size = len(label_tokens & prediction_tokens)
    if shared_size == 0 or shared_size / label_size < MIN_LABEL_FRACTION:
        return 0
    if shared_size / min(label_size, prediction_size) < MIN_SHARED_FRACTION:
        return 0
    return 2 * shared_size / (label_size + prediction_size)


def pair_items(
    labels: list[LabelledItem], predictions: list[PredictedItem]
) -> list[tuple[LabelledItem, PredictedItem]]:
    """Pair items one to one, most similar first. Ties prefer equal pages, then later items."""
    ranks = {
        (row, column): (similarity, label.page == prediction.page, row, column)
        for row, label in enumerate(labels)
        for column, prediction in enumerate(predictions)
        if (similarity := measure_similarity(label.text, prediction.text))
    }
    pairs = []
    while ranks:
        *_, row, column = max(ranks.values())
        pairs.append((labels[row], predictions[column]))
        ranks = {key: rank for key, rank in ranks.items() if key[0] != row and key[1] != column}
    return pairs


def count_scope_phrases(key_phrases: list[str], scope: str) -> int:
    """Return how many of key_phrases occur in the first SCOPE_WORD_COUNT words of scope."""
    scope_tokens = tokenize_text(" ".join(scope.split()[:SCOPE_WORD_COUNT]))
    return sum(
        len(tokens & scope_tokens) / len(tokens) >= MIN_SHARED_FRACTION
        for tokens in map(tokenize_text, key_phrases)
        if tokens
    )
