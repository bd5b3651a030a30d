from http import HTTPStatus
from uuid import UUID

from flask import Response, send_file

from planloom.auth.current_user import get_current_user
from planloom.exports import service
from planloom.exports.schemas import ExportCreation, ExportList, ExportState
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import Router

router = Router()


@router.add_route("POST", "/exports", status=HTTPStatus.ACCEPTED)
@limiter.limit("600 per hour")
@limiter.limit("20 per hour", key_func=get_account_key)
def create_export(body: ExportCreation) -> ExportState:
    """Replaces the previous export in this format. If that is pending, it is returned."""
    return ExportState.model_validate(service.start_export(get_current_user(), body))


@router.add_route("GET", "/exports")
def list_exports() -> ExportList:
    return ExportList.model_validate({"exports": service.list_exports(get_current_user())})


@router.add_route("GET", "/exports/<uuid:export_id>")
def download_export(export_id: UUID) -> Response:
    """The file of a ready export, as an attachment."""
    path, file_name = service.locate_file(get_current_user(), export_id)
    return send_file(path, as_attachment=True, download_name=file_name)
