import threading
from urllib.parse import parse_qsl, urlsplit

import pytest
from flask import Flask
from werkzeug.serving import make_server

from dev.fake_apple import FakeApple, create_fake_apple_settings
from planloom.apple.client import AppleClient

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
AUTHORIZATION_QUERY = {
    "redirect_uri": "planloom://oauth",
    "state": "app-state",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    "code_challenge_method": "S256",
}


class AppleFlow:
    """Plays the app, the browser and Apple's consent page."""

    def __init__(self, client, apple):
        self.client = client
        self.apple = apple

    def request_authorization(self, **overrides):
        query = AUTHORIZATION_QUERY | overrides
        return self.client.get("/auth/apple/authorize", query_string=query)

    def create_callback_form(self, apple_id="robin@example.com", **claim_overrides):
        query = self.parse_redirect(self.request_authorization())
        claims = self.apple.create_claims(apple_id, query["nonce"]) | claim_overrides
        claims = {name: value for name, value in claims.items() if value is not None}
        return {
            "state": query["state"],
            "code": self.apple.issue_code(claims, query["redirect_uri"]),
            "id_token": self.apple.sign_claims(claims),
        }

    def post_callback(self, form):
        return self.client.post("/auth/apple/callback", data=form)

    def redeem_code(self, callback_response, code_verifier=CODE_VERIFIER, **fields):
        code = self.parse_redirect(callback_response)["code"]
        body = {"code": code, "codeVerifier": code_verifier, **fields}
        return self.client.post("/auth/apple", body)

    def finish_sign_in(self, form):
        return self.redeem_code(self.post_callback(form))

    def sign_in(self, apple_id="robin@example.com", **claim_overrides):
        return self.finish_sign_in(self.create_callback_form(apple_id, **claim_overrides))

    @staticmethod
    def parse_redirect(response):
        assert response.status_code == 303
        return dict(parse_qsl(urlsplit(response.location).query))


@pytest.fixture(scope="session")
def apple_server():
    apple = FakeApple()
    app = Flask(__name__)
    app.register_blueprint(apple.create_blueprint())
    server = make_server("127.0.0.1", 0, app)
    threading.Thread(target=server.serve_forever).start()
    yield apple, f"http://127.0.0.1:{server.server_port}"
    server.shutdown()


@pytest.fixture
def apple(apple_server, replace_services):
    apple, url = apple_server
    apple.key_request_count = 0
    apple.subjects_by_refresh_token.clear()
    replace_services(apple_client=AppleClient(create_fake_apple_settings(url)))
    return apple


@pytest.fixture
def flow(anonymous, apple):
    return AppleFlow(anonymous, apple)
