import codecs
import csv
import io
from datetime import date

import pytest

from planloom.exports.task_csv import format_cell
from planloom.tasks.models import TaskStatus


def read_rows(response):
    return list(csv.DictReader(io.StringIO(response.data.decode("utf-8-sig"), newline="")))


def test_task_is_one_row_with_its_text_intact(factory, owner, member, project, download_export):
    blocker = factory.create_task(project, "Étude 设计")
    task = factory.create_task(
        project,
        'Café, "terrasse"',
        depends_on=[blocker],
        description="First line\nSecond line",
        assignee_id=member.user.id,
        status=TaskStatus.IN_PROGRESS,
        due_date=date(2027, 3, 12),
        tech_steps=[{"text": "Measure", "done": True}, {"text": "Order", "done": False}],
    )

    response = download_export(owner, projectId=project.id, format="csv")

    assert response.data.startswith(codecs.BOM_UTF8)
    assert {name: value for name, value in read_rows(response)[1].items() if value} == {
        "Title": 'Café, "terrasse"',
        "Status": "In progress",
        "Assignee": "Tom Lindqvist",
        "Due date": "2027-03-12",
        "Blocked by": "Étude 设计",
        "Description": "First line\nSecond line",
        "Steps": "[x] Measure\n[ ] Order",
        "Task ID": str(task.id),
    }


def test_every_column_is_guarded_against_formulas(factory, download_export):
    client = factory.create_client("=1+1")
    project = factory.create_project(client.user)
    factory.create_task(project, "=1+1", assignee_id=client.user.id, phase="=1+1", risks=["=1+1"])

    [row] = read_rows(download_export(client, projectId=project.id, format="csv"))

    assert {row[name] for name in ("Title", "Assignee", "Phase", "Risks")} == {"'=1+1"}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\r\n =1", "'\r\n =1"),
        ("＝1", "'＝1"),
        ("a;=1", "a;'=1"),
        ("a\t=1", "a\t'=1"),
        ("a\n=1\r\n=2", "a\n'=1\r\n'=2"),
        ("1 + 1 = 2; e-mail @ noon", "1 + 1 = 2; e-mail @ noon"),
    ],
)
def test_only_a_formula_gets_an_apostrophe(text, expected):
    assert format_cell(text) == expected
