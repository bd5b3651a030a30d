"""The scores of one summary against its labels."""

from dataclasses import dataclass

from planloom.analysis.citations import CitationFinder
from planloom.analysis.evaluation.labels import DocumentLabels
from planloom.analysis.evaluation.matching import (
    PredictedItem,
    count_scope_phrases,
    measure_similarity,
    pair_items,
)
from planloom.analysis.pdf import PdfDocument
from planloom.analysis.schemas import ProjectSummary

LIST_NAMES = ("goals", "deliverables", "risks", "phases")


@dataclass(frozen=True)
class ItemCounts:
    label_count: int
    prediction_count: int
    match_count: int
    correct_page_count: int

    @property
    def f1(self) -> float:
        total = self.label_count + self.prediction_count
        return 2 * self.match_count / total if total else 1


def sum_counts(counts: list[ItemCounts]) -> ItemCounts:
    return ItemCounts(
        label_count=sum(item.label_count for item in counts),
        prediction_count=sum(item.prediction_count for item in counts),
        match_count=sum(item.match_count for item in counts),
        correct_page_count=sum(item.correct_page_count for item in counts),
    )


@dataclass(frozen=True)
class DocumentScore:
    counts_by_list: dict[str, ItemCounts]
    is_title_correct: bool
    scope_recall: float

    @property
    def counts(self) -> ItemCounts:
        return sum_counts(list(self.counts_by_list.values()))


def score_summary(labels: DocumentLabels, summary: ProjectSummary | None) -> DocumentScore:
    """Score summary. None stands for a failed analysis and scores as an empty summary."""
    counts_by_list = {}
    for list_name in LIST_NAMES:
        labelled_items = getattr(labels, list_name)
        predictions = _list_predictions(summary, list_name) if summary else []
        pairs = pair_items(labelled_items, predictions)
        counts_by_list[list_name] = ItemCounts(
            label_count=len(labelled_items),
            prediction_count=len(predictions),
            match_count=len(pairs),
            correct_page_count=sum(label.page == item.page for label, item in pairs),
        )
    title, scope = (summary.title, summary.scope) if summary else ("", "")
    return DocumentScore(
        counts_by_list,
        is_title_correct=measure_similarity(labels.title, title) > 0,
        scope_recall=count_scope_phrases(labels.scope, scope) / len(labels.scope),
    )


def verify_quotes(summary: ProjectSummary, document: PdfDocument) -> list[bool]:
    """Return, for each item and each other citation, whether its quote is on its page."""
    finder = CitationFinder(document)
    citations = [summary.title_citation, summary.scope_citation, summary.deadline_citation]
    citations += [*summary.goals, *summary.deliverables, *summary.risks, *summary.phases]
    results = []
    for citation in filter(None, citations):
        found = finder.find_citation(citation.quote or "", citation.page)
        results.append(found is not None and found.page == citation.page)
    return results


def _list_predictions(summary: ProjectSummary, list_name: str) -> list[PredictedItem]:
    if list_name == "phases":
        return [PredictedItem(phase.name, phase.page) for phase in summary.phases]
    return [PredictedItem(item.text, item.page) for item in getattr(summary, list_name)]
