"""Analyzes a document with a language model, one chunk a request."""

from pathlib import Path

from planloom.analysis.analyzer import StageCallback
from planloom.analysis.errors import AnalysisError, AnalysisErrorCode
from planloom.analysis.language_model_merging import ReplyMerger
from planloom.analysis.language_model_prompt import (
    SUMMARY_PROMPT,
    Chunk,
    SummaryReply,
    split_document,
)
from planloom.analysis.pdf import read_pdf
from planloom.analysis.schemas import AnalysisStage, DocumentAnalysis, ProjectSummary
from planloom.language_model.client import ChatClient
from planloom.language_model.errors import (
    ContextOverflowError,
    LanguageModelError,
    LanguageModelTimeoutError,
)

MAX_SPLIT_DEPTH = 3


class LanguageModelAnalyzer:
    def __init__(self, client: ChatClient) -> None:
        self._client = client

    def analyze_document(self, pdf_path: Path, report_stage: StageCallback) -> DocumentAnalysis:
        report_stage(AnalysisStage.READING_PAGES)
        document = read_pdf(pdf_path)

        report_stage(AnalysisStage.FINDING_ITEMS)
        deadline = self._client.compute_deadline()
        chunks = split_document(document, self._client.compute_data_budget(SUMMARY_PROMPT))
        try:
            replies = self._request_replies(chunks, deadline, MAX_SPLIT_DEPTH)
        except LanguageModelError as error:
            is_timeout = isinstance(error, LanguageModelTimeoutError)
            code = AnalysisErrorCode.TIMEOUT if is_timeout else AnalysisErrorCode.ENGINE_FAILED
            raise AnalysisError(code, str(error), document.page_count) from error

        report_stage(AnalysisStage.MATCHING_PAGES)
        analysis = ReplyMerger(document, replies).build_analysis()
        if any(map(_has_items, replies)) and not _has_items(analysis.summary):
            message = "None of the model's items has a quote that is in the document."
            raise AnalysisError(AnalysisErrorCode.ENGINE_FAILED, message, document.page_count)
        return analysis

    def _request_replies(
        self, chunks: list[Chunk], deadline: float, remaining_depth: int
    ) -> list[SummaryReply]:
        """Return the replies in document order. A chunk that overflows is sent again in halves."""
        replies = []
        for chunk in chunks:
            try:
                reply = self._client.request_reply(SUMMARY_PROMPT, chunk.build_data(), deadline)
            except ContextOverflowError:
                if remaining_depth == 0 or len(chunk.lines) == 1:
                    raise
                halves = chunk.split_in_half()
                replies += self._request_replies(halves, deadline, remaining_depth - 1)
            else:
                _clamp_pages(reply, chunk)
                replies.append(reply)
        return replies


def _clamp_pages(reply: SummaryReply, chunk: Chunk) -> None:
    """Move each page into chunk, so that its quote is not matched to a contents page first."""
    first_page, last_page = chunk.lines[0].page, chunk.lines[-1].page
    for items in (reply.goals, reply.deliverables, reply.risks, reply.phases, reply.requirements):
        for item in items:
            item.page = min(max(item.page, first_page), last_page)


def _has_items(summary: SummaryReply | ProjectSummary) -> bool:
    return bool(summary.goals or summary.deliverables or summary.risks or summary.phases)
