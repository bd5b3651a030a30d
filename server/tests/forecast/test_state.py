from datetime import UTC, date, datetime

from planloom.forecast.state import load_project_state, load_project_states
from planloom.tasks.models import TaskStatus


def test_each_state_holds_its_own_tasks_and_dependencies(app, factory, owner, project):
    first = factory.create_task(project, "First")
    factory.create_task(project, "Second", depends_on=[first])
    empty_project = factory.create_project(owner.user)

    with app.app_context():
        states = load_project_states([project, empty_project], "UTC")

    tasks = states[project.id].tasks
    assert {task.title: task.depends_on for task in tasks} == {
        "First": [],
        "Second": [str(first.id)],
    }
    assert states[empty_project.id].tasks == []


def test_the_completion_date_is_in_the_given_time_zone(app, factory, project):
    completed_at = datetime(2027, 3, 12, 20, tzinfo=UTC)
    factory.create_task(project, status=TaskStatus.DONE, status_updated_at=completed_at)

    with app.app_context():
        state = load_project_state(project, "Pacific/Auckland")

    assert state.tasks[0].completed_date == date(2027, 3, 13)
