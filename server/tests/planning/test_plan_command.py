import json

import pytest

from planloom.planning.__main__ import main
from planloom.planning.team_file import TeamFileError, read_team_file
from tests.pdf_builder import BRIEF_SECTIONS, build_brief

TEAM_JSON = '[{"id": 1, "displayName": "Zoé", "skills": "UX"}, {"id": 2, "displayName": "Tom"}]'


@pytest.fixture
def team_path(tmp_path):
    path = tmp_path / "team.json"
    path.write_text(TEAM_JSON, encoding="utf-8")
    return path


@pytest.fixture
def run_command(tmp_path, team_path, monkeypatch, capsys):
    def run(pdf_content):
        pdf_path = tmp_path / "brief.pdf"
        pdf_path.write_bytes(pdf_content)
        arguments = [str(pdf_path), "--team", str(team_path), "--start-date", "2027-03-01"]
        monkeypatch.delenv("LLM_BASE_URL", raising=False)
        monkeypatch.setattr("sys.argv", ["plan", *arguments])
        main()
        return json.loads(capsys.readouterr().out)

    return run


def test_command_prints_a_plan_that_covers_the_brief(run_command):
    plan = run_command(build_brief())
    covered = {text for task in plan["tasks"] for text in task["deliverables"]}
    assert (plan["startDate"], covered) == ("2027-03-01", set(BRIEF_SECTIONS["Deliverables"]))


def test_command_exits_with_the_error_code_of_an_unreadable_pdf(run_command):
    with pytest.raises(SystemExit, match=r"^not_pdf: "):
        run_command(b"plain text")


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_team_file_may_have_a_bom_numeric_ids_and_no_skills(team_path, encoding):
    team_path.write_text(TEAM_JSON, encoding=encoding)
    members = [(item.id, item.display_name, item.skills) for item in read_team_file(team_path)]
    assert members == [("1", "Zoé", "UX"), ("2", "Tom", "")]


@pytest.mark.parametrize(("skills", "expected"), [(None, ""), (["UX", "SQL"], "UX, SQL")])
def test_skills_may_be_null_or_a_list(team_path, skills, expected):
    team_path.write_text(json.dumps([{"id": "a", "displayName": "Ana", "skills": skills}]))
    assert read_team_file(team_path)[0].skills == expected


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("[{", "not valid JSON"),
        ("{}", "valid list"),
        ("[]", "no members"),
        ('[{"id": 1}]', r"\[0\]\['displayName'\]: Field required"),
        (TEAM_JSON.replace("2", "1"), "repeats the ids"),
    ],
)
def test_invalid_team_file_names_the_cause(team_path, content, expected_message):
    team_path.write_text(content, encoding="utf-8")
    with pytest.raises(TeamFileError, match=expected_message):
        read_team_file(team_path)
