"""Finds the project's name in prose, for a document whose headings do not give it."""

import re

from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.sections import Sentence
from planloom.analysis.builtin.vocabulary import Terms

_NAMING_TERMS = Terms(
    r"\b(?:<sentences.artifact>|<titles.labels>),? <titles.naming> "
    r"|^<titles.possessive> <sentences.artifact>,? "
    r"|\b<titles.proposed> (?:<sentences.artifact>|<titles.labels>), "
)
_QUOTED_NAME_TERMS = Terms(
    r'[“"](?P<name>[^“”"]{3,60})[”"] (?:<sentences.artifact>|<titles.labels>)\b'
)
_DEFINITION_TERMS = Terms(r" <titles.definition> ")
_PRONOUN_TERMS = Terms(r"<sentences.continuation>|there|here")
_PRODUCT_TERMS = Terms(r"(?:\S+ ){2,}(?:<titles.products>|<titles.labels>)(?: \(\w+\))?")
_ARTICLE_TERMS = Terms(r"(?:<sentences.article>|<sentences.continuation>) ")
_PROPER_NAME_PATTERN = re.compile(
    r'[“"]?\b(?P<name>[A-Z][\w’-]*(?:\.\w+)?(?: (?:and |of |& )?(?:[A-Z][\w’-]*|\([A-Z]+\)))*)[”"]?'
)


def find_project_name(sentences: list[Sentence]) -> Finding | None:
    for find_name in (_find_introduced_name, _find_product_name):
        for sentence in sentences:
            if name := find_name(sentence.text):
                return Finding(name, sentence.text, sentence.node.page)
    return None


def _find_introduced_name(text: str) -> str:
    """Return the name in "Tidewatch is an app" or in "an app called Tidewatch"."""
    if match := _QUOTED_NAME_TERMS.search(text):
        return text[slice(*match.span("name"))]
    name = None
    if match := _NAMING_TERMS.search(text):
        name = _PROPER_NAME_PATTERN.match(text, match.end())
    elif match := _DEFINITION_TERMS.search(text):
        name = _PROPER_NAME_PATTERN.fullmatch(text[: match.start()].removesuffix(" Inc."))
    return name["name"] if name and not _PRONOUN_TERMS.fullmatch(name["name"]) else ""


def _find_product_name(text: str) -> str:
    """Return a capitalized phrase such as "Harbor Booking System"."""
    for match in _PROPER_NAME_PATTERN.finditer(text):
        article = _ARTICLE_TERMS.match(match["name"])
        name = match["name"][article.end() if article else 0 :]
        # A phrase that opens its sentence without an article is usually an organization.
        if (article or match.start()) and _PRODUCT_TERMS.fullmatch(name):
            return name
    return ""
