"""Sentences, conditions and criteria, which become steps or keep their own wording."""

import pytest

CRITERIA = "Non-functional requirements"


def list_steps(draft):
    return [step.text for step in draft.tech_steps]


def list_deliverable_titles(drafts):
    return [draft.title for draft in drafts if draft.deliverables]


@pytest.mark.parametrize(
    "text",
    [
        "Only paying guests appear in search",
        "Choosing a room opens a summary",
        "Door codes expire at noon",
        "The night audit compares totals",
    ],
)
def test_sentence_is_quoted_instead_of_following_a_verb(draft_plan, text):
    drafts = draft_plan(deliverables=[text])

    assert list_deliverable_titles(drafts) == [f"Meet the requirement “{text}”"]


@pytest.mark.parametrize(
    "text", ["Late checkout, if the budget allows", "Could perhaps sell breakfasts"]
)
def test_fragment_is_quoted_instead_of_following_a_verb(draft_plan, text):
    assert list_deliverable_titles(draft_plan(deliverables=[text])) == [f"Deliver “{text}”"]


def test_rule_is_a_step_of_the_task_that_it_names(draft_plan):
    texts = ["Waiting list", "Only verified guests appear on the waiting list"]

    (draft,) = [draft for draft in draft_plan(deliverables=texts) if draft.deliverables]

    assert draft.deliverables == texts
    assert f"Meet the requirement “{texts[1]}”" in list_steps(draft)


def test_restriction_does_not_repeat_the_capability_that_it_limits(draft_plan):
    texts = ["Room owners can cancel their listings", "Only the owner can cancel a listing"]

    titles = list_deliverable_titles(draft_plan(deliverables=texts))

    assert titles == ["Let room owners cancel their listings"]


def test_rule_on_another_subject_stays_a_task(draft_by_title):
    drafts = draft_by_title(deliverables=["Waiting list", "Invoices must show the tax"])

    assert "Ensure invoices show the tax" in drafts


def test_items_under_a_condition_are_steps_of_the_deliverable_before_it(draft_plan):
    drafts = draft_plan(
        deliverables=["Guests can cancel a stay", "On cancellation"],
        work_items=[("On cancellation", "Returns the deposit")],
    )

    (draft,) = [draft for draft in drafts if draft.deliverables]
    assert "Return the deposit" in list_steps(draft)


def test_general_criteria_share_one_task(draft_by_title):
    texts = ["Use plain wording", "Keep the colors of the hotel"]

    drafts = draft_by_title(deliverables=["Booking API"], work_items=[(CRITERIA, t) for t in texts])

    assert set(texts) <= set(list_steps(drafts["Meet the general requirements"]))
    assert set(texts).isdisjoint(drafts)


def test_artifact_among_the_criteria_stays_a_task(draft_by_title):
    drafts = draft_by_title(
        deliverables=["Booking API"], work_items=[(CRITERIA, "Provide staff training")]
    )

    assert "Provide staff training" in drafts


def test_step_that_can_hide_a_verb_is_quoted(draft_by_title):
    text = "Front desk reviews late requests"

    drafts = draft_by_title(deliverables=["Booking API"], work_items=[("Booking API", text)])

    assert f"Meet the requirement “{text}”" in list_steps(drafts["Build the booking API"])
