import pytest

from applications.tests.factories import ApplicationFactory
from payments.tests.helpers import start_attempt


@pytest.fixture
def application(operator):
    return ApplicationFactory(owner=operator, awaiting_payment=True)


@pytest.fixture
def payment(application, fake_gateway):
    """A pending attempt that the gateway knows."""
    return start_attempt(application)
