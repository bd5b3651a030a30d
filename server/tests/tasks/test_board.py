from datetime import date
from functools import partial

from planloom.tasks.card_schema import Board
from tests.api_client import get_error
from tests.queries import count_queries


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


def test_board_json_matches_its_schema(factory, project, member):
    title = 'Say "héllo" \\ 你好\n🚲'
    factory.create_task(project, title, due_date=date(2027, 3, 12), position=1 / 3)

    board = member.get(f"/projects/{project.id}/board").json

    assert Board.model_validate(board).model_dump(mode="json") == board
    assert (board["tasks"][0]["title"], board["tasks"][0]["position"]) == (title, 1 / 3)


def test_empty_board_has_no_cards(project, member):
    assert member.get(f"/projects/{project.id}/board").json == {"revision": 0, "tasks": []}


def test_query_count_does_not_grow_with_the_board(factory, engine, project, task, member):
    load_board = partial(member.get, f"/projects/{project.id}/board")
    initial_count = count_queries(engine, load_board)

    for _ in range(5):
        factory.create_task(project, depends_on=[task])

    assert count_queries(engine, load_board) == initial_count
