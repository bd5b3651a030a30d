"""Which of a document's lists and tables becomes its phases."""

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
