from datetime import date

import pytest

from planloom.planning.drafts import TaskDraft
from planloom.planning.plans import build_plan
from planloom.planning.schemas import PlanContext, TeamMember

OWNER = TeamMember(id="owner", display_name="Ana", skills="React", is_owner=True)
KICKOFF = TaskDraft(
    id="kickoff", title="Agree on the scope", estimate_days=2, skill_hints=["project management"]
)


def create_member(member_id, **fields):
    return TeamMember(id=member_id, display_name=member_id.title(), **fields)


def create_chain(skill_hint, task_count):
    return [
        TaskDraft(
            id=f"task-{index}",
            title=f"Part {index}",
            estimate_days=5,
            skill_hints=[skill_hint],
            depends_on=[f"task-{index - 1}"] if index else [],
        )
        for index in range(task_count)
    ]


def plan_tasks(drafts, team):
    return build_plan(drafts, PlanContext(team=team, start_date=date(2027, 3, 1)))


def test_kickoff_goes_to_the_owner_although_a_member_has_no_work():
    team = [create_member("tom", skills="welding"), OWNER]

    plan = plan_tasks([KICKOFF, *create_chain("frontend", 1)], team)

    task = next(task for task in plan.tasks if task.id == KICKOFF.id)
    assert (task.assignee_id, task.assignment_reason) == ("owner", "Owns the project")


@pytest.mark.parametrize("job_title", ["Project manager", "Product lead", "Programme director"])
def test_kickoff_goes_to_a_lead_before_the_owner(job_title):
    plan = plan_tasks([KICKOFF], [OWNER, create_member("lead", job_title=job_title)])

    assert plan.tasks[0].assignee_id == "lead"


def test_member_with_a_related_skill_relieves_an_overloaded_one():
    team = [
        create_member("tom", skills="backend"),
        create_member("lea", skills="devops"),
        create_member("sam", skills="catering"),
    ]

    plan = plan_tasks(create_chain("backend", 8), team)

    day_counts = {entry.member_id: entry.day_count for entry in plan.workload}
    assert day_counts["tom"] <= 25
    assert day_counts["lea"] > day_counts["sam"]
