import pytest
from sqlalchemy import insert

from planloom.clock import get_now
from planloom.notifications import retention
from planloom.notifications.inbox import MAX_UNREAD_COUNT
from planloom.notifications.models import Notification, NotificationKind
from planloom.pagination import PAGE_SIZE
from tests.api_client import get_error
from tests.notifications.inbox import list_items
from tests.queries import count_queries


@pytest.fixture
def add_notifications(session, owner, member, project):
    def insert_rows(unread_flags, **fields):
        row = {
            "user_id": member.user.id,
            "kind": NotificationKind.ADDED_TO_PROJECT,
            "project_id": project.id,
            "target_id": project.id,
            "actor_id": owner.user.id,
            **fields,
        }
        rows = [row | {"is_unread": is_unread} for is_unread in unread_flags]
        ids = session.scalars(insert(Notification).returning(Notification.id), rows).all()
        session.commit()
        return sorted(ids)

    return insert_rows


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["count"]


def test_pages_list_unread_then_read_each_newest_first(member, add_notifications):
    ids = add_notifications([True, False] * (PAGE_SIZE + 5))

    pages = [member.get("/notifications").json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(member.get(f"/notifications?cursor={cursor}").json)

    listed_ids = [item["id"] for page in pages for item in page["items"]]
    assert listed_ids == ids[0::2][::-1] + ids[1::2][::-1]


def test_query_count_does_not_depend_on_the_page_size(engine, member, add_notifications):
    add_notifications([True])
    one_row_count = count_queries(engine, lambda: list_items(member))
    add_notifications([True] * PAGE_SIZE)

    assert count_queries(engine, lambda: list_items(member)) == one_row_count


def test_unread_count_is_capped(member, add_notifications):
    add_notifications([True] * (MAX_UNREAD_COUNT + 1))

    assert get_unread_count(member) == MAX_UNREAD_COUNT


def test_only_the_recipient_marks_a_notification_read(owner, member, add_notifications):
    first_id, _ = add_notifications([True, True])

    owner.post(f"/notifications/{first_id}/read")
    assert get_unread_count(member) == 2
    member.post(f"/notifications/{first_id}/read")
    assert get_unread_count(member) == 1


def test_mark_all_read_keeps_a_later_notification_unread(member, add_notifications):
    _, seen_id, later_id = add_notifications([True] * 3)

    member.post("/notifications/read-all", {"latestId": seen_id})

    assert [item["id"] for item in list_items(member) if not item["read"]] == [later_id]


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/notifications?cursor=newest"), ("POST", f"/notifications/{10**30}/read")],
)
def test_malformed_position_is_refused(member, method, path):
    assert get_error(member.send_request(method, path))[0] == 422


def test_old_notifications_are_deleted_in_batches(
    app, member, add_notifications, run_jobs, monkeypatch
):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    add_notifications([True, False, True], created_at=get_now() - retention.RETENTION_PERIOD)
    recent_ids = add_notifications([False])

    retention.delete_old_notifications.run(app)
    run_jobs()

    assert [item["id"] for item in list_items(member)] == recent_ids
