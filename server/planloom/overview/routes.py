from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.overview.my_work import load_my_work
from planloom.overview.project_list import load_project_list
from planloom.overview.schemas import MyWork, ProjectList

router = Router()


@router.add_route("GET", "/projects")
def list_projects() -> ProjectList:
    """Return the caller's projects. A large project's forecast follows in a `user.changed`."""
    return ProjectList(projects=load_project_list(get_current_user()))


@router.add_route("GET", "/my-work")
def get_my_work() -> MyWork:
    return load_my_work(get_current_user())
