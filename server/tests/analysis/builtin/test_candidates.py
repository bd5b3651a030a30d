"""How a field chooses among the lists and sentences that could hold its items."""

from tests.pdf_builder import create_heading, create_list, create_paragraph, create_table

ARTIFACTS = ["Planting plan", "Visitor map", "Maintenance manual"]
AIMS = ["Reduce litter", "Attract young families", "Improve access to the river"]


def get_texts(items):
    return [item.text for item in items]


def test_artifacts_under_an_unknown_heading_are_deliverables(summarize_elements):
    summary = summarize_elements(create_heading("In the box"), create_list(ARTIFACTS))

    assert get_texts(summary.deliverables) == ARTIFACTS
    assert summary.goals == []


def test_aims_under_an_unknown_heading_are_goals(summarize_elements):
    summary = summarize_elements(create_heading("A better riverside"), create_list(AIMS))

    assert get_texts(summary.goals) == AIMS
    assert summary.deliverables == []


def test_other_list_under_an_unknown_heading_is_ignored(summarize_elements):
    summary = summarize_elements(create_heading("Wildlife"), create_list(["Herons", "Otters"]))

    assert summary.goals == summary.deliverables == summary.risks == []


def test_artifacts_in_a_section_on_another_subject_are_ignored(summarize_elements):
    summary = summarize_elements(create_heading("Resources"), create_list(ARTIFACTS))

    assert summary.deliverables == []


def test_artifacts_in_scope_beat_statements_under_features(summarize_elements):
    summary = summarize_elements(
        create_heading("Features"),
        create_list(["The ground is flat", "The soil is heavy clay"]),
        create_heading("Scope"),
        create_list(ARTIFACTS),
    )

    assert get_texts(summary.deliverables) == ARTIFACTS


def test_goals_are_not_repeated_as_scope(summarize_elements):
    summary = summarize_elements(create_heading("Goals and scope"), create_list(AIMS))

    assert get_texts(summary.goals) == AIMS
    assert summary.deliverables == []


def test_noise_is_removed_from_a_list(summarize_elements):
    items = create_list([*ARTIFACTS, "Note: dates follow in May", "TBD"])

    summary = summarize_elements(create_heading("Deliverables"), items)

    assert get_texts(summary.deliverables) == ARTIFACTS


def test_mitigations_alone_are_not_risks(summarize_elements):
    items = create_list(["Ensure that permits are filed early", "Avoid work in the flood season"])

    assert summarize_elements(create_heading("Handling site risks"), items).risks == []


def test_features_are_read_from_prose(summarize_elements):
    paragraph = create_paragraph(
        "The kiosk stands by the gate. Visitors can book a pitch. Staff can close a path."
    )

    summary = summarize_elements(create_heading("Features"), paragraph)

    assert get_texts(summary.deliverables) == [
        "Visitors can book a pitch",
        "Staff can close a path",
    ]


def test_coordinated_aims_are_separate_goals(summarize_elements):
    paragraph = create_paragraph(
        "Our goals are to bring families back to the river and to protect the nests of herons."
    )

    assert get_texts(summarize_elements(paragraph).goals) == [
        "Bring families back to the river",
        "Protect the nests of herons",
    ]


def test_heading_among_the_items_loses_to_a_stated_aim(summarize_elements):
    summary = summarize_elements(
        create_paragraph("This project aims to reopen the east bank."),
        create_heading("Purpose"),
        create_list(["Project background"]),
    )

    assert get_texts(summary.goals) == ["Reopen the east bank"]


def test_aim_in_a_bullet_is_a_goal(summarize_elements):
    items = create_list(["The bank has eroded", "We aim to reopen the east bank"])

    summary = summarize_elements(create_heading("River"), items)

    assert get_texts(summary.goals) == ["Reopen the east bank"]


def test_aim_of_a_method_does_not_join_that_of_the_project(summarize_elements):
    summary = summarize_elements(
        create_paragraph("Our goal is to reopen the east bank."),
        create_paragraph("Coppicing aims to keep the willows low."),
    )

    assert get_texts(summary.goals) == ["Reopen the east bank"]


def test_step_of_the_work_is_not_a_goal(summarize_elements):
    paragraph = create_paragraph("We will meet on Mondays in order to share the tools.")

    assert summarize_elements(paragraph).goals == []


def test_purpose_is_read_apart_from_the_rest_of_a_mixed_section(summarize_elements):
    summary = summarize_elements(
        create_heading("Audience and purpose"),
        create_paragraph("<b>Audience:</b> The rowing club wants to keep its jetty."),
        create_paragraph("<b>Purpose:</b> The footbridge will connect the two banks."),
    )

    assert get_texts(summary.goals) == ["Connect the two banks"]


def test_passive_promise_keeps_its_topic(summarize_elements):
    paragraph = create_paragraph("In autumn, a report will be written on the heron colony.")

    assert get_texts(summarize_elements(paragraph).deliverables) == ["A report on the heron colony"]


def test_lettered_requirements_are_not_numbered_deliverables(summarize_elements):
    items = create_list(["C1: Book a pitch", "D1: Report damage", "D2: Adopt a tree"])

    summary = summarize_elements(create_heading("Features"), items)

    assert get_texts(summary.deliverables) == ["Book a pitch", "Report damage", "Adopt a tree"]


def test_user_stories_stand_in_for_deliverables(summarize_elements):
    stories = ["Visitors can book a pitch", "Staff can close a path"]

    summary = summarize_elements(create_heading("User stories"), create_list(stories))

    assert get_texts(summary.deliverables) == stories


def test_risks_are_read_from_prose_under_a_heading_that_mentions_them(summarize_elements):
    paragraph = create_paragraph(
        "The east bank may subside. If the crane is late, we will rent one."
    )

    summary = summarize_elements(create_heading("Risks and feasibility"), paragraph)

    assert get_texts(summary.risks) == ["The east bank may subside", "If the crane is late"]


def test_process_for_managing_risks_names_none(summarize_elements):
    paragraph = create_paragraph(
        "Risks will be reviewed at each site meeting. The clerk keeps the risk register."
    )

    assert summarize_elements(create_heading("Risk management"), paragraph).risks == []


def test_challenges_that_the_project_solves_are_not_risks(summarize_elements):
    summary = summarize_elements(
        create_heading("Background"),
        create_heading("Daily challenges", level=2),
        create_list(["Muddy paths", "Broken benches"]),
    )

    assert summary.risks == []


def test_question_is_a_group_and_not_an_item(summarize_elements):
    risks = ["Spring floods", "Late permits"]

    summary = summarize_elements(
        create_heading("Risks"),
        create_heading("What keeps you awake?", level=2),
        create_paragraph("Two things do:"),
        create_list(risks),
        create_heading("Who decides?", level=2),
        create_paragraph("The council does. It meets monthly."),
    )

    assert get_texts(summary.risks) == risks


def test_risk_loses_its_link_to_the_previous_sentence(summarize_elements):
    paragraph = create_paragraph(
        "We walked the site in May. In addition, the east bank may subside."
    )

    summary = summarize_elements(create_heading("Risks"), paragraph)

    assert get_texts(summary.risks) == ["The east bank may subside"]


def test_one_entry_with_parts_among_many_is_not_a_group(summarize_elements):
    items = ["Lighting", ["Lamps", "Cables"], "Seating", ["Benches", "Stools"]]

    summary = summarize_elements(
        create_heading("Deliverables"), create_list([*items, "Wayfinding", ARTIFACTS])
    )

    assert get_texts(summary.deliverables) == ["Lighting", "Seating", "Wayfinding"]


def test_columns_of_different_tables_are_alternatives(summarize_elements):
    roles = [["Role", "Deliverable"], *(["Gardener", text] for text in ARTIFACTS)]
    steps = [["Week", "Output"], ["1", "Meet the clubs"], ["2", "Walk the site"]]

    summary = summarize_elements(
        create_heading("Crew"), create_table(roles), create_heading("Diary"), create_table(steps)
    )

    assert get_texts(summary.deliverables) == ARTIFACTS
