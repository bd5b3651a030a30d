"""Work that the brief reports as done."""

import pytest

CHECK_TITLE = "Check the work that is already delivered"


@pytest.mark.parametrize(
    "text",
    [
        "Wireframes (done)",
        "Wireframes – delivered",
        "Wireframes [already approved]",
        "Wireframes (completed in May 2026)",
    ],
)
def test_delivered_deliverable_is_only_checked(draft_plan, text):
    drafts = draft_plan(deliverables=[text, "Booking API"])

    assert [draft.title for draft in drafts if text in draft.deliverables] == [CHECK_TITLE]


@pytest.mark.parametrize(
    "text", ["Completed wireframes", "Wireframes completed", "Guide, well-done"]
)
def test_expected_result_is_not_taken_for_delivered_work(draft_by_title, text):
    assert CHECK_TITLE not in draft_by_title(deliverables=[text])


def test_deliverables_of_a_delivered_phase_share_one_check(draft_plan):
    bundle = "Clickable prototype, staging repository, project charter, README for the developers"

    drafts = draft_plan(
        deliverables=[bundle, "Booking API"],
        phases=["Groundwork (delivered)", "Build"],
        work_items=[("Groundwork (delivered)", bundle)],
    )

    assert [draft.title for draft in drafts if draft.phase != "Build"] == [CHECK_TITLE]


def test_delivered_work_needs_no_supporting_task_of_its_kind(draft_by_title):
    drafts = draft_by_title(deliverables=["Code repository (done)", "Booking API", "Room API"])

    assert "Set up the repository and CI" not in drafts


def test_delivered_plan_does_not_replace_the_kickoff(draft_by_title):
    drafts = draft_by_title(deliverables=["Project charter (done)", "Booking API"])

    assert "Agree on the scope and priorities" in drafts


def test_delivered_work_item_is_not_a_step(draft_by_title):
    items = [("Booking API", "Cancel a stay (done)")]

    drafts = draft_by_title(deliverables=["Booking API"], work_items=items)

    assert not any("Cancel" in step.text for step in drafts["Build the booking API"].tech_steps)


@pytest.mark.parametrize(
    ("title", "text", "expected"),
    [
        ("Tienda web de café", "Catálogo (ya entregado)", "Revisar el trabajo ya entregado"),
        ("Site web de la mairie", "Maquettes (livrées)", "Vérifier le travail déjà livré"),
    ],
)
def test_delivered_work_is_recognized_in_other_languages(draft_by_title, title, text, expected):
    assert draft_by_title(title, deliverables=[text])[expected].deliverables == [text]
