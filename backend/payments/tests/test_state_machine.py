"""Random orders of operator, reviewer, gateway and clock actions must keep money and permits consistent."""

from contextlib import ExitStack, suppress
from datetime import UTC, datetime, timedelta
from itertools import combinations

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, seed, settings, strategies
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule, run_state_machine_as_test
from rest_framework.exceptions import APIException

from accounts.tests.factories import ReviewerFactory
from applications.models import Application
from applications.services import review
from applications.services.renewals import renew_permit
from applications.services.revocation import revoke_permit_and_renewals
from applications.services.submission import resubmit_application, submit_application
from applications.tests.factories import ApplicationFactory
from payments.models import Payment
from payments.services.checkout import cancel_application
from payments.tasks import close_lapsed_renewals, reconcile_payments
from payments.tests.fake_gateway import open_return_page, send_notification
from payments.tests.helpers import start_attempt
from permits.models import Permit
from permits.nightly_job import run_nightly_job
from vehicles.tests.factories import VehicleFactory

RANDOM_SEED = 20270110
START_TIME = datetime(2027, 1, 10, 8, 0, tzinfo=UTC)
REVIEWED_STATUSES = ("under_review", "info_requested", "approved", "rejected")

# 0 is the newest record, which is the likeliest to accept the action.
record_indexes = strategies.sampled_from([0, 0, 1])
durations = strategies.sampled_from([timedelta(minutes=31), timedelta(days=25), timedelta(days=330)])


def select_record(queryset, index):
    """Return a list of at most one record."""
    return list(queryset[index : index + 1])


class PermitLifecycleMachine(RuleBasedStateMachine):
    """One vehicle, type and country, so that every application competes with the others.

    A refusal (APIException) is a valid outcome of any action; any other exception fails the test.
    """

    def __init__(self, gateway):
        super().__init__()
        self.gateway = gateway
        self.exit_stack = ExitStack()
        self.exit_stack.enter_context(transaction.atomic())
        self.clock = self.exit_stack.enter_context(time_machine.travel(START_TIME))
        self.received_cents_by_gateway_ref = {}
        gateway.payments.clear()
        gateway.reconnect()

        self.reviewer = ReviewerFactory()
        self.vehicle = VehicleFactory()

    @initialize(stage=strategies.sampled_from(["renewal", "paid_renewal", "second_attempt", "first_attempt"]))
    def advance_to_stage(self, stage):
        """Some runs start at a late stage, which a short random sequence seldom reaches."""
        self.submit_new_application()
        if stage == "second_attempt":
            self.finish_at_gateway(0, "failed", send_notification)
            self.act_as_operator(0, "pay")
        if stage in ("renewal", "paid_renewal"):
            self.pay_and_approve_newest_application()
            self.submit_renewal()
        if stage == "paid_renewal":
            self.finish_at_gateway(0, "paid", send_notification)

    def select_application(self, index):
        return select_record(Application.objects.order_by("-created_at"), index)

    @rule()
    def submit_new_application(self):
        draft = ApplicationFactory(owner=self.vehicle.owner, vehicle=self.vehicle, with_documents=True)
        try:
            start_attempt(submit_application(draft.pk))
        except APIException:
            Application.objects.filter(pk=draft.pk, status="draft").delete()

    @rule()
    def submit_renewal(self):
        for permit in select_record(Permit.objects.order_by("-issued_at"), 0):
            self.clock.shift(max(permit.valid_to - timezone.localdate() - timedelta(days=20), timedelta()))
            with suppress(APIException):
                start_attempt(submit_application(renew_permit(permit.pk).pk))

    @rule(index=record_indexes, action=strategies.sampled_from(["pay", "pay", "cancel", "resubmit"]))
    def act_as_operator(self, index, action):
        for application in self.select_application(index):
            with suppress(APIException):
                if action == "pay":
                    start_attempt(application)
                elif action == "cancel":
                    cancel_application(application)
                else:
                    resubmit_application(application.pk)

    @rule(index=record_indexes, action=strategies.sampled_from(["approve", "approve", "reject", "request_info"]))
    def act_as_reviewer(self, index, action):
        for application in self.select_application(index):
            options = {"expected_version": application.version, "reviewer": self.reviewer}
            with suppress(APIException):
                if action == "approve":
                    review.approve_application(application.pk, **options)
                elif action == "reject":
                    review.reject_application(application.pk, reason="Not insured.", **options)
                else:
                    review.request_information(application.pk, text="Send the policy.", **options)

    @rule()
    def pay_and_approve_newest_application(self):
        self.act_as_operator(0, "pay")
        self.finish_at_gateway(0, "paid", send_notification)
        self.act_as_reviewer(0, "approve")

    @rule(indexes=strategies.permutations([0, 1]))
    def pay_two_newest_attempts(self, indexes):
        for index in indexes:
            self.finish_at_gateway(index, "paid", open_return_page)

    @rule(index=record_indexes)
    def revoke_permit(self, index):
        for permit in select_record(Permit.objects.order_by("-issued_at"), index):
            with suppress(APIException):
                revoke_permit_and_renewals(permit.pk, actor=self.reviewer, reason="Not roadworthy.")

    @rule(
        index=record_indexes,
        outcome=strategies.sampled_from(["paid", "failed", "underpaid"]),
        trigger_check=strategies.sampled_from([send_notification, open_return_page, None]),
    )
    def finish_at_gateway(self, index, outcome, trigger_check):
        for payment in select_record(Payment.objects.exclude(gateway_ref=""), index):
            is_unpaid = payment.gateway_ref not in self.received_cents_by_gateway_ref
            if is_unpaid and outcome == "failed":
                self.gateway.set_status(payment, "failed")
            elif is_unpaid:
                amount_cents = payment.amount_cents if outcome == "paid" else 100
                self.gateway.set_status(payment, "paid", amountCents=amount_cents)
                self.received_cents_by_gateway_ref[payment.gateway_ref] = amount_cents
            if trigger_check:
                trigger_check(payment)

    @rule()
    def toggle_gateway_outage(self):
        if self.gateway.fault:
            self.gateway.reconnect()
        else:
            self.gateway.disconnect()

    @rule(duration=durations)
    def advance_clock_and_run_jobs(self, duration):
        self.clock.shift(duration)
        reconcile_payments()
        close_lapsed_renewals()
        run_nightly_job()

    @invariant()
    def check_reviewed_applications_are_paid(self):
        for application in Application.objects.filter(events__status__in=REVIEWED_STATUSES).distinct():
            applied_payment = application.payments.get(status="paid", refund_reason="")
            assert self.received_cents_by_gateway_ref[applied_payment.gateway_ref] == application.fee_cents

    @invariant()
    def check_recorded_money_is_applied_or_refundable(self):
        refundable_ids = Payment.objects.filter_refundable().values("pk")
        applied_payments = Payment.objects.exclude(received_cents=None).exclude(pk__in=refundable_ids)
        assert not applied_payments.exclude(application__status__in=REVIEWED_STATUSES).exists()

    @invariant()
    def check_unrevoked_permits_do_not_overlap(self):
        for earlier, later in combinations(Permit.objects.exclude(status="revoked").order_by("valid_from"), 2):
            assert earlier.valid_to < later.valid_from

    def check_all_money_is_recorded(self):
        """The gateway repeats its notification only where it reversed a final status; polling must find the rest."""
        self.gateway.reconnect()
        for payment in Payment.objects.filter(is_settled=True, received_cents=None):
            send_notification(payment)
        reconcile_payments()
        recorded_amounts = Payment.objects.exclude(received_cents=None).values_list("gateway_ref", "received_cents")
        assert dict(recorded_amounts) == self.received_cents_by_gateway_ref

    def teardown(self):
        with self.exit_stack:
            self.check_all_money_is_recorded()
            transaction.set_rollback(True)


@pytest.mark.django_db
def test_random_action_orders_keep_money_and_permits_consistent(fake_gateway):
    machine_settings = settings(
        max_examples=60, stateful_step_count=30, deadline=None, database=None, suppress_health_check=list(HealthCheck)
    )

    @seed(RANDOM_SEED)
    def create_machine():
        return PermitLifecycleMachine(fake_gateway)

    run_state_machine_as_test(create_machine, settings=machine_settings)
