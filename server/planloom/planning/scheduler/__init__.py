"""Resource-constrained scheduling on integers: jobs, members and working days are indexes."""

from planloom.planning.scheduler.problem import Candidate, Job, Problem, Schedule
from planloom.planning.scheduler.solver import solve_schedule

__all__ = ["Candidate", "Job", "Problem", "Schedule", "solve_schedule"]
