"""Puts a deliverable in the phase under whose heading the document lists it."""

from planloom.analysis.schemas import Phase, SummaryItem
from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.tasks import Task

MIN_SECTION_COUNT = 2
MATCHED_PREFIX_LENGTH = 25
MAX_SECTION_PAGE_COUNT = 2


def assign_section_phases(tasks: list[Task], brief: Brief) -> None:
    """Give each task without a phase the one whose section contains its deliverable."""
    indexes_by_text = find_section_indexes(brief.summary.deliverables, brief.summary.phases)
    for task in tasks:
        if task.phase_index is None and task.deliverables:
            task.phase_index = indexes_by_text.get(task.deliverables[0])


def find_section_indexes(deliverables: list[SummaryItem], phases: list[Phase]) -> dict[str, int]:
    """Return a phase index by deliverable text, or nothing when the phases head no sections.

    A section starts with the deliverable that directly follows its heading. A single such
    deliverable is no evidence, because a list of deliverables can follow a list of phases.
    """
    cited_phases = [phase for phase in phases if phase.context_after]
    indexes_by_text = {}
    section: Phase | None = None
    for item in deliverables:
        section = find_heading(item, cited_phases) or section
        if section and 0 <= (item.page or 0) - (section.page or 0) <= MAX_SECTION_PAGE_COUNT:
            indexes_by_text[item.text] = section.order
    return indexes_by_text if len(set(indexes_by_text.values())) >= MIN_SECTION_COUNT else {}


def find_heading(item: SummaryItem, phases: list[Phase]) -> Phase | None:
    """Return the last of phases that item follows closely on its page."""
    if not item.quote or not item.context_before:
        return None
    prefix = item.quote[:MATCHED_PREFIX_LENGTH]
    headings = [
        phase
        for phase in phases
        if phase.page == item.page
        and prefix in (phase.context_after or "")
        and phase.name in item.context_before
    ]
    return headings[-1] if headings else None
