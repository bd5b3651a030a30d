"""The interface that the analysis engines implement."""

from collections.abc import Callable
from pathlib import Path
from typing import Protocol

from planloom.analysis.schemas import AnalysisStage, DocumentAnalysis

StageCallback = Callable[[AnalysisStage], None]


class DocumentAnalyzer(Protocol):
    def analyze_document(self, pdf_path: Path, report_stage: StageCallback) -> DocumentAnalysis:
        """Return the analysis of the file at pdf_path, or raise AnalysisError."""
        ...
