"""How the sections of a document are recognized, whatever field they hold."""

import pytest
from reportlab.lib.styles import ParagraphStyle

from tests import pdf_builder as pdf

ITEMS = ["Lit riverside path", "Timber footbridge"]


def get_texts(items):
    return [item.text for item in items]


@pytest.mark.parametrize(
    ("heading", "field"),
    [
        ("Section 3: Deliverables", "deliverables"),
        ("Part II - Risks", "risks"),
        ("Chapter Two: Objectives", "goals"),
        ("What will be delivered", "deliverables"),
        ("Points de vigilance", "risks"),
        ("Uncertainties", "risks"),
        ("Risks: <List what could keep the project from its goals>", "risks"),
    ],
)
def test_heading_names_its_section(summarize_elements, heading, field):
    summary = summarize_elements(pdf.create_heading(heading), pdf.create_list(ITEMS))

    assert get_texts(getattr(summary, field)) == ITEMS


def test_uppercase_heading_can_wrap(summarize_elements):
    summary = summarize_elements(
        pdf.create_page_break(),
        pdf.create_heading("Deliverables"),
        pdf.Paragraph("TIMBER<br/>FOOTBRIDGE", pdf.STYLES["Heading3"]),
        pdf.create_paragraph("It crosses the mill race at the old lock."),
        pdf.Paragraph("RIVERSIDE<br/>PLAYGROUND", pdf.STYLES["Heading3"]),
        pdf.create_paragraph("It replaces the parking lot."),
    )

    assert get_texts(summary.deliverables) == ["Timber Footbridge", "Riverside Playground"]


@pytest.mark.parametrize("prefix", ["! ", "-"])
def test_unusual_bullet_starts_an_item(summarize_elements, prefix):
    expected = ["40% more visitors walk to the park", "10 clubs use the grounds"]

    summary = summarize_elements(
        pdf.create_heading("Goals"),
        [pdf.create_paragraph(f"{prefix}{text}. Counted in May.") for text in expected],
    )

    assert get_texts(summary.goals) == expected


def test_form_with_two_fields_in_a_row_is_unfolded(summarize_elements):
    rows = [
        ["Sponsor", "Town council", "Manager", "Parks office"],
        ["Objective", "to bring families back", "", ""],
        ["Deliverables", "A timber footbridge", "", ""],
    ]

    summary = summarize_elements(pdf.create_table(rows, has_header=False))

    assert get_texts(summary.goals) == ["Bring families back"]
    assert get_texts(summary.deliverables) == ["A timber footbridge"]


def test_table_with_a_plain_header_is_not_a_form(summarize_elements):
    description = "Built by the town's own crew during the summer, with timber from its forest."
    rows = [["Deliverable", "Description"], *([item, description] for item in ITEMS)]

    summary = summarize_elements(
        pdf.create_paragraph("<b>Deliverables:</b>"), pdf.create_table(rows, has_header=False)
    )

    assert get_texts(summary.deliverables) == ITEMS


def test_table_belongs_to_the_labelled_paragraph_above_it(summarize_elements):
    summary = summarize_elements(
        pdf.create_paragraph("<b>Milestones:</b> agreed with the council."),
        pdf.create_table([["Week 1", "Survey"], ["Week 4", "Planting"]], has_header=False),
    )

    assert [phase.name for phase in summary.phases] == ["Survey", "Planting"]


def test_table_on_another_subject_does_not_extend_a_table(summarize_elements):
    summary = summarize_elements(
        pdf.create_heading("Milestones"),
        pdf.create_table([["Milestone", "Date"], ["Survey", "May 2031"], ["Works", "June 2031"]]),
        pdf.create_paragraph("These bodies take part in the works and pay for a share of them."),
        pdf.create_table([["Body", "Share"], ["Rowing club", "Ten percent"]]),
    )

    assert [phase.name for phase in summary.phases] == ["Survey", "Works"]


def test_table_without_a_header_does_not_extend_a_list(summarize_elements):
    summary = summarize_elements(
        pdf.create_heading("Deliverables"),
        pdf.create_list(ITEMS),
        pdf.create_table([["Reporting", "Weekly"], ["Invoicing", "Monthly"]], has_header=False),
    )

    assert get_texts(summary.deliverables) == ITEMS


def test_labelled_paragraph_ends_a_version_history(summarize_elements):
    summary = summarize_elements(
        pdf.create_heading("Version history"),
        pdf.create_paragraph("First draft, written in March."),
        pdf.create_paragraph("<b>Objective:</b> Bring families back to the river."),
    )

    assert get_texts(summary.goals) == ["Bring families back to the river"]


def test_dated_lines_without_bullets_are_separate_items(summarize_elements):
    lines = "3/14/31 - Survey handed in<br/>4/20/31 - Planting"

    summary = summarize_elements(pdf.create_heading("Timeline"), pdf.create_paragraph(lines))

    assert [phase.name for phase in summary.phases] == ["Survey handed in", "Planting"]


def test_bold_line_after_a_full_line_is_a_heading(summarize_elements):
    line = "The east bank and the towpath between the old lock and the railway bridge are both"

    summary = summarize_elements(
        pdf.create_paragraph(f"{line} closed now<br/><b>Risks</b>"), pdf.create_list(ITEMS)
    )

    assert get_texts(summary.risks) == ITEMS


def test_contents_without_page_numbers_are_not_sections(summarize_elements):
    summary = summarize_elements(
        pdf.create_heading("Contents"),
        pdf.create_heading("Deliverables"),
        pdf.create_list(["North bank", "South bank"]),
        pdf.create_heading("Wildlife"),
        pdf.create_page_break(),
        pdf.create_heading("Wildlife"),
        pdf.create_paragraph("Herons nest on the island."),
        pdf.create_heading("Deliverables"),
        pdf.create_list(ITEMS),
    )

    assert get_texts(summary.deliverables) == ITEMS


def test_empty_section_holds_the_headings_that_follow_it(summarize_elements):
    headings = ["Deliverables", *ITEMS, "Budget"]

    summary = summarize_elements([pdf.create_heading(text) for text in headings])

    assert get_texts(summary.deliverables) == ITEMS


def test_paragraph_with_an_indented_first_line_is_not_a_list_item(summarize_elements):
    style = ParagraphStyle("Indented", pdf.STYLES["BodyText"], firstLineIndent=24)
    first = "The east bank has been closed since the flood of last winter. " * 3

    summary = summarize_elements(
        pdf.create_heading("Risks"),
        pdf.Paragraph(f"{first}The towpath may collapse in the next one.", style),
        pdf.Paragraph("The council meets again in the spring.", style),
    )

    assert get_texts(summary.risks) == ["The towpath may collapse in the next one"]
