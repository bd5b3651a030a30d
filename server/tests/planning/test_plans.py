from datetime import date

import pytest

from planloom.planning.drafts import TaskDraft
from planloom.planning.errors import PlanningError, PlanningErrorCode
from planloom.planning.plans import build_plan, revise_plan
from planloom.planning.schemas import Booking, EditedTask, PlanContext, TeamMember

MONDAY = date(2027, 3, 1)


def create_draft(task_id, days=1, depends_on="", hint=None, **fields):
    return TaskDraft(
        id=task_id,
        title=f"Finish {task_id}",
        estimate_days=days,
        depends_on=list(depends_on),
        skill_hints=[hint] if hint else [],
        **fields,
    )


def create_context(skills_by_name=None, **fields):
    team = [
        TeamMember(id=name, display_name=f"{name} Lee", skills=skills)
        for name, skills in ({"Tom": ""} if skills_by_name is None else skills_by_name).items()
    ]
    return PlanContext(team=team, **{"start_date": MONDAY, **fields})


def edit_plan(plan, **changes_by_id):
    return [
        EditedTask(**{**task.model_dump(by_alias=False), **changes_by_id.get(task.id, {})})
        for task in plan.tasks
    ]


def list_days(plan):
    return [(task.start_date.day, task.due_date.day) for task in plan.tasks]


def list_assignees(plan):
    return [task.assignee_id for task in plan.tasks]


class TestDates:
    def test_dependent_starts_on_the_next_working_day(self):
        plan = build_plan([create_draft("a", 5), create_draft("b", 2, "a")], create_context())
        assert list_days(plan) == [(1, 5), (8, 9)]

    def test_plan_uses_the_given_working_weekdays(self):
        plan = build_plan([create_draft("a", 3)], create_context(working_weekdays=[6, 7]))
        assert list_days(plan) == [(6, 13)]

    def test_work_fits_around_a_booking(self):
        booking = Booking(member_id="Tom", start_date=date(2027, 3, 3), due_date=date(2027, 3, 9))
        drafts = [create_draft("a", 3), create_draft("b", 2)]
        assert list_days(build_plan(drafts, create_context(bookings=[booking]))) == [
            (10, 12),
            (1, 2),
        ]

    @pytest.mark.parametrize(("deadline_day", "expected"), [(12, 7), (5, 0), (2, -3)])
    def test_days_to_spare_are_calendar_days(self, deadline_day, expected):
        context = create_context(deadline=date(2027, 3, deadline_day))
        assert build_plan([create_draft("a", 5)], context).days_to_spare == expected

    def test_only_the_longest_chain_is_critical(self):
        drafts = [create_draft("a", 5), create_draft("b", 1), create_draft("c", 1, "ab")]
        plan = build_plan(drafts, create_context({"Tom": "", "Ana": ""}))
        assert [task.is_critical for task in plan.tasks] == [True, False, True]

    def test_independent_tasks_of_the_only_member_are_all_critical(self):
        plan = build_plan([create_draft("a", 5), create_draft("b", 2)], create_context())
        assert [task.is_critical for task in plan.tasks] == [True, True]

    def test_schedule_past_the_last_supported_date_is_refused(self):
        with pytest.raises(PlanningError) as error:
            build_plan([create_draft("a", 60)], create_context(start_date=date(2100, 12, 1)))
        assert error.value.code == PlanningErrorCode.SCHEDULE_TOO_LONG


class TestTotals:
    def test_workload_lists_every_member(self):
        drafts = [create_draft("a", 3, hint="UX")]
        plan = build_plan(drafts, create_context({"Tom": "SQL", "Ana": "UX"}))
        assert [(row.member_id, row.day_count, row.task_count) for row in plan.workload] == [
            ("Tom", 0, 0),
            ("Ana", 3, 1),
        ]

    def test_deliverable_without_a_new_or_existing_task_is_uncovered(self):
        context = create_context(deliverables=["App", "API", "Guide"], covered_deliverables=["API"])
        plan = build_plan([create_draft("a", deliverables=["App"])], context)
        assert plan.uncovered_deliverables == ["Guide"]

    def test_plan_without_tasks_has_no_finish(self):
        plan = build_plan([], create_context(deadline=MONDAY))
        assert (plan.finish_date, plan.days_to_spare, plan.working_day_count) == (None, None, 0)


class TestAssignment:
    @pytest.mark.parametrize(
        ("skills", "hint", "expected"),
        [
            ("React", "react", "Lists React as a skill"),
            ("Figma", "design", "Knows Figma, which fits design work"),
            ("SQL", "backend", "Knows SQL, which is close to backend work"),
            ("SQL", "catering", "No one lists this skill; has the lightest load"),
        ],
    )
    def test_reason_names_what_decided(self, skills, hint, expected):
        context = create_context({"Tom": skills, "Ana": "accounting"})
        task = build_plan([create_draft("a", hint=hint)], context).tasks[0]
        assert (task.assignee_id, task.assignment_reason) == ("Tom", expected)

    def test_skilled_member_keeps_the_work_when_the_delay_is_small(self):
        drafts = [
            create_draft("a", 3, hint="backend"),
            create_draft("b", 3, hint="backend"),
            create_draft("c", 20, "ab", hint="design"),
        ]
        plan = build_plan(drafts, create_context({"Tom": "Django", "Ana": "Figma"}))
        assert list_assignees(plan) == ["Tom", "Tom", "Ana"]

    def test_unskilled_member_takes_over_when_the_delay_is_marked(self):
        drafts = [create_draft(task_id, 10, hint="backend") for task_id in "ab"]
        drafts.append(create_draft("c", 1, "ab", hint="design"))
        plan = build_plan(drafts, create_context({"Tom": "Django", "Ana": "Figma"}))
        assert {task.assignment_reason for task in plan.tasks[:2]} == {
            "Knows Django, which fits backend work",
            "Has the most free time; the best fit is booked",
        }

    def test_member_without_a_matching_skill_is_not_left_idle(self):
        drafts = [
            create_draft("a", 5, hint="backend"),
            create_draft("b", 1, "a", hint="backend"),
            create_draft("c", 5, "b", hint="backend"),
        ]
        task = build_plan(drafts, create_context({"Tom": "Django", "Ana": "Figma"})).tasks[1]
        assert (task.assignee_id, task.assignment_reason) == (
            "Ana",
            "Has no other task; frees up the best fit",
        )

    def test_equally_skilled_members_share_a_chain(self):
        drafts = [
            create_draft(b, 2, a, hint="UX") for a, b in zip(["", *"abc"], "abcd", strict=True)
        ]
        plan = build_plan(drafts, create_context({"Tom": "Figma", "Ana": "Figma"}))
        assert [row.day_count for row in plan.workload] == [4, 4]

    def test_tasks_stay_unassigned_without_a_team(self):
        plan = build_plan([create_draft("a"), create_draft("b")], create_context({}))
        assert (list_assignees(plan), list_days(plan)) == ([None, None], [(1, 1), (1, 1)])


class TestRevision:
    context = create_context({"Tom": "Django", "Ana": "Figma"})
    drafts = [
        create_draft("a", 2, hint="design"),
        create_draft("b", 3, "a", hint="backend"),
        create_draft("c", 1, "b", hint="design"),
    ]

    @pytest.fixture
    def plan(self):
        return build_plan(self.drafts, self.context)

    def test_longer_estimate_moves_the_dependents(self, plan):
        revised = revise_plan(edit_plan(plan, a={"estimate_days": 3}), self.context)
        assert list_days(revised) == [(1, 3), (4, 8), (9, 9)]

    def test_reassigned_task_is_chosen_by_the_owner(self, plan):
        tasks = edit_plan(plan, b={"assignee_id": "Ana", "assignment_reason": ""})
        task = revise_plan(tasks, self.context).tasks[1]
        assert (task.assignee_id, task.assignment_reason) == ("Ana", "Chosen by you")

    def test_added_task_gets_an_assignee(self, plan):
        added = EditedTask(id="d", title="Document the API", estimate_days=1)
        revised = revise_plan([*edit_plan(plan), added], self.context)
        assert list_assignees(revised) == [*list_assignees(plan), "Tom"]

    def test_dependent_of_a_deleted_task_inherits_its_dependencies(self, plan):
        revised = revise_plan(edit_plan(plan), self.context, ["b"])
        assert [(task.id, task.depends_on) for task in revised.tasks] == [("a", []), ("c", ["a"])]

    @pytest.mark.parametrize(
        ("change", "expected_code"),
        [
            ({"depends_on": ["c"]}, PlanningErrorCode.DEPENDENCY_CYCLE),
            ({"depends_on": ["a"]}, PlanningErrorCode.DEPENDENCY_CYCLE),
            ({"depends_on": ["z"]}, PlanningErrorCode.UNKNOWN_TASK),
            ({"id": "b"}, PlanningErrorCode.DUPLICATE_TASK),
            ({"assignee_id": "Zoe"}, PlanningErrorCode.UNKNOWN_MEMBER),
        ],
    )
    def test_invalid_edit_is_refused(self, plan, change, expected_code):
        with pytest.raises(PlanningError) as error:
            revise_plan(edit_plan(plan, a=change), self.context)
        assert error.value.code == expected_code

    def test_deleting_an_unknown_task_is_refused(self, plan):
        with pytest.raises(PlanningError) as error:
            revise_plan(edit_plan(plan), self.context, ["z"])
        assert error.value.task_ids == ["z"]
