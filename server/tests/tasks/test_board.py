from tests.api_client import get_error


def test_card_has_its_dependencies_and_step_counts(factory, project, member):
    first = factory.create_task(project)
    steps = [{"text": "Scan", "done": True}, {"text": "Unlock", "done": False}]
    factory.create_task(project, depends_on=[first], tech_steps=steps)

    card = member.get(f"/projects/{project.id}/board").json["tasks"][1]

    assert (card["dependsOn"], card["doneStepCount"], card["stepCount"]) == ([str(first.id)], 1, 2)


def test_unchanged_board_is_not_modified(project, member):
    path = f"/projects/{project.id}/board"

    response = member.get(path, headers={"If-None-Match": member.get(path).headers["ETag"]})

    assert response.status_code == 304


def test_board_is_hidden_from_a_non_member(project, outsider):
    assert get_error(outsider.get(f"/projects/{project.id}/board")) == (404, "not_found")
