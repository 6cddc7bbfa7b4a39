"""One run. It starts in the run's folder, where each input has its parameter's name."""

import pkgutil
import sys
from pathlib import Path

from gismap_engine.params import TOOLS
from gismap_engine.report import ToolError, report

LONGEST_ERROR = 1000


def run_tool(tool_id: str, params: str) -> Path:
    tool = TOOLS[tool_id]
    function = pkgutil.resolve_name(f"gismap_engine.tools.{tool.function}")
    return Path(function(tool.params.model_validate_json(params)))


def main() -> None:
    try:
        output = run_tool(sys.argv[1], Path("params.json").read_text())
    except ToolError as error:
        report(error=str(error)[:LONGEST_ERROR])
    except Exception as error:
        report(error=f"{type(error).__name__}: {error}"[:LONGEST_ERROR])
        raise
    else:
        report(output=output.name)


if __name__ == "__main__":
    main()
