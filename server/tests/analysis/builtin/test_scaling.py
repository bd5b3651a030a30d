"""The work of an analysis grows no faster than the document."""

import cProfile

import pytest

from planloom.analysis.builtin.phrases import split_sentences
from planloom.analysis.builtin.times import TIME_ONLY_TERMS
from planloom.analysis.schemas import AnalysisStage
from tests import pdf_builder as pdf


def count_rule_calls(analyze_content, elements):
    """Return the number of function calls that the rules make, without text extraction."""
    profile = cProfile.Profile()

    def report_stage(stage):
        if stage == AnalysisStage.FINDING_ITEMS:
            profile.enable()
        else:
            profile.disable()

    analyze_content(
        pdf.build_pdf(pdf.create_title("Riverside Park Renewal"), *elements), report_stage
    )
    return sum(entry.callcount for entry in profile.getstats())


def create_week_lines(count):
    lines = [f"Week {index % 50 + 1}: Plant bed {index + 100}." for index in range(count)]
    return [pdf.create_heading("Deliverables"), *map(pdf.create_paragraph, lines)]


def create_dated_headings(count):
    return [pdf.create_heading(f"Schedule {index % 28 + 1} May 2031") for index in range(count)]


@pytest.mark.parametrize(
    ("create_elements", "count", "max_ratio"),
    [
        pytest.param(create_week_lines, 300, 2.2, id="week-lines"),
        # The candidates are limited in number and in length, so more headings add little work.
        pytest.param(create_dated_headings, 320, 1.5, id="dated-headings"),
    ],
)
def test_doubling_a_section_does_not_multiply_the_work(
    analyze_content, create_elements, count, max_ratio
):
    call_count = count_rule_calls(analyze_content, create_elements(count))
    doubled_call_count = count_rule_calls(analyze_content, create_elements(2 * count))

    assert doubled_call_count < max_ratio * call_count


def test_repeated_date_label_is_not_a_time():
    assert TIME_ONLY_TERMS.fullmatch("Due date: by 3 May 2031")
    assert not TIME_ONLY_TERMS.fullmatch("Due " * 60 + "soon")


def test_list_of_initials_is_one_sentence():
    text = "Written by " + "A. " * 5000 + "Smith."

    assert split_sentences(text) == [text]
