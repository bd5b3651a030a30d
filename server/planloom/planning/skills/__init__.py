"""Matches the skills and job titles that members type to the work that a task needs."""

from planloom.planning.skills.matching import (
    OWNER_MATCH,
    SkillMatch,
    SkillMatcher,
    TaskMatches,
    is_management,
)

__all__ = ["OWNER_MATCH", "SkillMatch", "SkillMatcher", "TaskMatches", "is_management"]
