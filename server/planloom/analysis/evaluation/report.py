"""Formats scores as the lines that the evaluation command prints."""

from planloom.analysis.evaluation.scores import LIST_NAMES, DocumentScore, ItemCounts, sum_counts

NAME_WIDTH = 36


def format_document(name: str, score: DocumentScore) -> str:
    counts = _format_counts(name, score.counts)
    return f"{counts} title={score.is_title_correct:d} scope={score.scope_recall:.2f}"


def format_totals(scores: list[DocumentScore], quote_results: list[bool]) -> str:
    list_lines = [
        _format_counts(name, sum_counts([score.counts_by_list[name] for score in scores]))
        for name in LIST_NAMES
    ]
    total = sum_counts([score.counts for score in scores])
    fractions = {
        "quote_accuracy": (sum(quote_results), len(quote_results)),
        "title_accuracy": (sum(score.is_title_correct for score in scores), len(scores)),
        "scope_recall": (sum(score.scope_recall for score in scores), len(scores)),
        "page_accuracy": (total.correct_page_count, total.match_count),
        "macro_f1": (sum(score.counts.f1 for score in scores), len(scores)),
    }
    metric_lines = [f"{name}={_format_fraction(*terms)}" for name, terms in fractions.items()]
    return "\n".join(["", *list_lines, "", *metric_lines])


def _format_counts(name: str, counts: ItemCounts) -> str:
    return (
        f"{name.ljust(NAME_WIDTH)} "
        f"precision={_format_fraction(counts.match_count, counts.prediction_count):>5} "
        f"recall={_format_fraction(counts.match_count, counts.label_count):>5} "
        f"f1={counts.f1:.3f}"
    )


def _format_fraction(part: float, total: int) -> str:
    return "n/a" if total == 0 else format(part / total, ".3f")
