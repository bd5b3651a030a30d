"""Loads vocabulary.toml, which groups related terms into fields of work."""

import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from planloom.planning.skills.terms import TermIndex, create_term_key


@dataclass(frozen=True, slots=True)
class Vocabulary:
    index: TermIndex
    fields_by_term: dict[str, list[str]]
    related_fields: dict[str, list[str]]
    """For each field, the fields whose practitioners can also do its work, less well."""
    ambiguous_terms: frozenset[str]
    weak_verbs: frozenset[str]
    filler_words: frozenset[str]


@cache
def load_vocabulary() -> Vocabulary:
    data = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    terms: list[str] = []
    fields_by_term: dict[str, list[str]] = {}
    for name, field in data["fields"].items():
        for term in field["terms"].split(","):
            terms.append(term)
            fields_by_term.setdefault(create_term_key(term), []).append(name)
    return Vocabulary(
        index=TermIndex(terms),
        fields_by_term=fields_by_term,
        related_fields={name: field["related"] for name, field in data["fields"].items()},
        ambiguous_terms=frozenset(map(create_term_key, data["ambiguous_terms"].split(","))),
        weak_verbs=frozenset(map(create_term_key, data["weak_verbs"].split(","))),
        filler_words=frozenset(map(create_term_key, data["filler_words"].split(","))),
    )
