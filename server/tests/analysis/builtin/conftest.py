import pytest

from planloom.analysis.builtin import BuiltinAnalyzer
from tests import pdf_builder as pdf


@pytest.fixture
def analyze_content(tmp_path):
    def analyze(content, report_stage=lambda stage: None):
        pdf_path = tmp_path / "document.pdf"
        pdf_path.write_bytes(content)
        return BuiltinAnalyzer().analyze_document(pdf_path, report_stage)

    return analyze


@pytest.fixture
def summarize_elements(analyze_content):
    """Summarize a document that has a title, an opening paragraph and then elements."""

    def summarize(*elements, **options):
        opening = pdf.create_paragraph(
            "The town council approved the renewal of the riverside park at its spring meeting, "
            "after two years of consultation with the residents of the neighboring streets and "
            "with the three sports clubs that use the grounds every weekend."
        )
        content = pdf.build_pdf(pdf.create_title("Riverside Park"), opening, *elements, **options)
        return analyze_content(content).summary

    return summarize
