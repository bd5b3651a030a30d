"""Builds a repository's first files from the project's summary, deliverables and tasks."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from planloom.analysis.schemas import ProjectSummary
from planloom.database import get_session
from planloom.deliverables.listing import list_deliverable_rows
from planloom.deliverables.models import TaskDeliverable
from planloom.github.directories import choose_parent, create_slug, create_unique_path
from planloom.github.markdown import (
    escape_line,
    escape_paragraphs,
    format_checklist,
    format_list,
    format_section,
    join_blocks,
)
from planloom.planning.drafting.brief import Brief, read_brief
from planloom.planning.drafting.catalog import Domain
from planloom.plans.digests import compute_digest
from planloom.projects.models import Project
from planloom.tasks.models import Task, TaskStatus

PLAN_ORDER = (Task.start_date, Task.position, Task.id)
MAX_PHASE_DIRECTORY_COUNT = 100
IGNORED_FILES = ".DS_Store\nThumbs.db\n~$*\n"
IGNORED_SOFTWARE_FILES = ".env\n*.log\n.venv/\n__pycache__/\nnode_modules/\nbuild/\ndist/\n"


@dataclass(frozen=True)
class Directory:
    title: str
    task_lines: list[str]


@dataclass(frozen=True)
class RepositoryTree:
    files: dict[str, str]
    # The directories of deliverables or phases, by path. Each holds one README.md.
    directories: dict[str, Directory]

    def compute_digest(self) -> str:
        """Return a hash of the paths, which are what the preview shows."""
        return compute_digest(sorted(self.files))


def build_tree(project: Project) -> RepositoryTree:
    summary = ProjectSummary.model_validate(project.summary)
    brief = read_brief(summary, [])
    lines_by_phase, lines_by_deliverable = _load_task_lines(project)
    deliverables = _create_deliverable_directories(project, brief, lines_by_deliverable)
    directories = deliverables or _create_phase_directories(lines_by_phase)

    documents = {
        "summary": join_blocks(
            "# Summary",
            format_section("Scope", escape_paragraphs(summary.scope)),
            format_section("Goals", format_list(goal.text for goal in summary.goals)),
            format_section("Deliverables", format_list(d.title for d in deliverables.values())),
            format_section("Phases", format_list(phase.name for phase in summary.phases)),
            format_section("Dates", _format_dates(project)),
        )
    }
    if lines_by_phase:
        sections = [
            format_section(phase or "Tasks", "\n".join(lines))
            for phase, lines in lines_by_phase.items()
        ]
        documents["plan"] = join_blocks("# Plan", *sections)
    if summary.risks:
        documents["risks"] = join_blocks("# Risks", format_list(r.text for r in summary.risks))

    files = {f"docs/{name}.md": content for name, content in documents.items()}
    for path, directory in directories.items():
        files[f"{path}/README.md"] = join_blocks(
            f"# {escape_line(directory.title)}",
            format_section("Tasks", "\n".join(directory.task_lines)),
        )
    is_software = Domain.SOFTWARE in brief.domains
    files[".gitignore"] = IGNORED_FILES + (IGNORED_SOFTWARE_FILES if is_software else "")
    directory_links = [f"- [{escape_line(d.title)}]({path})" for path, d in directories.items()]
    document_links = [f"- [{name.capitalize()}](docs/{name}.md)" for name in documents]
    files["README.md"] = join_blocks(
        f"# {escape_line(project.name)}",
        escape_paragraphs(summary.scope),
        format_section("Goals", format_list(goal.text for goal in summary.goals)),
        format_section("Contents", "\n".join(directory_links)),
        format_section("Documents", "\n".join(document_links)),
    )
    return RepositoryTree(files, directories)


def _load_task_lines(project: Project) -> tuple[dict[str, list[str]], dict[UUID, list[str]]]:
    """Return each task's checklist item in the plan's order, by phase and by deliverable id."""
    links = select(TaskDeliverable.deliverable_id).where(TaskDeliverable.task_id == Task.id)
    linked_ids = func.array(links.scalar_subquery())
    statement = (
        select(Task.title, Task.due_date, Task.status, Task.phase, linked_ids)
        .where(Task.project_id == project.id)
        .order_by(*PLAN_ORDER)
    )
    lines_by_phase, lines_by_deliverable = defaultdict(list), defaultdict(list)
    for title, due_date, status, phase, deliverable_ids in get_session().execute(statement):
        text = f"{title} (due {due_date})" if due_date else title
        line = format_checklist([(text, status is TaskStatus.DONE)])
        lines_by_phase[phase].append(line)
        for deliverable_id in deliverable_ids:
            lines_by_deliverable[deliverable_id].append(line)
    return lines_by_phase, lines_by_deliverable


def _create_deliverable_directories(
    project: Project, brief: Brief, lines_by_deliverable: dict[UUID, list[str]]
) -> dict[str, Directory]:
    directories: dict[str, Directory] = {}
    for row in list_deliverable_rows(project):
        slug = create_slug(row.name, brief.language.grammar.function_words)
        path = create_unique_path(choose_parent(row.name, brief), slug, directories)
        directories[path] = Directory(row.name, lines_by_deliverable.get(row.id, []))
    return directories


def _create_phase_directories(lines_by_phase: dict[str, list[str]]) -> dict[str, Directory]:
    phases = [phase for phase in lines_by_phase if phase][:MAX_PHASE_DIRECTORY_COUNT]
    return {
        f"phases/{number:02}-{create_slug(phase) or 'phase'}": Directory(
            phase, lines_by_phase[phase]
        )
        for number, phase in enumerate(phases, start=1)
    }


def _format_dates(project: Project) -> str:
    deadline = [f"Deadline: {project.deadline}"] if project.deadline else []
    return format_list([f"Start: {project.start_date}", *deadline])
