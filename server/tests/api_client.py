from functools import partialmethod

from pydantic_core import to_jsonable_python


class ApiClient:
    """Calls the API as one user, or anonymously. It can be shared between threads."""

    def __init__(self, app, user=None, token=None):
        self.app = app
        self.user = user
        self.token = token

    def send_request(self, method, path, body=None, *, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if body is not None:
            options["json"] = to_jsonable_python(body)
        return self.app.test_client().open(
            path, method=method, headers={**authorization, **(headers or {})}, **options
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def connect_socket(self):
        return self.app.extensions["socketio"].test_client(self.app, auth={"token": self.token})


def get_error(response):
    """Return the status and the error code of response."""
    return response.status_code, response.json.get("code")


def receive_events(socket, event_name):
    """Return the payloads of the event_name events that arrived since the last call."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]
