from dataclasses import replace

import pytest

from dev.fake_language_model import Dialect, Stall, read_request_data
from planloom.analysis.schemas import Phase, ProjectSummary, SummaryItem, WorkItem
from planloom.language_model.client import MAX_ATTEMPT_COUNT
from planloom.planning.drafts import DraftingError, DraftRequest, ExistingTask, TaskDraft, TechStep
from planloom.planning.language_model import LanguageModelDrafter

SUMMARY = ProjectSummary(
    title="Clinic booking",
    deliverables=[SummaryItem(text="Booking site", page=2), SummaryItem(text="Staff manual")],
    risks=[SummaryItem(text="Late approval")],
    phases=[Phase(name="Build"), Phase(name="Launch")],
)


def create_task(task_id, target_id, **fields):
    return {
        "id": task_id,
        "title": f"Complete part {task_id}",
        "description": "",
        "steps": [],
        "target_ids": [target_id],
        "risk_ids": [],
        "phase_id": 0,
        "estimate_days": 2,
        "depends_on": [],
        "skills": [],
        **fields,
    }


def plan_each_target(data):
    first_id = data["first_task_id"]
    dependency_ids = [task["id"] for task in data["planned_tasks"][:1]]
    return {
        "tasks": [
            create_task(first_id + index, target["id"], depends_on=dependency_ids)
            for index, target in enumerate(data["targets"])
        ]
    }


def draft_tasks(client, summary=SUMMARY, **fields):
    return LanguageModelDrafter(client).draft_tasks(DraftRequest(summary=summary, **fields))


def create_items(prefix, count):
    return [SummaryItem(text=f"{prefix} {index} {'of the plan ' * 30}") for index in range(count)]


def test_resolves_ids_to_the_summary_texts(model_server, chat_client):
    task = create_task(1, 1, steps=["Add a form"], risk_ids=[1], phase_id=2, skills=["frontend"])
    model_server.replies = [{"tasks": [task | {"depends_on": [2, 2]}, create_task(2, 2)]}]
    assert draft_tasks(chat_client)[0] == TaskDraft(
        id="task-1",
        title="Complete part 1",
        tech_steps=[TechStep(text="Add a form")],
        deliverables=["Booking site"],
        risks=["Late approval"],
        phase="Launch",
        estimate_days=2,
        depends_on=["task-2"],
        source_page=2,
        skill_hints=["frontend"],
    )


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"id": 1}, "ids are repeated"),
        ({"title": "complete  PART 1."}, "repeat the title"),
        ({"title": " "}, "title"),
        ({"target_ids": [2, 9]}, "target_ids has unknown ids"),
        ({"target_ids": [1]}, "targets have no task"),
        ({"risk_ids": [0]}, "risk_ids has unknown ids"),
        ({"phase_id": 3}, "phase_id is unknown"),
        ({"depends_on": [9]}, "depends_on has unknown ids"),
        ({"depends_on": [1]}, "cycle"),
        ({"depends_on": [2]}, "cycle"),
        ({"estimate_days": 0}, "estimate_days"),
        ({"estimate_days": 11}, "estimate_days"),
    ],
)
def test_rejects_an_invalid_plan(model_server, chat_client, fields, expected_message):
    tasks = [create_task(1, 1, depends_on=[2]), create_task(2, 2) | fields]
    model_server.replies = [{"tasks": tasks}]
    with pytest.raises(DraftingError, match=expected_message):
        draft_tasks(chat_client)


def test_accepts_a_plan_corrected_on_retry(model_server, chat_client):
    model_server.replies = [{"tasks": [create_task(1, 1)]}, plan_each_target]
    assert len(draft_tasks(chat_client)) == 2


def test_malformed_json_on_every_attempt_yields_no_placeholder(model_server, chat_client):
    model_server.replies = ['{"tasks": [{"title": ']
    with pytest.raises(DraftingError, match="not a valid JSON object"):
        draft_tasks(chat_client)
    assert len(model_server.requests) == MAX_ATTEMPT_COUNT


def test_timeout_fails_drafting(model_server, chat_client):
    model_server.replies = [Stall()]
    with pytest.raises(DraftingError, match="LLM_TIMEOUT_SECONDS"):
        draft_tasks(replace(chat_client, timeout_seconds=0.2))


def test_skips_a_deliverable_that_an_existing_task_covers(model_server, chat_client):
    model_server.replies = [plan_each_target]
    existing_task = ExistingTask(id="a", title="Build the site", deliverables=["Booking site"])
    drafts = draft_tasks(chat_client, existing_tasks=[existing_task])
    assert [draft.deliverables for draft in drafts] == [["Staff manual"]]


def test_sends_no_request_when_every_deliverable_is_covered(model_server, chat_client):
    existing_task = ExistingTask(id="a", title="All", deliverables=["Booking site", "Staff manual"])
    assert draft_tasks(chat_client, existing_tasks=[existing_task]) == []
    assert model_server.requests == []


def test_removing_an_existing_task_preserves_the_order_of_the_rest(model_server, chat_client):
    tasks = [
        create_task(1, 1),
        create_task(2, 1, title="Test the site", depends_on=[1]),
        create_task(3, 2, depends_on=[2]),
    ]
    model_server.replies = [{"tasks": tasks}]
    drafts = draft_tasks(chat_client, existing_tasks=[ExistingTask(id="a", title="test the site")])
    assert {draft.id: draft.depends_on for draft in drafts} == {"task-1": [], "task-3": ["task-1"]}


@pytest.mark.parametrize(
    ("fields", "expected_target"),
    [
        ({"goals": [SummaryItem(text="Seat 40 people")]}, "Seat 40 people"),
        ({"scope": "Move to the third floor."}, "Move to the third floor."),
        ({}, "Office move"),
    ],
)
def test_plans_a_summary_without_deliverables(model_server, chat_client, fields, expected_target):
    model_server.replies = [plan_each_target]
    drafts = draft_tasks(chat_client, ProjectSummary(title="Office move", **fields))
    assert read_request_data(model_server.requests[0])["targets"][0]["text"] == expected_target
    assert [draft.deliverables for draft in drafts] == [[]]


def test_largest_summary_is_planned_without_a_context_overflow(model_server, chat_client):
    model_server.dialect = Dialect.VLLM
    model_server.replies = [plan_each_target]
    summary = ProjectSummary(
        title="Large project",
        scope="Scope text. " * 300,
        deliverables=create_items("Deliverable", 100),
        goals=create_items("Goal", 100),
        risks=create_items("Risk", 100),
    )
    drafts = draft_tasks(chat_client, summary)
    assert [draft.deliverables for draft in drafts] == [[d.text] for d in summary.deliverables]
    assert sum(len(read_request_data(r)["targets"]) for r in model_server.requests) == 100


def test_prefers_requirements_related_to_the_targets(model_server, chat_client):
    model_server.replies = [plan_each_target]
    work_items = [WorkItem(text=f"Order crate number {index}", page=1) for index in range(500)]
    work_items.append(WorkItem(text="Show free slots", page=2, parent_text="Booking site"))
    draft_tasks(chat_client, work_items=work_items)
    requirements = read_request_data(model_server.requests[0])["requirements"]
    assert {"text": "Show free slots", "under": "Booking site"} in requirements


def test_splits_a_batch_whose_reply_is_cut_and_links_the_halves(model_server, chat_client):
    model_server.replies = [{"tasks": ["word " * 2000]}, plan_each_target]
    assert [draft.depends_on for draft in draft_tasks(chat_client)] == [[], ["task-1"]]


def test_fails_when_the_reply_for_one_deliverable_is_cut(model_server, chat_client):
    model_server.replies = [{"tasks": ["word " * 2000]}]
    with pytest.raises(DraftingError, match="finish_reason=length"):
        draft_tasks(chat_client)


def test_sends_no_requirement_of_a_deleted_deliverable(model_server, chat_client):
    model_server.replies = [plan_each_target]
    work_items = [
        WorkItem(text="Show free slots", page=2, parent_text="Booking site"),
        WorkItem(text="Print a ticket", page=2, parent_text="Lobby kiosk"),
        WorkItem(text="Lock the lobby kiosk at night", page=3, parent_text="Requirements"),
    ]
    analyzed_texts = ["Booking site", "Staff manual", "Lobby kiosk"]
    draft_tasks(chat_client, work_items=work_items, analyzed_deliverables=analyzed_texts)
    requirements = read_request_data(model_server.requests[0])["requirements"]
    assert requirements == [{"text": "Show free slots", "under": "Booking site"}]
