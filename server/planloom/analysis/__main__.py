"""Prints the summary of a PDF as JSON, using the engine that the environment configures."""

import argparse
import json
import sys
from pathlib import Path

from planloom.analysis.errors import AnalysisError
from planloom.command_output import print_output
from planloom.engines import load_command_engines


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m planloom.analysis", description=__doc__)
    parser.add_argument("pdf_path", type=Path, metavar="FILE.pdf")
    pdf_path = parser.parse_args().pdf_path
    analyzer = load_command_engines().analyzer
    try:
        analysis = analyzer.analyze_document(pdf_path, lambda stage: None)
    except AnalysisError as error:
        sys.exit(f"{error.code}: {error}")
    except OSError as error:
        sys.exit(f"file_unreadable: {pdf_path}: {error.strerror}.")
    output = analysis.model_dump(mode="json")
    print_output(json.dumps(output.pop("summary") | output, indent=2, ensure_ascii=False))


if __name__ == "__main__":
    main()
