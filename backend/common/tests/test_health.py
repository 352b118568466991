def test_health_takes_no_query(client):
    # Without the db fixture, any query raises.
    assert client.get("/api/health").json() == {"status": "ok"}
