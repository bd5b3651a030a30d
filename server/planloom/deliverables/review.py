"""Changes a deliverable's status. Repeating a change does nothing.

The caller holds the project's lock.
"""

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.clock import get_now
from planloom.deliverables.models import Deliverable, DeliverableStatus
from planloom.errors import ApiError, ErrorCode
from planloom.notifications.models import NotificationKind
from planloom.notifications.triggers import notify_deliverable_review
from planloom.projects.models import Project


def mark_submitted(project: Project, actor: User, deliverable: Deliverable) -> None:
    if deliverable.status is DeliverableStatus.ACCEPTED:
        message = f"Deliverable {deliverable.id} is already accepted"
        raise ApiError(ErrorCode.DELIVERABLE_ACCEPTED, message)
    if deliverable.status is DeliverableStatus.PENDING:
        deliverable.submitter_id = actor.id
        payload = _set_status(deliverable, DeliverableStatus.SUBMITTED)
        record_activity(project, actor, ActivityType.DELIVERABLE_SUBMITTED, deliverable.id, payload)
        kind = NotificationKind.DELIVERABLE_SUBMITTED
        notify_deliverable_review(actor, deliverable, kind, project.owner_id)


def mark_accepted(project: Project, actor: User, deliverable: Deliverable) -> None:
    """A pending deliverable can be accepted too, so that owners need not submit to themselves."""
    if deliverable.status is not DeliverableStatus.ACCEPTED:
        payload = _set_status(deliverable, DeliverableStatus.ACCEPTED)
        record_activity(project, actor, ActivityType.DELIVERABLE_ACCEPTED, deliverable.id, payload)


def mark_sent_back(project: Project, actor: User, deliverable: Deliverable, note: str) -> None:
    if deliverable.status is not DeliverableStatus.PENDING:
        payload = _set_status(deliverable, DeliverableStatus.PENDING) | {"note": note}
        deliverable.send_back_note = note
        record_activity(project, actor, ActivityType.DELIVERABLE_SENT_BACK, deliverable.id, payload)
        kind = NotificationKind.DELIVERABLE_SENT_BACK
        notify_deliverable_review(actor, deliverable, kind, deliverable.submitter_id)


def _set_status(deliverable: Deliverable, status: DeliverableStatus) -> dict[str, object]:
    """Return the payload of the change's activity event."""
    deliverable.status = status
    deliverable.status_updated_at = get_now()
    deliverable.send_back_note = None
    return {"name": deliverable.name, "submitterId": deliverable.submitter_id}
