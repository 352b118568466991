import pytest

from common.throttling import get_client_ip


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected"),
    [(0, "127.0.0.9", "127.0.0.1"), (1, "127.0.0.8, 127.0.0.9", "127.0.0.9"), (1, "unknown", None)],
)
def test_client_ip_comes_only_from_trusted_proxies(rf, settings, proxy_count, forwarded_for, expected):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}

    assert get_client_ip(rf.get("/", headers={"X-Forwarded-For": forwarded_for})) == expected
