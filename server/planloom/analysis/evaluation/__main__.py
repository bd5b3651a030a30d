"""Scores the configured analysis engine on a directory of NAME.pdf and NAME.json pairs."""

import argparse
import sys
from pathlib import Path

from pydantic import ValidationError

from planloom.analysis.errors import AnalysisError
from planloom.analysis.evaluation.labels import DocumentLabels
from planloom.analysis.evaluation.report import format_document, format_totals
from planloom.analysis.evaluation.scores import score_summary, verify_quotes
from planloom.analysis.pdf import read_pdf
from planloom.command_output import print_output
from planloom.engines import load_command_engines


def load_labels(directory: Path) -> dict[Path, DocumentLabels]:
    """Return the labels by PDF path, or exit before any analysis if a pair is invalid."""
    labels_by_path = {}
    for label_path in sorted(directory.glob("*.json")):
        pdf_path = label_path.with_suffix(".pdf")
        if not pdf_path.is_file():
            sys.exit(f"invalid_labels: {label_path} has no {pdf_path.name} beside it.")
        try:
            labels_by_path[pdf_path] = DocumentLabels.model_validate_json(
                label_path.read_text(encoding="utf-8-sig", errors="replace")
            )
        except ValidationError as error:
            problem = error.errors()[0]
            sys.exit(f"invalid_labels: {label_path}: {list(problem['loc'])}: {problem['msg']}.")
    if not labels_by_path:
        sys.exit(f"invalid_labels: {directory} is not a directory with .json files.")
    return labels_by_path


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="python -m planloom.analysis.evaluation", description=__doc__
    )
    parser.add_argument("directory", type=Path, metavar="DIRECTORY")
    labels_by_path = load_labels(parser.parse_args().directory)
    analyzer = load_command_engines().analyzer
    scores = []
    quote_results = []
    for pdf_path, labels in labels_by_path.items():
        try:
            summary = analyzer.analyze_document(pdf_path, lambda stage: None).summary
        except AnalysisError as error:
            print(f"{pdf_path.name}: {error.code}: {error}", file=sys.stderr)
            summary = None
        if summary:
            quote_results += verify_quotes(summary, read_pdf(pdf_path))
        scores.append(score_summary(labels, summary))
        print_output(format_document(pdf_path.stem, scores[-1]))
    print_output(format_totals(scores, quote_results))


if __name__ == "__main__":
    main()
