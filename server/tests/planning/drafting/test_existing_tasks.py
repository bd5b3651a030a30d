from planloom.planning.drafts import ExistingTask

DELIVERABLES = ["Booking API", "User guide", "Card payments"]


def accept_and_rename(drafts):
    return [
        ExistingTask(id=draft.id, title=f"Renamed {index}", deliverables=draft.deliverables)
        for index, draft in enumerate(drafts)
    ]


def test_nothing_is_proposed_for_an_accepted_plan_with_renamed_tasks(draft_plan):
    existing_tasks = accept_and_rename(draft_plan(deliverables=DELIVERABLES))

    assert draft_plan(deliverables=DELIVERABLES, existing_tasks=existing_tasks) == []


def test_nothing_is_proposed_for_a_renamed_plan_without_deliverables(draft_plan):
    existing_tasks = accept_and_rename(draft_plan("Office move"))

    assert draft_plan("Office move", existing_tasks=existing_tasks) == []


def test_only_an_added_deliverable_is_proposed(draft_plan):
    existing_tasks = accept_and_rename(draft_plan(deliverables=DELIVERABLES))

    drafts = draft_plan(deliverables=[*DELIVERABLES, "Android app"], existing_tasks=existing_tasks)

    assert [(draft.title, draft.depends_on) for draft in drafts] == [("Build the Android app", [])]


def test_task_that_the_owner_typed_covers_its_deliverable(draft_plan):
    existing_tasks = [ExistingTask(id="1", title="User guide")]

    drafts = draft_plan(deliverables=DELIVERABLES, existing_tasks=existing_tasks)

    covered = {text for draft in drafts for text in draft.deliverables}
    assert covered == {"Booking API", "Card payments"}


def test_one_typed_task_does_not_prevent_a_first_plan(draft_by_title):
    existing_tasks = [ExistingTask(id="1", title="Book movers")]

    drafts = draft_by_title("Office move", existing_tasks=existing_tasks)

    assert "Run moving day" in drafts
    assert "Book the movers" not in drafts
