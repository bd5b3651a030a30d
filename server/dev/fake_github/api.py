"""The fake's api.github.com, limited to the endpoints that Planloom calls."""

import re
from datetime import datetime
from urllib.parse import urlencode

from flask import Blueprint, Response, jsonify, request
from flask.typing import ResponseReturnValue

from dev.fake_github.state import (
    CLIENT_ID,
    CLIENT_SECRET,
    DEFAULT_BRANCH,
    Commit,
    Issue,
    Json,
    Repository,
    ResponseError,
    compute_user_id,
    get_base_url,
    get_fake,
    get_timestamp,
)

MAX_TITLE_LENGTH = 256
MAX_BODY_LENGTH = 65_536
REPOSITORY = "/repositories/<int:repository_id>"

blueprint = Blueprint("api", __name__)


@blueprint.delete("/applications/<client_id>/<any(grant, token):target>")
def revoke_access(client_id: str, target: str) -> ResponseReturnValue:
    credentials = request.authorization
    if not credentials or (credentials.username, credentials.password) != (
        CLIENT_ID,
        CLIENT_SECRET,
    ):
        raise ResponseError(401, "Bad credentials")
    state, access_token = get_fake().state, request.get_json()["access_token"]
    if client_id != CLIENT_ID or not _is_valid_token(access_token):
        raise ResponseError(404, "Not Found")
    login = state.tokens.pop(access_token).login
    if target == "grant":
        state.tokens = {key: token for key, token in state.tokens.items() if token.login != login}
    return "", 204


@blueprint.get("/user")
def get_user() -> Json:
    return _describe_user(_authenticate())


@blueprint.post("/user/repos")
def create_repository() -> ResponseReturnValue:
    login, body = _authenticate(), request.get_json()
    name = re.sub(r"[^A-Za-z0-9._-]+", "-", body["name"])
    existing = get_fake().find_repository(login, name)
    is_taken = existing is not None and existing.name.lower() == name.lower()
    if is_taken or name in (".", ".."):
        message = "name already exists on this account" if is_taken else "name is reserved"
        error = {"resource": "Repository", "code": "custom", "field": "name", "message": message}
        raise ResponseError(422, "Repository creation failed.", errors=[error])
    repository = get_fake().add_repository(
        login, name, description=body.get("description"), private=body.get("private", False)
    )
    if body.get("auto_init"):
        tree = repository.add_tree({"README.md": f"# {name}\n"})
        commit = Commit(message="Initial commit", tree=tree, parents=[])
        repository.head = repository.add_commit(commit)
    return _describe_repository(repository), 201


@blueprint.get("/repos/<owner>/<name>")
def get_repository_by_name(owner: str, name: str) -> ResponseReturnValue:
    repository = get_fake().find_repository(owner, name)
    repository = _load_repository(repository.id if repository else 0)
    if repository.name.lower() != name.lower():
        url = f"{get_base_url()}/api/repositories/{repository.id}"
        return {"message": "Moved Permanently", "url": url}, 301, {"Location": url}
    return _describe_repository(repository)


@blueprint.get(REPOSITORY)
def get_repository(repository_id: int) -> Json:
    return _describe_repository(_load_repository(repository_id))


@blueprint.get(f"{REPOSITORY}/git/ref/heads/{DEFAULT_BRANCH}")
def get_reference(repository_id: int) -> Json:
    repository = _load_repository(repository_id)
    if repository.head is None:
        raise ResponseError(409, "Git Repository is empty.")
    return {"ref": f"refs/heads/{DEFAULT_BRANCH}", "object": {"sha": repository.head}}


@blueprint.get(f"{REPOSITORY}/git/commits/<sha>")
def get_commit(repository_id: int, sha: str) -> Json:
    return {"sha": sha, "tree": {"sha": _load_repository(repository_id).commits[sha].tree}}


@blueprint.post(f"{REPOSITORY}/git/trees")
def create_tree(repository_id: int) -> ResponseReturnValue:
    repository, body = _load_repository(repository_id), request.get_json()
    files = dict(repository.trees[body["base_tree"]]) if "base_tree" in body else {}
    for entry in body["tree"]:
        if {"", ".", "..", ".git"} & set(entry["path"].split("/")):
            raise ResponseError(422, "tree.path contains a malformed path component")
        files[entry["path"]] = entry["content"]
    return {"sha": repository.add_tree(files)}, 201


@blueprint.post(f"{REPOSITORY}/git/commits")
def create_commit(repository_id: int) -> ResponseReturnValue:
    return {"sha": _load_repository(repository_id).add_commit(Commit(**request.get_json()))}, 201


@blueprint.patch(f"{REPOSITORY}/git/refs/heads/{DEFAULT_BRANCH}")
def update_reference(repository_id: int) -> Json:
    repository, sha = _load_repository(repository_id), request.get_json()["sha"]
    if repository.head not in repository.commits[sha].parents:
        raise ResponseError(422, "Update is not a fast forward")
    repository.head = sha
    return get_reference(repository_id)


@blueprint.get(f"{REPOSITORY}/hooks")
def list_hooks(repository_id: int) -> Response:
    repository = _load_administered_repository(repository_id)
    return jsonify([_describe_hook(repository, hook_id) for hook_id in repository.hooks])


@blueprint.post(f"{REPOSITORY}/hooks")
def create_hook(repository_id: int) -> ResponseReturnValue:
    repository = _load_administered_repository(repository_id)
    url = request.get_json()["config"]["url"]
    if any(hook["config"]["url"] == url for hook in repository.hooks.values()):
        error = {"code": "custom", "message": "Hook already exists on this repository"}
        raise ResponseError(422, "Validation Failed", errors=[error])
    hook_id = max(repository.hooks, default=0) + 1
    repository.hooks[hook_id] = request.get_json()
    return _describe_hook(repository, hook_id), 201


@blueprint.delete(f"{REPOSITORY}/hooks/<int:hook_id>")
def delete_hook(repository_id: int, hook_id: int) -> ResponseReturnValue:
    if _load_administered_repository(repository_id).hooks.pop(hook_id, None) is None:
        raise ResponseError(404, "Not Found")
    return "", 204


@blueprint.post(f"{REPOSITORY}/issues")
def create_issue(repository_id: int) -> ResponseReturnValue:
    repository, fields = _load_repository(repository_id), request.get_json()
    if not repository.has_issues:
        raise ResponseError(410, "Issues are disabled for this repo")
    for name, max_length in (("title", MAX_TITLE_LENGTH), ("body", MAX_BODY_LENGTH)):
        if len(fields.get(name, "")) > max_length:
            message = f"{name} is too long (maximum is {max_length} characters)"
            raise ResponseError(
                422, "Validation Failed", errors=[{"field": name, "message": message}]
            )
    issue = get_fake().add_issue(repository, fields["title"], body=fields.get("body"))
    return _describe_issue(repository, issue), 201


@blueprint.get(f"{REPOSITORY}/issues")
def list_issues(repository_id: int) -> Response:
    repository, query = _load_repository(repository_id), request.args
    since = datetime.fromisoformat(query.get("since", "2000-01-01T00:00:00Z"))
    issues = [
        issue
        for issue in repository.issues
        if query.get("state", "open") in ("all", issue.state)
        and issue.updated_at >= since
        and not issue.is_deleted
    ]
    if query.get("sort") == "updated":
        issues.sort(key=lambda issue: issue.updated_at)
    if query.get("direction") != "asc":
        issues.reverse()
    page, page_size = query.get("page", 1, int), min(query.get("per_page", 30, int), 100)
    page_issues = issues[(page - 1) * page_size : page * page_size]
    response = jsonify([_describe_issue(repository, issue) for issue in page_issues])
    if page * page_size < len(issues):
        next_query = urlencode({**query.to_dict(), "page": page + 1})
        response.headers["Link"] = f'<{request.base_url}?{next_query}>; rel="next"'
    return response


@blueprint.route(f"{REPOSITORY}/issues/<int:number>", methods=["GET", "PATCH"])
def handle_issue(repository_id: int, number: int) -> Json:
    repository = _load_repository(repository_id)
    if not repository.has_issues:
        raise ResponseError(410, "Issues are disabled for this repo")
    if not 1 <= number <= len(repository.issues):
        raise ResponseError(404, "Not Found")
    issue = repository.issues[number - 1]
    if issue.is_deleted:
        raise ResponseError(410, "This issue was deleted")
    if request.method == "PATCH":
        state, reason = request.get_json()["state"], request.get_json().get("state_reason")
        get_fake().set_issue_state(repository, issue, state, reason, _authenticate())
    return _describe_issue(repository, issue)


def _is_valid_token(access_token: str) -> bool:
    token = get_fake().state.tokens.get(access_token)
    return token is not None and (token.expires_at is None or token.expires_at > get_timestamp())


def _authenticate() -> str:
    access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    if not _is_valid_token(access_token):
        raise ResponseError(401, "Bad credentials")
    return get_fake().state.tokens[access_token].login


def _can_push(repository: Repository) -> bool:
    return _authenticate() in (repository.owner, *repository.collaborators)


def _load_repository(repository_id: int) -> Repository:
    _authenticate()
    for repository in get_fake().state.repositories:
        if repository.id == repository_id and (_can_push(repository) or not repository.private):
            return repository
    raise ResponseError(404, "Not Found")


def _load_administered_repository(repository_id: int) -> Repository:
    repository = _load_repository(repository_id)
    if repository.owner != _authenticate():
        raise ResponseError(404, "Not Found")
    return repository


def _describe_hook(repository: Repository, hook_id: int) -> Json:
    return {"id": hook_id, "config": {**repository.hooks[hook_id]["config"], "secret": "********"}}


def _describe_user(login: str) -> Json:
    return {"id": compute_user_id(login), "login": login}


def _describe_repository(repository: Repository) -> Json:
    return {
        **repository.model_dump(
            mode="json", include={"id", "description", "private", "has_issues", "created_at"}
        ),
        "owner": _describe_user(repository.owner),
        "full_name": repository.full_name,
        "html_url": f"{get_base_url()}/{repository.full_name}",
        "default_branch": DEFAULT_BRANCH,
        "permissions": {"pull": True, "push": _can_push(repository)},
    }


def _describe_issue(repository: Repository, issue: Issue) -> Json:
    kind = "pull" if issue.is_pull_request else "issues"
    closer = _describe_user(issue.closed_by or repository.owner)
    return {
        **issue.model_dump(mode="json", exclude={"author", "is_pull_request", "is_deleted"}),
        "user": _describe_user(issue.author or repository.owner),
        "closed_by": closer if issue.state == "closed" else None,
        **({"pull_request": {"merged_at": None}} if issue.is_pull_request else {}),
        "html_url": f"{get_base_url()}/{repository.full_name}/{kind}/{issue.number}",
    }
