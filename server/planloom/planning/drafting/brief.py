"""What holds for a whole summary: its language, its type of project and its proper nouns."""

import re
from collections import Counter
from dataclasses import dataclass

from planloom.analysis.schemas import ProjectSummary, WorkItem
from planloom.planning.drafting.catalog import (
    FEATURE_KIND_NAME,
    Domain,
    ProjectType,
    load_project_types,
)
from planloom.planning.drafting.language import Language, detect_language
from planloom.planning.drafting.words import get_key, list_keywords

GENERAL_TYPE_NAME = "general"
SAMPLE_LENGTH = 6000
TITLE_WEIGHT = 8
SCOPE_WEIGHT = 3
ITEM_WEIGHT = 2
DELIVERABLE_WEIGHT = 2
MAX_SCORED_DELIVERABLE_COUNT = 20
MIN_TYPE_SCORE = 4
MIN_SECONDARY_SCORE_RATIO = 0.5

# One or two capitalized words in running text, as opposed to a heading.
PROPER_NOUN_PATTERN = re.compile(
    r" (?:[a-zà-ÿ]+ [a-zà-ÿ]+|\d+) ([A-ZÀ-Ý]\w+)(?=(?: [A-Z]\w+)? [a-zà-ÿ]{4}|[,.;]|$)"
    r"(?: ([A-Z]\w+))?",
    re.MULTILINE,
)


@dataclass(frozen=True)
class Brief:
    summary: ProjectSummary
    language: Language
    project_type: ProjectType
    domains: frozenset[Domain]
    proper_nouns: frozenset[str]

    @property
    def is_software_product(self) -> bool:
        return self.project_type.default_kind == FEATURE_KIND_NAME


def read_brief(summary: ProjectSummary, work_items: list[WorkItem]) -> Brief:
    item_texts = [item.text for item in (*summary.deliverables, *summary.goals)]
    item_texts += [phase.name for phase in summary.phases]
    item_sample = "\n".join(item_texts)[:SAMPLE_LENGTH]
    language = detect_language(f"{summary.title}\n{summary.scope}\n{item_sample}")
    details = [item.text for item in summary.risks] + [item.text for item in work_items]
    detail_sample = "\n".join(details)[:SAMPLE_LENGTH]
    project_types = rank_project_types(summary, item_sample, detail_sample, language)
    prose = "\n".join([summary.scope, item_sample, detail_sample])
    return Brief(
        summary=summary,
        language=language,
        project_type=project_types[0],
        domains=frozenset({Domain.ANY, *(entry.domain for entry in project_types)}),
        proper_nouns=find_proper_nouns(prose, language),
    )


def rank_project_types(
    summary: ProjectSummary, item_sample: str, detail_sample: str, language: Language
) -> list[ProjectType]:
    """Return the type that fits summary best, then any type that fits nearly as well."""
    weights: Counter[str] = Counter()
    for text, weight in (
        (summary.title, TITLE_WEIGHT),
        (summary.scope, SCOPE_WEIGHT),
        (item_sample, ITEM_WEIGHT),
        (detail_sample, 1),
    ):
        weights.update(dict.fromkeys(list_keywords(text), weight))
    # What a project delivers outweighs its subject: a website for a festival is software.
    for item in summary.deliverables[:MAX_SCORED_DELIVERABLE_COUNT]:
        weights.update(dict.fromkeys(list_keywords(item.text), DELIVERABLE_WEIGHT))
    scores = {
        name: sum(weights[keyword] for keyword in text.keywords)
        for name, text in language.wording.types.items()
    }
    threshold = max(MIN_TYPE_SCORE, max(scores.values()) * MIN_SECONDARY_SCORE_RATIO)
    names = [
        name for name in sorted(scores, key=lambda name: -scores[name]) if scores[name] >= threshold
    ]
    return [load_project_types()[name] for name in names or [GENERAL_TYPE_NAME]]


def find_proper_nouns(prose: str, language: Language) -> frozenset[str]:
    lowercase_words = set(prose.split())

    def is_name(word: str) -> bool:
        key = get_key(word)
        is_known = key in language.kinds_by_noun or key in language.ignored_keys
        return not is_known and word.lower() not in lowercase_words

    names = (list(filter(None, words)) for words in PROPER_NOUN_PATTERN.findall(prose))
    return language.proper_nouns.union(*(words for words in names if all(map(is_name, words))))
