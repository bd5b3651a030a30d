"""A stand-in for appleid.apple.com, with its own keys. Any email signs in, without a password.

Its state is in the memory of the web process, which the worker calls over HTTP.
"""

import hashlib
import json
import secrets
import time
from dataclasses import dataclass
from functools import cached_property
from http import HTTPStatus
from urllib.parse import urlsplit

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from flask import Blueprint, Response, abort, jsonify, make_response, render_template, request
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

from planloom.apple.settings import AppleSettings

URL_PREFIX = "/dev/apple"
ISSUER = "https://appleid.apple.com"
CLIENT_ID = "app.planloom.dev.sign-in"
TEAM_ID = "DEVTEAM123"
TOKEN_LIFETIME_SECONDS = 600
# Derived from a constant, so that the web and worker processes sign with the same key.
CLIENT_KEY = ec.derive_private_key(int.from_bytes(b"planloom development"), ec.SECP256R1())

Claims = dict[str, object]


def create_fake_apple_settings(server_url: str) -> AppleSettings:
    private_key = CLIENT_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return AppleSettings(
        client_id=CLIENT_ID,
        team_id=TEAM_ID,
        key_id="DEVKEY1234",
        private_key=SecretStr(private_key.decode()),
        base_url=server_url + URL_PREFIX,
    )


@dataclass(frozen=True)
class Grant:
    claims: Claims
    redirect_uri: str


class FakeApple:
    def __init__(self) -> None:
        self.key_id = secrets.token_hex(5)
        self.key_request_count = 0
        self.subjects_by_refresh_token: dict[str, object] = {}
        self._grants_by_code: dict[str, Grant] = {}

    @cached_property
    def signing_key(self) -> rsa.RSAPrivateKey:
        return rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint(
            "fake_apple", __name__, url_prefix=URL_PREFIX, template_folder="templates"
        )
        blueprint.get("/auth/authorize")(self._show_consent_page)
        blueprint.post("/auth/authorize")(self._submit_consent)
        blueprint.get("/auth/keys")(self._list_keys)
        blueprint.post("/auth/token")(self._exchange_code)
        blueprint.post("/auth/revoke")(self._revoke_token)
        return blueprint

    def create_claims(self, apple_id: str, nonce: str) -> Claims:
        now = int(time.time())
        return {
            "iss": ISSUER,
            "aud": CLIENT_ID,
            "sub": hashlib.sha256(apple_id.lower().encode()).hexdigest(),
            "iat": now,
            "exp": now + TOKEN_LIFETIME_SECONDS,
            "nonce": nonce,
            "email": apple_id,
            "email_verified": "true",
        }

    def sign_claims(self, claims: Claims) -> str:
        key = jwt.Key.load(self.signing_key, "RS256")
        return jwt.encode(claims, key, "RS256", {"kid": self.key_id})

    def issue_code(self, claims: Claims, redirect_uri: str) -> str:
        code = secrets.token_urlsafe()
        self._grants_by_code[code] = Grant(claims, redirect_uri)
        return code

    def _show_consent_page(self) -> str:
        query = request.args
        if query["client_id"] != CLIENT_ID or query["response_mode"] != "form_post":
            abort(_create_error("invalid_request"))
        return render_template("fake_apple.html")

    def _submit_consent(self) -> str:
        query, form = request.args, request.form
        fields = {"state": query["state"]}
        if "cancel" in form:
            fields["error"] = "user_cancelled_authorize"
        else:
            claims = self.create_claims(form["email"], query["nonce"])
            if "hide_email" in form:
                claims["email"] = f"{str(claims['sub'])[:10]}@privaterelay.appleid.com"
            fields["code"] = self.issue_code(claims, query["redirect_uri"])
            fields["id_token"] = self.sign_claims(claims)
            if claims["sub"] not in self.subjects_by_refresh_token.values():
                name = {"firstName": form["first_name"], "lastName": form["last_name"]}
                fields["user"] = json.dumps({"name": name, "email": claims["email"]})
        # The path alone keeps a phone on the host that it reached this server by.
        callback_path = urlsplit(query["redirect_uri"]).path
        return render_template("fake_apple.html", callback_path=callback_path, fields=fields)

    def _list_keys(self) -> Response:
        self.key_request_count += 1
        key = RSAAlgorithm.to_jwk(self.signing_key.public_key(), as_dict=True)
        return jsonify(keys=[{**key, "kid": self.key_id, "use": "sig", "alg": "RS256"}])

    def _exchange_code(self) -> Response:
        _authenticate_client()
        grant = self._grants_by_code.pop(request.form["code"], None)
        if grant is None or grant.redirect_uri != request.form["redirect_uri"]:
            return _create_error("invalid_grant")
        refresh_token = secrets.token_urlsafe()
        self.subjects_by_refresh_token[refresh_token] = grant.claims["sub"]
        return jsonify(
            access_token=secrets.token_urlsafe(),
            refresh_token=refresh_token,
            id_token=self.sign_claims(grant.claims),
        )

    def _revoke_token(self) -> str:
        _authenticate_client()
        revoked_subject = self.subjects_by_refresh_token.get(request.form["token"])
        self.subjects_by_refresh_token = {
            token: subject
            for token, subject in self.subjects_by_refresh_token.items()
            if subject != revoked_subject
        }
        return ""


def _authenticate_client() -> None:
    try:
        jwt.decode(
            request.form["client_secret"],
            jwt.Key.load(CLIENT_KEY.public_key(), "ES256"),
            algorithms=["ES256"],
            audience=ISSUER,
            issuer=TEAM_ID,
            subject=request.form["client_id"],
        )
    except jwt.PyJWTError:
        abort(_create_error("invalid_client"))


def _create_error(error: str) -> Response:
    return make_response({"error": error}, HTTPStatus.BAD_REQUEST)
