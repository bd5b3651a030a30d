from http import HTTPStatus

from flask import Response

from planloom.accounts.schemas import Account
from planloom.auth.current_user import get_current_user
from planloom.billing.schemas import CurrentSubscription, PurchaseProof, SubscriptionDetail
from planloom.billing.service import confirm_purchase
from planloom.billing.settings import LegalDocument
from planloom.billing.subscriptions import find_current_subscription
from planloom.errors import NotFoundError
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import Router
from planloom.services import get_services

router = Router()


@router.add_route("POST", "/purchases")
@limiter.limit("60 per 10 minutes", key_func=get_account_key)
def submit_purchase(body: PurchaseProof) -> Account:
    user = get_current_user()
    confirm_purchase(user, body.store, body.proof)
    return Account.model_validate(user)


@router.add_route("GET", "/subscription")
def get_subscription() -> CurrentSubscription:
    subscription = find_current_subscription(get_current_user().id)
    if subscription is None:
        return CurrentSubscription(subscription=None)
    client = get_services().billing.store_clients.get(subscription.store)
    detail = SubscriptionDetail(
        store=subscription.store,
        status=subscription.status,
        period_end=subscription.period_end,
        management_url=client.get_management_url(subscription.product_id) if client else None,
    )
    return CurrentSubscription(subscription=detail)


@router.add_route("GET", "/legal/<document>", status=HTTPStatus.FOUND, is_public=True)
def redirect_to_legal_document(document: LegalDocument) -> Response:
    url = get_services().billing.legal_urls.get(document)
    if url is None:
        raise NotFoundError("Legal document", document)
    return Response(status=HTTPStatus.FOUND, headers={"Location": url})
