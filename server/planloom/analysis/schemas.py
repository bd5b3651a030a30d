"""The output of document analysis, which is the same for every engine."""

from enum import StrEnum
from typing import Self

from pydantic import Field, model_validator

from planloom.schema import CalendarDate, InputSchema

MAX_PAGE_COUNT = 60
MAX_TITLE_LENGTH = 80
MAX_SCOPE_LENGTH = 4000
MAX_ITEM_LENGTH = 500
MAX_ITEM_COUNT = 100
MAX_PHASE_NAME_LENGTH = 120
MAX_QUOTE_LENGTH = 2000
MAX_CONTEXT_LENGTH = 300


class AnalysisStage(StrEnum):
    READING_PAGES = "reading_pages"
    FINDING_ITEMS = "finding_items"
    MATCHING_PAGES = "matching_pages"


class Citation(InputSchema):
    """The location of a text in the PDF. Every field is null for text that the owner typed."""

    page: int | None = Field(default=None, ge=1, le=MAX_PAGE_COUNT)
    quote: str | None = Field(default=None, max_length=MAX_QUOTE_LENGTH)
    context_before: str | None = Field(default=None, max_length=MAX_CONTEXT_LENGTH)
    context_after: str | None = Field(default=None, max_length=MAX_CONTEXT_LENGTH)


class SummaryItem(Citation):
    text: str = Field(min_length=1, max_length=MAX_ITEM_LENGTH)


class Phase(Citation):
    name: str = Field(min_length=1, max_length=MAX_PHASE_NAME_LENGTH)
    order: int = 0
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


class ProjectSummary(InputSchema):
    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    title_citation: Citation | None = None
    scope: str = Field(default="", max_length=MAX_SCOPE_LENGTH)
    scope_citation: Citation | None = None
    goals: list[SummaryItem] = Field(default=[], max_length=MAX_ITEM_COUNT)
    deliverables: list[SummaryItem] = Field(default=[], max_length=MAX_ITEM_COUNT)
    risks: list[SummaryItem] = Field(default=[], max_length=MAX_ITEM_COUNT)
    phases: list[Phase] = Field(default=[], max_length=MAX_ITEM_COUNT)
    deadline: CalendarDate | None = None
    deadline_citation: Citation | None = None

    @model_validator(mode="after")
    def number_phases(self) -> Self:
        """Make each phase's order equal to its index in phases."""
        for index, phase in enumerate(self.phases):
            phase.order = index
        return self


class WorkItem(InputSchema):
    """A requirement or a piece of work that the document states. Planning makes steps of these."""

    text: str = Field(min_length=1, max_length=MAX_ITEM_LENGTH)
    page: int
    parent_text: str = Field(
        default="",
        description="The heading, list item or table row that the work item is listed under.",
    )


class DocumentAnalysis(InputSchema):
    summary: ProjectSummary
    work_items: list[WorkItem] = []
    page_count: int
    pages_without_text: list[int] = []
