"""How a field chooses among the lists and sentences that could hold its items."""

from tests.pdf_builder import create_heading, create_list, create_paragraph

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
