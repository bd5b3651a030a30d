"""No input gives a 500. Each request is the access table's valid one, with hostile fields.

The examples are seeded. EXAMPLE_COUNT in the environment sets how many each operation gets.
"""

import json
import os
from dataclasses import replace

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.contract.access_table import ACCESS_TABLE
from tests.contract.operations import OPERATIONS, send_request
from tests.contract.strategies import MALFORMED_BODIES, TIMES, arbitrary_values, build_values
from tests.project_work import require_success

EXAMPLE_COUNT = int(os.environ.get("EXAMPLE_COUNT", "12"))
READ_COUNT = 2
READ_OPERATIONS = [item for item in OPERATIONS if item.method == "GET" and not item.is_public]


def select_free_parameters(schemas):
    """A hostile id in the path would stop every request at the access check."""
    return {name: schema for name, schema in schemas.items() if schema.get("format") != "uuid"}


INPUT_OPERATIONS = [
    item
    for item in OPERATIONS
    if item.body_schema or item.query_schemas or select_free_parameters(item.path_schemas)
]
JSON_OPERATIONS = [item for item in OPERATIONS if item.body_schema and not item.has_form]


def build_fields(valid_fields, schemas, known_ids):
    """Return a strategy that replaces a few of valid_fields, usually by values of their type."""
    if not schemas:
        return st.just(valid_fields)
    typed_fields = st.one_of(
        st.tuples(st.just(name), build_values(schema, known_ids))
        for name, schema in schemas.items()
    )
    arbitrary_fields = st.tuples(st.sampled_from(list(schemas)), arbitrary_values)
    changes = st.one_of(
        st.tuples(typed_fields),
        st.lists(typed_fields, min_size=2, max_size=4),
        st.tuples(arbitrary_fields),
    )
    return changes.map(lambda items: valid_fields | dict(items))


def build_requests(operation, values):
    request = ACCESS_TABLE[operation.name].build_request(operation, values)
    known_ids = [value for name, value in values.items() if name.endswith("_id")]
    body_schemas = operation.body_schema["properties"] if operation.body_schema else {}
    return st.builds(
        replace,
        st.just(request),
        path=build_fields(request.path, select_free_parameters(operation.path_schemas), known_ids),
        query=build_fields(request.query, operation.query_schemas, known_ids),
        body=build_fields(request.body, body_schemas, known_ids),
    )


@pytest.fixture(scope="module")
def check_request(scenario, snapshot):
    """Send request, or else the valid one, as a permitted caller."""

    def send_checked_request(operation, request=None):
        entry = ACCESS_TABLE[operation.name]
        client = scenario.clients[entry.rule.permitted_role]
        request = request or entry.build_request(operation, scenario.values)
        response = send_request(client, operation, request)
        assert response.status_code < 500 or response.json["code"] == entry.error, response.text
        return response

    return send_checked_request


@pytest.mark.parametrize("operation", INPUT_OPERATIONS, ids=lambda operation: operation.name)
def test_hostile_fields_fail_neither_the_request_nor_later_work(
    operation, app, scenario, snapshot, job_queue, check_request
):
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        build_requests(operation, scenario.values),
        st.lists(st.sampled_from(READ_OPERATIONS), min_size=READ_COUNT, max_size=READ_COUNT),
    )
    def check_example(request, read_operations):
        snapshot.restore()
        if check_request(operation, request).status_code < 300 and operation.method != "GET":
            job_queue.run_jobs(app)
            for read_operation in read_operations:
                check_request(read_operation)

    check_example()


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=lambda operation: operation.name)
def test_body_that_is_not_a_json_object_is_refused(operation, scenario, snapshot, check_request):
    snapshot.restore()
    request = ACCESS_TABLE[operation.name].build_request(operation, scenario.values)

    for body in (*MALFORMED_BODIES, json.dumps(request.body)):
        assert check_request(operation, replace(request, body=body)).status_code == 422


@pytest.mark.parametrize("day", ["2000-01-01", "2100-12-31"])
def test_project_at_an_end_of_the_calendar_can_be_read(
    day, app, scenario, snapshot, job_queue, check_request
):
    snapshot.restore()
    owner, values = scenario.clients["owner"], scenario.values
    schedule = {"startDate": day, "deadline": day, "workingWeekdays": [3]}
    require_success(owner.patch(f"/projects/{values['project_id']}", schedule))
    dates = {"startDate": day, "dueDate": day, "estimateDays": 365}
    require_success(owner.patch(f"/tasks/{values['task_id']}", dates))
    dependent = {"dependsOn": [values["task_id"]], **dates}
    require_success(owner.patch(f"/tasks/{values['other_task_id']}", dependent))
    require_success(owner.post(f"/projects/{values['project_id']}/generate-tasks", {}))
    job_queue.run_jobs(app)

    for operation in READ_OPERATIONS:
        check_request(operation)


@pytest.mark.parametrize("time", TIMES)
def test_any_time_of_a_move_is_applied_or_refused(time, scenario, snapshot):
    snapshot.restore()
    move = {"status": "review", "updatedAt": time}

    response = scenario.clients["owner"].patch(f"/tasks/{scenario.values['task_id']}", move)

    assert response.status_code in (200, 422)
