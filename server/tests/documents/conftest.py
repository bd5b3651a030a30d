from dataclasses import replace
from types import SimpleNamespace

import pytest

from planloom.analysis.builtin import BuiltinAnalyzer
from tests.documents.uploads import start_analysis


@pytest.fixture(autouse=True)
def files_directory(app, tmp_path, monkeypatch):
    monkeypatch.setattr(app.extensions["planloom.settings"], "storage_directory", tmp_path)
    return tmp_path / "files"


@pytest.fixture
def job_queue(app):
    return app.extensions["planloom.services"].job_queue


@pytest.fixture
def intercept_analysis(app, replace_services):
    """Call callback(report_stage) in each analysis, just before the built-in analyzer returns."""

    def set_callback(callback):
        def analyze_document(pdf_path, report_stage):
            analysis = BuiltinAnalyzer().analyze_document(pdf_path, report_stage)
            callback(report_stage)
            return analysis

        engines = app.extensions["planloom.services"].engines
        analyzer = SimpleNamespace(analyze_document=analyze_document)
        replace_services(engines=replace(engines, analyzer=analyzer))

    return set_callback


@pytest.fixture
def analyzed_path(owner, run_jobs):
    path = start_analysis(owner)
    run_jobs()
    return path
