from http import HTTPStatus
from uuid import UUID

from flask import Response

from planloom.auth.current_user import get_current_user
from planloom.deliverables.access import lock_deliverable
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import FORM_OVERHEAD_BYTES, Router
from planloom.outputs import service
from planloom.outputs.access import load_output, require_owner_or_author
from planloom.outputs.files import create_download_response, store_upload
from planloom.outputs.models import MAX_OUTPUT_FILE_BYTES
from planloom.outputs.schemas import LinkCreation, OutputList, OutputUpload
from planloom.realtime.schemas import ProjectChange
from planloom.tasks.access import load_task, lock_editable_task

MAX_UPLOAD_BYTES = MAX_OUTPUT_FILE_BYTES + FORM_OVERHEAD_BYTES

router = Router()
limit_address_uploads = limiter.shared_limit("1200 per hour", scope="output_uploads")
limit_account_uploads = limiter.shared_limit(
    "120 per hour", scope="output_uploads", key_func=get_account_key
)


@router.add_route("GET", "/tasks/<uuid:task_id>/outputs")
def list_task_outputs(task_id: UUID) -> OutputList:
    _, task = load_task(get_current_user(), task_id)
    return OutputList.model_validate({"outputs": service.list_outputs(task)})


@router.add_route("POST", "/tasks/<uuid:task_id>/link", status=HTTPStatus.CREATED)
def add_task_link(task_id: UUID, body: LinkCreation) -> ProjectChange:
    user = get_current_user()
    project, task = lock_editable_task(user, task_id)
    service.add_link_output(project, task, user, body)
    return service.publish_output_change(project, task)


@router.add_route(
    "POST", "/tasks/<uuid:task_id>/file", status=HTTPStatus.CREATED, max_body_bytes=MAX_UPLOAD_BYTES
)
@limit_address_uploads
@limit_account_uploads
def upload_task_file(task_id: UUID, form: OutputUpload) -> ProjectChange:
    user = get_current_user()
    with store_upload(form) as output:
        project, task = lock_editable_task(user, task_id)
        service.add_output(project, task, user, output)
    return service.publish_output_change(project, task)


@router.add_route("POST", "/deliverables/<uuid:deliverable_id>/link", status=HTTPStatus.CREATED)
def add_deliverable_link(deliverable_id: UUID, body: LinkCreation) -> ProjectChange:
    user = get_current_user()
    project, deliverable = lock_deliverable(user, deliverable_id)
    service.add_link_output(project, deliverable, user, body)
    return service.publish_output_change(project, deliverable)


@router.add_route(
    "POST",
    "/deliverables/<uuid:deliverable_id>/file",
    status=HTTPStatus.CREATED,
    max_body_bytes=MAX_UPLOAD_BYTES,
)
@limit_address_uploads
@limit_account_uploads
def upload_deliverable_file(deliverable_id: UUID, form: OutputUpload) -> ProjectChange:
    user = get_current_user()
    with store_upload(form) as output:
        project, deliverable = lock_deliverable(user, deliverable_id)
        service.add_output(project, deliverable, user, output)
    return service.publish_output_change(project, deliverable)


@router.add_route("GET", "/outputs/<uuid:output_id>/file")
def download_output_file(output_id: UUID) -> Response:
    """The file's bytes, as an attachment."""
    _, output = load_output(get_current_user(), output_id)
    return create_download_response(output)


@router.add_route("DELETE", "/outputs/<uuid:output_id>")
def delete_output(output_id: UUID) -> ProjectChange:
    user = get_current_user()
    project, output = load_output(user, output_id, for_update=True)
    require_owner_or_author(project, output, user)
    parent = service.get_parent(output)
    service.remove_output(project, parent, user, output)
    return service.publish_output_change(project, parent)
