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
