from planloom.billing.purchases import Store
from planloom.billing.settings import LegalDocument
from planloom.http.router import Router
from planloom.schema import Schema
from planloom.services import get_services

router = Router()


class Integrations(Schema):
    apple_sign_in: bool
    # The stores whose purchases the server can verify.
    billing_stores: list[Store]
    github: bool
    # The documents to which /legal/{document} leads.
    legal_documents: list[LegalDocument]


@router.add_route("GET", "/integrations", is_public=True)
def get_integrations() -> Integrations:
    return Integrations(
        apple_sign_in=get_services().apple_client is not None,
        billing_stores=list(get_services().billing.store_clients),
        github=get_services().github_oauth_app is not None,
        legal_documents=list(get_services().billing.legal_urls),
    )
