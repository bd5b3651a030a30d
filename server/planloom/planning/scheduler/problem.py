"""The scheduler's input and output. Day 0 is the first working day on which work may start."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from planloom.planning.graph import TaskGraph


class Candidate(NamedTuple):
    penalty: float
    """The days by which the project must shorten to justify choosing this member."""
    member: int


class Job(NamedTuple):
    duration: int
    candidates: Sequence[Candidate]
    """In ascending order of penalty. A job without candidates stays unassigned."""
    fallback_candidates: Sequence[Candidate] = ()
    """Members without the skill, who get the job only when that shortens the project markedly."""
    is_started: bool = False
    previous_start: int | None = None
    previous_member: int | None = None


@dataclass(frozen=True)
class Problem:
    jobs: Sequence[Job]
    graph: TaskGraph
    bookings: Sequence[int]
    """A bit mask for each member, in which bit n is set when day n is taken by other work."""
    max_length: int

    @cached_property
    def durations(self) -> list[int]:
        return [job.duration for job in self.jobs]

    @cached_property
    def successors(self) -> list[list[int]]:
        return self.graph.list_successors()

    @cached_property
    def running_indexes(self) -> set[int]:
        """The started jobs, except those that wait for a job that has not started."""
        indexes: set[int] = set()
        for index in self.graph.topological_order:
            if self.jobs[index].is_started and indexes.issuperset(self.graph.predecessors[index]):
                indexes.add(index)
        return indexes

    @cached_property
    def tail_lengths(self) -> list[int]:
        """For each job, the length of the longest dependency chain that starts with it."""
        lengths = [0] * len(self.jobs)
        for index in reversed(self.graph.topological_order):
            successor_lengths = map(lengths.__getitem__, self.successors[index])
            lengths[index] = self.durations[index] + max(successor_lengths, default=0)
        return lengths


@dataclass(slots=True)
class Schedule:
    starts: list[int]
    assignments: list[Candidate | None]
    timelines: list[int]
    """Problem.bookings with the days of the assigned jobs added."""
    length: int

    @property
    def cost(self) -> float:
        return self.length + sum(choice.penalty for choice in self.assignments if choice)

    def count_busy_days(self) -> list[int]:
        return [timeline.bit_count() for timeline in self.timelines]


def create_day_mask(start: int, duration: int) -> int:
    return ((1 << duration) - 1) << start
