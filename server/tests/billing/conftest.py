from threading import Thread

import pytest
from flask import Flask, abort, request
from sqlalchemy import update
from werkzeug.serving import make_server

from dev.fake_stores import FakeStores
from dev.fake_stores.purchases import FakePurchase
from planloom.billing.jobs import enqueue_due_subscription_lookups
from planloom.billing.models import Subscription
from planloom.billing.purchases import Store
from planloom.clock import get_now


class StoreDriver:
    """Makes and changes purchases in the fake stores, which it serves on a loopback port."""

    def __init__(self, directory):
        app = Flask(__name__)
        self.server = make_server("127.0.0.1", 0, app, threaded=True)
        self.fakes = FakeStores(directory, f"http://127.0.0.1:{self.server.port}")
        self.failure = None
        app.register_blueprint(self.fakes.create_blueprint())
        app.before_request(self._apply_failure)

    def _apply_failure(self):
        if self.failure and self.failure[1] in request.path:
            abort(self.failure[0])

    def fail_requests(self, status, path_part=""):
        self.failure = (status, path_part)

    def restore_service(self):
        self.failure = None

    def create_purchase(self, store, buyer=None, **fields):
        account_id = buyer and str(buyer.user.id)
        return self.fakes.purchases.save(FakePurchase(store=store, account_id=account_id, **fields))

    def load_purchase(self, purchase):
        return self.fakes.purchases.load(purchase.id)

    def update_purchase(self, purchase, **fields):
        self.fakes.purchases.save(self.load_purchase(purchase).model_copy(update=fields))

    def submit_purchase(self, client, purchase, proof=None):
        body = {"store": purchase.store, "proof": proof or self.fakes.create_proof(purchase)}
        return client.post("/purchases", body)

    def subscribe(self, store, client, **fields):
        purchase = self.create_purchase(store, client, **fields)
        assert self.submit_purchase(client, purchase).status_code == 200
        return purchase


@pytest.fixture(scope="session")
def shared_stores(tmp_path_factory):
    driver = StoreDriver(tmp_path_factory.mktemp("stores"))
    Thread(target=driver.server.serve_forever, daemon=True).start()
    yield driver, driver.fakes.create_billing()
    driver.server.shutdown()


@pytest.fixture
def stores(shared_stores, replace_services):
    driver, billing = shared_stores
    driver.restore_service()
    replace_services(billing=billing)
    return driver


@pytest.fixture(params=Store)
def store(request):
    return request.param


@pytest.fixture
def get_plan():
    return lambda client: client.get("/account").json["plan"]


@pytest.fixture
def run_lookups(app, session, run_jobs):
    """Run the periodic job as if every scheduled lookup were due."""

    def run_due_lookups():
        is_scheduled = Subscription.next_lookup_at.is_not(None)
        session.execute(update(Subscription).where(is_scheduled).values(next_lookup_at=get_now()))
        session.commit()
        enqueue_due_subscription_lookups.run(app)
        run_jobs()

    return run_due_lookups
