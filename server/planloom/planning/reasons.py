"""The sentence that tells the owner why a task went to its assignee.

Each claim is read from the skill matches and the final schedule, so it holds in the plan shown.
A reason names nobody, because it is stored and would outlive a rename or an account's deletion.
"""

from collections.abc import Sequence

from planloom.planning.scheduler.problem import Schedule, create_day_mask
from planloom.planning.schemas import TeamMember
from planloom.planning.skills import OWNER_MATCH, SkillMatch, TaskMatches
from planloom.planning.skills.terms import create_term_key

CHOSEN_BY_OWNER = "Chosen by you"
# A member whose score is at least this share of the best one is as good a fit.
EQUAL_FIT_RATIO = 0.8


class AssignmentExplainer:
    def __init__(self, team: Sequence[TeamMember], schedule: Schedule) -> None:
        self._schedule = schedule
        self._loads = schedule.count_busy_days()
        self._member_count = len(team)
        self._has_skills = any(member.skills or member.job_title for member in team)

    def explain_assignment(
        self, member: int, start: int, duration: int, matches: TaskMatches
    ) -> str:
        match = matches.get(member)
        if not matches:
            return self._explain_by_load(member, duration)
        expert = max(matches, key=lambda index: matches[index].score)
        if match and match.score >= matches[expert].score * EQUAL_FIT_RATIO:
            return _describe_match(match)

        is_expert_booked = self._schedule.timelines[expert] & create_day_mask(start, duration)
        cause = "the best fit is booked" if is_expert_booked else "frees up the best fit"
        if match:
            return f"{_describe_skill(match)}; {cause}"
        if not is_expert_booked:
            is_only_task = self._loads[member] == duration
            return f"{'Has no other task' if is_only_task else 'Has time'}; {cause}"
        is_lightest = self._has_lightest_load(member, duration)
        return f"{'Has the most free time' if is_lightest else 'Is free then'}; {cause}"

    def _explain_by_load(self, member: int, duration: int) -> str:
        if self._member_count == 1:
            return "Only member of the team"
        is_lightest = self._has_lightest_load(member, duration)
        cause = "has the lightest load" if is_lightest else "is free on these days"
        return f"No one lists this skill; {cause}" if self._has_skills else cause.capitalize()

    def _has_lightest_load(self, member: int, duration: int) -> bool:
        """Tell whether, this task aside, nobody has fewer days of work than member."""
        return self._loads[member] - duration <= min(self._loads)


def _describe_match(match: SkillMatch) -> str:
    if match.skill.is_job_title or match is OWNER_MATCH:
        return _describe_skill(match)
    if match.is_related:
        return f"{_describe_skill(match)}, which is close to {match.field} work"
    if match.field is None or create_term_key(match.field) in create_term_key(match.skill.label):
        return f"Lists {match.skill.label} as a skill"
    return f"{_describe_skill(match)}, which fits {match.field} work"


def _describe_skill(match: SkillMatch) -> str:
    if match is OWNER_MATCH:
        return "Owns the project"
    return f"{'Works as' if match.skill.is_job_title else 'Knows'} {match.skill.label}"
