"""Which of a document's lists and tables becomes its phases."""

import pytest

from tests.pdf_builder import create_heading, create_list, create_paragraph, create_table

WORK_NAMES = ["Site survey", "Path construction", "Final inspection"]
DATES = ["3 March 2031", "7 April 2031", "2 June 2031"]
DATED_WORK = [f"{name}: {day}" for name, day in zip(WORK_NAMES, DATES, strict=True)]


def get_names(summary):
    return [phase.name for phase in summary.phases]


def test_dated_work_under_an_unknown_heading_is_the_schedule(summarize_elements):
    summary = summarize_elements(create_heading("The months ahead"), create_list(DATED_WORK))

    assert get_names(summary) == WORK_NAMES


def test_undated_work_under_an_unknown_heading_is_not_a_schedule(summarize_elements):
    summary = summarize_elements(create_heading("Our trades"), create_list(WORK_NAMES))

    assert summary.phases == []


def test_dated_goals_are_not_phases(summarize_elements):
    goals = ["Reduce litter by May 2031", "Double visits by June 2031", "Cut costs by July 2031"]

    assert summarize_elements(create_heading("Goals"), create_list(goals)).phases == []


def test_dates_of_a_tender_lose_to_those_of_the_work(summarize_elements):
    tender_steps = ["RFP issued: 6 January 2031", "Bids due: 3 February 2031", "Award: TBD"]

    summary = summarize_elements(
        create_heading("Milestones"),
        create_list(tender_steps),
        create_heading("On the ground"),
        create_list(DATED_WORK),
    )

    assert get_names(summary) == WORK_NAMES


def test_people_under_a_schedule_heading_are_not_phases(summarize_elements):
    rows = [["Name", "Role"], ["Ines Duarte", "Gardener"], ["Tom Okafor", "Warden"]]

    assert summarize_elements(create_heading("Schedule"), create_table(rows)).phases == []


def test_fields_of_a_cover_are_not_phases(summarize_elements):
    fields = ["Author: Ines Duarte", "Client: Town council", "Date: 3 March 2031"]

    summary = summarize_elements(
        create_heading("Project plan"), [create_paragraph(field) for field in fields]
    )

    assert summary.phases == []


def test_numbered_milestones_win_over_the_tasks_of_one(summarize_elements):
    summary = summarize_elements(
        create_heading("Milestone 1: Paths"),
        create_list(["Design the route", "Build the base", "Test the surface", "Open the gate"]),
        create_heading("Milestone 2: Borders"),
        create_list(["Plant the shrubs"]),
    )

    assert get_names(summary) == ["Paths", "Borders"]


def test_phases_of_a_larger_programme_are_not_the_schedule(summarize_elements):
    summary = summarize_elements(
        create_heading("Phase 2: This contract"),
        create_paragraph("The paths and the borders."),
        create_heading("Phase 3: Later"),
        create_paragraph("A boathouse, if the council agrees."),
    )

    assert summary.phases == []


def test_other_matters_in_a_schedule_are_not_phases(summarize_elements):
    items = create_list([*DATED_WORK, "Other aspects: all year", "Total: 13 weeks"])

    assert get_names(summarize_elements(create_heading("Timeline"), items)) == WORK_NAMES


def test_stages_of_a_lifecycle_need_no_heading_or_dates(summarize_elements):
    names = ["Requirements", "Design", "Construction", "Handover"]

    assert get_names(summarize_elements(create_heading("In turn"), create_list(names))) == names


def test_unnumbered_items_stay_in_a_list_of_milestones(summarize_elements):
    items = ["Kickoff", "Milestone 1: Design, May 2031", "Milestone 2: Build, June 2031"]

    summary = summarize_elements(create_heading("Timeline"), create_list(items))

    assert get_names(summary) == ["Kickoff", "Design", "Build"]


def test_past_work_is_not_a_schedule(summarize_elements):
    assert (
        summarize_elements(create_heading("Our experience"), create_list(DATED_WORK)).phases == []
    )


def test_revisions_of_the_document_are_not_phases(summarize_elements):
    changes = ["Initial draft", "Review comments", "Final version"]
    rows = [[day, change, "Ines"] for day, change in zip(DATES, changes, strict=True)]

    assert summarize_elements(create_table([["Date", "Summary", "Author"], *rows])).phases == []


@pytest.mark.parametrize("step", [1, -1], ids=["date first", "name first"])
def test_line_with_only_a_date_belongs_to_its_neighbor(summarize_elements, step):
    texts = [text for pair in zip(DATES, WORK_NAMES, strict=True) for text in pair[::step]]

    summary = summarize_elements(create_heading("Timeline"), list(map(create_paragraph, texts)))

    assert [(phase.name, phase.end_date.month) for phase in summary.phases] == list(
        zip(WORK_NAMES, [3, 4, 6], strict=True)
    )


@pytest.mark.parametrize(
    "text",
    [
        "The work has three phases: survey the site, build the paths and plant the borders.",
        "There are 3 stages: (1) survey the site, (2) build the paths, and (3) plant the borders.",
        "In March 2031, we will survey the site. During month 2 we will build the paths. "
        "In the third month, the team will plant the borders.",
    ],
    ids=["enumeration", "numbers", "times"],
)
def test_phases_are_read_from_prose(summarize_elements, text):
    summary = summarize_elements(create_heading("Timeline"), create_paragraph(text))

    assert get_names(summary) == ["Survey the site", "Build the paths", "Plant the borders"]


def test_sentence_that_dates_a_sprint_gives_its_number(summarize_elements):
    texts = ["Sprint 1 will end on 3 March 2031.", "Sprint 2 will end on 7 April 2031."]

    summary = summarize_elements(create_heading("Pace"), list(map(create_paragraph, texts)))

    assert get_names(summary) == ["Sprint 1", "Sprint 2"]


def test_dated_headings_after_an_empty_schedule_heading_are_its_phases(summarize_elements):
    sections = [
        [create_heading(text), create_paragraph("The crew does this in dry weather.")]
        for text in ("Paths (May 2031)", "Borders (June 2031)", "Access", "Parking", "Wildlife")
    ]

    summary = summarize_elements(create_heading("Timeline"), *sections)

    assert get_names(summary) == ["Paths", "Borders"]


def test_dated_names_in_one_sentence_are_phases(summarize_elements):
    text = ", ".join(f"{name} ({day})" for name, day in zip(WORK_NAMES, DATES, strict=True))

    assert (
        get_names(summarize_elements(create_paragraph(f"<b>Milestones:</b> {text}."))) == WORK_NAMES
    )


def test_start_and_end_of_the_project_are_not_phases(summarize_elements):
    text = "The work starts on 3 March 2031. It has to be over by 2 June 2031."

    assert summarize_elements(create_heading("Timeline"), create_paragraph(text)).phases == []


def test_times_of_day_are_not_a_schedule(summarize_elements):
    items = create_list(["9:00 Welcome", "10:00 Tour", "12:00 Lunch"])

    assert summarize_elements(create_heading("Schedule"), items).phases == []
