import pytest

from tests import pdf_builder as pdf

FERRY_PROSE = (
    "Commuters never know when the next ferry leaves. A screen on each pier will show the ferry "
    "departures, and the same timetable will be on their phones."
)
GOALS = {"Goals": ["Build a ferry timetable for commuters", "Cut waiting times"]}


@pytest.fixture
def read_cover_title(analyze_content):
    def read(*lines, prose=FERRY_PROSE):
        elements = [[pdf.create_title(line), pdf.create_paragraph("&nbsp;")] for line in lines]
        content = pdf.build_pdf(
            *elements, pdf.create_heading("Overview"), pdf.create_paragraph(prose)
        )
        return analyze_content(content).summary.title

    return read


@pytest.fixture
def read_prose_title(analyze_content):
    def read(prose):
        content = pdf.build_brief("Project Proposal", {"Overview": prose})
        return analyze_content(content).summary.title

    return read


@pytest.mark.parametrize(
    "heading",
    [
        "Group 7",
        "Application Form Template",
        "Semester 2 Coursework: Final Submission",
        "CS 4120 Term Project",
        "Machine Learning Capstone",
        "Detailed Design Specification",
        "Sprint 2 Planning Document",
        "Informe final del equipo",
        "Dossier de cadrage - Groupe 3",
    ],
)
def test_generic_heading_is_not_the_title(analyze_content, heading):
    summary = analyze_content(pdf.build_brief(heading, GOALS)).summary

    assert summary.title == "Ferry timetable for commuters"


@pytest.mark.parametrize("heading", ["Task Manager", "Student Management System", "NYC 311 Map"])
def test_name_can_have_generic_words_and_numbers(analyze_content, heading):
    assert analyze_content(pdf.build_brief(heading, GOALS)).summary.title == heading


@pytest.mark.parametrize(
    "heading",
    [
        "Coursework 2- Ferry Timetable",
        "Team 9 Ferry Timetable v2.1",
        "Ferry Timetable Software Development Plan (Small Project)",
        "<Ferry Timetable>",
        "Definición del proyecto Ferry Timetable",
    ],
)
def test_generic_parts_are_removed_from_a_heading(read_cover_title, heading):
    assert read_cover_title(heading) == "Ferry Timetable"


@pytest.mark.parametrize("other", ["Marta Lindqvist", "Eastmoor Evening Academy"])
def test_line_whose_words_recur_beats_an_earlier_line(read_cover_title, other):
    assert read_cover_title(other, "Ferry Timetable") == "Ferry Timetable"


def test_short_name_keeps_its_subtitle(read_cover_title):
    assert (
        read_cover_title("Pierside", "Live ferry departures") == "Pierside: Live ferry departures"
    )


@pytest.mark.parametrize("line", ["Marta Lindqvist", "MAR 2040 Ferry Operations"])
def test_author_or_course_is_not_a_subtitle(read_cover_title, line):
    assert read_cover_title("Pierside", line) == "Pierside"


@pytest.mark.parametrize("label", ["Topic: Project Proposal", "Topic: We will show every ferry."])
def test_label_without_a_name_loses_to_the_cover(analyze_content, label):
    content = pdf.build_pdf(
        pdf.create_title("Ferry Timetable"),
        pdf.create_paragraph(label),
        pdf.create_heading("Overview"),
        pdf.create_paragraph(FERRY_PROSE),
    )

    assert analyze_content(content).summary.title == "Ferry Timetable"


def test_label_is_not_the_value_of_the_label_beside_it(analyze_content):
    rows = [["Nombre del proyecto", "Código del proyecto"], ["Horario del Puerto", "HP-7"]]

    content = pdf.build_pdf(pdf.create_title("Acta de constitución"), pdf.create_table(rows))

    assert analyze_content(content).summary.title == "Horario del Puerto"


def test_running_header_names_the_project(analyze_content):
    content = pdf.build_pdf(
        pdf.create_paragraph(FERRY_PROSE),
        pdf.create_page_break(),
        pdf.create_paragraph("The harbor office will install the screens in the spring."),
        running_header="Ferry Timetable | Project Plan",
    )

    assert analyze_content(content).summary.title == "Ferry Timetable"


def test_recurring_name_beats_the_names_of_technologies(read_prose_title):
    prose = (
        "The code is in TypeScript and is hosted on GitHub. Commuters open PierSide to see the "
        "next boat. With PierSide they also get a warning about each delay."
    )

    assert read_prose_title(prose) == "PierSide"


@pytest.mark.parametrize(
    "prose",
    [
        "Pierside es una aplicación que muestra las salidas del puerto.",
        "Nous développons un site baptisé « Pierside » pour les passagers du port.",
        "This document describes Pierside, a website for the commuters of the harbor.",
    ],
)
def test_introduced_name_is_the_title(read_prose_title, prose):
    assert read_prose_title(prose) == "Pierside"


@pytest.mark.parametrize(
    ("prose", "expected"),
    [
        (
            "Our project is a replica of a Victorian tide gauge, which pupils can take apart.",
            "Replica of a Victorian tide gauge",
        ),
        (
            "This document lists the requirements for a ferry ticket kiosk that accepts cards.",
            "Ferry ticket kiosk",
        ),
        (
            "We will build a web application that predicts ferry delays, and test it in May.",
            "Web application that predicts ferry delays",
        ),
        (
            "El proyecto consiste en un mapa de fuentes públicas que los vecinos actualizan.",
            "Mapa de fuentes públicas",
        ),
        (
            "Nous allons réaliser une carte des fontaines publiques qui guide les promeneurs.",
            "Carte des fontaines publiques",
        ),
    ],
)
def test_subject_names_a_project_without_a_name(read_prose_title, prose, expected):
    assert read_prose_title(prose) == expected


def test_subject_with_the_keywords_beats_an_earlier_subject(read_prose_title):
    prose = (
        "We will create a shared folder for notes. We will build a ferry timetable screen. "
        "The timetable lists each ferry, and marks a late ferry in red."
    )

    assert read_prose_title(prose) == "Ferry timetable screen"


def test_uppercase_name_is_recased_beside_its_subtitle(read_cover_title):
    assert read_cover_title("HARBOR SCREENS: ferry times") == "Harbor Screens: ferry times"


def test_label_can_have_a_remark(analyze_content):
    content = pdf.build_pdf(
        pdf.create_title("Eastmoor Placement Scheme"),
        pdf.create_paragraph("Project title (at most ten words): Ferry Timetable"),
    )

    assert analyze_content(content).summary.title == "Ferry Timetable"


def test_value_divided_by_wide_spaces_is_read_whole(analyze_content):
    rows = [["Title:", "Harbor", "Tide", "Display"]]

    content = pdf.build_pdf(pdf.create_title("Proposal"), pdf.create_table(rows, has_header=False))

    assert analyze_content(content).summary.title == "Harbor Tide Display"


def test_name_recurs_with_its_words_joined(read_cover_title):
    prose = "Commuters open PierSide to see the next boat. PierSide also warns about delays."

    assert read_cover_title("Nightowls", "Version 2", "Pier Side", prose=prose) == "Pier Side"


def test_name_before_a_colon_is_defined_by_what_follows(read_prose_title):
    assert read_prose_title("Pierside: a website that shows the next boat to all.") == "Pierside"
