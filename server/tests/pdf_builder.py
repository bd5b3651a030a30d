"""Generates the PDFs that tests analyze or upload. Every builder returns the file's bytes."""

import io
from xml.sax.saxutils import escape

from pypdf import PdfReader, PdfWriter
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle, getSampleStyleSheet
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import PageBreak, Paragraph, SimpleDocTemplate, Table

STYLES = getSampleStyleSheet()

BRIEF_TITLE = "Harbor Library Booking App"
BRIEF_SECTIONS = {
    "Scope": (
        "This project will build a mobile app with which members of the Harbor Library reserve "
        "study rooms and renew their loans."
    ),
    "Goals": ["Reduce queues at the front desk", "Increase the use of study rooms"],
    "Deliverables": ["Room booking API", "Mobile app for members", "Staff training guide"],
    "Risks": ["The catalog vendor may delay API access", "Members may ignore the new app"],
    "Phases": ["Discovery", "Development", "Launch"],
}


def create_title(text):
    return Paragraph(escape(text), STYLES["Title"])


def create_heading(text, level=1):
    return Paragraph(escape(text), STYLES[f"Heading{level + 1}"])


def create_paragraph(markup):
    """markup is ReportLab's paragraph markup, such as `<b>Label:</b> text`."""
    return Paragraph(markup, STYLES["BodyText"])


def create_list(items, level=0, marker="•"):
    """Return the flowables of a list. A nested list holds the children of the item before it.

    marker can contain {number}.
    """
    indent = 18 * (level + 1)
    style = ParagraphStyle("Item", STYLES["BodyText"], leftIndent=indent + 18, bulletIndent=indent)
    flowables = []
    number = 0
    for item in items:
        if isinstance(item, list):
            flowables += create_list(item, level + 1)
        else:
            number += 1
            flowables.append(Paragraph(item, style, bulletText=marker.format(number=number)))
    return flowables


def create_table(rows, column_widths=None, has_header=True):
    cells = [
        [create_paragraph(f"<b>{cell}</b>" if has_header and index == 0 else cell) for cell in row]
        for index, row in enumerate(rows)
    ]
    style = [("GRID", (0, 0), (-1, -1), 0.5, "grey"), ("VALIGN", (0, 0), (-1, -1), "TOP")]
    return Table(cells, colWidths=column_widths, style=style, repeatRows=int(has_header))


def create_page_break():
    return PageBreak()


def build_pdf(*elements, running_header=None):
    """Lay out elements, each of which is the result of a create_ function."""

    def draw_margins(canvas, document):
        if running_header:
            canvas.setFont("Helvetica-Bold", 10)
            canvas.drawString(72, A4[1] - 40, running_header)
            canvas.drawString(72, 40, f"Page {document.page}")

    flowables = []
    for element in elements:
        flowables += element if isinstance(element, list) else [element]
    output = io.BytesIO()
    template = SimpleDocTemplate(output, pagesize=A4, invariant=True)
    template.build(flowables, onFirstPage=draw_margins, onLaterPages=draw_margins)
    return output.getvalue()


def build_brief(title=BRIEF_TITLE, sections=None):
    """sections maps each heading to a paragraph or to a list of items."""
    elements = [create_title(title)]
    for heading, content in (BRIEF_SECTIONS if sections is None else sections).items():
        body = create_paragraph(content) if isinstance(content, str) else create_list(content)
        elements += [create_heading(heading), body]
    return build_pdf(*elements)


def build_text_pages(page_texts):
    """Return a PDF with one paragraph on each page."""
    pages = [[create_paragraph(escape(text)), create_page_break()] for text in page_texts]
    return build_pdf(*pages)


def build_scan(page_count=1):
    """Return a PDF whose pages have graphics and no text layer."""
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=A4, invariant=True)
    for _ in range(page_count):
        for y in range(200, 760, 20):
            canvas.rect(72, y, 450, 8, fill=1)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def encrypt_pdf(content, user_password="open-sesame"):
    """With an empty user_password, the result has only an owner password."""
    writer = PdfWriter(clone_from=PdfReader(io.BytesIO(content)))
    writer.encrypt(user_password, owner_password="owner-secret", algorithm="AES-128")
    return write_pdf(writer)


def merge_pdfs(*contents):
    writer = PdfWriter()
    for content in contents:
        writer.append(io.BytesIO(content))
    return write_pdf(writer)


def rotate_pdf(content, degrees):
    """Rotate the content of each page, as a landscape export does."""
    writer = PdfWriter(clone_from=PdfReader(io.BytesIO(content)))
    for page in writer.pages:
        page.rotate(degrees).transfer_rotation_to_content()
    return write_pdf(writer)


def write_pdf(writer):
    output = io.BytesIO()
    writer.write(output)
    return output.getvalue()
