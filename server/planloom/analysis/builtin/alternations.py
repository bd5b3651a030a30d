"""Joins regular expressions into an alternation that the re module searches quickly.

re tries the alternatives one by one at each position. Grouped by their first letters, most of them
are never tried.
"""

import re
from collections import defaultdict
from collections.abc import Iterator

_TOKEN_PATTERN = re.compile(r"\\.|\[(?:\\.|[^\]])*\]|[()|]")
_LETTER_PATTERN = re.compile(r"[a-z](?![?*+{])")
_PREFIX_LENGTH = 2


def join_alternatives(expressions: list[str], prefix_length: int = _PREFIX_LENGTH) -> str:
    """Return a group that matches any of expressions, which have no capturing groups.

    The alternatives that can start with the same letter keep their order, except that those with
    no fixed first letter or with an anchor are tried first.
    """
    alternatives: list[str] = []
    anchored: list[str] = []
    suffixes: defaultdict[str, list[str]] = defaultdict(list)
    for expression in expressions:
        for alternative in _expand_alternatives(expression):
            if _LETTER_PATTERN.match(alternative):
                suffixes[alternative[0]].append(alternative[1:])
            elif alternative.startswith("^"):
                anchored.append(alternative[1:])
            else:
                alternatives.append(alternative)
    if anchored:
        alternatives.append("^" + join_alternatives(anchored, prefix_length))
    for letter, members in suffixes.items():
        is_divisible = prefix_length > 1 and all(map(_LETTER_PATTERN.match, members))
        if is_divisible and len(members) > 1:
            alternatives.append(letter + join_alternatives(members, prefix_length - 1))
        else:
            alternatives.append(f"{letter}(?:{'|'.join(members)})")
    return f"(?:{'|'.join(alternatives)})"


def _expand_alternatives(expression: str) -> Iterator[str]:
    """Yield the alternatives of expression. A leading group is expanded: (?:a|b)c is ac|bc."""
    for alternative in _split_alternatives(expression):
        if not alternative.startswith("(?:"):
            yield alternative
            continue
        end = next(token.end() for token in _find_outer_tokens(alternative))
        members, rest = _split_alternatives(alternative[3 : end - 1]), alternative[end:]
        if rest.startswith(("*", "+", "{", "??")):
            yield alternative
            continue
        if rest.startswith("?"):
            members, rest = [*members, ""], rest[1:]
        for member in members:
            yield from _expand_alternatives(member + rest)


def _split_alternatives(expression: str) -> list[str]:
    bars = [token.start() for token in _find_outer_tokens(expression) if token[0] == "|"]
    bounds = zip([-1, *bars], [*bars, len(expression)], strict=True)
    return [expression[start + 1 : end] for start, end in bounds]


def _find_outer_tokens(expression: str) -> Iterator[re.Match[str]]:
    """Yield each "|" that is outside every group, and each ")" that closes an outermost group."""
    depth = 0
    for token in _TOKEN_PATTERN.finditer(expression):
        depth += (token[0] == "(") - (token[0] == ")")
        if depth == 0 and token[0] in ("|", ")"):
            yield token
