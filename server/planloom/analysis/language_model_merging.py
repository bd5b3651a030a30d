"""Merges the replies for a document's chunks, keeping only what the document supports."""

import re
from collections.abc import Callable, Iterable
from datetime import date
from typing import TypeVar

from planloom.analysis.citations import CitationFinder
from planloom.analysis.language_model_prompt import (
    ReportedItem,
    ReportedPhase,
    ReportedRequirement,
    SummaryReply,
)
from planloom.analysis.pdf import PdfDocument
from planloom.analysis.schemas import (
    MAX_ITEM_COUNT,
    MAX_ITEM_LENGTH,
    MAX_PHASE_NAME_LENGTH,
    MAX_SCOPE_LENGTH,
    MAX_TITLE_LENGTH,
    Citation,
    DocumentAnalysis,
    Phase,
    ProjectSummary,
    SummaryItem,
    WorkItem,
)
from planloom.schema import MAX_DATE, MIN_DATE

Item = TypeVar("Item")

ARTICLES = frozenset({"a", "an", "the", "el", "la", "le", "les", "los", "las", "un", "una", "une"})
MIN_SUPPORTED_WORD_FRACTION = 0.5


class ReplyMerger:
    def __init__(self, document: PdfDocument, replies: list[SummaryReply]) -> None:
        self._document = document
        self._replies = replies
        self._finder = CitationFinder(document)
        self._page_words = {page.number: set(_extract_words(page.text)) for page in document.pages}

    def build_analysis(self) -> DocumentAnalysis:
        replies = self._replies
        title, title_citation = self._select_title()
        scope, scope_citation = self._select_scope()
        deadline, deadline_citation = self._select_deadline()
        phases = (self._verify_phase(phase) for reply in replies for phase in reply.phases)
        summary = ProjectSummary(
            title=_shorten_text(title, MAX_TITLE_LENGTH),
            title_citation=title_citation,
            scope=_shorten_text(scope, MAX_SCOPE_LENGTH),
            scope_citation=scope_citation,
            goals=self._merge_items(reply.goals for reply in replies),
            deliverables=self._merge_items(reply.deliverables for reply in replies),
            risks=self._merge_items(reply.risks for reply in replies),
            phases=_remove_duplicates(phases, lambda phase: phase.name)[:MAX_ITEM_COUNT],
            deadline=deadline,
            deadline_citation=deadline_citation,
        )
        work_items = (
            self._verify_requirement(item) for reply in replies for item in reply.requirements
        )
        return DocumentAnalysis(
            summary=summary,
            work_items=_remove_duplicates(work_items, lambda item: item.text),
            page_count=self._document.page_count,
            pages_without_text=self._document.pages_without_text,
        )

    def _select_title(self) -> tuple[str, Citation | None]:
        """Return the first reported title that is in the document, or else its first line."""
        lines = (line.text for page in self._document.pages for line in page.lines)
        for title in (*(reply.title for reply in self._replies), *lines):
            if citation := self._finder.find_citation(title):
                return title, citation
        raise ValueError("document has no text")

    def _select_scope(self) -> tuple[str, Citation | None]:
        for reply in self._replies:
            if reply.scope and (citation := self._finder.find_citation(reply.scope_quote)):
                return reply.scope, citation
        return "", None

    def _select_deadline(self) -> tuple[date | None, Citation | None]:
        """Return the latest cited date, since a chunk can mistake a milestone for the deadline."""
        deadlines = {
            deadline: citation
            for reply in self._replies
            if (deadline := self._parse_date(reply.deadline))
            and (citation := self._finder.find_citation(reply.deadline_quote))
        }
        return (max(deadlines), deadlines[max(deadlines)]) if deadlines else (None, None)

    def _merge_items(self, item_lists: Iterable[list[ReportedItem]]) -> list[SummaryItem]:
        items: list[SummaryItem] = []
        for item_list in item_lists:
            # One sentence can state several items, so only an earlier chunk's quote is a repeat.
            earlier_quotes = {item.quote for item in items}
            for item in map(self._verify_item, item_list):
                if item and item.quote not in earlier_quotes:
                    items.append(item)
        return _remove_duplicates(items, lambda item: item.text)[:MAX_ITEM_COUNT]

    def _verify_item(self, item: ReportedItem) -> SummaryItem | None:
        citation = self._finder.find_citation(item.quote, item.page)
        if citation is None:
            return None
        text = self._select_wording(item.text, citation)
        return SummaryItem(text=_shorten_text(text, MAX_ITEM_LENGTH), **dict(citation))

    def _verify_phase(self, phase: ReportedPhase) -> Phase | None:
        citation = self._finder.find_citation(phase.quote, phase.page)
        if citation is None:
            return None
        start_date, end_date = self._parse_date(phase.start_date), self._parse_date(phase.end_date)
        if start_date and end_date and start_date > end_date:
            start_date = end_date = None
        name = _shorten_text(self._select_wording(phase.name, citation), MAX_PHASE_NAME_LENGTH)
        return Phase(name=name, start_date=start_date, end_date=end_date, **dict(citation))

    def _verify_requirement(self, requirement: ReportedRequirement) -> WorkItem | None:
        citation = self._finder.find_citation(requirement.quote, requirement.page)
        if not (citation and citation.quote and citation.page):
            return None
        return WorkItem(
            text=_shorten_text(citation.quote, MAX_ITEM_LENGTH),
            page=citation.page,
            parent_text=_shorten_text(requirement.parent, MAX_ITEM_LENGTH),
        )

    def _select_wording(self, text: str, citation: Citation) -> str:
        """Return text if the cited page has enough of its words, and otherwise the quote."""
        words = _extract_words(text)
        page_words = self._page_words[citation.page or 1]
        supported_count = sum(word in page_words for word in words)
        is_supported = bool(words) and supported_count >= len(words) * MIN_SUPPORTED_WORD_FRACTION
        return text if is_supported else citation.quote or text

    def _parse_date(self, text: str) -> date | None:
        """Return the date in text, unless the document never states its year, as with "Week 3"."""
        try:
            parsed = date.fromisoformat(text)
        except ValueError:
            return None
        year_pattern = re.compile(rf"{parsed.year}|\d[/.-]\d\d?[/.-]{parsed.year % 100:02}\b")
        is_stated = any(year_pattern.search(page.text) for page in self._document.pages)
        return parsed if is_stated and MIN_DATE <= parsed <= MAX_DATE else None


def _extract_words(text: str) -> tuple[str, ...]:
    return tuple(word for word in re.findall(r"[\w+#]+", text.casefold()) if word not in ARTICLES)


def _remove_duplicates(items: Iterable[Item | None], get_text: Callable[[Item], str]) -> list[Item]:
    """Skip each None, and keep the first of the items that have the same words."""
    items_by_words: dict[tuple[str, ...], Item] = {}
    for item in items:
        if item is not None:
            items_by_words.setdefault(_extract_words(get_text(item)), item)
    return list(items_by_words.values())


def _shorten_text(text: str, max_length: int) -> str:
    text = " ".join(text.split())
    return text if len(text) <= max_length else text[: max_length - 1].rsplit(" ", 1)[0] + "…"
