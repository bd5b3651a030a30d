"""Sprints, and the plan that proposes them from the schedule."""
