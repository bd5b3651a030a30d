from tests.api_client import get_error


def search(client, email):
    return client.post("/friends/search", {"email": email})


def test_search_ignores_case_and_surrounding_spaces(factory, owner):
    user = factory.create_user("Priya Nair", email="priya@example.com")

    response = search(owner, " Priya@Example.com ")

    assert response.json["user"] == {"id": str(user.id), "displayName": "Priya Nair"}


def test_search_matches_only_a_whole_address(factory, owner):
    factory.create_user(email="priya@example.com")

    assert search(owner, "riya@example.com").json["user"] is None


def test_search_skips_an_unverified_address(factory, owner):
    factory.create_user(email="priya@example.com", email_verified=False)

    assert search(owner, "priya@example.com").json["user"] is None


def test_unverified_user_cannot_search(factory):
    client = factory.create_client(email_verified=False)

    assert get_error(search(client, "priya@example.com")) == (403, "email_not_verified")


def test_search_is_limited_per_account(owner, member):
    for _ in range(60):
        search(owner, "priya@example.com")

    assert get_error(search(owner, "priya@example.com")) == (429, "rate_limited")
    assert search(member, "priya@example.com").status_code == 200
