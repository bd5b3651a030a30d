"""The tasks that a summary's phases and milestones give, and those that they do not."""

DELIVERABLES = ["Booking API", "Sales dashboard", "User guide"]


def list_phase_titles(drafts, phase):
    return [draft.title for draft in drafts if draft.phase == phase]


def test_milestone_that_names_a_state_is_a_one_day_check(draft_by_title):
    drafts = draft_by_title(deliverables=DELIVERABLES, phases=["Build", "Public availability"])

    assert drafts["Confirm the milestone “Public availability”"].estimate_days == 1


def test_general_phase_without_work_gets_no_task(draft_plan):
    drafts = draft_plan(deliverables=DELIVERABLES, phases=["Build", "Deliverables complete"])

    assert not any("deliverables" in draft.title.lower() for draft in drafts)


def test_milestone_does_not_repeat_a_document(draft_plan):
    phases = ["Occupancy report complete", "Report complete"]

    drafts = draft_plan(deliverables=["Occupancy report"], phases=phases)

    assert [d.title for d in drafts if "report" in d.title] == ["Write the occupancy report"]


def test_heading_of_listed_deliverables_gets_no_task_of_its_own(draft_plan):
    phase = "Cleanup & migration"

    drafts = draft_plan(
        deliverables=DELIVERABLES, phases=["Build", phase], work_items=[(phase, "User guide")]
    )

    assert not any("cleanup" in title.lower() for title in list_phase_titles(drafts, phase))


def test_phase_that_lists_several_deliverables_holds_them(draft_plan):
    phase = "Coupons, ratings, profiles and favorites"

    drafts = draft_plan(deliverables=["Coupons", "Ratings", "Profiles"], phases=["MVP", phase])

    titles = list_phase_titles(drafts, phase)
    assert [title for title in titles if title.startswith("Implement")] == [
        "Implement the coupons",
        "Implement the ratings",
        "Implement the profiles",
    ]


def test_fixes_do_not_join_the_phase_that_writes_the_code(draft_by_title):
    drafts = draft_by_title(deliverables=["Code", "Fix the code"], phases=["Code complete", "Test"])

    assert drafts["Fix the code"].phase == "Test"


def test_decision_that_is_planned_after_a_pilot_follows_it(draft_by_title):
    drafts = draft_by_title(
        deliverables=["Booking API", "Rollout decision"],
        phases=["Build", "Hotel pilot", "Closing"],
        work_items=[("Closing", "Rollout decision")],
    )

    assert drafts["Run the hotel pilot"].id in drafts["Make the rollout decision"].depends_on


def test_items_under_a_dated_phase_heading_belong_to_the_phase(draft_by_title):
    items = [("Spring 2027: Hotel pilot", "Invite the night porters")]

    drafts = draft_by_title(phases=["Hotel pilot"], work_items=items)

    assert "Invite the night porters" in [s.text for s in drafts["Run the hotel pilot"].tech_steps]


def test_only_migration_does_the_work_of_the_only_migration_phase(draft_plan):
    drafts = draft_plan(deliverables=["Rates migrated"], phases=["Build", "Migration weekend"])

    assert [draft.title for draft in drafts if "igrat" in draft.title] == ["Migrate the rates"]


def test_empty_phase_after_the_build_gets_no_preparatory_task(draft_plan):
    drafts = draft_plan(deliverables=DELIVERABLES, phases=["Kickoff", "Build", "Requirements"])

    assert "Write the user stories" not in [draft.title for draft in drafts]


def test_work_of_no_known_kind_follows_the_earlier_phases(draft_by_title):
    drafts = draft_by_title(
        "Harbor cleanup",
        deliverables=["Waste permit", "Sweep the quay"],
        phases=["Preparation", "Execution"],
    )

    assert drafts["Obtain the waste permit"].id in drafts["Sweep the quay"].depends_on


def test_deliverables_join_the_phase_whose_heading_precedes_them(draft_by_title):
    def cite(text, context):
        return {"text": text, "page": 1, "quote": text, "context_before": context}

    drafts = draft_by_title(
        phases=[
            {"name": "Arrivals", "page": 1, "context_after": "Features: Room search"},
            {"name": "Departures", "page": 1, "context_after": "Features: Guest database"},
        ],
        deliverables=[
            cite("Room search", "Milestone 1: Arrivals Features:"),
            cite("Sales dashboard", "Room search"),
            cite("Guest database", "Milestone 2: Departures Features:"),
        ],
    )

    assert drafts["Build the sales dashboard"].phase == "Arrivals"
    assert drafts["Build the guest database"].phase == "Departures"


def test_task_joins_the_only_phase_that_shares_its_subject(draft_by_title):
    drafts = draft_by_title(
        deliverables=["Print the breakfast orders for the kitchen"],
        phases=["Room calendar", "Breakfast and dinner menus", "Spa vouchers"],
    )

    draft = drafts["Let users print the breakfast orders for the kitchen"]
    assert draft.phase == "Breakfast and dinner menus"


def test_unmatched_tasks_are_not_spread_over_phases_of_other_work(draft_plan):
    drafts = draft_plan(deliverables=["Coupons", "Ratings"], phases=["Sauna slots", "Spa visits"])

    assert len({draft.phase for draft in drafts if draft.deliverables}) == 1


def test_product_gets_its_own_phases_when_the_summary_lists_only_other_features(draft_by_title):
    drafts = draft_by_title(
        deliverables=["Coupons", "Ratings", "Room search"],
        phases=["Voice assistant", "Loyalty tiers", "Channel sync"],
    )

    assert drafts["Implement the coupons"].phase == "Build"
    assert drafts["Test the main workflows end to end"].phase == "Testing"


def test_unrecognized_phase_name_is_quoted(draft_by_title):
    drafts = draft_by_title(deliverables=DELIVERABLES, phases=["Build", "Harbor Wing"])

    assert drafts["Complete “Harbor Wing”"].phase == "Harbor Wing"


def test_phase_that_names_a_priority_gets_no_task(draft_plan):
    drafts = draft_plan(deliverables=DELIVERABLES, phases=["Build", "Optional, if time remains"])

    assert not any("optional" in draft.title.lower() for draft in drafts)


def test_final_delivery_is_not_a_phase_for_building(draft_by_title):
    drafts = draft_by_title(deliverables=DELIVERABLES, phases=["Guest portal", "Final delivery"])

    assert drafts["Build the booking API"].phase == "Guest portal"
