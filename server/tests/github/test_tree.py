import pytest

from planloom.analysis.schemas import ProjectSummary
from planloom.deliverables.models import Deliverable, TaskDeliverable
from planloom.github.markdown import escape_line


@pytest.fixture
def list_directories(factory, owner):
    def list_paths(title, deliverable_names):
        items = [{"text": name} for name in deliverable_names]
        summary = ProjectSummary(title=title, deliverables=items).model_dump(mode="json")
        project = factory.create_project(owner.user, name=title, summary=summary)
        for position, name in enumerate(deliverable_names):
            factory.save(Deliverable(project_id=project.id, name=name, position=position))
        preview = owner.get(f"/projects/{project.id}/github/preview").json
        return list(preview["taskCountsByDirectory"])

    return list_paths


def test_software_deliverables_are_grouped_by_kind(list_directories):
    names = ["Rider app for iOS and Android", "Dock and payments API", "Pilot report"]
    assert list_directories("Bike share app", names) == [
        "apps/rider-app-ios-android",
        "services/dock-payments-api",
        "reports/pilot-report",
    ]


def test_an_event_gets_no_software_directories(list_directories):
    names = ["Event budget", "Catering menu", "Scarecrow"]
    assert list_directories("Harvest festival", names) == [
        "administration/event-budget",
        "logistics/catering-menu",
        "deliverables/scarecrow",
    ]


def test_paths_are_safe_and_distinct(list_directories):
    names = ["../../.git/hooks", "CON", "🎉", "🎈", "Größe", "東京", "x" * 300]
    assert [path.split("/", 1)[1] for path in list_directories("Things", names)] == [
        "git-hooks",
        "con-2",
        "item",
        "item-2",
        "grosse",
        "東京",
        "x" * 40,
    ]


def test_without_deliverables_the_phases_become_directories(factory, owner, project, path):
    for phase in ["Design", "Build", "Build"]:
        factory.create_task(project, phase=phase)
    counts = owner.get(f"{path}/preview").json["taskCountsByDirectory"]
    assert counts == {"phases/01-design": 1, "phases/02-build": 2}


def test_a_deliverables_readme_lists_its_tasks(github, create_repository, factory, project, task):
    deliverable = factory.save(Deliverable(project_id=project.id, name="Pilot report", position=0))
    factory.save(TaskDeliverable(task_id=task.id, deliverable_id=deliverable.id))
    create_repository()
    readme = github.state.repositories[0].get_files()["reports/pilot-report/README.md"]
    assert readme == "# Pilot report\n\n## Tasks\n\n- [ ] Build the dock API\n"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ask @tom and @@acme/team", "Ask tom and acme/team"),
        ("a@@tom, (@tom)", "atom, (tom)"),
        ("Mail tom@example.com", "Mail tom@example.com"),
        ("&#64;tom", "\\&\\#\u206064;tom"),
        ("acme/app#12", "acme/app\\#\u206012"),
        ("<img src=x> [a](b)", "\\<img src=x\\> \\[a\\](b)"),
        ("See https://example.com/a_b.", "See <https://example.com/a_b>."),
        ("1. First\n- second", "1\\. First - second"),
    ],
)
def test_text_stays_text(text, expected):
    assert escape_line(text) == expected
