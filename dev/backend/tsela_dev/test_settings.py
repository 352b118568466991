"""Settings for pytest: tasks run inline and live events stay in the process."""

import os

# The concurrency tests hold one connection for each of their threads.
os.environ.setdefault("DATABASE_POOL_SIZE", "16")

from tsela_dev.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
