"""Seeded Schemathesis runs: no server error, and no response that differs from openapi.yaml."""

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.sessions import create_session
from config.wsgi import application
from tests.routes import OK, OPENAPI_PATH, ROUTES

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("stored_objects", "fake_gateway", "_keep_connection")]

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
EXAMPLE_COUNT = 25
ROUTE_CALLERS = [
    pytest.param(route, caller, id=f"{route}-{caller}")
    for route in ROUTES
    for caller, expected_status in [("operator", route.expected_statuses[1]), ("reviewer", route.expected_statuses[3])]
    if expected_status == OK
]


@pytest.fixture(scope="module")
def schema():
    api_schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    api_schema.app = application
    # test_access.py covers missing tokens. Generated ones would stop requests at the 401.
    api_schema.config.generation.update(with_security_parameters=False)
    return api_schema


@pytest.fixture
def _keep_connection():
    """Keep the test's transaction open across WSGI requests, as Django's own test client does."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def get_operation(schema, route):
    method, path = route.operation.split()
    return schema[path][method]


def build_path_parameters(operation, record):
    return {parameter.name: str(record.pk) for parameter in operation.path_parameters}


@pytest.mark.parametrize(("route", "caller"), ROUTE_CALLERS)
def test_successful_response_matches_schema(schema, route, caller, operator, request):
    operation, record = get_operation(schema, route), route.create_record(operator)
    data = {name: str(value) if name.endswith("Id") else value for name, value in route.build_data(record).items()}
    location = "query" if operation.method == "get" else "body"
    case = operation.Case(path_parameters=build_path_parameters(operation, record), **{location: data} if data else {})
    headers = {"Authorization": f"Bearer {create_session(request.getfixturevalue(caller))}"}

    response = case.call_and_validate(headers=headers, checks=CHECKS)

    assert response.status_code < 300


@pytest.mark.parametrize(("route", "caller"), ROUTE_CALLERS)
def test_generated_requests_get_documented_responses(schema, route, caller, operator, request):
    operation, record = get_operation(schema, route), route.create_record(operator)
    headers = {"Authorization": f"Bearer {create_session(request.getfixturevalue(caller))}"}
    cases = st.one_of([operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode])

    @seed(1)
    @settings(max_examples=EXAMPLE_COUNT, deadline=None, database=None, suppress_health_check=list(HealthCheck))
    @given(case=cases)
    def check_case(case):
        # A random id would stop every request at the 404.
        case.path_parameters = build_path_parameters(operation, record)
        with transaction.atomic():
            case.call_and_validate(headers=headers, checks=CHECKS)
            transaction.set_rollback(True)

    check_case()
