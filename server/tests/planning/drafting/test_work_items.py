import pytest

KIOSK_ITEMS = [
    ("Lobby kiosk app", "Print a room key"),
    ("Lobby kiosk app", "Show a map of the floors"),
]


def list_steps(draft):
    return [step.text for step in draft.tech_steps]


def join_plan_text(drafts):
    return " ".join(" ".join([d.title, d.description, *list_steps(d)]) for d in drafts).lower()


def test_work_items_become_steps_of_their_deliverable(draft_by_title):
    drafts = draft_by_title(
        deliverables=["Booking API", "User guide"],
        work_items=[("Booking API", "The system shall reject overlapping stays.")],
    )

    assert "Reject overlapping stays" in list_steps(drafts["Build the booking API"])


def test_requirement_under_a_general_heading_goes_to_the_task_that_it_names(draft_by_title):
    drafts = draft_by_title(
        deliverables=["Invoice export", "Room calendar"],
        work_items=[("Requirements", "Show cleaning days in the room calendar")],
    )

    steps = list_steps(drafts["Implement the room calendar"])
    assert "Show cleaning days in the room calendar" in steps


def test_prose_is_quoted_in_the_description_instead_of_becoming_a_step(draft_by_title):
    sentence = "It has been a long wish of the front desk."

    drafts = draft_by_title(deliverables=["Booking API"], work_items=[("Booking API", sentence)])

    draft = drafts["Build the booking API"]
    assert sentence in draft.description
    assert "wish" not in " ".join(list_steps(draft))


def test_list_in_a_deliverable_becomes_steps(draft_by_title):
    drafts = draft_by_title(deliverables=["Final report: budget, occupancy rate and staffing"])

    assert "Cover the occupancy rate" in list_steps(drafts["Write the final report"])


def test_large_deliverable_is_split_along_its_work_items(draft_plan):
    texts = ["Export the invoices", "Send a receipt", "Show free rooms", "Block a room"]

    drafts = draft_plan(deliverables=["Web app"], work_items=[("Web app", t) for t in texts])

    parts = [draft for draft in drafts if draft.title in texts]
    assert [(part.deliverables, part.source_page) for part in parts] == [(["Web app"], 3)] * 4


def test_more_work_items_give_a_larger_estimate(draft_by_title):
    items = [("Booking API", text) for text in ("Cancel a stay", "Move a stay")]

    plain = draft_by_title(deliverables=["Booking API"])["Build the booking API"]
    detailed = draft_by_title(deliverables=["Booking API"], work_items=items)[plain.title]

    assert detailed.estimate_days > plain.estimate_days


def test_activity_of_the_scope_that_no_deliverable_covers_becomes_a_task(draft_by_title):
    drafts = draft_by_title(
        deliverables=["User guide"], work_items=[("Scope", "Train the porters")]
    )

    assert "Train the porters" in drafts


def test_items_of_a_phase_become_tasks_of_that_phase(draft_by_title):
    drafts = draft_by_title(
        phases=["Week 1", "Week 2"], work_items=[("Week 2", "Import the rates")]
    )

    assert drafts["Import the rates"].phase == "Week 2"


def test_excluded_activity_is_not_planned(draft_plan):
    drafts = draft_plan(work_items=[("Out of scope", "Train the porters")])

    assert "porters" not in join_plan_text(drafts)


def test_work_items_of_a_deleted_deliverable_do_not_return(draft_plan):
    drafts = draft_plan(deliverables=["Web app"], work_items=KIOSK_ITEMS)

    assert "room key" not in join_plan_text(drafts)


def test_deleted_entry_of_a_feature_list_does_not_return(draft_plan):
    features = ["Show free rooms", "Send a receipt", "Block a room for repairs"]

    drafts = draft_plan(deliverables=features[:2], work_items=[("Features", f) for f in features])

    assert "repairs" not in join_plan_text(drafts)


def test_requirement_that_mentions_a_deleted_deliverable_does_not_return(draft_plan):
    drafts = draft_plan(
        deliverables=["Web app"],
        analyzed_deliverables=["Web app", "Lobby kiosk app"],
        work_items=[("Requirements", "Lock the lobby kiosk at night")],
    )

    assert "kiosk" not in join_plan_text(drafts)


def test_reworded_deliverable_keeps_its_work_items(draft_plan):
    drafts = draft_plan(
        deliverables=["Hotel lobby kiosk app"],
        analyzed_deliverables=["Lobby kiosk app"],
        work_items=KIOSK_ITEMS,
    )

    assert "room key" in join_plan_text(drafts)


def test_deleting_a_deliverable_keeps_the_work_items_of_a_similar_one(draft_plan):
    drafts = draft_plan(
        deliverables=["Lobby kiosk app"],
        analyzed_deliverables=["Lobby kiosk", "Lobby kiosk app"],
        work_items=KIOSK_ITEMS,
    )

    assert "room key" in join_plan_text(drafts)


def test_requirement_with_a_subject_becomes_an_instruction(draft_by_title):
    requirement = "As a licensed hotel, the chain must report foreign guests"

    drafts = draft_by_title(deliverables=["Booking API"], work_items=[("Booking API", requirement)])

    assert "Ensure the chain reports foreign guests" in list_steps(drafts["Build the booking API"])


def test_item_that_a_table_of_roles_repeats_is_planned_once(draft_plan):
    items = [("User guide", "Print the copies"), ("Requirements", "Print the copies")]

    drafts = draft_plan(deliverables=["User guide"], work_items=items)

    assert join_plan_text(drafts).count("print the copies") == 1


def test_check_stays_a_step_when_its_product_is_split(draft_by_title):
    texts = ["Export the invoices", "Send a receipt", "Check all the links"]

    drafts = draft_by_title(deliverables=["Web app"], work_items=[("Web app", t) for t in texts])

    assert "Check all the links" in list_steps(drafts["Build the core of the web app"])


def test_item_that_restates_its_product_is_not_a_part_of_it(draft_by_title):
    name = "Website for hotel guests"
    texts = ["Create the website", "Export the invoices", "Send a receipt"]

    drafts = draft_by_title(deliverables=[name], work_items=[(name, text) for text in texts])

    assert "Create the website" not in drafts


def test_versions_of_one_document_share_a_task(draft_plan):
    items = [("Tasks", "Write the draft project plan"), ("Tasks", "Finish the final project plan")]

    drafts = draft_plan(deliverables=["User guide"], work_items=items)

    assert len([draft for draft in drafts if "project plan" in draft.title]) == 1


def test_activity_does_not_repeat_a_part_of_its_product(draft_plan):
    parts = [("Application", "Campsite entrance"), ("Application", "Ticket desk")]
    activity = ("Tasks", "Implement the application for the campsite entrance")

    drafts = draft_plan(deliverables=["Application"], work_items=[*parts, activity])

    assert len([draft for draft in drafts if "campsite entrance" in draft.title]) == 1


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Guests upload a valid passport", "Meet the requirement “Guests upload a valid passport”"),
        ("Guests may leave one review", "Let guests leave one review"),
        ("Totals are calculated and shown at the desk", "Calculate the totals"),
    ],
)
def test_sentence_about_users_gives_a_grammatical_step(draft_by_title, text, expected):
    drafts = draft_by_title(deliverables=["Booking API"], work_items=[("Booking API", text)])

    assert expected in list_steps(drafts["Build the booking API"])


def test_description_does_not_quote_its_own_deliverable_again(draft_by_title):
    explanation = "It is what the front desk has long asked for"
    text = f"Booking API: {explanation}"

    drafts = draft_by_title(deliverables=[text], work_items=[(text, explanation)])

    assert drafts["Build the booking API"].description.count(explanation) == 1
