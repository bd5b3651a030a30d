"""The fake's github.com: authorization, tokens, and a page for each repository and issue."""

import hashlib
import secrets
from base64 import urlsafe_b64encode
from datetime import timedelta
from urllib.parse import urlencode, urlsplit

from flask import Blueprint, Response, jsonify, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.fake_github.state import (
    CLIENT_ID,
    CLIENT_SECRET,
    Grant,
    Json,
    Repository,
    ResponseError,
    Token,
    get_fake,
    get_timestamp,
)

REFRESH_TOKEN_LIFETIME_SECONDS = 15_811_200

blueprint = Blueprint("web", __name__, template_folder="templates")


@blueprint.get("/login/oauth/authorize")
def show_consent_page() -> str:
    return render_template("fake_github.html")


@blueprint.post("/login/oauth/authorize")
def submit_consent() -> ResponseReturnValue:
    query = request.args
    if query["client_id"] != CLIENT_ID or query["code_challenge_method"] != "S256":
        raise ResponseError(400, "Bad Request")
    result = {"error": "access_denied"}
    if "cancel" not in request.form:
        result = {"code": secrets.token_hex(10)}
        get_fake().state.grants[result["code"]] = Grant(
            login=request.form["login"],
            scope=request.form.get("scope", query["scope"]),
            code_challenge=query["code_challenge"],
            redirect_uri=query["redirect_uri"],
        )
    callback_path = urlsplit(query["redirect_uri"]).path
    return redirect(f"{callback_path}?{urlencode({**result, 'state': query['state']})}")


@blueprint.post("/login/oauth/access_token")
def exchange_token() -> Response:
    """Errors have status 200, and the body is a form unless the client accepts JSON."""
    form = request.form
    if (form.get("client_id"), form.get("client_secret")) != (CLIENT_ID, CLIENT_SECRET):
        result: Json = {"error": "incorrect_client_credentials"}
    elif form.get("grant_type") == "refresh_token":
        result = _redeem_refresh_token(form["refresh_token"])
    else:
        result = _redeem_code(form["code"], form["code_verifier"], form["redirect_uri"])
    if request.headers.get("Accept") == "application/json":
        return jsonify(result)
    return Response(urlencode(result), mimetype="application/x-www-form-urlencoded")


@blueprint.get("/<owner>/<name>")
def show_repository(owner: str, name: str) -> ResponseReturnValue:
    """With Accept: application/json, return the contents of every file by path."""
    repository = _load_repository(owner, name)
    if request.headers.get("Accept") == "application/json":
        return jsonify(repository.get_files())
    return render_template("fake_github.html", repository=repository, issues=repository.issues)


@blueprint.route("/<owner>/<name>/<any(issues, pull):_kind>/<int:number>", methods=["GET", "POST"])
def show_issue(owner: str, name: str, _kind: str, number: int) -> str:
    """The page's form closes or reopens the issue, or opens a pull request for it."""
    repository = _load_repository(owner, name)
    if not 1 <= number <= len(repository.issues):
        raise ResponseError(404, "Not Found")
    issue = repository.issues[number - 1]
    if "state" in request.form:
        state, _, reason = request.form["state"].partition(":")
        get_fake().set_issue_state(repository, issue, state, reason)
    if "pull_request" in request.form:
        body = f"Closes #{number}"
        get_fake().add_issue(repository, issue.title, body=body, is_pull_request=True)
    return render_template("fake_github.html", repository=repository, issue=issue)


def _load_repository(owner: str, name: str) -> Repository:
    repository = get_fake().find_repository(owner, name)
    if repository is None:
        raise ResponseError(404, "Not Found")
    return repository


def _redeem_code(code: str, code_verifier: str, redirect_uri: str) -> Json:
    grant = get_fake().state.grants.pop(code, None)
    digest = hashlib.sha256(code_verifier.encode()).digest()
    if grant is None or grant.code_challenge != urlsafe_b64encode(digest).decode().rstrip("="):
        return {"error": "bad_verification_code"}
    if grant.redirect_uri != redirect_uri:
        return {"error": "redirect_uri_mismatch"}
    return _issue_tokens(grant.login, grant.scope)


def _redeem_refresh_token(refresh_token: str) -> Json:
    tokens = get_fake().state.tokens
    for access_token, token in tokens.items():
        if token.refresh_token == refresh_token:
            del tokens[access_token]
            return _issue_tokens(token.login, "repo")
    return {"error": "bad_refresh_token"}


def _issue_tokens(login: str, scope: str) -> Json:
    fake = get_fake()
    access_token = f"gho_{secrets.token_hex(18)}"
    token = Token(login=login, refresh_token=None, expires_at=None)
    fake.state.tokens[access_token] = token
    result: Json = {"access_token": access_token, "token_type": "bearer", "scope": scope}
    if fake.token_lifetime_seconds:
        token.refresh_token = f"ghr_{secrets.token_hex(38)}"
        token.expires_at = get_timestamp() + timedelta(seconds=fake.token_lifetime_seconds)
        result["expires_in"] = fake.token_lifetime_seconds
        result["refresh_token"] = token.refresh_token
        result["refresh_token_expires_in"] = REFRESH_TOKEN_LIFETIME_SECONDS
    return result
