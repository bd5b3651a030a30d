from datetime import date

import pytest

from planloom.analysis.builtin.dates import DateReader
from tests.pdf_builder import create_heading, create_list, create_paragraph, create_table


@pytest.mark.parametrize(
    "items",
    [
        ["Phase 1: Site survey (weeks 1-2)", "Phase 2: Planting (weeks 3-8)"],
        ["Weeks 1-2: Site survey", "Weeks 3-8: Planting"],
        ["Site survey - 3 March 2031", "Planting, by the end of May 2031"],
        ["March 3, 2031 – Site survey", "May 2031: Planting"],
        ["Start date: 2031-03-03", "M1 Site survey", "M2 Planting", "End date: 2031-05-30"],
        ["<b>Site survey</b>: two surveyors map the grounds", "<b>Planting</b>: crews add trees"],
        ["Sprints 1-2: Site survey", "Sprints 3 and 4: Planting"],
        ["WP1 Site survey (M1-M3)", "WP2 Planting (M4-M9)"],
        ["First phase: Site survey", "Second phase: Planting"],
        ["Phase one - Site survey", "Phase two - Planting"],
        ["Mid-March - Site survey", "By Friday, May 2nd: Planting"],
        ["Phase 1 (March): Site survey", "Phase 2 (April to May): Planting"],
    ],
)
def test_phase_names_have_no_numbers_or_dates(summarize_elements, items):
    summary = summarize_elements(create_heading("Timeline"), create_list(items))

    assert [phase.name for phase in summary.phases] == ["Site survey", "Planting"]


def test_numbered_headings_are_phases_outside_a_schedule(summarize_elements):
    summary = summarize_elements(
        create_heading("Stage 1: Site survey"),
        create_list(["Map the trees"]),
        create_heading("Stage 2: Planting"),
        create_list(["Plant the oaks"]),
    )

    assert [phase.name for phase in summary.phases] == ["Site survey", "Planting"]


def test_phase_dates_come_from_table_columns(summarize_elements):
    rows = [
        ["Start", "End", "Phase"],
        ["03/03/2031", "14/03/2031", "Site survey"],
        ["17/03/2031", "02/05/2031", "Planting"],
    ]

    summary = summarize_elements(create_heading("Schedule"), create_table(rows))

    assert [(phase.name, phase.start_date, phase.end_date) for phase in summary.phases] == [
        ("Site survey", date(2031, 3, 3), date(2031, 3, 14)),
        ("Planting", date(2031, 3, 17), date(2031, 5, 2)),
    ]


def test_last_milestone_is_the_deadline(summarize_elements):
    items = create_list(["Site survey: 3 March 2031", "Opening: 7 June 2031"])

    assert summarize_elements(create_heading("Milestones"), items).deadline == date(2031, 6, 7)


def test_stated_deadline_is_cited(summarize_elements):
    summary = summarize_elements(create_paragraph("All work must be completed by June 7, 2031."))

    assert summary.deadline == date(2031, 6, 7)
    assert summary.deadline_citation.quote == "work must be completed by June 7, 2031."


def test_date_of_the_document_is_not_a_deadline(summarize_elements):
    assert summarize_elements(create_paragraph("Date: 7 June 2031")).deadline is None


@pytest.mark.parametrize(
    ("text", "document_text", "expected_day"),
    [
        ("2031-06-07", "", date(2031, 6, 7)),
        ("7th of June, 2031", "", date(2031, 6, 7)),
        ("7 de junio de 2031", "", date(2031, 6, 7)),
        ("1er août 2031", "", date(2031, 8, 1)),
        ("07-Jun-31", "", date(2031, 6, 7)),
        ("17.06.31", "", date(2031, 6, 17)),
        ("6/17 - Opening", "Signed on 3 March 2031.", date(2031, 6, 17)),
        ("Q2 2031", "", date(2031, 6, 30)),
        ("February 2032", "", date(2032, 2, 29)),
        ("06/07/2031", "Signed on 25/03/2031 by the mayor.", date(2031, 7, 6)),
        ("06/07/2031", "Signed by the mayor.", date(2031, 6, 7)),
        ("06/07/2031", "Firmado por la alcaldesa.", date(2031, 7, 6)),
        ("June 7", "Signed on 3 March 2031.", date(2031, 6, 7)),
    ],
)
def test_date_is_parsed(text, document_text, expected_day):
    assert [day.last_day for day in DateReader(document_text).find_dates(text)] == [expected_day]


@pytest.mark.parametrize("text", ["31 June 2031", "June 7", "4 July 1976", "version 1.2.3"])
def test_invalid_or_incomplete_date_is_ignored(text):
    assert DateReader("").find_dates(text) == []


def test_week_is_named_after_its_first_work(summarize_elements):
    items = create_list(
        ["Week 1", ["Map the trees", "Test the soil"], "Week 2", ["Plant the oaks"]]
    )

    summary = summarize_elements(create_heading("Timeline"), items)

    assert [phase.name for phase in summary.phases] == ["Week 1: Map the trees", "Plant the oaks"]


def test_subsections_of_a_plan_are_not_phases(summarize_elements):
    summary = summarize_elements(
        create_heading("3. Project planning"),
        create_heading("3.1 Task board", level=2),
        create_paragraph("Every job has a card."),
        create_heading("3.2 Weekly reporting", level=2),
        create_paragraph("The warden writes to the council."),
    )

    assert summary.phases == []


@pytest.mark.parametrize(
    ("text", "expected_range"),
    [
        ("3–5 September 2031", (date(2031, 9, 3), date(2031, 9, 5))),
        ("3rd - 5th September 2031", (date(2031, 9, 3), date(2031, 9, 5))),
        ("November to February 2031", (date(2030, 11, 1), date(2031, 2, 28))),
    ],
)
def test_abbreviated_range_is_parsed(text, expected_range):
    (mention,) = DateReader("").find_dates(text)

    assert (mention.first_day, mention.last_day) == expected_range


def get_names(phases):
    return [phase.name for phase in phases]


def test_numbered_row_is_named_after_its_description(summarize_elements):
    rows = [
        ["Milestone", "Description", "Date"],
        ["Phase 1 completion", "Survey of the bank", "May 2031"],
        ["Phase 2 completion", "Planting", "June 2031"],
    ]

    summary = summarize_elements(create_heading("Milestones"), create_table(rows))

    assert get_names(summary.phases) == [
        "Phase 1 completion: Survey of the bank",
        "Phase 2 completion: Planting",
    ]


def test_milestone_with_only_a_date_is_named_after_its_work(summarize_elements):
    summary = summarize_elements(
        create_heading("Milestones"),
        create_heading("Milestone 1 (5.14.31)", level=2),
        create_list(["Crew: survey the bank"]),
        create_heading("Milestone 2 (6.20.31)", level=2),
        create_list(["Crew: plant the trees"]),
    )

    assert get_names(summary.phases) == ["Survey the bank", "Plant the trees"]


def test_names_above_paragraphs_are_phases(summarize_elements):
    paragraphs = [
        "Survey:",
        "The crew measures the bank and marks the trees that will stay where they are.",
        "Planting:",
        "Volunteers put in two hundred shrubs along the towpath over three weekends.",
    ]

    summary = summarize_elements(
        create_heading("Phases"), [create_paragraph(text) for text in paragraphs]
    )

    assert get_names(summary.phases) == ["Survey", "Planting"]


def test_named_steps_of_a_method_are_phases(summarize_elements):
    steps = ["Survey: measure the bank", "Clearing: remove the scrub", "Planting: put in shrubs"]

    summary = summarize_elements(create_heading("Approach"), create_list(steps, marker="{number}."))

    assert get_names(summary.phases) == ["Survey", "Clearing", "Planting"]


def test_undated_schedule_objectives_are_not_phases(summarize_elements):
    summary = summarize_elements(
        create_heading("Schedule objectives"),
        create_list(["Finish before the regatta", "Avoid work on market days"]),
    )

    assert summary.phases == []


def test_task_column_is_told_from_task_attributes(summarize_elements):
    rows = [
        ["Task mode", "Task name", "Start"],
        ["Automatic", "Survey", "May 2031"],
        ["Manual", "Planting", "June 2031"],
    ]

    summary = summarize_elements(create_heading("Schedule"), create_table(rows))

    assert get_names(summary.phases) == ["Survey", "Planting"]


@pytest.mark.parametrize("text", ["open 24/7", "24/7", "allow 1/2 day", "45/12"])
def test_pair_of_numbers_is_not_a_date(text):
    assert DateReader("Signed on 3 March 2031.").find_dates(text) == []


def test_each_end_of_a_range_has_its_own_year():
    mentions = DateReader("").find_dates("15 de noviembre al 3 de febrero de 2032")

    assert [mention.first_day for mention in mentions] == [date(2031, 11, 15), date(2032, 2, 3)]


def test_date_without_a_year_follows_the_previous_phase(summarize_elements):
    items = create_list(["Survey: November 3, 2031", "Planting: February 9"])

    phases = summarize_elements(create_heading("Timeline"), items).phases

    assert phases[1].end_date == date(2032, 2, 9)


def test_long_sequence_of_years_is_analyzed(summarize_elements):
    items = create_list(["Survey: May 2031", "Planting: June 2031", "2031 - " * 60 + "x"])

    phases = summarize_elements(create_heading("Timeline"), items).phases

    assert get_names(phases)[:2] == ["Survey", "Planting"]
