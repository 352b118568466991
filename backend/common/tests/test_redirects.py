from common.redirects import redirect_to_app


def test_navigation_with_user_gesture_is_redirected(rf):
    request = rf.get("/", headers={"Sec-Fetch-Mode": "navigate", "Sec-Fetch-User": "?1"})

    assert redirect_to_app(request, "tsela://auth", {"state": "a&b"})["Location"] == "tsela://auth?state=a%26b"


def test_navigation_without_user_gesture_gets_link_and_refresh(rf):
    response = redirect_to_app(rf.get("/", headers={"Sec-Fetch-Mode": "navigate"}), "tsela://auth", {"state": "1"})

    assert (response.status_code, response["Refresh"]) == (200, "0; url=tsela://auth?state=1")
    assert 'href="tsela://auth?state=1">Return to app</a>' in response.text
