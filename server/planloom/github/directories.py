"""Chooses a safe directory path for each deliverable, from the kind of work that it describes."""

from collections.abc import Container

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import Domain
from planloom.planning.drafting.classification import classify_phrase
from planloom.planning.drafting.phrases import parse_phrase
from planloom.planning.drafting.words import WORD_PATTERN, fold_word

MAX_SLUG_LENGTH = 40
DEFAULT_PARENT = "deliverables"

# Each parent directory with its kinds of work, which planning/drafting/data/kinds/ defines.
_KINDS_BY_PARENT = {
    "administration": "agreement budget fundraising permit procurement recruitment supplier",
    "content": "campaign communication content invitation media program training",
    "data": "data_collection",
    "design": "architecture design graphics layout",
    "docs": "decision documentation handover plan requirements",
    "hardware": "hardware schematics",
    "logistics": "catering distribution event logistics move packing rehearsal venue",
    "reports": "evaluation presentation progress_report publication report",
    "research": "analysis experiment protocol research",
}
_SOFTWARE_KINDS_BY_PARENT = {
    "apps": "application dashboard frontend mobile",
    "data": "database migration model pipeline",
    "features": "feature",
    "infrastructure": "deployment environment",
    "services": "authentication backend integration notification payment search",
    "tests": "security test_plan testing",
}
# Git on Windows cannot check out a directory with one of these names.
_RESERVED_NAMES = {"con", "prn", "aux", "nul"} | {
    f"{port}{number}" for port in ("com", "lpt") for number in range(10)
}


def choose_parent(deliverable_name: str, brief: Brief) -> str:
    classification = classify_phrase(parse_phrase(deliverable_name, brief), brief)
    if classification is None:
        return DEFAULT_PARENT
    candidates = list(_KINDS_BY_PARENT.items())
    if Domain.SOFTWARE in brief.domains:
        candidates += _SOFTWARE_KINDS_BY_PARENT.items()
    kind_name = classification.kind.name
    return next((name for name, kinds in candidates if kind_name in kinds.split()), DEFAULT_PARENT)


def create_slug(text: str, ignored_words: Container[str] = ()) -> str:
    """Return the leading words of text, in lowercase letters and digits joined by hyphens."""
    all_words = WORD_PATTERN.findall(text.lower())
    words = [word for word in all_words if word not in ignored_words] or all_words
    slug = "-".join(WORD_PATTERN.findall(fold_word(" ".join(words))))
    if len(slug) > MAX_SLUG_LENGTH:
        slug = slug[: MAX_SLUG_LENGTH + 1].rsplit("-", 1)[0][:MAX_SLUG_LENGTH]
    return slug


def create_unique_path(parent: str, slug: str, used_paths: Container[str]) -> str:
    name = slug or "item"
    path, suffix = f"{parent}/{name}", 1
    while path in used_paths or path.rpartition("/")[2] in _RESERVED_NAMES:
        suffix += 1
        path = f"{parent}/{name}-{suffix}"
    return path
