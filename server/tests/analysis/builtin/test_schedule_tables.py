"""How the rows of a table become phases."""

from datetime import date

import pytest

from tests.pdf_builder import create_heading, create_table

PHASE_NAMES = ["Survey", "Paths", "Planting"]
TASK_NAMES = [("Map trees", "Test soil"), ("Dig base", "Lay gravel"), ("Buy oaks", "Water oaks")]


@pytest.fixture
def read_phases(summarize_elements):
    def read(rows, **options):
        return summarize_elements(create_heading("Schedule"), create_table(rows, **options)).phases

    return read


def get_names(phases):
    return [phase.name for phase in phases]


def test_name_column_is_chosen_by_its_content(read_phases):
    rows = [
        ["Ines", "Design the paths", "May 2031"],
        ["Tom", "Build the paths", "June 2031"],
        ["Ravi", "Test the lighting", "July 2031"],
    ]

    assert get_names(read_phases(rows, has_header=False)) == [row[1] for row in rows]


def test_sparse_milestone_column_loses_to_the_activities(read_phases):
    rows = [
        ["Activity", "Date", "Milestone"],
        ["Survey", "May 2031", ""],
        ["Paths", "June 2031", ""],
        ["Planting", "July 2031", "Park open"],
    ]

    assert get_names(read_phases(rows)) == PHASE_NAMES


@pytest.mark.parametrize(
    ("phase_number", "phase_markup", "task_number", "task_markup"),
    [
        ("{phase}", "{}", "{phase}.{task}", "{}"),
        ("", "<b>{}</b>", "", "{}"),
        ("", "{}", "", '<para leftIndent="12">{}</para>'),
    ],
    ids=["numbers", "bold", "indent"],
)
def test_nested_table_gives_its_top_level(
    read_phases, phase_number, phase_markup, task_number, task_markup
):
    rows = [["ID", "Task", "Due"]]
    for phase, (name, task_names) in enumerate(zip(PHASE_NAMES, TASK_NAMES, strict=True), 1):
        rows.append([phase_number.format(phase=phase), phase_markup.format(name), "May 2031"])
        rows += [
            [task_number.format(phase=phase, task=task), task_markup.format(text), "May 2031"]
            for task, text in enumerate(task_names, 1)
        ]

    assert get_names(read_phases(rows)) == PHASE_NAMES


def test_merged_phase_cell_spans_the_dates_of_its_rows(read_phases):
    rows = [["Phase", "Task", "Date"]]
    for month, (name, (first, second)) in enumerate(zip(PHASE_NAMES, TASK_NAMES, strict=True), 5):
        rows += [[name, first, f"2031-0{month}-02"], ["", second, f"2031-0{month}-20"]]

    phases = read_phases(rows)

    assert get_names(phases) == PHASE_NAMES
    assert (phases[0].start_date, phases[0].end_date) == (date(2031, 5, 2), date(2031, 5, 20))


def test_gantt_chart_with_drawn_bars_gives_its_row_labels(read_phases):
    rows = [["Task", "Jan", "Feb", "Mar", "Apr", "May"]]
    rows += [[name, "", "", "", "", ""] for name in PHASE_NAMES]

    assert get_names(read_phases(rows)) == PHASE_NAMES


def test_duration_beside_a_name_is_not_part_of_it(read_phases):
    rows = [
        ["Milestone", "Days", "End"],
        ["Survey", "4", "May 2031"],
        ["Paths 12", "", "June 2031"],
        ["Planting", "9", "July 2031"],
    ]

    assert get_names(read_phases(rows)) == PHASE_NAMES


@pytest.mark.parametrize(
    "rows",
    [
        [["Week 1", "Week 2", "Week 3"], PHASE_NAMES],
        [PHASE_NAMES, ["May 2031", "June 2031", "July 2031"]],
    ],
    ids=["times above", "times below"],
)
def test_horizontal_table_has_a_phase_in_each_column(read_phases, rows):
    assert get_names(read_phases(rows)) == PHASE_NAMES


def test_rows_with_only_a_bold_name_are_the_phases(read_phases):
    rows = [["Task", "Owner", "Due"]]
    for name, task_names in zip(PHASE_NAMES, TASK_NAMES, strict=True):
        rows += [[f"<b>{name}</b>", "", ""], *([text, "Ines", "May 2031"] for text in task_names)]

    assert get_names(read_phases(rows)) == PHASE_NAMES


def test_row_without_a_date_does_not_end_the_table(read_phases):
    rows = [["Milestone", "Due"], ["Survey", "May 2031"], ["Paths", ""], ["Planting", "July 2031"]]

    assert get_names(read_phases(rows)) == PHASE_NAMES


def test_details_below_a_name_are_not_part_of_it(read_phases):
    details = "Two crews work on this from Monday to Friday"
    rows = [[f"{name}<br/>{details}", "May 2031"] for name in PHASE_NAMES]

    assert get_names(read_phases([["Milestone", "Due"], *rows])) == PHASE_NAMES


def test_word_that_a_narrow_column_divides_is_joined(read_phases):
    rows = [["Phase", "Due"], ["Inceptio<br/>n", "May 2031"], ["Elaborat<br/>ion", "June 2031"]]

    assert get_names(read_phases(rows)) == ["Inception", "Elaboration"]


def test_table_continues_on_the_next_page(read_phases):
    names = [f"Inspect plot {number}" for number in range(1, 50)]

    phases = read_phases([[name, "May 2031"] for name in names], has_header=False)

    assert get_names(phases) == names
    assert {phase.page for phase in phases} == {1, 2}


def test_numbered_group_of_rows_is_named_after_its_first_task(read_phases):
    rows = [["Phase", "Task", "Due"]]
    for number, (first, second) in enumerate(TASK_NAMES, 1):
        rows += [[f"Phase {number}", first, "May 2031"], ["", second, "May 2031"]]

    assert get_names(read_phases(rows)) == [
        "Phase 1: Map trees",
        "Phase 2: Dig base",
        "Phase 3: Buy oaks",
    ]


def test_dated_versions_under_a_schedule_heading_are_phases(read_phases):
    rows = [[f"v0.{number}", name, "May 2031"] for number, name in enumerate(PHASE_NAMES)]

    assert get_names(read_phases([["Version", "Features", "Date"], *rows])) == PHASE_NAMES
