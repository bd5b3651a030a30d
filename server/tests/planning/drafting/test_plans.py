"""The shape of whole plans: supporting work, phases, dependencies and risks."""

import pytest

DELIVERABLES = ["Final report", "User guide", "Booking API", "Card payments", "Sales dashboard"]


def find_ancestor_titles(drafts, title):
    drafts_by_id = {draft.id: draft for draft in drafts.values()}
    parents = [drafts_by_id[task_id].title for task_id in drafts[title].depends_on]
    return set(parents).union(*(find_ancestor_titles(drafts, parent) for parent in parents))


def test_deliverable_gets_one_task_with_its_page(draft_plan):
    drafts = draft_plan(deliverables=[{"text": "Booking API", "page": 4}])

    assert [draft.source_page for draft in drafts if draft.deliverables] == [4]


def test_bundled_deliverable_gets_a_task_for_each_entry(draft_plan):
    drafts = draft_plan(deliverables=["Wireframes, REST API, user guide"])

    assert len([draft for draft in drafts if draft.deliverables]) == 3


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Office move", "Book the movers"),
        ("Our wedding", "Send the invitations"),
        ("Teachers’ conference", "Book the venue"),
        ("Sleep study", "Write the study protocol"),
        ("Spring marketing campaign", "Launch the campaign"),
        ("Kitchen renovation", "Hire the contractors"),
        ("Running app", "Set up the repository and CI"),
        ("Organize the archive", "Organize the archive"),
    ],
)
def test_title_alone_gives_the_outline_of_its_project_type(draft_by_title, title, expected):
    assert expected in draft_by_title(title)


def test_office_move_gets_no_software_work(draft_plan):
    drafts = draft_plan("Office move", deliverables=["Floor plan", "Phone system", "New desks"])

    hints = {hint for draft in drafts for hint in draft.skill_hints}
    assert hints.isdisjoint({"devops", "backend", "frontend"})


def test_brief_without_deliverables_is_planned_from_its_scope_and_goals(draft_by_title):
    drafts = draft_by_title(
        scope="A web app with live chat and card payments. Ads are not included.",
        goals=["Migrate the old bookings"],
    )

    assert {"Implement card payments", "Migrate the old bookings"} <= set(drafts)
    assert not any("ads" in title.lower() for title in drafts)


def test_supporting_task_is_omitted_when_a_deliverable_does_its_work(draft_by_title):
    drafts = draft_by_title(deliverables=[*DELIVERABLES, "Acceptance testing"])

    assert "Test the main workflows end to end" not in drafts


def test_tasks_go_to_the_phase_of_their_stage(draft_by_title):
    drafts = draft_by_title(deliverables=DELIVERABLES, phases=["Planning", "Execution", "Closure"])

    assert drafts["Build the booking API"].phase == "Execution"
    assert drafts["Write the final report"].phase == "Closure"


def test_task_goes_to_the_phase_that_names_it(draft_by_title):
    drafts = draft_by_title(deliverables=DELIVERABLES, phases=["Sales dashboard", "Payments"])

    assert drafts["Implement card payments"].phase == "Payments"


def test_phase_that_names_other_work_gets_its_own_task(draft_by_title):
    drafts = draft_by_title(deliverables=["Booking API"], phases=["Build", "Guest data migration"])

    assert drafts["Migrate the guest data"].phase == "Guest data migration"


def test_no_task_depends_on_a_later_phase(draft_plan):
    phases = ["Final report", "Testing", "Booking API", "Planning"]

    drafts = draft_plan(deliverables=DELIVERABLES, phases=phases)

    order = {draft.id: phases.index(draft.phase) for draft in drafts}
    assert all(order[other] <= order[draft.id] for draft in drafts for other in draft.depends_on)


def test_final_report_follows_the_work_although_it_is_listed_first(draft_by_title):
    drafts = draft_by_title(deliverables=DELIVERABLES)

    assert "Build the booking API" in find_ancestor_titles(drafts, "Write the final report")


def test_unrelated_features_run_in_parallel(draft_by_title):
    drafts = draft_by_title(deliverables=DELIVERABLES)

    titles = {"Build the booking API", "Implement card payments", "Build the sales dashboard"}
    assert all(titles.isdisjoint(find_ancestor_titles(drafts, title)) for title in titles)


def test_screen_follows_only_the_api_that_it_uses(draft_by_title):
    drafts = draft_by_title(deliverables=["Invoice screen", "Invoice API", "Room API"])

    ancestor_titles = find_ancestor_titles(drafts, "Build the invoice screen")
    assert "Build the invoice API" in ancestor_titles
    assert "Build the room API" not in ancestor_titles


@pytest.mark.parametrize(
    ("risk", "expected"),
    [
        ("The sales dashboard confuses managers", "Build the sales dashboard"),
        ("Chargebacks eat the margin", "Implement card payments"),
        ("A team member falls ill", "Agree on the scope and priorities"),
    ],
)
def test_risk_goes_only_to_the_task_that_it_threatens(draft_plan, risk, expected):
    drafts = draft_plan(deliverables=DELIVERABLES, risks=[risk])

    assert [draft.title for draft in drafts if draft.risks] == [expected]


def test_later_increment_follows_the_product_of_an_earlier_phase(draft_by_title):
    names = ["MVP", "Waiting list"]

    drafts = draft_by_title(deliverables=names, phases=names)

    assert "Build the MVP" in find_ancestor_titles(drafts, "Implement the waiting list")


def test_supporting_test_task_names_what_it_tests(draft_by_title):
    drafts = draft_by_title(deliverables=DELIVERABLES)

    steps = [step.text for step in drafts["Test the main workflows end to end"].tech_steps]
    assert {"Test the booking API", "Test card payments"} <= set(steps)
