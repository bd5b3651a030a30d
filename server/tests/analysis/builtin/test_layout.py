import io

from reportlab.pdfgen.canvas import Canvas

from tests.pdf_builder import (
    build_brief,
    create_heading,
    create_list,
    create_page_break,
    create_paragraph,
    create_table,
)

LONG_RISK = "Spring floods may keep the contractors off the lower meadow for several weeks"


def get_texts(items):
    return [item.text for item in items]


def draw_page(*placements):
    """Return a PDF with each (x, y, font size, text) drawn in order."""
    output = io.BytesIO()
    canvas = Canvas(output)
    for x, y, size, text in placements:
        canvas.setFont("Helvetica", size)
        canvas.drawString(x, y, text)
    canvas.save()
    return output.getvalue()


def test_wrapped_list_item_is_one_item(summarize_elements):
    item = (
        "A footbridge between the eastern meadow and the old boathouse near the northern gate of "
        "Willow Lane with a ramp for wheelchairs"
    )

    summary = summarize_elements(create_heading("Deliverables"), create_list([item, "Playground"]))

    assert get_texts(summary.deliverables) == [item, "Playground"]


def test_words_drawn_separately_form_a_line(analyze_content):
    content = draw_page(
        (72, 700, 16, "Deliverables"),
        (72, 670, 11, "•"),
        (90, 670, 11, "New"),
        (115, 670, 11, "cycle"),
        (143, 670, 11, "path"),
        (72, 650, 11, "• Picnic area"),
    )

    summary = analyze_content(content).summary

    assert get_texts(summary.deliverables) == ["New cycle path", "Picnic area"]


def test_list_without_bullet_glyphs_is_read(analyze_content):
    content = draw_page(
        (
            72,
            760,
            11,
            "The council renews the riverside park for the residents of the town this year.",
        ),
        (72, 700, 16, "Goals"),
        (100, 670, 11, "Attract more families"),
        (100, 657, 11, "Cut maintenance costs"),
    )

    summary = analyze_content(content).summary

    assert get_texts(summary.goals) == ["Attract more families", "Cut maintenance costs"]


def test_slide_title_drawn_last_heads_its_bullets(analyze_content):
    content = draw_page(
        (72, 600, 18, "• Permits arrive late"),
        (72, 560, 18, "• Timber prices rise"),
        (72, 700, 32, "Risks"),
    )

    summary = analyze_content(content).summary

    assert get_texts(summary.risks) == ["Permits arrive late", "Timber prices rise"]


def test_next_section_number_ends_a_section_in_the_body_font(summarize_elements):
    lines = ["1. Deliverables", "- Cycle path", "- Picnic area", "2. Site access", "- North gate"]

    summary = summarize_elements([create_paragraph(line) for line in lines])

    assert get_texts(summary.deliverables) == ["Cycle path", "Picnic area"]


def test_running_header_does_not_interrupt_a_list(summarize_elements):
    summary = summarize_elements(
        create_heading("Deliverables"),
        create_list(["Cycle path"]),
        create_page_break(),
        create_list(["Picnic area"]),
        running_header="Risks and Budget",
    )

    assert [(item.text, item.page) for item in summary.deliverables] == [
        ("Cycle path", 1),
        ("Picnic area", 2),
    ]


def test_contents_page_yields_no_items(summarize_elements):
    entries = ["Goals", "Deliverables", "Staffing", "Risks"]

    summary = summarize_elements(
        [create_paragraph(f"<b>{entry}</b> {'.' * 60} 2") for entry in entries],
        create_page_break(),
        create_heading("Deliverables"),
        create_list(["Cycle path"]),
    )

    assert (get_texts(summary.deliverables), summary.goals, summary.risks) == (
        ["Cycle path"],
        [],
        [],
    )


def test_wrapped_table_cell_is_one_item(summarize_elements):
    rows = [
        ["ID", "Risk", "Impact", "Mitigation"],
        ["R1", LONG_RISK, "High", "Start on the upper terrace and keep two weeks of slack"],
        ["R2", "Timber prices rise", "Low", "Order early"],
    ]

    summary = summarize_elements(create_heading("Risks"), create_table(rows, [40, 170, 70, 170]))

    assert get_texts(summary.risks) == [LONG_RISK, "Timber prices rise"]


def test_table_continues_on_the_next_page(summarize_elements):
    risks = [f"Gate {number} jams" for number in range(10, 60)]
    rows = [["Risk", "Owner"], *([risk, "Warden"] for risk in risks)]

    summary = summarize_elements(create_heading("Risks"), create_table(rows))

    assert get_texts(summary.risks) == risks
    assert summary.risks[-1].page == 2


def test_form_table_holds_sections(summarize_elements):
    rows = [
        ["Project name", "Willow Lane Gardens"],
        ["Objective", "Give every resident a safe green space within a ten-minute walk of home."],
        ["Deliverables", "• Cycle path<br/>• Picnic area"],
        ["Sponsor", "Parks office"],
    ]

    summary = summarize_elements(create_table(rows, [100, 350], has_header=False))

    assert summary.title == "Willow Lane Gardens"
    assert get_texts(summary.deliverables) == ["Cycle path", "Picnic area"]


def test_out_of_scope_column_is_ignored(summarize_elements):
    rows = [["In scope", "Out of scope"], ["Cycle path", "Car park"], ["Picnic area", "Marina"]]

    summary = summarize_elements(create_table(rows))

    assert get_texts(summary.deliverables) == ["Cycle path", "Picnic area"]


def test_headings_in_the_body_font_are_recognized(summarize_elements):
    lines = ["Deliverables", "- Cycle path", "- Picnic area", "Assumptions", "- The weather holds"]

    summary = summarize_elements([create_paragraph(line) for line in lines])

    assert get_texts(summary.deliverables) == ["Cycle path", "Picnic area"]


def test_unknown_heading_in_the_body_font_ends_a_section(summarize_elements):
    lines = ["Deliverables", "- Cycle path", "- Picnic area", "Who to call", "- The parks office"]

    summary = summarize_elements([create_paragraph(line) for line in lines])

    assert get_texts(summary.deliverables) == ["Cycle path", "Picnic area"]


def test_title_that_names_a_section_does_not_contain_the_document(analyze_content):
    sections = {"Goals": ["Attract families", "Cut costs"], "Risks": ["Permits arrive late"]}

    summary = analyze_content(build_brief("Project Plan", sections)).summary

    assert summary.phases == []
