import pytest

from planloom.analysis.citations import CONTEXT_LENGTH, CitationFinder
from planloom.analysis.pdf import read_pdf
from tests import pdf_builder as pdf


@pytest.fixture
def create_finder(tmp_path):
    def create(*page_texts):
        pdf_path = tmp_path / "document.pdf"
        pdf_path.write_bytes(pdf.build_text_pages(page_texts))
        return CitationFinder(read_pdf(pdf_path))

    return create


def test_citation_has_the_page_and_the_context(create_finder):
    finder = create_finder("An opening page.", "First we survey the roof and then we report.")

    citation = finder.find_citation("survey the roof")

    assert (citation.page, citation.context_before, citation.quote, citation.context_after) == (
        2,
        "First we",
        "survey the roof",
        "and then we report.",
    )


@pytest.mark.parametrize(
    "quote",
    ["the  office\nrelocation plan", "The oﬃce relocation plan", "“the office re-location plan”"],
)
def test_quote_matches_despite_typography(create_finder, quote):
    finder = create_finder("We approve the office relo- cation plan today.")

    assert finder.find_citation(quote).quote == "the office relo- cation plan"


@pytest.mark.parametrize("quote", ["survey the cellar", "", "…"])
def test_absent_quote_has_no_citation(create_finder, quote):
    assert create_finder("First we survey the roof.").find_citation(quote) is None


def test_repeated_quote_is_cited_on_the_requested_page(create_finder):
    finder = create_finder(*["First we survey the roof."] * 3)

    assert finder.find_citation("survey the roof", page_number=3).page == 3


def test_whole_word_is_preferred_to_the_end_of_a_longer_word(create_finder):
    finder = create_finder("The latest figures follow the test phase.")

    assert finder.find_citation("test").quote == "test"


def test_long_context_is_cut_between_words(create_finder):
    finder = create_finder("preparation " * 40 + "survey the roof" + " afterwards" * 40)

    citation = finder.find_citation("survey the roof")

    assert len(citation.context_before) <= CONTEXT_LENGTH
    assert set(citation.context_before.split()) == {"preparation"}
    assert set(citation.context_after.split()) == {"afterwards"}
