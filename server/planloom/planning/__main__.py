"""Prints the plan for a PDF and a team as JSON, with the engine that the environment selects."""

import argparse
import sys
from datetime import date, datetime
from pathlib import Path

from planloom.analysis.errors import AnalysisError
from planloom.command_output import print_output
from planloom.engines import load_command_engines
from planloom.planning.drafts import DraftingError, DraftRequest
from planloom.planning.errors import PlanningError
from planloom.planning.plans import build_plan
from planloom.planning.schemas import Plan, PlanContext, TeamMember
from planloom.planning.team_file import TeamFileError, read_team_file
from planloom.schema import MAX_DATE, MIN_DATE


def parse_start_date(text: str) -> date:
    message = f"expected a date from {MIN_DATE} to {MAX_DATE} as YYYY-MM-DD, got {text!r}"
    try:
        start_date = date.fromisoformat(text)
    except ValueError as error:
        raise argparse.ArgumentTypeError(message) from error
    if not MIN_DATE <= start_date <= MAX_DATE:
        raise argparse.ArgumentTypeError(message)
    return start_date


def generate_plan(pdf_path: Path, team: list[TeamMember], start_date: date) -> Plan:
    engines = load_command_engines()
    analysis = engines.analyzer.analyze_document(pdf_path, lambda stage: None)
    summary = analysis.summary
    drafts = engines.drafter.draft_tasks(
        DraftRequest(summary=summary, work_items=analysis.work_items)
    )
    context = PlanContext(
        team=team,
        start_date=start_date,
        deadline=summary.deadline,
        deliverables=[item.text for item in summary.deliverables],
    )
    return build_plan(drafts, context)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m planloom.planning", description=__doc__)
    parser.add_argument("pdf_path", type=Path, metavar="FILE.pdf")
    parser.add_argument("--team", type=Path, metavar="TEAM.json", required=True)
    parser.add_argument(
        "--start-date",
        type=parse_start_date,
        default=datetime.now().astimezone().date(),
        metavar="YYYY-MM-DD",
        help="the first day on which work may start (default: today)",
    )
    arguments = parser.parse_args()
    try:
        team = read_team_file(arguments.team)
        plan = generate_plan(arguments.pdf_path, team, arguments.start_date)
    except TeamFileError as error:
        sys.exit(f"invalid_team: {error}")
    except (AnalysisError, PlanningError) as error:
        sys.exit(f"{error.code}: {error}")
    except DraftingError as error:
        sys.exit(f"drafting_failed: {error}")
    except OSError as error:
        sys.exit(f"file_unreadable: {arguments.pdf_path}: {error.strerror}.")
    print_output(plan.model_dump_json(indent=2))


if __name__ == "__main__":
    main()
