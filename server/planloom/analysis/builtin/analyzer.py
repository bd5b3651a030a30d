"""The built-in engine, which reads a document's layout and wording and needs no model."""

from collections.abc import Iterator
from pathlib import Path

from planloom.analysis.analyzer import StageCallback
from planloom.analysis.builtin.dates import DateReader
from planloom.analysis.builtin.fields.deadline import extract_deadline
from planloom.analysis.builtin.fields.deliverables import extract_deliverables
from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.fields.goals import extract_goals
from planloom.analysis.builtin.fields.phases import extract_phases
from planloom.analysis.builtin.fields.risks import extract_risks
from planloom.analysis.builtin.fields.scope import extract_scope
from planloom.analysis.builtin.fields.title import extract_title
from planloom.analysis.builtin.fields.work_items import extract_work_items
from planloom.analysis.builtin.layout.blocks import build_blocks, measure_body_style
from planloom.analysis.builtin.layout.margins import remove_margin_lines
from planloom.analysis.builtin.layout.outline import build_outline
from planloom.analysis.builtin.layout.reading_order import sort_elements
from planloom.analysis.builtin.layout.tables import find_tables
from planloom.analysis.builtin.phrases import split_sentences
from planloom.analysis.builtin.sections import Sections
from planloom.analysis.citations import CitationFinder
from planloom.analysis.pdf import PdfDocument, read_pdf
from planloom.analysis.schemas import (
    AnalysisStage,
    Citation,
    DocumentAnalysis,
    Phase,
    ProjectSummary,
    SummaryItem,
)
from planloom.analysis.text.lines import Line

DEFAULT_TITLE = "Untitled project"

_MAX_QUOTE_WORD_COUNT = 60
_QUOTE_PREFIX_WORD_COUNTS = (12, 6, 3, 1)


class BuiltinAnalyzer:
    def analyze_document(self, pdf_path: Path, report_stage: StageCallback) -> DocumentAnalysis:
        report_stage(AnalysisStage.READING_PAGES)
        return _analyze_pages(read_pdf(pdf_path), report_stage)


def _analyze_pages(document: PdfDocument, report_stage: StageCallback) -> DocumentAnalysis:
    report_stage(AnalysisStage.FINDING_ITEMS)
    text = "\n".join(page.text for page in document.pages)
    pages = remove_margin_lines(document)
    body = measure_body_style(pages)
    blocks = build_blocks(pages, body)
    sections = Sections(build_outline(sort_elements(find_tables(blocks)), body))
    dates = DateReader(text)

    goals = extract_goals(sections)
    deliverables = extract_deliverables(sections, goals)
    risks = extract_risks(sections)
    phases = extract_phases(sections, dates)
    deadline = extract_deadline(document, phases, dates)
    title = extract_title(blocks, _find_running_lines(document, pages), body, goals)
    scope = extract_scope(sections, title.text if title else "")
    work_items = extract_work_items(sections)

    report_stage(AnalysisStage.MATCHING_PAGES)
    finder = CitationFinder(document)
    summary = ProjectSummary(
        title=title.text if title and title.text else DEFAULT_TITLE,
        title_citation=_cite_finding(title, finder),
        scope=scope.text if scope else "",
        scope_citation=_cite_finding(scope, finder),
        goals=_create_items(goals, finder),
        deliverables=_create_items(deliverables, finder),
        risks=_create_items(risks, finder),
        phases=[
            Phase(
                name=phase.text,
                start_date=phase.start_date,
                end_date=phase.end_date,
                **vars(citation),
            )
            for phase in phases
            if (citation := _cite_finding(phase, finder))
        ],
        deadline=deadline.end_date if deadline else None,
        deadline_citation=_cite_finding(deadline, finder),
    )
    return DocumentAnalysis(
        summary=summary,
        work_items=work_items,
        page_count=document.page_count,
        pages_without_text=document.pages_without_text,
    )


def _find_running_lines(document: PdfDocument, pages: list[list[Line]]) -> Iterator[Line]:
    """Yield the lines at the top and bottom of the first two pages that pages no longer has."""
    for page, lines in zip(document.pages[:2], pages, strict=False):
        kept_ids = set(map(id, lines))
        yield from (line for line in page.lines[:3] + page.lines[-3:] if id(line) not in kept_ids)


def _create_items(findings: list[Finding], finder: CitationFinder) -> list[SummaryItem]:
    return [
        SummaryItem(text=finding.text, **vars(citation))
        for finding in findings
        if (citation := _cite_finding(finding, finder))
    ]


def _cite_finding(finding: Finding | None, finder: CitationFinder) -> Citation | None:
    """Cite the first sentence of the quote, or its start if a page break or a cell divides it."""
    if finding is None:
        return None
    words = split_sentences(finding.quote)[0].split()
    for word_count in (_MAX_QUOTE_WORD_COUNT, *_QUOTE_PREFIX_WORD_COUNTS):
        citation = finder.find_citation(" ".join(words[:word_count]), finding.page)
        # A paragraph starts on finding.page and can continue on the next one.
        if citation and citation.page in (finding.page, finding.page + 1):
            return citation
    return None
