import pytest

from planloom.analysis.schemas import MAX_TITLE_LENGTH
from tests import pdf_builder as pdf


@pytest.mark.parametrize(
    "heading",
    [
        "Project Charter: Riverside Park",
        "Statement of Work for the Riverside Park",
        "Riverside Park - Project Proposal (v1.2)",
        "Riverside Park PRD",
        "RIVERSIDE PARK",
        "Cahier des charges : Riverside Park",
    ],
)
def test_title_excludes_the_kind_of_document(analyze_content, heading):
    assert analyze_content(pdf.build_brief(heading)).summary.title == "Riverside Park"


def test_cover_page_yields_the_project_name(analyze_content):
    cover = ["University of Eastmoor", "Project Charter", "Riverside Park", "Prepared by: Team 4"]

    content = pdf.build_pdf([pdf.create_title(line) for line in cover])

    assert analyze_content(content).summary.title == "Riverside Park"


def test_title_is_read_from_prose_when_no_heading_names_the_project(analyze_content):
    sections = {"Overview": "We are building an app called Tide Watch for harbor pilots."}

    content = pdf.build_brief("Project Proposal", sections)

    assert analyze_content(content).summary.title == "Tide Watch"


def test_long_title_ends_on_a_whole_word(analyze_content):
    heading = (
        "Restoring the wetlands and the footpaths of the lower river valley for the benefit of "
        "migrating birds"
    )

    title = analyze_content(pdf.build_brief(heading)).summary.title

    assert len(title) <= MAX_TITLE_LENGTH
    assert heading.startswith(f"{title} ")
    assert not title.endswith((" of", " the", " for"))


def test_scope_joins_a_list_to_its_sentence(analyze_content):
    content = pdf.build_pdf(
        pdf.create_title("Riverside Park"),
        pdf.create_heading("Scope"),
        pdf.create_paragraph("The project covers:"),
        pdf.create_list(["new paths", "new lighting"]),
    )

    assert analyze_content(content).summary.scope == "The project covers: new paths; new lighting."


def test_scope_omits_exclusions_and_budget(analyze_content):
    sections = {
        "Overview": "This project renews the paths of the riverside park.",
        "Out of scope": "The project leaves the marina of the riverside park as it is.",
        "Budget": "The project has ninety thousand euros for the riverside park.",
    }

    summary = analyze_content(pdf.build_brief("Riverside Park", sections)).summary

    assert summary.scope == sections["Overview"]


@pytest.mark.parametrize("heading", ["Student Housing Finder", "Team Planner", "Plan & Cook"])
def test_title_can_contain_the_words_of_a_cover_page(analyze_content, heading):
    assert analyze_content(pdf.build_brief(heading)).summary.title == heading


def test_first_goal_names_a_document_without_a_title(analyze_content):
    sections = {"Goals": ["Build a ferry timetable for commuters", "Cut waiting times"]}

    summary = analyze_content(pdf.build_brief("Project Charter", sections)).summary

    assert summary.title == "Ferry timetable for commuters"


def test_scope_section_is_not_padded_with_cover_text_or_background(analyze_content):
    expected = (
        "The project will replace the playground and the footbridge of the park before the summer. "
        "Residents will also get two lit paths between the station and the school."
    )
    content = pdf.build_pdf(
        pdf.create_title("Riverside Park"),
        pdf.create_paragraph("Prepared for the Riverside Park Office. All figures are estimates."),
        pdf.create_heading("Background"),
        pdf.create_paragraph("Riverside has 48,000 residents and one park on the east bank."),
        pdf.create_heading("Scope"),
        pdf.create_paragraph(expected),
    )

    assert analyze_content(content).summary.scope == expected


def test_title_that_is_one_common_noun_keeps_the_line_above_it(analyze_content):
    content = pdf.build_pdf(
        pdf.create_title("Proyecto de fin de curso"),
        pdf.create_paragraph("&nbsp;"),
        pdf.create_title("Optimización"),
        pdf.create_paragraph("El equipo estudiará la optimización de las rutas."),
    )

    assert analyze_content(content).summary.title == "Proyecto de fin de curso: Optimización"


@pytest.mark.parametrize(
    "heading",
    [
        "Riverside Park [Draft]",
        "Riverside Park (better name to follow)",
        "Riverside Park Project Plan Team 12",
        "Project Charter for (Riverside Park)",
        "Homework 3 Project Brief: Riverside Park",
        "Homework 3 Project Brief Riverside Park",
    ],
)
def test_title_excludes_remarks_and_course_details(analyze_content, heading):
    assert analyze_content(pdf.build_brief(heading)).summary.title == "Riverside Park"


@pytest.mark.parametrize(
    ("heading", "overview", "expected"),
    [
        ("TIDEWATCH", "TideWatch shows the tides to harbor pilots.", "TideWatch"),
        ("tideWatch", "Harbor pilots will see the tides in tideWatch.", "tideWatch"),
        ("Proposal", "The proposed system, Tidewatch, shows the tides to pilots.", "Tidewatch"),
        ("Proposal", 'Pilots asked for the "Read the Tide" project in May.', "Read the Tide"),
    ],
)
def test_title_is_spelled_as_in_the_prose(analyze_content, heading, overview, expected):
    content = pdf.build_brief(heading, {"Overview": overview})

    assert analyze_content(content).summary.title == expected


def test_labelled_title_excludes_the_sentences_after_it(analyze_content):
    overview = (
        "Project: Harbor Tide Display. Written by two students of the evening class, who also "
        "maintain the weather station on the north pier and its archive of daily readings."
    )

    content = pdf.build_brief("Project Proposal", {"Overview": overview})

    assert analyze_content(content).summary.title == "Harbor Tide Display"


def test_title_is_read_below_a_column_header(analyze_content):
    rows = [["Project name", "Acronym"], ["Harbor Tide Display", "HTD"]]

    content = pdf.build_pdf(pdf.create_title("Project Charter"), pdf.create_table(rows))

    assert analyze_content(content).summary.title == "Harbor Tide Display"


def test_title_is_read_from_a_running_header(analyze_content):
    page = pdf.create_paragraph("The pilots of the harbor need to know the height of the water.")

    content = pdf.build_pdf(
        page,
        pdf.create_page_break(),
        pdf.create_paragraph("A screen on the pier will show it by day and by night."),
        running_header="Project name: Harbor Tide Display",
    )

    assert analyze_content(content).summary.title == "Harbor Tide Display"


@pytest.mark.parametrize(
    "cover", [["<b>Supervisors:</b>", "MARTA LINDQVIST"], ["<b>Marta Lindqvist</b>"]]
)
def test_person_on_the_cover_is_not_the_title(analyze_content, cover):
    content = pdf.build_pdf(
        pdf.create_title("Project Charter"),
        [pdf.create_paragraph(line) for line in cover],
        pdf.create_heading("Goals"),
        pdf.create_list(["Build a ferry timetable for commuters", "Cut waiting times"]),
    )

    assert analyze_content(content).summary.title == "Ferry timetable for commuters"


def test_scope_lists_more_than_five_short_items(analyze_content):
    items = ["new paths", "new lights", "two benches", "one kiosk", "bike racks", "water taps"]

    content = pdf.build_brief("Riverside Park", {"In scope": items})

    assert analyze_content(content).summary.scope == f"In scope: {'; '.join(items)}."


def test_scope_keeps_the_label_of_an_inline_list(summarize_elements):
    summary = summarize_elements(pdf.create_paragraph("<b>In scope:</b> paths, lights, benches."))

    assert "In scope: paths, lights, benches." in summary.scope


def test_scope_does_not_repeat_an_item_of_its_list(analyze_content):
    item = (
        "planting a row of lime trees along the towpath, which shelters walkers from the wind "
        "and gives shade to anglers, rowers, cyclists and picnicking families in summer."
    )
    content = pdf.build_pdf(
        pdf.create_title("Riverside Park"),
        pdf.create_heading("Overview"),
        pdf.create_paragraph("This project aims to renew the park by:"),
        pdf.create_list([item.capitalize(), "New lighting"], marker="{number}."),
    )

    assert analyze_content(content).summary.scope.count("lime trees") == 1


def test_scope_uses_the_goals_of_a_document_without_an_overview(analyze_content):
    sections = {
        "Problem": "Commuters never know when the next boat leaves the pier.",
        "Goals": ["Build a ferry timetable for commuters", "Cut waiting times"],
    }

    summary = analyze_content(pdf.build_brief("Ferry Times", sections)).summary

    assert "Build a ferry timetable for commuters." in summary.scope


def test_scope_uses_opening_prose_under_a_technical_heading(analyze_content):
    expected = "A screen on the pier shows the next three departures."

    content = pdf.build_brief("Statement of Work", {"Technical specifications": expected})

    assert analyze_content(content).summary.scope == expected


@pytest.mark.parametrize(
    ("heading", "text"),
    [
        ("Client", "The harbor office is run by the city and has nine employees."),
        ("Summary", "This project charter presents the terms that both sides accepted."),
        ("Summary", "Our goal is to solve the problem stated above at a low cost."),
        ("Summary", "Sensor on the pier --> radio link --> screen in the waiting room."),
        ("Summary", "<Describe the project in two or three plain sentences>"),
    ],
)
def test_scope_omits_text_that_does_not_describe_the_project(analyze_content, heading, text):
    expected = "This project shows ferry departures on a screen."

    content = pdf.build_brief("Ferry Times", {heading: text, "Overview": expected})

    assert analyze_content(content).summary.scope == expected


def test_scope_prefers_the_product_to_team_arrangements(analyze_content):
    description = (
        "Ferry Times is a website that shows the next departures from each pier of the harbor. "
        "It reads the position of every boat once a minute and warns commuters about delays. "
        "Passengers can also save a favorite route and compare it with the bus and the tram "
        "before they leave home."
    )
    sections = {"Overview": description, "Routine": "We will hold a meeting on Slack each Monday."}

    summary = analyze_content(pdf.build_brief("Ferry Times", sections)).summary

    assert summary.scope == description


@pytest.mark.parametrize(
    "instruction",
    [
        "Describe the project and the reason for it in a few lines.",
        "Who are the people that will use your product?",
        "Describa brevemente el proyecto y sus destinatarios.",
    ],
)
def test_scope_omits_the_instructions_of_a_template(analyze_content, instruction):
    expected = "This project shows ferry departures on a screen."

    content = pdf.build_brief("Ferry Times", {"Overview": f"{instruction} {expected}"})

    assert analyze_content(content).summary.scope == expected


def test_scope_uses_the_list_items_of_a_document_without_prose(analyze_content):
    items = ["One screen on each pier of the harbor", "Live departures for all five ferry lines"]

    content = pdf.build_brief("Ferry Times", {"At the pier": items})

    assert analyze_content(content).summary.scope == f"{items[0]}. {items[1]}."


def test_scope_drops_the_problem_first_when_it_is_too_long(analyze_content):
    # Only two of the three paragraphs fit in MAX_SCOPE_WORD_COUNT.
    opening = f"This project puts {' and '.join(['one screen on a pier'] * 8)}."
    problem = f"Commuters often {' or '.join(['stand in the cold rain'] * 8)}."
    capability = f"Passengers will {' or '.join(['follow their boat by map'] * 8)}."
    content = pdf.build_pdf(
        pdf.create_title("Ferry Times"),
        pdf.create_heading("Overview"),
        pdf.create_list([opening, problem, capability], marker="{number}."),
    )

    assert analyze_content(content).summary.scope == f"{opening} {capability}"


def test_long_title_is_cut_before_its_last_adjunct(analyze_content):
    expected = "A route planner for cyclists in the old town"
    heading = f"{expected} with a focus on the safety of children and parents"

    assert analyze_content(pdf.build_brief(heading)).summary.title == expected
