import pytest

from tests.pdf_builder import create_heading, create_list, create_paragraph, create_table


def get_texts(items):
    return [item.text for item in items]


def test_goal_is_read_from_prose(summarize_elements):
    paragraph = create_paragraph(
        "The aim of the renewal is to double weekend visits. Work starts soon."
    )

    assert get_texts(summarize_elements(paragraph).goals) == ["Double weekend visits"]


def test_purpose_of_the_document_is_not_a_goal(summarize_elements):
    paragraph = create_paragraph(
        "The purpose of this document is to record what the council agreed."
    )

    assert summarize_elements(create_heading("Purpose"), paragraph).goals == []


def test_non_goals_are_ignored(summarize_elements):
    summary = summarize_elements(
        create_heading("Goals and non-goals"),
        create_heading("Goals", level=2),
        create_list(["Attract families"]),
        create_heading("Non-goals", level=2),
        create_list(["Host concerts"]),
    )

    assert get_texts(summary.goals) == ["Attract families"]


def test_general_objective_precedes_specific_objectives(summarize_elements):
    summary = summarize_elements(
        create_heading("Objetivos"),
        create_heading("Objetivo general", level=2),
        create_paragraph("Recuperar el parque para el barrio."),
        create_heading("Objetivos específicos", level=2),
        create_list(["Plantar cien árboles", "Reparar los caminos"]),
    )

    assert get_texts(summary.goals) == [
        "Recuperar el parque para el barrio",
        "Plantar cien árboles",
        "Reparar los caminos",
    ]


def test_numbering_is_removed(summarize_elements):
    items = create_list(["D1: Cycle path;", "Deliverable 2 - Picnic area."], marker="{number}.")

    summary = summarize_elements(create_heading("Deliverables"), items)

    assert get_texts(summary.deliverables) == ["Cycle path", "Picnic area"]


def test_subheadings_are_deliverables(summarize_elements):
    summary = summarize_elements(
        create_heading("4. Deliverables"),
        create_heading("4.1 Cycle path", level=2),
        create_paragraph("It follows the river for two kilometers."),
        create_heading("4.2 Picnic area", level=2),
        create_paragraph("It has twelve tables."),
    )

    assert get_texts(summary.deliverables) == ["Cycle path", "Picnic area"]


def test_deliverable_can_be_named_like_a_section(summarize_elements):
    items = ["Project plan", "Risk assessment", "Budget", "Cycle path"]

    summary = summarize_elements(create_heading("Deliverables"), create_list(items))

    assert get_texts(summary.deliverables) == items


def test_sub_bullets_are_not_deliverables(summarize_elements):
    items = create_list(["Playground", ["Two swings", "One slide"], "Picnic area"])

    summary = summarize_elements(create_heading("Deliverables"), items)

    assert get_texts(summary.deliverables) == ["Playground", "Picnic area"]


def test_sentence_introduces_deliverables(summarize_elements):
    summary = summarize_elements(
        create_paragraph("By autumn the contractor will deliver:"),
        create_list(["Cycle path", "Picnic area"]),
        create_paragraph("The contractor will not deliver:"),
        create_list(["Car park"]),
    )

    assert get_texts(summary.deliverables) == ["Cycle path", "Picnic area"]


@pytest.mark.parametrize(
    "markup",
    [
        "<b>Deliverables:</b> a cycle path, a picnic area and a visitor map.",
        "Deliverables: (1) a cycle path; (2) a picnic area; and (3) a visitor map.",
        "The main deliverables are a cycle path, a picnic area, and a visitor map.",
    ],
)
def test_enumeration_in_a_sentence_is_split(summarize_elements, markup):
    summary = summarize_elements(create_paragraph(markup))

    assert get_texts(summary.deliverables) == ["A cycle path", "A picnic area", "A visitor map"]


def test_features_stand_in_for_deliverables(summarize_elements):
    summary = summarize_elements(
        create_heading("Functional requirements"),
        create_list(["FR-1: Book a pitch", "FR-2: Report damage"]),
        create_heading("Non-functional requirements"),
        create_list(["Pages load quickly"]),
    )

    assert get_texts(summary.deliverables) == ["Book a pitch", "Report damage"]


def test_repeated_item_appears_once(summarize_elements):
    items = create_list(["Cycle path", "Picnic area", "The cycle path."])

    summary = summarize_elements(create_heading("Deliverables"), items)

    assert get_texts(summary.deliverables) == ["Cycle path", "Picnic area"]


@pytest.mark.parametrize(
    "items",
    [
        ["Permits arrive late. Mitigation: apply early.", "Timber prices rise (Impact: low)"],
        ["Risk: Permits arrive late", "Mitigation: apply early", "Risk: Timber prices rise"],
        ["Permits arrive late", ["Mitigation: apply early"], "Timber prices rise", ["Order now"]],
        ["Schedule", ["Permits arrive late"], "Budget", ["Timber prices rise"]],
    ],
    ids=["inline", "alternating", "nested", "categories"],
)
def test_risks_exclude_mitigations_and_categories(summarize_elements, items):
    summary = summarize_elements(create_heading("Risks"), create_list(items))

    assert get_texts(summary.risks) == ["Permits arrive late", "Timber prices rise"]


def test_assumptions_beside_risks_are_ignored(summarize_elements):
    summary = summarize_elements(
        create_heading("Assumptions and risks"),
        create_paragraph("Assumptions:"),
        create_list(["The weather holds"]),
        create_paragraph("Risks:"),
        create_list(["Permits arrive late"]),
    )

    assert get_texts(summary.risks) == ["Permits arrive late"]


def test_risks_are_read_from_prose(summarize_elements):
    paragraph = create_paragraph(
        "We reviewed the site twice. Floods could close the lower meadow. "
        "To mitigate this we start on the terrace."
    )

    summary = summarize_elements(create_heading("Risks"), paragraph)

    assert get_texts(summary.risks) == ["Floods could close the lower meadow"]


def test_risk_register_with_a_category_column_yields_descriptions(summarize_elements):
    rows = [
        ["Risk category", "Description", "Response"],
        ["Legal", "Permits arrive late", "Apply early"],
        ["Cost", "Timber prices rise", "Order now"],
    ]

    summary = summarize_elements(create_heading("Risk register"), create_table(rows))

    assert get_texts(summary.risks) == ["Permits arrive late", "Timber prices rise"]


def test_group_of_deliverables_is_replaced_by_its_members(summarize_elements):
    summary = summarize_elements(
        create_heading("Deliverables"),
        create_list(
            ["Public side", ["Events page", "Booking page"], "Staff manual", ["Opening", "Closing"]]
        ),
    )

    assert get_texts(summary.deliverables) == ["Events page", "Booking page", "Staff manual"]


def test_shared_section_is_divided_into_goals_and_deliverables(summarize_elements):
    goals, deliverables = ["Attract families", "Reduce litter"], ["Site map", "Planting list"]

    summary = summarize_elements(
        create_heading("Goals and deliverables"),
        create_list(["Priorities", goals, "For the council", deliverables]),
    )

    assert get_texts(summary.goals) == goals
    assert get_texts(summary.deliverables) == deliverables


def test_milestone_between_deliverables_is_not_one(summarize_elements):
    summary = summarize_elements(
        create_heading("Deliverables"),
        create_list(["Site map"]),
        create_paragraph("Milestone 2: June 30"),
        create_list(["Planting list"]),
        create_paragraph("Milestone 3: July 31"),
    )

    assert get_texts(summary.deliverables) == ["Site map", "Planting list"]


def test_list_of_phases_that_mentions_deliverables_holds_none(summarize_elements):
    summary = summarize_elements(
        create_paragraph("Each step of the works ends with clear deliverables."),
        create_list(["Phase 1: Survey", "Phase 2: Planting"]),
    )

    assert summary.deliverables == []


def test_requirement_identifier_is_removed(summarize_elements):
    summary = summarize_elements(
        create_heading("Functional requirements"),
        create_list(["FR-1 Pitch booking", "FR-2 Event calendar"]),
    )

    assert get_texts(summary.deliverables) == ["Pitch booking", "Event calendar"]


@pytest.mark.parametrize(
    ("heading", "text", "expected"),
    [
        ("Assignment", "Build a website for the clubs.", ["A website for the clubs"]),
        ("Contexte", "Nous voulons créer un site pour les clubs.", ["Un site pour les clubs"]),
        (
            "Expected outcome",
            "A booking website for the clubs.",
            ["A booking website for the clubs"],
        ),
        ("Deliverables", "Map of the site. List of plants.", ["Map of the site", "List of plants"]),
        ("Deliverables", "See the attached chart for them.", []),
        (
            "Specifications",
            "The website should include a calendar, a booking form, and a map.",
            ["A calendar", "A booking form", "A map"],
        ),
    ],
)
def test_deliverables_are_read_from_prose(summarize_elements, heading, text, expected):
    summary = summarize_elements(create_heading(heading), create_paragraph(text))

    assert get_texts(summary.deliverables) == expected


def test_goal_that_creates_an_artifact_gives_a_deliverable(summarize_elements):
    summary = summarize_elements(
        create_heading("Goals"), create_list(["Build a booking website", "Reduce litter"])
    )

    assert get_texts(summary.deliverables) == ["A booking website"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Spring floods. Too few volunteers.", ["Spring floods", "Too few volunteers"]),
        ("Nobody on the crew has built a bridge.", ["Nobody on the crew has built a bridge"]),
        ("There is a risk that the bank gives way.", ["The bank gives way"]),
        ("None identified.", []),
    ],
)
def test_risks_are_read_from_short_prose(summarize_elements, text, expected):
    summary = summarize_elements(create_heading("Risks"), create_paragraph(text))

    assert get_texts(summary.risks) == expected


def test_overview_that_starts_with_a_verb_is_the_goal(summarize_elements):
    summary = summarize_elements(
        create_heading("Description"), create_paragraph("To reopen the east bank.")
    )

    assert get_texts(summary.goals) == ["Reopen the east bank"]


def test_aim_in_the_background_yields_to_the_aim_of_the_project(summarize_elements):
    summary = summarize_elements(
        create_heading("Background"),
        create_paragraph("The water board aims to raise every dike in the county."),
        create_heading("Overview"),
        create_paragraph("Our goal is to reopen the east bank."),
    )

    assert get_texts(summary.goals) == ["Reopen the east bank"]
