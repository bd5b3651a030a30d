import io
import re

import pytest
from pypdf import PdfWriter
from pypdf.generic import (
    ArrayObject,
    DecodedStreamObject,
    DictionaryObject,
    NameObject,
    NumberObject,
)
from reportlab.pdfgen.canvas import Canvas

from planloom.analysis.errors import AnalysisError, AnalysisErrorCode
from planloom.analysis.pdf import MAX_FILE_SIZE_BYTES, read_pdf
from tests import pdf_builder as pdf


@pytest.fixture
def read_content(tmp_path):
    def read(content, **options):
        pdf_path = tmp_path / "document.pdf"
        pdf_path.write_bytes(content)
        return read_pdf(pdf_path, **options)

    return read


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", AnalysisErrorCode.NOT_PDF),
        (lambda: b"PK\x03\x04 a zip archive", AnalysisErrorCode.NOT_PDF),
        (lambda: pdf.build_brief()[:900], AnalysisErrorCode.DAMAGED),
        (lambda: pdf.encrypt_pdf(pdf.build_brief()), AnalysisErrorCode.PASSWORD_REQUIRED),
        (lambda: pdf.build_scan(2), AnalysisErrorCode.NO_TEXT),
        (lambda: pdf.build_text_pages(["Scanned with PocketScan"] * 3), AnalysisErrorCode.NO_TEXT),
        (lambda: b"%PDF-1.7" + bytes(MAX_FILE_SIZE_BYTES), AnalysisErrorCode.FILE_TOO_LARGE),
    ],
    ids=["empty", "zip", "truncated", "password", "scan", "stamped scan", "oversized"],
)
def test_unreadable_file_reports_its_cause(read_content, build_content, expected_code):
    with pytest.raises(AnalysisError) as error:
        read_content(build_content())

    assert error.value.code == expected_code


def test_too_many_pages_reports_the_page_count(read_content):
    with pytest.raises(AnalysisError) as error:
        read_content(pdf.build_scan(61))

    assert (error.value.code, error.value.page_count) == (AnalysisErrorCode.TOO_MANY_PAGES, 61)


def test_page_limit_is_inclusive(read_content):
    content = pdf.build_text_pages(["The kiosk prints one ticket."] * 60)

    assert read_content(content).page_count == 60


def test_extraction_stops_at_the_timeout(read_content):
    with pytest.raises(AnalysisError) as error:
        read_content(pdf.build_brief(), timeout_seconds=0)

    assert error.value.code == AnalysisErrorCode.TIMEOUT


def test_file_with_only_an_owner_password_is_read(read_content):
    document = read_content(pdf.encrypt_pdf(pdf.build_brief(), user_password=""))

    assert document.pages[0].text.startswith(pdf.BRIEF_TITLE)


def test_partly_scanned_file_lists_its_pages_without_text(read_content):
    document = read_content(pdf.merge_pdfs(pdf.build_scan(), pdf.build_brief(), pdf.build_scan()))

    assert document.pages_without_text == [1, 3]


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_rotated_page_has_the_text_of_the_upright_page(read_content, degrees):
    expected_text = read_content(pdf.build_brief()).pages[0].text

    assert read_content(pdf.rotate_pdf(pdf.build_brief(), degrees)).pages[0].text == expected_text


def test_table_cells_are_separate_lines(read_content):
    table = pdf.create_table([["Risk", "Owner"], ["Late permits", "Site manager"]])

    lines = read_content(pdf.build_pdf(table)).pages[0].lines

    assert [line.text for line in lines] == ["Risk", "Owner", "Late permits", "Site manager"]


def build_page(operations):
    output = io.BytesIO()
    canvas = Canvas(output)
    canvas.drawString(72, 720, "Risks of the project")
    canvas.addLiteral(operations)
    canvas.save()
    return output.getvalue()


@pytest.mark.parametrize("limit_name", ["MAX_CONTENT_BYTES", "MAX_OPERATION_COUNT"])
def test_content_over_a_limit_reports_that_limit(read_content, monkeypatch, limit_name):
    monkeypatch.setattr(f"planloom.analysis.text.content.{limit_name}", 25)

    with pytest.raises(AnalysisError, match="over 25 ") as raised:
        read_content(pdf.build_brief())

    assert raised.value.code == AnalysisErrorCode.TOO_MUCH_CONTENT


def test_font_that_exceeds_a_limit_of_pypdf_is_reported_as_damage(read_content):
    writer = PdfWriter(clone_from=io.BytesIO(pdf.build_brief()))
    character_map = DecodedStreamObject()
    character_map.set_data(b"1 beginbfchar\n<%b> <0041>\nendbfchar" % (b"41" * 99))
    writer.pages[0]["/Resources"]["/Font"]["/F1"][NameObject("/ToUnicode")] = character_map

    with pytest.raises(AnalysisError) as raised:
        read_content(pdf.write_pdf(writer))

    assert raised.value.code == AnalysisErrorCode.DAMAGED


def test_text_of_a_form_has_its_position_and_size_on_the_page(read_content):
    output = io.BytesIO()
    canvas = Canvas(output)
    canvas.beginForm("Box")
    canvas.drawString(10, 20, "Late building permits may delay the work")
    canvas.endForm()
    canvas.transform(2, 0, 0, 2, 100, 500)
    canvas.doForm("Box")
    canvas.save()

    [line] = read_content(output.getvalue()).pages[0].lines

    assert (line.left, line.y, line.size) == (120, -540, 24)


def test_form_with_a_cyclic_reference_is_skipped(read_content):
    output = io.BytesIO()
    canvas = Canvas(output)
    canvas.beginForm("Logo")
    canvas.endForm()
    canvas.doForm("Logo")
    canvas.drawString(72, 720, "Late building permits may delay the work on the new site")
    canvas.save()
    form = re.search(rb"(\d+) 0 obj\s+<<\s+/BBox", output.getvalue())
    content = re.sub(
        rb"(/BBox.*?/Length) \d+", rb"\1 %b 0 R" % form[1], output.getvalue(), flags=re.DOTALL
    )

    assert read_content(content).pages[0].text.startswith("Late building permits")


def test_cells_drawn_by_one_operator_are_separate_lines(read_content):
    content = build_page("BT /F1 10 Tf 72 700 Td [(Late permits) -9000 (Site manager)] TJ ET")

    lines = read_content(content).pages[0].lines

    assert [line.text for line in lines[1:]] == ["Late permits", "Site manager"]


def test_font_change_continues_at_the_end_of_the_shown_text(read_content):
    content = build_page(
        "BT /F1 10 Tf 72 700 Td (Permits for the) Tj /F1 10 Tf ( site are) Tj "
        "114 0 Td (Overdue) Tj ET"
    )

    lines = read_content(content).pages[0].lines

    assert [line.text for line in lines[1:]] == ["Permits for the site are Overdue"]


def test_lines_that_only_the_transformation_matrix_positions_are_read(read_content):
    content = build_page(
        "q 1 0 0 1 72 700 cm BT /F1 10 Tf (Late permits) Tj ET Q "
        "q 1 0 0 1 72 680 cm BT /F1 10 Tf (Site manager) Tj ET Q"
    )

    lines = read_content(content).pages[0].lines

    assert [line.text for line in lines[1:]] == ["Late permits", "Site manager"]


def test_string_with_a_right_to_left_word_is_read_whole(read_content):
    content = build_page("BT /F1 10 Tf 72 700 Td (Open the + branch) Tj ET")
    writer = PdfWriter(clone_from=io.BytesIO(content))
    differences = ArrayObject([NumberObject(ord("+")), NameObject("/alef")])
    font = writer.pages[0]["/Resources"]["/Font"]["/F1"]
    font[NameObject("/Encoding")] = DictionaryObject({NameObject("/Differences"): differences})

    lines = read_content(pdf.write_pdf(writer)).pages[0].lines

    assert lines[1].text.replace(" ", "") == "Openthe\u05d0branch"


def test_wide_letters_of_a_font_without_widths_stay_in_their_word(read_content):
    content = build_page("BT /F1 10 Tf 72 700 Td (M) Tj /F1 10 Tf 8.33 0 Td (ost permits) Tj ET")

    assert read_content(content).pages[0].lines[1].text == "Most permits"


def test_cells_of_a_sideways_table_are_separate_lines(read_content):
    content = build_page(
        "BT /F1 10 Tf 0 -1 1 0 300 700 Tm (Late building permits) Tj 200 0 Td (Site manager) Tj ET"
    )

    lines = read_content(content).pages[0].lines

    assert [line.text for line in lines[1:]] == ["Late building permits", "Site manager"]
