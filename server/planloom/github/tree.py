"""Builds a repository's first files from the project's summary, deliverables and tasks."""

import hashlib
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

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
from planloom.projects.models import Project
from planloom.tasks.models import Task, TaskStatus

MAX_PHASE_DIRECTORY_COUNT = 100
IGNORED_FILES = ".DS_Store\nThumbs.db\n~$*\n"
IGNORED_SOFTWARE_FILES = ".env\n*.log\n.venv/\n__pycache__/\nnode_modules/\nbuild/\ndist/\n"


@dataclass(frozen=True)
class Directory:
    title: str
    tasks: list[Task]


@dataclass(frozen=True)
class RepositoryTree:
    files: dict[str, str]
    # The directories of deliverables or phases, by path. Each holds one README.md.
    directories: dict[str, Directory]

    def compute_digest(self) -> str:
        """Return a hash of the paths, which are what the preview shows."""
        return hashlib.sha256("\n".join(sorted(self.files)).encode()).hexdigest()


def list_planned_tasks(project_id: UUID) -> Sequence[Task]:
    statement = select(Task).where(Task.project_id == project_id)
    return get_session().scalars(statement.order_by(Task.start_date, Task.position, Task.id)).all()


def build_tree(project: Project) -> RepositoryTree:
    summary = ProjectSummary.model_validate(project.summary)
    brief = read_brief(summary, [])
    tasks = list_planned_tasks(project.id)
    tasks_by_phase: dict[str, list[Task]] = defaultdict(list)
    for task in tasks:
        tasks_by_phase[task.phase].append(task)
    deliverables = _create_deliverable_directories(project, brief, tasks)
    directories = deliverables or _create_phase_directories(tasks_by_phase)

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
    if tasks:
        sections = [
            format_section(phase or "Tasks", _format_tasks(phase_tasks))
            for phase, phase_tasks in tasks_by_phase.items()
        ]
        documents["plan"] = join_blocks("# Plan", *sections)
    if summary.risks:
        documents["risks"] = join_blocks("# Risks", format_list(r.text for r in summary.risks))

    files = {f"docs/{name}.md": content for name, content in documents.items()}
    for path, directory in directories.items():
        files[f"{path}/README.md"] = join_blocks(
            f"# {escape_line(directory.title)}",
            format_section("Tasks", _format_tasks(directory.tasks)),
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


def _create_deliverable_directories(
    project: Project, brief: Brief, tasks: Sequence[Task]
) -> dict[str, Directory]:
    links = select(TaskDeliverable).join(Task).where(Task.project_id == project.id)
    task_ids: dict[UUID, set[UUID]] = defaultdict(set)
    for link in get_session().scalars(links):
        task_ids[link.deliverable_id].add(link.task_id)
    directories: dict[str, Directory] = {}
    for row in list_deliverable_rows(project):
        slug = create_slug(row.name, brief.language.grammar.function_words)
        path = create_unique_path(choose_parent(row.name, brief), slug, directories)
        linked_ids = task_ids[row.id]
        directories[path] = Directory(row.name, [task for task in tasks if task.id in linked_ids])
    return directories


def _create_phase_directories(tasks_by_phase: dict[str, list[Task]]) -> dict[str, Directory]:
    phases = [phase for phase in tasks_by_phase if phase][:MAX_PHASE_DIRECTORY_COUNT]
    return {
        f"phases/{number:02}-{create_slug(phase) or 'phase'}": Directory(
            phase, tasks_by_phase[phase]
        )
        for number, phase in enumerate(phases, start=1)
    }


def _format_tasks(tasks: Sequence[Task]) -> str:
    return format_checklist(
        (
            f"{task.title} (due {task.due_date})" if task.due_date else task.title,
            task.status is TaskStatus.DONE,
        )
        for task in tasks
    )


def _format_dates(project: Project) -> str:
    deadline = [f"Deadline: {project.deadline}"] if project.deadline else []
    return format_list([f"Start: {project.start_date}", *deadline])
