from tests import pdf_builder as pdf


def get_pairs(analysis):
    return [(item.parent_text, item.text) for item in analysis.work_items]


def test_sub_bullets_have_their_item_as_parent(analyze_content):
    sections = {"Deliverables": ["Playground", ["Install two swings", "Lay soft paving"]]}

    analysis = analyze_content(pdf.build_brief(sections=sections))

    assert get_pairs(analysis) == [
        ("Playground", "Install two swings"),
        ("Playground", "Lay soft paving"),
    ]


def test_requirements_have_their_heading_as_parent(analyze_content):
    content = pdf.build_pdf(
        pdf.create_heading("Requirements"),
        pdf.create_heading("Booking", level=2),
        pdf.create_paragraph("Clubs book often. The system shall send a confirmation email."),
    )

    assert ("Booking", "Send a confirmation email") in get_pairs(analyze_content(content))


def test_activities_in_a_table_have_their_phase_as_parent(analyze_content):
    rows = [["Phase", "Activities"], ["Survey", "Map the trees"], ["Planting", "Plant the oaks"]]

    content = pdf.build_pdf(pdf.create_heading("Work plan"), pdf.create_table(rows))

    assert get_pairs(analyze_content(content)) == [
        ("Survey", "Map the trees"),
        ("Planting", "Plant the oaks"),
    ]


def test_people_and_exclusions_are_not_work_items(analyze_content):
    sections = {"Stakeholders": ["The parks office"], "Out of scope": ["Dredge the marina"]}

    assert analyze_content(pdf.build_brief(sections=sections)).work_items == []


def test_activities_out_of_scope_are_not_work_items(analyze_content):
    sections = {"Activities": ["Map the trees"], "Activities out of scope": ["Dredge the marina"]}

    analysis = analyze_content(pdf.build_brief(sections=sections))

    assert get_pairs(analysis) == [("Activities", "Map the trees")]


def test_name_of_a_phase_is_not_a_work_item(analyze_content):
    sections = {"Scope of Work": ["Phase 1", ["Map the trees"], "Phase 2", ["Plant the oaks"]]}

    analysis = analyze_content(pdf.build_brief(sections=sections))

    assert get_pairs(analysis) == [("Phase 1", "Map the trees"), ("Phase 2", "Plant the oaks")]
