import pytest
from django.core.cache import caches

from accounts.tests.browser import PASSWORD
from accounts.tests.factories import OperatorFactory


@pytest.fixture
def account(db):
    return OperatorFactory(email="thandi@example.test", password=PASSWORD)


@pytest.fixture(autouse=True)
def _clear_shared_cache(db):
    """The flush after a transactional test skips the cache table, which has no model."""
    caches["shared"].clear()
