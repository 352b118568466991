import logging

from celery import shared_task

from permits.nightly_job import run_nightly_job

logger = logging.getLogger(__name__)


@shared_task
def run_nightly_permit_job() -> None:
    logger.info("Nightly permit job finished: %s", run_nightly_job())
