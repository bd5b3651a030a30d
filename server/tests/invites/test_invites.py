from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from sqlalchemy import select, update

from planloom.activity.models import ActivityEvent, ActivityType
from planloom.clock import get_now
from planloom.friends.models import FriendshipStatus
from planloom.invites.models import Invite
from planloom.projects.models import MAX_MEMBER_COUNT, Member
from tests.api_client import ApiClient, get_error
from tests.concurrency import run_concurrently
from tests.factory import PASSWORD

INVALID_INVITE = (404, "invalid_invite")


def create_link(client, project):
    return client.put(f"/projects/{project.id}/invite").json["link"]


def accept_invite(client, link):
    return client.post("/invites/accept", {"code": link["code"]})


def list_friend_names(client):
    return [friend["displayName"] for friend in client.get("/friends").json["friends"]]


def set_remaining_time(session, remaining_time):
    session.execute(update(Invite).values(expires_at=get_now() + remaining_time))
    session.commit()


@pytest.fixture
def link(owner, project):
    return create_link(owner, project)


def test_accepting_creates_the_membership_and_the_friendship(owner, outsider, project, link):
    accept_invite(outsider, link)

    assert outsider.get(f"/projects/{project.id}").status_code == 200
    assert list_friend_names(owner) == ["Jonas Weber"]


def test_user_who_opens_the_link_and_then_signs_up_joins(app, session, anonymous, link):
    anonymous.get(urlsplit(link["url"]).path)
    member_count_before = len(session.scalars(select(Member)).all())
    account = {"email": "ken@example.com", "password": PASSWORD, "displayName": "Ken Ito"}
    client = ApiClient(app, token=anonymous.post("/auth/signup", account).json["token"])

    members = client.post("/invites/accept", {"code": link["url"]}).json["members"]

    assert member_count_before == 2
    assert [row["displayName"] for row in members] == ["Maya Okafor", "Tom Lindqvist", "Ken Ito"]


def test_accepting_overrides_a_declined_request(factory, owner, outsider, link):
    factory.create_friendship(outsider.user, owner.user, FriendshipStatus.DECLINED)

    accept_invite(outsider, link)

    assert list_friend_names(outsider) == ["Maya Okafor"]


def test_repeated_acceptance_joins_once(session, outsider, link):
    responses = run_concurrently([lambda: accept_invite(outsider, link)] * 3)

    assert [response.status_code for response in responses] == [200] * 3
    assert session.scalars(select(ActivityEvent.type)).all() == [ActivityType.MEMBER_JOINED]


def test_owner_accepting_their_own_invite_changes_nothing(owner, link):
    assert len(accept_invite(owner, link).json["members"]) == 2


def test_preview_describes_the_project_without_joining(owner, outsider, project, link):
    preview = outsider.post("/invites/preview", {"code": link["code"]}).json

    assert preview == {
        "projectId": str(project.id),
        "projectName": "Riverside Bike Share",
        "owner": {"id": str(owner.user.id), "displayName": "Maya Okafor"},
        "memberCount": 2,
        "isMember": False,
    }


def test_expired_invite_is_refused(session, outsider, link):
    set_remaining_time(session, timedelta(seconds=-1))

    assert get_error(accept_invite(outsider, link)) == INVALID_INVITE


def test_renewing_a_valid_invite_keeps_its_code(session, owner, project, link):
    set_remaining_time(session, timedelta(minutes=1))

    renewed_link = create_link(owner, project)

    assert renewed_link["code"] == link["code"]
    assert session.scalar(select(Invite.expires_at)) > get_now() + timedelta(days=6)


def test_renewing_an_expired_invite_replaces_its_code(session, owner, project, link):
    set_remaining_time(session, timedelta(seconds=-1))

    assert create_link(owner, project)["code"] != link["code"]


def test_revoked_invite_is_refused(owner, outsider, project, link):
    owner.delete(f"/projects/{project.id}/invite")

    assert get_error(accept_invite(outsider, link)) == INVALID_INVITE


def test_removed_member_cannot_rejoin_with_the_same_invite(owner, member, project, link):
    owner.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert get_error(accept_invite(member, link)) == INVALID_INVITE


def test_invite_stays_valid_after_a_member_leaves(member, outsider, project, link):
    member.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert accept_invite(outsider, link).status_code == 200


def test_transfer_revokes_the_invite(owner, member, outsider, project, link):
    owner.put(f"/projects/{project.id}/owner", {"userId": member.user.id})

    assert get_error(accept_invite(outsider, link)) == INVALID_INVITE


def test_archived_project_cannot_be_joined(owner, outsider, project, link):
    owner.put(f"/projects/{project.id}/archived", {"archived": True})

    assert get_error(accept_invite(outsider, link)) == INVALID_INVITE


def test_full_project_creates_no_friendship(factory, owner, outsider):
    members = [factory.create_user() for _ in range(MAX_MEMBER_COUNT - 1)]
    link = create_link(owner, factory.create_project(owner.user, members))

    assert get_error(accept_invite(outsider, link)) == (409, "member_limit_exceeded")
    assert list_friend_names(outsider) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_only_the_owner_has_access_to_the_invite(member, project, method):
    response = member.send_request(method, f"/projects/{project.id}/invite")

    assert get_error(response) == (403, "forbidden")


def test_previews_and_acceptances_share_one_limit(outsider, link):
    for _ in range(20):
        outsider.post("/invites/preview", {"code": "00000-00000"})

    assert get_error(accept_invite(outsider, link)) == (429, "rate_limited")


def test_page_shows_the_code_and_opens_the_app(anonymous):
    page = anonymous.get("/join/k7m01qx9tb").text

    assert "<code>K7M01-QX9TB</code>" in page
    assert 'href="planloom://join/K7M01-QX9TB"' in page


def test_page_does_not_echo_a_malformed_code(anonymous):
    response = anonymous.get("/join/<b>hello")

    assert (response.status_code, "hello" in response.text.lower()) == (404, False)
