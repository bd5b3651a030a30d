"""Which steps a task gets, and in which order."""

import pytest

HANDSET_STEPS = ["Choose a vendor", "Install the handsets", "Test each line"]


def draft_steps(draft_plan, text, items=(), title="Booking web app"):
    drafts = draft_plan(title, deliverables=[text], work_items=[(text, item) for item in items])
    (draft,) = [draft for draft in drafts if draft.deliverables]
    return [step.text for step in draft.tech_steps]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Guests can log out", "ends the session"),
        ("Guests can log in with a passkey", "sign-in screen"),
        ("Guests can browse a list of rooms", "see first"),
        ("Guests can select a pillow", "Try it as a user"),
        ("Configure model access", "Choose the settings"),
        ("Apply rate limiting", "Choose the settings"),
        ("Restrict the refund API to managers", "what is refused"),
        ("Keep the current API", "expected behavior"),
        ("Store the feedback", "expected behavior"),
    ],
)
def test_verb_decides_the_steps_when_it_does_not_make_its_object(draft_plan, text, expected):
    assert expected in " ".join(draft_steps(draft_plan, text))


def test_modifier_alone_gives_neutral_steps(draft_plan):
    steps = draft_steps(draft_plan, "Catering worksheet", title="Summer gala")

    assert steps[0] == "Confirm the expected result of the catering worksheet"


def test_procedure_of_the_brief_gets_no_default_steps(draft_plan):
    assert draft_steps(draft_plan, "Handsets", HANDSET_STEPS, "Office move") == HANDSET_STEPS


def test_long_purchase_is_not_split_into_its_steps(draft_plan):
    names = ("dock", "case", "mouse", "charger", "lock", "stand", "bag")
    items = [f"Order the {name}" for name in names]

    assert draft_steps(draft_plan, "Laptops", items, "Office move")[0] == items[0]


def test_stated_step_follows_the_main_work(draft_plan):
    steps = draft_steps(draft_plan, "Booking API", ["Reject overlapping stays"])

    assert steps[1:3] == ["Implement the core logic", "Reject overlapping stays"]


def test_checks_do_not_replace_the_work(draft_plan):
    checks = ["Check the totals", "Check the dates", "Confirm the rates"]

    assert "Implement the core logic" in draft_steps(draft_plan, "Booking API", checks)
