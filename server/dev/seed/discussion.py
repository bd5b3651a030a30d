"""The sample projects' comments and announcements."""

from datetime import timedelta

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.announcements.models import Announcement
from planloom.clock import get_now
from planloom.comments.models import MENTION_MARKER, Comment
from planloom.database import get_session
from planloom.projects.models import Project
from planloom.tasks.models import Task

# Oldest first: the age in hours, the author, the mentioned users and the text after the mentions.
COMMENTS_BY_TASK_TITLE: dict[str, list[tuple[float, str, list[str], str]]] = {
    "Define fare rules": [
        (220, "sofia", [], "Half of the commuters ride for under 20 minutes."),
        (218, "maya", ["sofia"], "Then the first 30 minutes are included. Thanks."),
    ],
    "Test the prototype": [
        (75, "priya", [], "Five of six testers found a dock without help."),
        (73, "tom", [], "What stopped the sixth?"),
        (72, "priya", ["tom"], "Full docks look the same as empty ones on the map."),
        (51, "tom", [], "I’ll show the number of free docks on each pin."),
        (27, "priya", [], "Retested with the new pins: six of six."),
    ],
    "Build QR unlock": [
        (49, "tom", ["daniel"], "I can start as soon as the unlock call is on staging."),
    ],
    "Submit dock permits": [(4, "sofia", [], "The parks office has all 12 site drawings.")],
    "Build the dock API": [
        (23, "tom", [], "Will the status call include broken docks?"),
        (21, "daniel", ["tom"], "Yes, it’s on staging now."),
        (
            0.6,
            "daniel",
            ["maya"],
            "Unlocks take 7 s under Mill Bridge. Can someone test it on site?",
        ),
    ],
}

# Oldest first: the age in hours and the text.
ANNOUNCEMENTS_BY_PROJECT_NAME: dict[str, list[tuple[float, str]]] = {
    "Riverside Bike Share": [
        (380, "Welcome, everyone. Check your tasks and tell me if a date looks wrong."),
        (120, "Sprint 1 is closed. The research report is under Deliverables."),
        (48, "The dock API comes first in Sprint 2, because three tasks are waiting on it."),
        (2, "The city confirmed all 12 dock sites. We walk the route on Friday at 10:00."),
    ],
    "Clinic Booking Portal": [(50, "We go live next Friday.")],
}


def seed_discussion(users: dict[str, User]) -> None:
    session = get_session()
    now = get_now()
    for title, comments in COMMENTS_BY_TASK_TITLE.items():
        task = session.scalars(select(Task).filter_by(title=title)).one()
        session.add_all(
            Comment(
                task_id=task.id,
                author_id=users[author].id,
                body=f"{MENTION_MARKER} " * len(mentioned_logins) + text,
                mentions=[users[login].id for login in mentioned_logins],
                created_at=now - timedelta(hours=age_hours),
            )
            for age_hours, author, mentioned_logins, text in comments
        )
    for name, announcements in ANNOUNCEMENTS_BY_PROJECT_NAME.items():
        project = session.scalars(select(Project).filter_by(name=name)).one()
        session.add_all(
            Announcement(
                project_id=project.id,
                author_id=project.owner_id,
                body=body,
                created_at=now - timedelta(hours=age_hours),
            )
            for age_hours, body in announcements
        )
