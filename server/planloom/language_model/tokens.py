"""Bounds on token counts. The model's tokenizer is unknown, so no exact count is available."""

import json
import math
import re
from collections.abc import Callable, Iterable
from typing import TypeVar

Item = TypeVar("Item")

# English prose averages over 4 bytes a token, and a CJK character is 3 bytes.
MIN_BYTES_PER_TOKEN = 3
MAX_BYTES_PER_TOKEN = 8


def serialize_data(data: object) -> str:
    """Return data as it appears in a prompt. JSON escaping keeps text inside its field."""
    return json.dumps(data, ensure_ascii=False)


def estimate_max_tokens(text: str) -> int:
    """Return a high estimate of the tokens in text, for fitting a prompt to the context."""
    return math.ceil(len(text.encode(errors="replace")) / MIN_BYTES_PER_TOKEN)


def estimate_min_tokens(text: str) -> int:
    """Return a low estimate of the tokens in text, for detecting a truncated prompt."""
    words = re.findall(r"[^\W_]+", text)
    return sum(max(1, len(word.encode()) // MAX_BYTES_PER_TOKEN) for word in words)


def estimate_data_tokens(data: object) -> int:
    """Return a high estimate of the tokens that data adds to a JSON array in a prompt."""
    return estimate_max_tokens(serialize_data(data) + ", ")


def group_by_budget(
    items: Iterable[Item], token_budget: int, count_tokens: Callable[[Item], int]
) -> list[list[Item]]:
    """Group consecutive items up to token_budget. A larger item forms a group of its own."""
    groups: list[list[Item]] = []
    used_tokens = 0
    for item in items:
        token_count = count_tokens(item)
        if not groups or used_tokens + token_count > token_budget:
            groups.append([])
            used_tokens = 0
        groups[-1].append(item)
        used_tokens += token_count
    return groups
