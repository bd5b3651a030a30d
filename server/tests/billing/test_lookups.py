from datetime import timedelta

import pytest
from sqlalchemy import select, update

from planloom.billing.jobs import enqueue_due_subscription_lookups
from planloom.billing.models import Subscription
from planloom.billing.purchases import Store
from planloom.billing.subscriptions import SHORT_LOOKUP_INTERVAL
from planloom.clock import get_now


def get_date(day_count):
    return get_now().replace(microsecond=0) + timedelta(days=day_count)


def load_subscription(session):
    session.expire_all()
    return session.scalars(select(Subscription)).one()


def test_a_renewal_extends_the_period(stores, store, owner, session, run_lookups):
    purchase = stores.subscribe(store, owner)
    renewed_until = get_date(60)
    stores.update_purchase(purchase, expires_at=renewed_until)

    run_lookups()

    assert load_subscription(session).period_end == renewed_until


@pytest.mark.parametrize(
    ("state", "day_count", "expected_status", "expected_plan"),
    [
        ("canceled", 10, "canceled", "premium"),
        ("grace_period", 3, "past_due", "premium"),
        ("billing_retry", -0.01, "past_due", "free"),
        ("expired", -0.01, "canceled", "free"),
        ("refunded", 10, "canceled", "free"),
    ],
)
def test_the_stores_state_decides_the_plan(
    stores, store, owner, run_lookups, get_plan, state, day_count, expected_status, expected_plan
):
    purchase = stores.subscribe(store, owner)
    stores.update_purchase(purchase, state=state, expires_at=get_date(day_count))

    run_lookups()

    assert owner.get("/subscription").json["subscription"]["status"] == expected_status
    assert get_plan(owner) == expected_plan


def test_a_recovered_payment_restores_premium(stores, store, owner, run_lookups, get_plan):
    purchase = stores.subscribe(store, owner)
    stores.update_purchase(purchase, state="billing_retry", expires_at=get_date(-20))
    run_lookups()
    stores.update_purchase(purchase, state="active", expires_at=get_date(30))

    run_lookups()

    assert get_plan(owner) == "premium"


@pytest.mark.parametrize(
    ("state", "delay", "expected_plan"),
    [
        ("active", SHORT_LOOKUP_INTERVAL, "premium"),
        ("active", timedelta(minutes=11), "free"),
        ("canceled", timedelta(seconds=1), "free"),
    ],
    ids=str,
)
def test_only_a_renewing_subscription_keeps_premium_until_the_next_lookup(
    stores, owner, get_plan, monkeypatch, state, delay, expected_plan
):
    purchase = stores.subscribe(Store.APP_STORE, owner, state=state)

    monkeypatch.setattr("planloom.accounts.models.get_now", lambda: purchase.expires_at + delay)

    assert get_plan(owner) == expected_plan


def test_a_lookup_is_scheduled_for_the_end_of_the_period(stores, owner, session):
    purchase = stores.subscribe(Store.APP_STORE, owner, expires_at=get_date(0.1))

    assert load_subscription(session).next_lookup_at == purchase.expires_at


def test_a_subscription_that_is_not_due_is_not_looked_up(app, stores, owner, run_jobs, get_plan):
    purchase = stores.subscribe(Store.APP_STORE, owner)
    stores.update_purchase(purchase, state="refunded")

    enqueue_due_subscription_lookups.run(app)
    run_jobs()

    assert get_plan(owner) == "premium"


@pytest.mark.parametrize("status", [401, 404, 503])
def test_a_failed_lookup_changes_nothing_and_is_repeated(
    stores, store, owner, run_lookups, get_plan, status
):
    purchase = stores.subscribe(store, owner)
    expected_subscription = owner.get("/subscription").json
    stores.update_purchase(purchase, state="refunded")
    stores.fail_requests(status)

    run_lookups()
    assert (get_plan(owner), owner.get("/subscription").json) == ("premium", expected_subscription)

    stores.restore_service()
    run_lookups()
    assert get_plan(owner) == "free"


def test_an_older_report_is_ignored(stores, store, owner, session, run_lookups, get_plan):
    purchase = stores.subscribe(store, owner)
    stores.update_purchase(purchase, state="refunded")
    run_lookups()
    session.execute(update(Subscription).values(reported_at=get_date(1)))
    session.commit()
    stores.update_purchase(purchase, state="active")

    run_lookups()

    assert get_plan(owner) == "free"


def test_a_refund_leaves_the_premium_of_another_subscription(stores, owner, run_lookups, get_plan):
    stores.subscribe(Store.PLAY, owner)
    purchase = stores.subscribe(Store.APP_STORE, owner, expires_at=get_date(365))
    stores.update_purchase(purchase, state="refunded")

    run_lookups()

    assert get_plan(owner) == "premium"
    assert owner.get("/subscription").json["subscription"]["store"] == "play"


def test_lookups_stop_long_after_the_end(stores, store, owner, session, run_lookups):
    purchase = stores.subscribe(store, owner)
    stores.update_purchase(purchase, state="expired", expires_at=get_date(-200))

    run_lookups()

    assert load_subscription(session).next_lookup_at is None
