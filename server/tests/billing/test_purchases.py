from datetime import timedelta
from functools import partial
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import delete

from dev.fake_stores import FakeStores
from dev.fake_stores.credentials import generate_chain
from dev.fake_stores.purchases import FakePurchase
from planloom.accounts.models import User
from planloom.billing.purchases import Store
from planloom.clock import get_now
from tests.api_client import get_error, receive_events
from tests.concurrency import run_concurrently


@pytest.mark.parametrize("is_test", [True, False])
def test_a_verified_purchase_gives_premium(stores, store, owner, is_test):
    purchase = stores.create_purchase(store, owner, is_test=is_test)

    response = stores.submit_purchase(owner, purchase)

    assert response.json["plan"] == "premium"
    subscription = owner.get("/subscription").json["subscription"]
    assert (subscription["store"], subscription["status"]) == (store, "active")


def test_a_purchase_lifts_the_project_quota(stores, factory):
    client = factory.create_client(projects_created=5)
    stores.subscribe(Store.APP_STORE, client)

    response = client.post("/projects", {"id": uuid4(), "summary": {"title": "Sixth"}})

    assert response.status_code == 201


def test_a_purchase_reaches_the_users_other_devices(stores, owner):
    socket = owner.connect_socket()

    stores.subscribe(Store.APP_STORE, owner)

    assert receive_events(socket, "user.changed")[0]["staleTopics"] == ["account"]


def test_submitting_a_purchase_again_succeeds(stores, store, owner):
    purchase = stores.subscribe(store, owner)

    assert stores.submit_purchase(owner, purchase).json["plan"] == "premium"


@pytest.mark.parametrize("state", ["active", "expired", "billing_retry"])
def test_an_expired_purchase_is_refused(stores, store, owner, get_plan, state):
    expires_at = get_now() - timedelta(days=2)
    purchase = stores.create_purchase(store, owner, state=state, expires_at=expires_at)

    assert get_error(stores.submit_purchase(owner, purchase)) == (409, "purchase_expired")
    assert get_plan(owner) == "free"


def test_another_product_is_refused(stores, store, owner):
    purchase = stores.create_purchase(store, owner, product_id="stickers")

    assert get_error(stores.submit_purchase(owner, purchase)) == (409, "purchase_invalid")


@pytest.mark.parametrize("proof", ["404", "a.b.c", "not a proof/ü?"])
def test_an_unknown_proof_is_refused(stores, store, owner, proof):
    response = stores.submit_purchase(owner, FakePurchase(store=store), proof)

    assert get_error(response) == (409, "purchase_invalid")


def test_an_old_proof_grants_nothing_after_a_refund(stores, store, owner, get_plan):
    purchase = stores.subscribe(store, owner)
    old_proof = stores.fakes.create_proof(purchase)
    stores.update_purchase(purchase, state="refunded")

    response = stores.submit_purchase(owner, purchase, old_proof)

    assert get_error(response) == (409, "purchase_expired")
    assert get_plan(owner) == "free"


def test_a_purchase_refunded_before_its_first_submission_is_refused(stores, store, owner, get_plan):
    purchase = stores.create_purchase(store, owner)
    old_proof = stores.fakes.create_proof(purchase)
    stores.update_purchase(purchase, state="refunded")

    assert get_error(stores.submit_purchase(owner, purchase, old_proof))[1] == "purchase_expired"
    assert get_plan(owner) == "free"


def test_a_purchase_made_for_another_account_is_refused(stores, store, owner, member, get_plan):
    purchase = stores.create_purchase(store, owner)

    assert get_error(stores.submit_purchase(member, purchase)) == (409, "purchase_claimed")
    assert get_plan(member) == "free"


def test_a_purchase_that_names_no_account_serves_one(stores, store, factory, get_plan):
    clients = [factory.create_client() for _ in range(4)]
    purchase = stores.create_purchase(store)

    responses = run_concurrently(
        [partial(stores.submit_purchase, client, purchase) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert [get_plan(client) for client in clients].count("premium") == 1


def test_a_deleted_accounts_purchase_can_be_restored(stores, store, session, owner, member):
    purchase = stores.subscribe(store, owner)
    session.execute(delete(User).where(User.id == owner.user.id))
    session.commit()

    assert stores.submit_purchase(member, purchase).json["plan"] == "premium"


def test_buying_again_from_another_account_moves_the_subscription(stores, owner, member, get_plan):
    purchase = stores.subscribe(Store.APP_STORE, owner)
    stores.update_purchase(purchase, account_id=str(member.user.id))

    stores.submit_purchase(member, purchase)

    assert (get_plan(owner), get_plan(member)) == ("free", "premium")


@pytest.mark.parametrize("status", [401, 429, 500])
def test_a_store_failure_is_reported_as_temporary(stores, store, owner, get_plan, status):
    purchase = stores.create_purchase(store, owner)
    stores.fail_requests(status)

    assert get_error(stores.submit_purchase(owner, purchase)) == (503, "store_unavailable")
    assert get_plan(owner) == "free"


class TestAppStore:
    @pytest.fixture
    def purchase(self, stores, owner):
        return stores.create_purchase(Store.APP_STORE, owner)

    @pytest.fixture
    def assert_refused(self, stores, owner, purchase, get_plan):
        def assert_proof_is_refused(proof):
            response = stores.submit_purchase(owner, purchase, proof)
            assert get_error(response) == (409, "purchase_invalid")
            assert get_plan(owner) == "free"

        return assert_proof_is_refused

    @pytest.mark.parametrize(
        "claims",
        [
            {"bundleId": "com.example.other"},
            {"environment": "Xcode"},
            {"environment": "LocalTesting"},
            {"expiresDate": None},
        ],
        ids=str,
    )
    def test_a_wrong_claim_is_refused(self, stores, purchase, assert_refused, claims):
        assert_refused(stores.fakes.app_store.sign_transaction(purchase, **claims))

    def test_a_chain_to_another_root_is_refused(self, stores, purchase, assert_refused):
        assert_refused(stores.fakes.app_store.sign_transaction(purchase, generate_chain()))

    def test_a_signature_by_another_key_is_refused(self, stores, purchase, assert_refused):
        other_key = generate_chain().leaf_key
        chain = stores.fakes.credentials.chain.model_copy(update={"leaf_key": other_key})

        assert_refused(stores.fakes.app_store.sign_transaction(purchase, chain))

    def test_an_unsigned_transaction_is_refused(self, stores, purchase, assert_refused):
        proof = stores.fakes.create_proof(purchase)
        claims = jwt.decode(proof, options={"verify_signature": False})
        headers = {"x5c": stores.fakes.credentials.chain.certificates}

        assert_refused(jwt.encode(claims, None, "none", headers))

    @pytest.mark.parametrize("oid_name", ["leaf_oid", "intermediate_oid"])
    def test_a_chain_without_apples_extension_is_refused(
        self, stores, purchase, assert_refused, replace_services, tmp_path, oid_name
    ):
        fakes = FakeStores(tmp_path, f"http://127.0.0.1:{stores.server.port}")
        fakes.credentials.chain = generate_chain(**{oid_name: "1.2.3.4"})
        replace_services(billing=fakes.create_billing())

        assert_refused(fakes.create_proof(purchase))


class TestPlay:
    def test_a_pending_payment_gives_nothing_yet(self, stores, owner, get_plan):
        purchase = stores.create_purchase(Store.PLAY, owner, state="pending")

        assert get_error(stores.submit_purchase(owner, purchase)) == (409, "purchase_pending")
        assert get_plan(owner) == "free"

    def test_a_purchase_is_acknowledged(self, stores, owner, run_jobs):
        purchase = stores.subscribe(Store.PLAY, owner)

        run_jobs()

        assert stores.load_purchase(purchase).is_acknowledged

    def test_a_failed_acknowledgement_is_repeated(self, stores, owner, run_jobs, run_lookups):
        stores.fail_requests(503, ":acknowledge")
        purchase = stores.subscribe(Store.PLAY, owner)
        run_jobs()
        assert not stores.load_purchase(purchase).is_acknowledged

        stores.restore_service()
        run_lookups()

        assert stores.load_purchase(purchase).is_acknowledged

    def test_a_replaced_token_loses_its_premium(self, stores, owner, member, get_plan, run_lookups):
        old_purchase = stores.subscribe(Store.PLAY, owner)

        stores.subscribe(Store.PLAY, member, replaced_id=old_purchase.id)
        run_lookups()

        assert (get_plan(owner), get_plan(member)) == ("free", "premium")

    def test_a_replaced_token_cannot_be_submitted_later(self, stores, owner, member, get_plan):
        old_purchase = stores.create_purchase(Store.PLAY)
        stores.subscribe(Store.PLAY, owner, replaced_id=old_purchase.id)

        assert get_error(stores.submit_purchase(member, old_purchase))[1] == "purchase_expired"
        assert get_plan(member) == "free"

    def test_the_management_link_names_the_subscription(self, stores, owner):
        stores.subscribe(Store.PLAY, owner)

        url = owner.get("/subscription").json["subscription"]["managementUrl"]

        assert url.endswith("/subscriptions?sku=premium.monthly&package=app.planloom.dev")
