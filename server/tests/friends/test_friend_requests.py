from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from planloom.friends.models import FriendshipStatus
from tests.api_client import get_error, receive_events
from tests.concurrency import run_concurrently
from tests.queries import count_queries


def send_request(requester, addressee):
    return requester.post("/friend-requests", {"userId": addressee.user.id})


def list_names(client):
    """Return the display names in each non-empty group of the client's list."""
    groups = client.get("/friends").json.items()
    return {name: [row["displayName"] for row in rows] for name, rows in groups if rows}


def test_request_is_outgoing_for_the_requester_and_incoming_for_the_addressee(owner, member):
    send_request(owner, member)

    assert list_names(owner) == {"outgoing": ["Tom Lindqvist"]}
    assert list_names(member) == {"incoming": ["Maya Okafor"]}


def test_accepting_makes_both_users_friends(owner, member):
    send_request(owner, member)

    member.post(f"/friend-requests/{owner.user.id}/accept")

    assert list_names(owner) == {"friends": ["Tom Lindqvist"]}
    assert list_names(member) == {"friends": ["Maya Okafor"]}


def test_repeated_acceptance_succeeds(owner, member):
    send_request(owner, member)

    responses = [member.post(f"/friend-requests/{owner.user.id}/accept") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]


def test_requester_cannot_accept_their_own_request(owner, member):
    send_request(owner, member)

    assert get_error(owner.post(f"/friend-requests/{member.user.id}/accept")) == (404, "not_found")


def test_declined_request_leaves_both_lists(owner, member):
    send_request(owner, member)

    member.post(f"/friend-requests/{owner.user.id}/decline")

    assert (list_names(owner), list_names(member)) == ({}, {})


def test_user_who_declined_can_send_a_request(factory, owner, member):
    factory.create_friendship(owner.user, member.user, FriendshipStatus.DECLINED)

    send_request(member, owner)

    assert list_names(owner) == {"incoming": ["Tom Lindqvist"]}


def test_canceled_request_cannot_be_accepted(owner, member):
    send_request(owner, member)
    owner.delete(f"/friend-requests/{member.user.id}")

    assert get_error(member.post(f"/friend-requests/{owner.user.id}/accept")) == (404, "not_found")


def test_canceling_after_the_acceptance_keeps_the_friendship(factory, owner, member):
    factory.create_friendship(owner.user, member.user)

    owner.delete(f"/friend-requests/{member.user.id}")

    assert list_names(owner) == {"friends": ["Tom Lindqvist"]}


def test_repeated_request_stays_one_pending_request(owner, member):
    run_concurrently([lambda: send_request(owner, member)] * 4)

    assert list_names(member) == {"incoming": ["Maya Okafor"]}


def test_concurrent_crossing_requests_make_one_friendship(owner, member):
    run_concurrently([lambda: send_request(owner, member), lambda: send_request(member, owner)])

    assert list_names(owner) == {"friends": ["Tom Lindqvist"]}


def test_database_refuses_a_second_row_for_a_pair(factory, owner, member):
    factory.create_friendship(owner.user, member.user)

    with pytest.raises(IntegrityError, match="uq_friendships_pair"):
        factory.create_friendship(member.user, owner.user)


def test_request_to_oneself_is_invalid(owner):
    assert get_error(send_request(owner, owner)) == (422, "invalid_request")


def test_request_to_an_unknown_user_is_not_found(owner):
    assert get_error(owner.post("/friend-requests", {"userId": uuid4()})) == (404, "not_found")


def test_unverified_user_cannot_send_a_request(factory, member):
    requester = factory.create_client(email_verified=False)

    assert get_error(send_request(requester, member)) == (403, "email_not_verified")


def test_request_reaches_the_open_socket_of_the_addressee(owner, member):
    socket = member.connect_socket()

    send_request(owner, member)

    assert receive_events(socket, "user.changed")[0]["staleTopics"] == ["friends"]


def test_removing_a_friend_keeps_the_shared_project(factory, owner, member, project):
    factory.create_friendship(owner.user, member.user)

    member.delete(f"/friends/{owner.user.id}")

    assert list_names(owner) == {}
    assert member.get(f"/projects/{project.id}").status_code == 200


def test_unverified_email_of_a_friend_is_hidden(factory, owner):
    factory.create_friendship(owner.user, factory.create_user(email_verified=False))

    assert owner.get("/friends").json["friends"][0]["email"] is None


def test_friend_has_the_count_of_shared_projects(factory, owner, member, project):
    factory.create_friendship(owner.user, member.user)
    factory.create_project(owner.user)
    factory.create_project(member.user)

    assert owner.get("/friends").json["friends"][0]["sharedProjectCount"] == 1


def test_query_count_does_not_depend_on_the_friend_count(engine, factory, owner):
    factory.create_friendship(owner.user, factory.create_user())
    expected_count = count_queries(engine, lambda: owner.get("/friends"))
    for _ in range(10):
        factory.create_friendship(factory.create_user(), owner.user)

    assert count_queries(engine, lambda: owner.get("/friends")) == expected_count


def test_request_reveals_the_email_of_the_requester_only(owner, member):
    [outgoing] = send_request(owner, member).json["outgoing"]
    [incoming] = member.get("/friends").json["incoming"]

    assert (outgoing["email"], incoming["email"]) == (None, owner.user.email)
