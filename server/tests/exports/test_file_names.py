from datetime import date
from uuid import uuid4

import pytest

from planloom.exports.file_names import build_entry_name, build_export_name
from planloom.exports.models import ExportFormat


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("Résumé 设计.pdf", "Résumé 设计.pdf"),
        ("../../report.pdf", "_.._report.pdf"),
        ("C:\\plans\\a.txt", "C__plans_a.txt"),
        ("..", "file"),
        ("NUL.txt", "_NUL.txt"),
        ("photo\u202egpj.exe", "photo_gpj.exe"),
        ("设" * 200 + ".pdf", "设" * 38 + ".pdf"),
    ],
)
def test_upload_name_is_one_safe_path_segment(file_name, expected):
    row_id = uuid4()

    assert build_entry_name("outputs", row_id, file_name) == f"outputs/{row_id}/{expected}"


@pytest.mark.parametrize(
    ("project_name", "expected_slug"),
    [(None, "planloom"), ("Fête / Été: 2027", "fête-été-2027"), ("🚲", "planloom")],
)
def test_export_is_named_after_its_project(project_name, expected_slug):
    file_name = build_export_name(project_name, date(2027, 3, 17), ExportFormat.JSON)

    assert file_name == f"{expected_slug}-2027-03-17.json"
