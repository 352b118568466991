import logging
import time
from collections.abc import Callable

from kombu.exceptions import OperationalError
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)


class RedisCircuitBreaker:
    """Skips Redis calls for `open_seconds` after one fails, so that a request waits for at most one timeout."""

    def __init__(self, open_seconds: float) -> None:
        self.open_seconds = open_seconds
        self.open_until = 0.0

    def run_operation(self, operation: Callable[[], object]) -> bool:
        """Call `operation` unless the circuit is open, and return whether it succeeded."""
        if time.monotonic() < self.open_until:
            return False
        try:
            operation()
        except (RedisError, OperationalError, OSError) as error:
            logger.warning("Redis is unreachable; skipping it for %s s: %r", self.open_seconds, error)
            self.open_until = time.monotonic() + self.open_seconds
            return False
        return True


redis_circuit_breaker = RedisCircuitBreaker(open_seconds=3)
