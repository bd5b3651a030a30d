"""The sentence that tells the owner why a task went to its assignee.

Each claim is read from the skill matches and the final schedule, so it holds in the plan shown.
"""

import re
from collections import Counter
from collections.abc import Sequence

from planloom.planning.scheduler.problem import Schedule, create_day_mask
from planloom.planning.schemas import TeamMember
from planloom.planning.skills import OWNER_MATCH, SkillMatch, TaskMatches
from planloom.planning.skills.terms import create_term_key

CHOSEN_BY_OWNER = "Chosen by you"
_MAX_NAME_LENGTH = 40
# A member whose score is at least this share of the best one is as good a fit.
EQUAL_FIT_RATIO = 0.8
# Every sentence that names a teammate does so in one of these final clauses.
_TEAMMATE_CLAUSE = re.compile("; (frees up .*|.* is booked)$")


def remove_teammate_name(reason: str) -> str:
    return _TEAMMATE_CLAUSE.sub("", reason)


class AssignmentExplainer:
    def __init__(self, team: Sequence[TeamMember], schedule: Schedule) -> None:
        self._schedule = schedule
        self._loads = schedule.count_busy_days()
        self._names = _shorten_names(team)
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

        expert_name = self._names[expert]
        is_expert_booked = self._schedule.timelines[expert] & create_day_mask(start, duration)
        if match:
            cause = f"{expert_name} is booked" if is_expert_booked else f"frees up {expert_name}"
            return f"{_describe_skill(match)}; {cause}"
        if not is_expert_booked:
            is_only_task = self._loads[member] == duration
            return f"{'Has no other task' if is_only_task else 'Has time'}; frees up {expert_name}"
        if self._has_lightest_load(member, duration):
            return f"Has the most free time; {expert_name} is booked"
        return f"Is free then; {expert_name} is booked"

    def _explain_by_load(self, member: int, duration: int) -> str:
        if len(self._names) == 1:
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


def _shorten_names(team: Sequence[TeamMember]) -> list[str]:
    """Return each first name, or the whole name when the first name is shared or is a title."""
    first_names = [member.display_name.partition(" ")[0] for member in team]
    counts = Counter(first_names)
    return [
        (member.display_name if counts[name] > 1 or name.endswith(".") else name)[:_MAX_NAME_LENGTH]
        for member, name in zip(team, first_names, strict=True)
    ]
