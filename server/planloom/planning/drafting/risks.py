"""Attaches each stated risk to the tasks that it threatens."""

from collections import defaultdict

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import PLAN_KIND_NAME
from planloom.planning.drafting.matching import TermIndex
from planloom.planning.drafting.tasks import Task
from planloom.planning.drafting.words import list_keywords

MIN_RISK_SCORE = 0.75
MIN_PROJECT_WIDE_SCORE = 1.5
COMMON_TERM_FACTOR = 0.5
MIN_BEST_SCORE_RATIO = 0.75
KIND_SCORE = 1.0
MAX_TASKS_PER_RISK = 3


def attach_risks(tasks: list[Task], brief: Brief) -> None:
    """Attach risks by shared terms and by kind. A risk to the whole project goes to its plan."""
    term_index = TermIndex(task.terms for task in tasks)
    indexes_by_kind = defaultdict(list)
    for index, task in enumerate(tasks):
        indexes_by_kind[task.kind.name].append(index)
    plan_indexes = indexes_by_kind[PLAN_KIND_NAME][:1] or [0]
    # The project's subject and nouns such as "data" occur in any risk, and so count for less.
    common_terms = brief.language.extract_terms(brief.summary.title) | brief.language.weak_terms
    for text in dict.fromkeys(risk.text for risk in brief.summary.risks):
        terms = brief.language.extract_terms(text)
        scores = term_index.score_matches(terms - common_terms)
        for index, score in term_index.score_matches(terms & common_terms).items():
            scores[index] += COMMON_TERM_FACTOR * score
        keywords = set(list_keywords(text))
        for name, indexes in indexes_by_kind.items():
            kind_text = brief.language.kinds[name]
            if name != PLAN_KIND_NAME and (hit_count := len(keywords & kind_text.risks)):
                for index in indexes:
                    scores[index] += KIND_SCORE * hit_count
        is_project_wide = not keywords.isdisjoint(brief.language.kinds[PLAN_KIND_NAME].risks)
        min_score = MIN_PROJECT_WIDE_SCORE if is_project_wide else MIN_RISK_SCORE
        for index in select_best_indexes(scores, min_score) or plan_indexes:
            tasks[index].risks.append(text)


def select_best_indexes(scores: dict[int, float], min_score: float) -> list[int]:
    threshold = max(min_score, max(scores.values(), default=0) * MIN_BEST_SCORE_RATIO)
    ranked_indexes = sorted(scores, key=lambda index: (-scores[index], index))
    return [index for index in ranked_indexes[:MAX_TASKS_PER_RISK] if scores[index] >= threshold]
