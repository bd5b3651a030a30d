"""Calls every operation of openapi.json in every role, and compares with the access table."""

import re

import pytest

from tests.contract.access_table import ACCESS_TABLE, OK, PRIVATE, PROJECT_RULES, PUBLIC, USER
from tests.contract.operations import OPERATIONS, send_request
from tests.project_work import require_success

ERROR_CODES = {401: "unauthenticated", 403: "forbidden", 404: "not_found"}
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def parametrize_operations(*rules, method=None):
    operations = [
        operation
        for operation in OPERATIONS
        if operation.name in ACCESS_TABLE
        and ACCESS_TABLE[operation.name].rule in rules
        and method in (None, operation.method)
    ]
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.name)


@pytest.fixture
def entry(operation):
    return ACCESS_TABLE[operation.name]


@pytest.fixture
def call_as(scenario, snapshot, operation, entry):
    """Send the entry's request, with replaced_values in place of the scenario's."""
    snapshot.restore()

    def send_entry(role, **replaced_values):
        request = entry.build_request(operation, scenario.values | replaced_values)
        return send_request(scenario.clients[role], operation, request)

    return send_entry


def get_outcome(response):
    """Return the error code of response, or its status if it has none."""
    is_api_error = response.status_code >= 400 and response.is_json
    return response.json["code"] if is_api_error else response.status_code


def test_table_has_exactly_the_operations_of_the_api():
    assert set(ACCESS_TABLE) == {operation.name for operation in OPERATIONS}


def test_table_and_api_agree_on_the_public_operations():
    public_names = {name for name, entry in ACCESS_TABLE.items() if entry.rule is PUBLIC}

    assert public_names == {operation.name for operation in OPERATIONS if operation.is_public}


@parametrize_operations(PUBLIC, USER, PRIVATE, *PROJECT_RULES)
def test_each_role_gets_the_outcome_of_the_table(operation, entry, call_as, snapshot):
    for role, status in entry.rule.refusals.items():
        response = call_as(role)

        if status is OK:
            assert get_outcome(response) == (entry.error or operation.success_status), role
            snapshot.restore()
        else:
            assert (response.status_code, get_outcome(response)) == (status, ERROR_CODES[status])


@parametrize_operations(PRIVATE, *PROJECT_RULES)
def test_refusal_of_a_removed_member_reveals_no_id_and_changes_nothing(
    operation, entry, call_as, scenario, snapshot
):
    sent_ids = UUID_PATTERN.findall(str(entry.build_request(operation, scenario.values)))

    response = call_as("removed")

    assert set(UUID_PATTERN.findall(response.text)) <= set(sent_ids)
    assert snapshot.load_rows() == snapshot.rows


@parametrize_operations(USER, method="GET")
def test_lists_of_a_removed_member_do_not_name_the_project(call_as, scenario):
    text = call_as("removed").text

    assert scenario.values["project_id"] not in text
    assert "Riverside" not in text


@parametrize_operations(*PROJECT_RULES)
def test_archived_project_is_read_only(operation, entry, call_as, scenario):
    path = f"/projects/{scenario.values['project_id']}/archived"
    require_success(scenario.clients["owner"].put(path, {"archived": True}))
    is_allowed = operation.method == "GET" or entry.allows_archived

    outcomes = [get_outcome(call_as(role)) for role in ("outsider", entry.rule.permitted_role)]

    assert outcomes == ["not_found", operation.success_status if is_allowed else "project_archived"]


@parametrize_operations(PRIVATE, *PROJECT_RULES)
def test_ids_of_another_project_give_no_access_to_it(
    operation, entry, call_as, scenario, foreign_scenario, snapshot
):
    """Each id of the request in turn is foreign. The id of a new row is that of an existing one."""
    foreign_ids = {value for name, value in foreign_scenario.values.items() if name.endswith("_id")}
    request_text = str(entry.build_request(operation, scenario.values))

    def select_foreign_rows(rows):
        return {row for row in rows if any(foreign_id in row for foreign_id in foreign_ids)}

    expected_rows = select_foreign_rows(snapshot.rows)
    for name, value in scenario.values.items():
        if not (name.endswith("_id") and value in request_text):
            continue
        foreign_id = foreign_scenario.values[name.removeprefix("new_")]

        response = call_as(entry.rule.permitted_role, **{name: foreign_id})

        is_ignored = name in entry.ignored_ids
        expected_statuses = [operation.success_status] if is_ignored else [404, 409, 422]
        assert response.status_code in expected_statuses, name
        assert foreign_ids & set(UUID_PATTERN.findall(response.text)) <= {foreign_id}, name
        assert "Confidential" not in response.text, name
        assert select_foreign_rows(snapshot.load_rows()) == expected_rows, name
        snapshot.restore()
