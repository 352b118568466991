import pytest

from payments.tests.fake_gateway import FakeGateway


@pytest.fixture
def fake_gateway(monkeypatch):
    """Route the gateway client's requests to an in-memory gateway for one test."""
    gateway = FakeGateway()
    client = gateway.build_client()
    monkeypatch.setattr("payments.gateway.get_http_client", lambda: client)
    return gateway
