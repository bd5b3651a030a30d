"""Matches the skills and job titles that members type to the work that a task needs."""

from planloom.planning.skills.matching import SkillMatch, SkillMatcher, TaskMatches

__all__ = ["SkillMatch", "SkillMatcher", "TaskMatches"]
