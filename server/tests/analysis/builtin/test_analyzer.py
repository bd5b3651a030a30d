import io

import pytest
from pypdf import PdfReader

from planloom.analysis.schemas import MAX_ITEM_COUNT, MAX_ITEM_LENGTH, AnalysisStage
from tests import pdf_builder as pdf


def test_brief_yields_every_field(analyze_content):
    summary = analyze_content(pdf.build_brief()).summary

    assert summary.title == pdf.BRIEF_TITLE
    assert {
        "Scope": summary.scope,
        "Goals": [goal.text for goal in summary.goals],
        "Deliverables": [deliverable.text for deliverable in summary.deliverables],
        "Risks": [risk.text for risk in summary.risks],
        "Phases": [phase.name for phase in summary.phases],
    } == pdf.BRIEF_SECTIONS


def test_stages_are_reported_in_order(analyze_content):
    stages = []

    analyze_content(pdf.build_brief(), stages.append)

    assert stages == list(AnalysisStage)


def test_every_quote_is_on_its_page(analyze_content):
    content = pdf.merge_pdfs(pdf.build_scan(), pdf.build_brief())
    page_text = " ".join(PdfReader(io.BytesIO(content)).pages[1].extract_text().split())

    summary = analyze_content(content).summary

    citations = [summary.title_citation, summary.scope_citation, *summary.goals, *summary.phases]
    assert [(citation.page, citation.quote in page_text) for citation in citations] == [
        (2, True)
    ] * 7


def test_partly_scanned_document_lists_its_pages_without_text(analyze_content):
    analysis = analyze_content(pdf.merge_pdfs(pdf.build_brief(), pdf.build_scan()))

    assert (analysis.page_count, analysis.pages_without_text) == (2, [2])


def test_document_that_is_not_a_brief_yields_no_items(analyze_content):
    content = pdf.build_brief("Lentil Soup", {"Ingredients": ["Two onions", "One cup of lentils"]})

    summary = analyze_content(content).summary

    assert summary.goals == summary.deliverables == summary.risks == summary.phases == []


def test_rotated_document_has_the_same_summary(analyze_content):
    rotated = analyze_content(pdf.rotate_pdf(pdf.build_brief(), 90))

    assert rotated == analyze_content(pdf.build_brief())


def test_item_count_is_limited(analyze_content):
    items = [f"Bench {number}" for number in range(100, 250)]

    summary = analyze_content(pdf.build_brief(sections={"Deliverables": items})).summary

    assert [item.text for item in summary.deliverables] == items[:MAX_ITEM_COUNT]


def test_item_length_is_limited(analyze_content):
    sections = {"Deliverables": ["Signpost " * 200, "Map"]}

    summary = analyze_content(pdf.build_brief(sections=sections)).summary

    assert len(summary.deliverables[0].text) <= MAX_ITEM_LENGTH


@pytest.mark.parametrize(
    "headings",
    [
        ("Objetivos específicos", "Entregables", "Análisis de riesgos", "Cronograma"),
        ("Objectifs du projet", "Livrables attendus", "Gestion des risques", "Jalons"),
        ("Projektziele", "Liefergegenstände", "Risiken", "Meilensteine"),
        ("Objetivos do projeto", "Entregáveis", "Riscos", "Marcos"),
        ("What we want to achieve", "What you'll get", "What could go wrong", "Key dates"),
        ("1. GOALS", "2. KEY OUTPUTS", "3. RISKS AND MITIGATIONS", "4. HIGH-LEVEL TIMELINE"),
    ],
    ids=["Spanish", "French", "German", "Portuguese", "informal", "uppercase"],
)
def test_headings_are_recognized(analyze_content, headings):
    items = [[f"Alfa {number}", f"Bravo {number}"] for number in range(11, 15)]

    content = pdf.build_brief(sections=dict(zip(headings, items, strict=True)))
    summary = analyze_content(content).summary

    lists = (summary.goals, summary.deliverables, summary.risks, summary.phases)
    assert [[item.quote for item in field] for field in lists] == items
