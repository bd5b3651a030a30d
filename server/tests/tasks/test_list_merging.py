from planloom.analysis.schemas import MAX_ITEM_COUNT
from planloom.deliverables.models import Deliverable
from tests.api_client import get_error


def edit_list(client, task, name, base, edited):
    return client.patch(f"/tasks/{task.id}", {name: edited, "base": {name: base}})


def test_two_edits_of_the_same_risks_both_survive(factory, project, owner):
    risks = ["Flood", "Frost", "Theft"]
    task = factory.create_task(project, risks=risks)

    edit_list(owner, task, "risks", risks, ["Flood", "Frost", "Strike"])
    edit_list(owner, task, "risks", risks, ["High water", "Frost", "Theft"])

    assert owner.get(f"/tasks/{task.id}").json["risks"] == ["High water", "Frost", "Strike"]


def test_repeated_edit_adds_a_risk_once(task, owner):
    for _ in range(2):
        edit_list(owner, task, "risks", [], ["Flood"])

    assert owner.get(f"/tasks/{task.id}").json["risks"] == ["Flood"]


def test_merged_risks_stay_within_the_limit(factory, project, owner):
    task = factory.create_task(project, risks=[f"Risk {index}" for index in range(MAX_ITEM_COUNT)])

    assert get_error(edit_list(owner, task, "risks", [], ["Flood"])) == (422, "invalid_request")


def test_two_edits_of_the_same_dependencies_both_survive(factory, project, owner):
    removed, first, second = (factory.create_task(project) for _ in range(3))
    task = factory.create_task(project, depends_on=[removed])

    edit_list(owner, task, "dependsOn", [removed.id], [first.id])
    response = edit_list(owner, task, "dependsOn", [removed.id], [removed.id, second.id])

    assert set(response.json["tasks"][0]["dependsOn"]) == {str(first.id), str(second.id)}


def test_two_edits_of_the_same_deliverables_both_survive(factory, project, task, owner):
    ids = [
        str(factory.save(Deliverable(project_id=project.id, name=name, position=index)).id)
        for index, name in enumerate(["Map", "Guide"])
    ]

    for deliverable_id in ids:
        edit_list(owner, task, "deliverableIds", [], [deliverable_id])

    assert owner.get(f"/tasks/{task.id}").json["deliverableIds"] == ids
