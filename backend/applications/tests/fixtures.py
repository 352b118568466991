from importlib import import_module

import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from storages.backends.s3 import S3Storage

from catalog.models import Tariff


class InMemoryS3Storage(S3Storage):
    """Signs links as production does, but keeps the objects in a dict and sends no request."""

    def __init__(self, **options):
        super().__init__(**options)
        self.objects = {}

    def _open(self, name, mode="rb"):
        if name not in self.objects:
            raise FileNotFoundError(name)
        return ContentFile(self.objects[name], name=name)

    def _save(self, name, content):
        self.objects[name] = content.read()
        return name

    def delete(self, name):
        self.objects.pop(name, None)

    def exists(self, name):
        return name in self.objects


@pytest.fixture
def stored_objects(settings):
    """Replace the bucket for one test, and return its contents as {file_key: bytes}."""
    backend = {**settings.STORAGES["default"], "BACKEND": f"{__name__}.InMemoryS3Storage"}
    settings.STORAGES = {**settings.STORAGES, "default": backend}
    return default_storage.objects


@pytest.fixture(autouse=True)
def catalog_rows(request):
    """Reload the catalog, which the flush after a transactional test deletes along with every other row."""
    uses_database = request.node.get_closest_marker("django_db") or {"db", "transactional_db"} & {*request.fixturenames}
    if not uses_database:
        return
    request.getfixturevalue("db")
    if not Tariff.objects.exists():
        import_module("catalog.migrations.0002_load_catalog").load_catalog(apps, None)
