from planloom.friends.models import FriendshipStatus
from planloom.projects.models import MAX_MEMBER_COUNT, Member
from tests.api_client import get_error, receive_events
from tests.concurrency import run_concurrently
from tests.queries import count_queries


def update_team(client, project, **change):
    return client.patch(f"/projects/{project.id}/members", change)


def add_user(client, project, user):
    return update_team(client, project, added=[{"userId": user.id}])


def list_names(response):
    return [member["displayName"] for member in response.json["members"]]


def create_friends(factory, client, count):
    users = [factory.create_user() for _ in range(count)]
    for user in users:
        factory.create_friendship(client.user, user)
    return users


def test_owner_adds_a_friend_with_a_job_title_and_skills(factory, owner, outsider, project):
    factory.create_friendship(outsider.user, owner.user)
    profile = {"userId": str(outsider.user.id), "jobTitle": "Designer", "skills": "UX, Figma"}

    response = update_team(owner, project, added=[profile])

    assert response.json["members"][-1] == profile | {
        "displayName": "Jonas Weber",
        "role": "member",
    }


def test_pending_friend_cannot_be_added(factory, owner, outsider, project):
    factory.create_friendship(owner.user, outsider.user, FriendshipStatus.PENDING)

    assert get_error(add_user(owner, project, outsider.user)) == (409, "not_friend")


def test_member_who_is_no_longer_a_friend_can_be_edited(owner, member, project):
    response = update_team(owner, project, updated=[{"userId": member.user.id, "skills": "CI"}])

    assert response.json["members"][1]["skills"] == "CI"


def test_repeated_addition_adds_one_member(factory, owner, outsider, project):
    factory.create_friendship(owner.user, outsider.user)

    responses = run_concurrently([lambda: add_user(owner, project, outsider.user)] * 3)

    assert [len(list_names(response)) for response in responses] == [3, 3, 3]


def test_save_keeps_a_member_whom_it_does_not_name(owner, project):
    response = update_team(owner, project, updated=[{"userId": owner.user.id, "skills": "Pricing"}])

    assert list_names(response) == ["Maya Okafor", "Tom Lindqvist"]


def test_save_does_not_restore_a_member_who_left(factory, owner, member, project):
    factory.create_friendship(owner.user, member.user)
    member.delete(f"/projects/{project.id}/members/{member.user.id}")

    response = update_team(owner, project, updated=[{"userId": member.user.id, "skills": "CI"}])

    assert list_names(response) == ["Maya Okafor"]


def test_refused_save_changes_nothing(owner, member, outsider, project):
    added = [{"userId": outsider.user.id}]

    update_team(owner, project, added=added, removedUserIds=[member.user.id])

    assert list_names(owner.get(f"/projects/{project.id}")) == ["Maya Okafor", "Tom Lindqvist"]


def test_member_cannot_change_the_team(member, project):
    assert get_error(update_team(member, project)) == (403, "forbidden")


def test_member_limit_is_exact_under_concurrency(factory, owner):
    members = [factory.create_user() for _ in range(MAX_MEMBER_COUNT - 2)]
    project = factory.create_project(owner.user, members)
    friends = create_friends(factory, owner, 3)

    responses = run_concurrently([lambda u=user: add_user(owner, project, u) for user in friends])

    expected_errors = [(200, None), *[(409, "member_limit_exceeded")] * 2]
    assert sorted(map(get_error, responses)) == expected_errors


def test_added_member_receives_events_on_an_open_socket(factory, owner, outsider, project):
    factory.create_friendship(owner.user, outsider.user)
    socket = outsider.connect_socket()

    add_user(owner, project, outsider.user)

    assert receive_events(socket, "project.changed")[0]["projectId"] == str(project.id)


def test_query_count_does_not_depend_on_the_added_count(engine, factory, owner, project):
    def count_addition_queries(added_count):
        added = [{"userId": user.id} for user in create_friends(factory, owner, added_count)]
        return count_queries(engine, lambda: update_team(owner, project, added=added))

    assert count_addition_queries(2) == count_addition_queries(20)


def test_known_profile_is_the_latest_filled_in_one(factory, owner, member):
    for skills in ["Maps", "Bluetooth", ""]:
        project = factory.create_project(owner.user)
        factory.save(Member(project_id=project.id, user_id=member.user.id, skills=skills))

    profiles = owner.get("/member-profiles").json["profiles"]

    assert profiles == [{"userId": str(member.user.id), "jobTitle": "", "skills": "Bluetooth"}]


def test_known_profiles_exclude_the_projects_of_others(owner, member, outsider, project):
    update_team(owner, project, updated=[{"userId": member.user.id, "skills": "CI"}])

    assert outsider.get("/member-profiles").json["profiles"] == []


def test_new_display_name_marks_the_project_stale_for_teammates(owner, member, project):
    socket = owner.connect_socket()

    member.patch("/account", {"displayName": "Tom Berg"})

    assert "project" in receive_events(socket, "project.changed")[0]["staleTopics"]


def test_new_display_name_marks_the_friend_list_stale(factory, owner, member):
    factory.create_friendship(owner.user, member.user)
    socket = owner.connect_socket()

    member.patch("/account", {"displayName": "Tom Berg"})

    assert receive_events(socket, "user.changed")[0]["staleTopics"] == ["friends"]
