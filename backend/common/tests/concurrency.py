from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

THREAD_COUNT = 12


def run_concurrently(functions):
    """Start all functions together, each on its own connection, and return their results or exceptions in order.

    The calling test needs `django_db(transaction=True)`, so that the threads see its rows.
    """
    functions = list(functions)
    barrier = Barrier(len(functions), timeout=30)

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        except Exception as error:
            return error
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        return list(executor.map(run_function, functions))
