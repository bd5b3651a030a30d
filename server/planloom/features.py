"""The modules that declare routes and jobs. Importing this registers every model and job."""

import planloom.apple.jobs
import planloom.auth.jobs
import planloom.mail.jobs
import planloom.notifications.retention
import planloom.oauth.jobs
import planloom.storage_cleanup  # noqa: F401
from planloom.accounts.routes import router as accounts_router
from planloom.activity.routes import router as activity_router
from planloom.announcements.routes import router as announcements_router
from planloom.apple.routes import router as apple_router
from planloom.auth.routes import router as auth_router
from planloom.billing.routes import router as billing_router
from planloom.comments.routes import router as comments_router
from planloom.deliverables.routes import router as deliverables_router
from planloom.documents.routes import router as documents_router
from planloom.exports.routes import router as exports_router
from planloom.forecast.routes import router as forecast_router
from planloom.friends.routes import router as friends_router
from planloom.github.connection_routes import router as github_connection_router
from planloom.github.routes import router as github_router
from planloom.github.webhooks import router as github_webhook_router
from planloom.health.routes import router as health_router
from planloom.integrations.routes import router as integrations_router
from planloom.invites.routes import router as invites_router
from planloom.members.routes import router as members_router
from planloom.notifications.routes import router as notifications_router
from planloom.outputs.routes import router as outputs_router
from planloom.overview.routes import router as overview_router
from planloom.plans.routes import router as plans_router
from planloom.projects.creation import router as project_creation_router
from planloom.projects.routes import router as projects_router
from planloom.projects.summary import router as project_summary_router
from planloom.push.routes import router as push_router
from planloom.rescheduling.routes import router as rescheduling_router
from planloom.sprints.routes import router as sprints_router
from planloom.tasks.board_routes import router as board_router
from planloom.tasks.routes import router as tasks_router

ROUTERS = [
    accounts_router,
    apple_router,
    activity_router,
    announcements_router,
    auth_router,
    billing_router,
    board_router,
    comments_router,
    deliverables_router,
    documents_router,
    exports_router,
    forecast_router,
    friends_router,
    github_connection_router,
    github_router,
    github_webhook_router,
    health_router,
    integrations_router,
    invites_router,
    members_router,
    notifications_router,
    outputs_router,
    overview_router,
    plans_router,
    project_creation_router,
    project_summary_router,
    projects_router,
    push_router,
    rescheduling_router,
    sprints_router,
    tasks_router,
]
ROUTES = [route for router in ROUTERS for route in router.routes]
