import hashlib
import hmac
import json
import threading

import httpx
from django.conf import settings
from django.test import Client

from payments.gateway import SIGNATURE_HEADER


class FakeGateway:
    """The gateway's HTTP API behind an httpx.MockTransport. Only a test changes a payment's status."""

    def __init__(self):
        self.payments = {}
        self.requests = []
        self.fault = None
        self.is_response_lost = False
        self.lock = threading.Lock()

    def build_client(self):
        return httpx.Client(base_url=settings.GATEWAY_URL, transport=httpx.MockTransport(self.handle_request))

    def handle_request(self, request):
        self.requests.append(request)
        if isinstance(self.fault, Exception):
            raise self.fault
        if self.fault:
            return self.fault
        with self.lock:
            response = self.create_payment(request) if request.method == "POST" else self.get_payment(request)
        if self.is_response_lost:
            raise httpx.ReadTimeout("timed out")
        return response

    def create_payment(self, request):
        fields = json.loads(request.content)
        gateway_ref = f"GW-{fields['reference']}"
        generated_fields = {"gatewayRef": gateway_ref, "paymentUrl": f"https://gateway.test/pay/{gateway_ref}"}
        payment = self.payments.setdefault(gateway_ref, {**fields, **generated_fields, "status": "pending"})
        return httpx.Response(200, json=payment)

    def get_payment(self, request):
        payment = self.payments.get(request.url.path.removeprefix("/payments/"))
        return httpx.Response(200, json=payment) if payment else httpx.Response(404)

    def set_status(self, payment, status, **fields):
        self.payments[payment.gateway_ref].update(status=status, **fields)

    def disconnect(self):
        self.fault = httpx.ConnectError("connection refused")

    def reconnect(self):
        self.fault = None


def post_signed_body(body, secret=None):
    signature = hmac.new((secret or settings.GATEWAY_WEBHOOK_SECRET).encode(), body, hashlib.sha256).hexdigest()
    return Client().post("/payments/notify", body, "application/json", headers={SIGNATURE_HEADER: signature})


def send_notification(payment, secret=None):
    return post_signed_body(json.dumps({"reference": str(payment.pk)}).encode(), secret)


def open_return_page(payment, **query):
    return Client().get("/payments/return", {"reference": str(payment.pk), **query})
