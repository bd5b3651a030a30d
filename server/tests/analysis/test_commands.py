import json
import runpy
import subprocess
import sys

import pytest

from tests.pdf_builder import BRIEF_SECTIONS, BRIEF_TITLE, build_brief, build_scan, encrypt_pdf

LABELS = {
    "title": BRIEF_TITLE,
    "scope": ["reserve study rooms"],
    **{
        heading.lower(): [{"text": text, "page": 1} for text in BRIEF_SECTIONS[heading]]
        for heading in ["Goals", "Deliverables", "Risks", "Phases"]
    },
}


@pytest.fixture
def run_command(monkeypatch, capsys):
    def run(module_name, path):
        monkeypatch.delenv("LLM_BASE_URL", raising=False)
        monkeypatch.setattr("sys.argv", [module_name, str(path)])
        runpy.run_module(module_name, run_name="__main__")
        return capsys.readouterr()

    return run


def write_labelled_pdf(directory, name, content):
    (directory / f"{name}.pdf").write_bytes(content)
    (directory / f"{name}.json").write_text(json.dumps(LABELS))


def test_analysis_prints_the_summary_at_the_top_level(tmp_path, run_command):
    (tmp_path / "brief.pdf").write_bytes(build_brief())
    output = json.loads(run_command("planloom.analysis", tmp_path / "brief.pdf").out)
    assert output["title"] == BRIEF_TITLE
    assert [item["text"] for item in output["deliverables"]] == BRIEF_SECTIONS["Deliverables"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [(b"text", "not_pdf"), (build_scan(), "no_text"), (encrypt_pdf(build_brief()), "password")],
    ids=["text", "scan", "encrypted"],
)
def test_analysis_exits_with_the_error_code(tmp_path, run_command, content, expected_code):
    (tmp_path / "brief.pdf").write_bytes(content)
    with pytest.raises(SystemExit, match=f"^{expected_code}"):
        run_command("planloom.analysis", tmp_path / "brief.pdf")


@pytest.mark.parametrize("name", ["missing.pdf", "."])
def test_analysis_exits_for_a_path_that_is_not_a_file(tmp_path, run_command, name):
    with pytest.raises(SystemExit, match=r"^file_unreadable"):
        run_command("planloom.analysis", tmp_path / name)


def test_evaluation_averages_a_correct_and_a_failed_analysis(tmp_path, run_command):
    write_labelled_pdf(tmp_path, "brief", build_brief())
    write_labelled_pdf(tmp_path, "scan", build_scan())
    output = run_command("planloom.analysis.evaluation", tmp_path)
    assert output.err.startswith("scan.pdf: no_text")
    assert output.out.splitlines()[-5:] == [
        "quote_accuracy=1.000",
        "title_accuracy=0.500",
        "scope_recall=0.500",
        "page_accuracy=1.000",
        "macro_f1=0.500",
    ]


@pytest.mark.parametrize(
    ("file_names", "expected_message"),
    [([], "not a directory with"), (["a.json"], "no a.pdf"), (["a.json", "a.pdf"], "'title'")],
)
def test_evaluation_names_the_invalid_input(tmp_path, run_command, file_names, expected_message):
    for file_name in file_names:
        (tmp_path / file_name).write_text("{}")
    with pytest.raises(SystemExit, match=expected_message):
        run_command("planloom.analysis.evaluation", tmp_path)


def test_analysis_prints_no_traceback_when_its_reader_has_exited(tmp_path, monkeypatch):
    monkeypatch.delenv("LLM_BASE_URL", raising=False)
    (tmp_path / "brief.pdf").write_bytes(build_brief())
    command = [sys.executable, "-m", "planloom.analysis", tmp_path / "brief.pdf"]
    with subprocess.Popen(command, stdout=subprocess.PIPE, stderr=subprocess.PIPE) as process:
        process.stdout.close()
        assert process.stderr.read() == b""
