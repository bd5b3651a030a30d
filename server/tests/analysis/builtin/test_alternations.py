import re

import pytest

from planloom.analysis.builtin.alternations import join_alternatives

EXPRESSIONS = [
    "risks?|threats|(?:key|main) dates",
    "(?:project )?(?:plan|brief)|p?review|(?:very )*late",
    r"^team$|\w+ phase|scope(?: of work)?|s|[|(]aside\)",
]


@pytest.mark.parametrize(
    "text",
    [
        *("risk", "risks", "threats", "key dates", "main dates", "plan", "project brief"),
        *("review", "preview", "late", "very very late", "team", "build phase", "scope of work"),
        *("s", "(aside)", "|aside)"),
    ],
)
def test_every_alternative_matches(text):
    assert re.fullmatch(join_alternatives(EXPRESSIONS), text)


@pytest.mark.parametrize("text", ["", "r", "key", "dates", "project ", "threat", "aside)"])
def test_part_of_an_alternative_does_not_match(text):
    assert not re.fullmatch(join_alternatives(EXPRESSIONS), text)


@pytest.mark.parametrize(
    ("expressions", "expected"),
    [(["scope creep", "scope"], "scope creep"), (["scope", "scope creep"], "scope")],
)
def test_earlier_alternative_wins(expressions, expected):
    assert re.match(join_alternatives(expressions), "scope creep")[0] == expected
