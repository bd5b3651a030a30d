from tests.api_client import receive_events


def test_socket_without_a_token_is_refused(anonymous):
    assert not anonymous.connect_socket().is_connected()


def test_user_change_reaches_only_that_user(owner, member):
    sockets = [owner.connect_socket(), member.connect_socket()]

    owner.patch("/account", {"timeZone": "Pacific/Auckland"})

    assert [len(receive_events(socket, "user.changed")) for socket in sockets] == [1, 0]


def test_sign_out_disconnects_the_socket(owner):
    socket = owner.connect_socket()

    owner.post("/auth/logout")

    assert not socket.is_connected()
