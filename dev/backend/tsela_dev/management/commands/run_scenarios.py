import json
import sys
import traceback
from typing import Any

from django.core.management import BaseCommand
from django.core.serializers.json import DjangoJSONEncoder
from django.utils.text import camel_case_to_spaces

from tsela_dev.scenarios import SCENARIOS_BY_NAME


def run_scenario(request: dict[str, Any]) -> dict[str, Any]:
    options = {camel_case_to_spaces(name).replace(" ", "_"): value for name, value in request["options"].items()}
    try:
        return {"result": SCENARIOS_BY_NAME[request["name"]](**options)}
    except Exception:
        return {"error": traceback.format_exc()}


class Command(BaseCommand):
    help = 'Answer each {"name", "options"} line on stdin with a {"result"} or {"error"} line on stdout.'
    requires_system_checks: list[str] = []

    def handle(self, *args: Any, **options: Any) -> None:
        for line in sys.stdin:
            self.stdout.write(json.dumps(run_scenario(json.loads(line)), cls=DjangoJSONEncoder))
            self.stdout.flush()
