from typing import Any

from celery import Task
from django.conf import settings
from django.db import transaction
from kombu.pools import producers

from common.circuit_breaker import redis_circuit_breaker


def enqueue_on_commit(task: Task, *args: Any) -> None:
    """Queue `task` after the commit. With Redis down the call is dropped, so a Beat task must find the work again."""

    def enqueue_task() -> None:
        redis_circuit_breaker.run_operation(lambda: _publish_task(task, args))

    transaction.on_commit(enqueue_task, robust=True)


def _publish_task(task: Task, args: tuple[Any, ...]) -> None:
    # Celery's default connection retries for many seconds, which suits the worker but not a request.
    timeout_seconds = settings.REDIS_TIMEOUT_SECONDS
    options = {"max_retries": 0, "socket_timeout": timeout_seconds, "socket_connect_timeout": timeout_seconds}
    producer_pool = producers[task.app.connection_for_write(transport_options=options)]
    with producer_pool.acquire(block=True) as producer:
        task.apply_async(args, producer=producer, retry=False)
