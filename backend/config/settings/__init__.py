"""Production settings, read from the environment. `.env.example` lists every variable."""

from config.settings.api import *  # noqa: F403
from config.settings.core import *  # noqa: F403
from config.settings.security import *  # noqa: F403
from config.settings.services import *  # noqa: F403
