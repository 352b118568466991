import pytest
from django.core.cache import caches
from django.test import Client
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tests.clients import create_api_client
from accounts.tests.factories import OperatorFactory, ReviewerFactory
from common.circuit_breaker import redis_circuit_breaker

pytest_plugins = ["applications.tests.fixtures", "payments.tests.fixtures"]


@pytest.fixture(autouse=True)
def _reset_process_state():
    caches["default"].clear()
    redis_circuit_breaker.open_until = 0


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def operator(db):
    return OperatorFactory()


@pytest.fixture
def reviewer(db):
    return ReviewerFactory()


@pytest.fixture
def operator_client(operator):
    return create_api_client(operator)


@pytest.fixture
def reviewer_client(reviewer):
    return create_api_client(reviewer)


@pytest.fixture
def administrator_client(db):
    """A browser that is signed in to the admin site."""
    client = Client()
    administrator = User.objects.create_superuser("administrator@example.test")
    client.force_login(administrator, backend="accounts.backends.VerifiedEmailBackend")
    return client
