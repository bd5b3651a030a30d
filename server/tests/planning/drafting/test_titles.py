import pytest


def get_title(draft_plan, text, title="Booking web app"):
    (draft,) = [d for d in draft_plan(title, deliverables=[text]) if d.deliverables]
    return draft.title


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Administrator Guide", "Write the administrator guide"),
        ("ADMINISTRATOR GUIDE", "Write the administrator guide"),
        ("GraphQL API", "Build the GraphQL API"),
        ("Deliverable 3: Android app", "Build the Android app"),
        ("2.1 Test plan", "Write the test plan"),
        ("Test API", "Test API"),
        ("Build admin dashboard", "Build admin dashboard"),
        ("Order form", "Build the order form"),
        ("Card payments", "Implement card payments"),
        ("Sales dashboard: revenue by week for each shop", "Build the sales dashboard"),
        ("Migrating the old bookings", "Migrate the old bookings"),
        ("Booking system", "Build the booking system"),
        ("Installation of the kiosks", "Install the kiosks"),
        ("Redesigned checkout page", "Redesign the checkout page"),
        ("Staging server configured", "Configure the staging server"),
        ("A short report will be written by the end", "Write a short report by the end"),
        ("The system shall send a receipt.", "Send a receipt"),
        ("The app must allow guests to cancel a stay", "Let guests cancel a stay"),
        ("The vendor will train the front desk", "Train the front desk"),
        ("As a guest, I want to change my dates", "Let users change their dates"),
        ("Pages must load in two seconds", "Ensure pages load in two seconds"),
        ("The calendar must refresh hourly", "Ensure the calendar refreshes hourly"),
        ("The system shall not store cards", "Ensure the system does not store cards"),
        ("Old kiosks handed back", "Hand back the old kiosks"),
        ("Rates migrated, tested, and documented", "Migrate the rates"),
        ("Proof of concept report", "Write the proof of concept report"),
        ("Access layer", "Implement the access layer"),
        ("Geocode every address", "Geocode every address"),
        ("Complete, tested Android app", "Build the Android app"),
        ("Process flow", "Implement the process flow"),
        ("Registered guests can rate a stay", "Let registered guests rate a stay"),
        ("Can pause a stay", "Let users pause a stay"),
        ("The system supports late checkout", "Support late checkout"),
        ("It should feel calm", "Deliver “It should feel calm”"),
    ],
)
def test_title_is_a_natural_instruction(draft_plan, text, expected):
    assert get_title(draft_plan, text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "A closing report for the board that compares the costs with the original estimate",
            "Write a closing report for the board",
        ),
        (
            "Import the guest records from the old system in order to keep their booking history",
            "Import the guest records from the old system",
        ),
    ],
)
def test_long_title_ends_at_a_phrase_boundary(draft_plan, text, expected):
    assert get_title(draft_plan, text) == expected


def test_equal_titles_are_told_apart_by_their_explanations(draft_by_title):
    drafts = draft_by_title(deliverables=["Report: spring season", "Report: autumn season"])

    assert {"Write the report: spring season", "Write the report: autumn season"} <= set(drafts)


def test_proper_noun_of_the_scope_keeps_its_capital(draft_by_title):
    drafts = draft_by_title(scope="We send bookings to Ledgerly.", deliverables=["Ledgerly Plugin"])

    assert "Build the Ledgerly plugin" in drafts


def test_equipment_is_set_up_and_keeps_its_brand(draft_by_title):
    name = "Norvik Halo access points"

    drafts = draft_by_title(
        "Office move", deliverables=[name], work_items=[(name, "Order 4 Norvik Halo units")]
    )

    assert "Set up the Norvik Halo access points" in drafts


def test_unrecognized_deliverable_gets_a_neutral_verb(draft_plan):
    assert get_title(draft_plan, "Harbor mural", "Town square") == "Deliver the harbor mural"


def test_word_longer_than_a_title_is_cut_instead_of_dropped(draft_plan):
    title = get_title(draft_plan, "Hochwasserschutz" * 7, "Town square")

    assert title.casefold().startswith("deliver the hochwasserschutzhochwasserschutz")
    assert title.endswith("…")
