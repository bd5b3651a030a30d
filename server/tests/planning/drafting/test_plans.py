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


@pytest.mark.parametrize(
    ("text", "expected_core", "expected_part"),
    [
        ("Mobile app with a floor map and chat", "the mobile app", "Build a floor map"),
        ("Guest web app (room search, checkout)", "the guest web app", "Implement room search"),
        ("API for stays, rooms and refunds", "the API", "Add support for refunds"),
    ],
)
def test_product_is_split_into_a_core_and_the_parts_that_it_lists(
    draft_by_title, text, expected_core, expected_part
):
    drafts = draft_by_title(deliverables=[text])

    assert f"Build the core of {expected_core}" in find_ancestor_titles(drafts, expected_part)


def test_platforms_of_a_product_are_not_its_parts(draft_plan):
    drafts = draft_plan(deliverables=["Guest app for iOS, Android and Windows"])

    assert len([draft for draft in drafts if draft.deliverables]) == 1


def test_deliverables_that_no_title_tells_apart_share_a_task(draft_plan):
    texts = [
        "Provide a monthly report containing the level of effort expended in support of the "
        "various task elements during the previous month",
        "Provide a monthly report projecting the distribution of hours remaining during the "
        "contract period by task element",
    ]

    drafts = draft_plan(deliverables=texts)

    assert [draft.deliverables for draft in drafts if draft.deliverables] == [texts]


def test_phase_that_a_long_deliverable_describes_gets_no_second_task(draft_plan):
    text = "The specified hardware has been procured and transferred to the Harbor Foundation"

    drafts = draft_plan(deliverables=[text], phases=["Build", "Hardware procurement"])

    assert [draft.phase for draft in drafts if "Procure" in draft.title] == ["Hardware procurement"]


def test_heading_among_the_goals_is_not_planned(draft_plan):
    drafts = draft_plan(goals=["Description of Project"])

    assert not any("description" in draft.title for draft in drafts)


@pytest.mark.parametrize(
    ("text", "expected"), [("Conclusion", "Write the conclusion"), ("Risks", "Assess the risks")]
)
def test_section_among_the_deliverables_is_not_software(draft_by_title, text, expected):
    assert "backend" not in draft_by_title(deliverables=[text])[expected].skill_hints


def test_pilot_report_follows_the_pilot(draft_by_title):
    drafts = draft_by_title(deliverables=["Pilot test report", "Booking API", "Run the pilot"])

    assert "Run the pilot" in find_ancestor_titles(drafts, "Write the pilot test report")


@pytest.mark.parametrize(
    ("smaller", "larger"),
    [
        ("Short user guide", "User guide"),
        ("Sales dashboard", "Real-time sales dashboard"),
        ("Import the bookings", "Import the 12,000 bookings"),
    ],
)
def test_estimate_follows_the_stated_size(draft_plan, smaller, larger):
    drafts = draft_plan(deliverables=[smaller]) + draft_plan(deliverables=[larger])

    smaller_days, larger_days = (draft.estimate_days for draft in drafts if draft.deliverables)
    assert smaller_days < larger_days


def test_features_of_different_sorts_share_no_step(draft_plan):
    drafts = draft_plan(deliverables=["Print an invoice", "Scan a barcode"])

    first, second = ({s.text for s in draft.tech_steps} for draft in drafts if draft.deliverables)
    assert first.isdisjoint(second)


def test_kickoff_names_the_project_and_its_goals(draft_by_title):
    drafts = draft_by_title(deliverables=DELIVERABLES, goals=["Halve the queues"])

    description = drafts["Agree on the scope and priorities"].description
    assert "“Booking web app”" in description
    assert "• Halve the queues" in description


def test_description_quotes_the_scope_sentence_about_its_deliverable(draft_by_title):
    scope = "Guests book online. Managers follow sales on a dashboard."

    drafts = draft_by_title(scope=scope, deliverables=DELIVERABLES)

    assert "Managers follow sales" in drafts["Build the sales dashboard"].description


def test_risk_that_shares_only_the_subject_of_the_project_goes_to_the_plan(draft_plan):
    drafts = draft_plan("Bike share app", deliverables=["Bike API"], risks=["Bikes get stolen"])

    assert [draft.title for draft in drafts if draft.risks] == ["Agree on the scope and priorities"]


def test_deliverables_outweigh_the_subject_in_the_title(draft_by_title):
    deliverables = ["Ticket website", "Entrance application", "Visitor database"]

    assert "Run the event" not in draft_by_title("Harbor festival", deliverables=deliverables)


def test_one_of_several_guides_follows_only_the_work_on_its_subject(draft_by_title):
    drafts = draft_by_title(deliverables=["Invoice API", "Room API", "Invoice guide", "Room guide"])

    ancestor_titles = find_ancestor_titles(drafts, "Write the invoice guide")
    assert "Build the invoice API" in ancestor_titles
    assert "Build the room API" not in ancestor_titles


@pytest.mark.parametrize(
    "goal", ["500 members in a year", "Reduce the queues by half", "Guests will love it"]
)
def test_outcome_among_the_goals_is_not_a_task(draft_by_title, goal):
    assert set(draft_by_title(goals=[goal])) == set(draft_by_title())


def test_improvement_is_measured_whatever_its_subject(draft_by_title):
    drafts = draft_by_title("Leaner canteen", deliverables=["Reduce food waste"])

    assert drafts["Reduce food waste"].tech_steps[0].text.startswith("Measure")


def test_prototype_of_a_hardware_project_is_hardware(draft_by_title):
    drafts = draft_by_title("Robot mower", deliverables=["Prototype", "Schematics", "Web app"])

    assert drafts["Build the prototype"].skill_hints == ["hardware"]


def test_one_word_of_the_scope_does_not_decide_the_type(draft_by_title):
    drafts = draft_by_title("Local history podcast", scope="Six episodes and a website.")

    assert "Set up the repository and CI" not in drafts


@pytest.mark.parametrize(
    ("text", "expected_days"), [("User guide (7 days)", 7), ("User guide (2 weeks)", 10)]
)
def test_stated_duration_is_the_estimate(draft_by_title, text, expected_days):
    drafts = draft_by_title(deliverables=[text])

    assert drafts["Write the user guide"].estimate_days == expected_days


@pytest.mark.parametrize(
    "text", ["Initialize the backend", "Apply rate limiting", "Sign the lease"]
)
def test_chore_takes_at_most_two_days(draft_by_title, text):
    assert draft_by_title(deliverables=[text])[text].estimate_days <= 2


def test_rate_limiting_does_not_wait_for_the_features(draft_by_title):
    drafts = draft_by_title(deliverables=[*DELIVERABLES, "Apply rate limiting"])

    assert "Build the sales dashboard" not in find_ancestor_titles(drafts, "Apply rate limiting")


def test_setup_does_not_wait_for_an_unrelated_decision(draft_by_title):
    drafts = draft_by_title(deliverables=[*DELIVERABLES, "Choose the slogan"])

    assert "Choose the slogan" not in find_ancestor_titles(drafts, "Set up the repository and CI")


def test_phase_does_not_repeat_a_task_with_a_synonymous_verb(draft_plan):
    items = [("Web app", text) for text in ("Provide late checkout", "Send a receipt")]

    drafts = draft_plan(
        deliverables=["Web app"], phases=["Late checkout implementation"], work_items=items
    )

    assert len([draft for draft in drafts if "late checkout" in draft.title]) == 1
