import pytest
from sqlalchemy import delete, select, update

from planloom.auth.models import UserSession
from planloom.clock import get_now
from planloom.realtime.leases import delete_expired_leases, renew_leases
from planloom.realtime.models import SocketConnection


@pytest.fixture
def run_lease_jobs(app):
    def renew_and_delete():
        with app.app_context():
            renew_leases()
        delete_expired_leases.run(app)

    return renew_and_delete


def list_socket_ids(session):
    return session.scalars(select(SocketConnection.socket_id)).all()


@pytest.mark.usefixtures("owner")
def test_row_of_a_dead_process_is_deleted(factory, session, run_lease_jobs):
    session_id = session.scalar(select(UserSession.id))
    factory.save(SocketConnection(socket_id="dead", session_id=session_id, expires_at=get_now()))

    run_lease_jobs()

    assert list_socket_ids(session) == []


def test_row_of_an_open_socket_is_renewed(owner, session, run_lease_jobs):
    socket = owner.connect_socket()
    session.execute(update(SocketConnection).values(expires_at=get_now()))
    session.commit()

    run_lease_jobs()

    assert (len(list_socket_ids(session)), socket.is_connected()) == (1, True)


def test_socket_that_missed_the_end_of_its_session_is_disconnected(owner, session, run_lease_jobs):
    socket = owner.connect_socket()
    session.execute(delete(UserSession))
    session.commit()

    run_lease_jobs()

    assert not socket.is_connected()
