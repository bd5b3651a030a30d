"""The brief that the first sample project's summary cites."""

import io

from reportlab.pdfgen.canvas import Canvas
from sqlalchemy import select

from planloom.accounts.models import User
from planloom.analysis.schemas import Citation, ProjectSummary
from planloom.database import get_session
from planloom.documents.models import DocumentStatus, SourceDocument
from planloom.projects.models import Project
from planloom.storage import store_file

PROJECT_NAME = "Riverside Bike Share"


def seed_source_document() -> None:
    session = get_session()
    project = session.scalars(select(Project).where(Project.name == PROJECT_NAME)).one()
    summary = ProjectSummary.model_validate(project.summary)
    summary.title_citation = Citation()
    summary.scope_citation = Citation()
    deliverables = [(item.text, item) for item in summary.deliverables]
    pages: list[tuple[str, list[tuple[str, Citation]]]] = [
        ("Project brief", [(summary.title, summary.title_citation)]),
        ("Scope", [(summary.scope, summary.scope_citation)]),
        ("Goals", [(item.text, item) for item in summary.goals]),
        ("Design deliverables", [*deliverables[:3]]),
        ("Rider deliverables", [*deliverables[3:4]]),
        ("Operator deliverables", [*deliverables[4:6]]),
        ("Pilot deliverables", [*deliverables[6:]]),
        ("Risks", [(item.text, item) for item in summary.risks]),
        ("Phases", [(phase.name, phase) for phase in summary.phases]),
    ]

    output = io.BytesIO()
    canvas = Canvas(output, initialFontSize=8)
    for page_number, (heading, entries) in enumerate(pages, 1):
        lines = [heading, *(text for text, _ in entries)]
        for index, line in enumerate(lines):
            canvas.drawString(72, 760 - 16 * index, line)
        canvas.showPage()
        for index, (text, citation) in enumerate(entries, 1):
            citation.page, citation.quote = page_number, text
            citation.context_before = " ".join(lines[:index])
            citation.context_after = " ".join(lines[index + 1 :]) or None
    canvas.save()

    project.summary = summary.model_dump(mode="json")
    session.get_one(User, project.owner_id).summaries_used += 1
    session.add(
        SourceDocument(
            uploader_id=project.owner_id,
            project_id=project.id,
            storage_key=store_file(io.BytesIO(output.getvalue())),
            file_name="Riverside-brief.pdf",
            size_bytes=len(output.getvalue()),
            pages=len(pages),
            status=DocumentStatus.DONE,
            summary=project.summary,
        )
    )
