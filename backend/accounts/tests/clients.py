from rest_framework.test import APIClient

from accounts.sessions import create_session


def create_api_client(user):
    """Return a client that sends a new bearer token of `user`."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session(user)}")
    return client
