"""The default analysis engine. docs/analysis.md describes its stages."""

from planloom.analysis.builtin.analyzer import BuiltinAnalyzer

__all__ = ["BuiltinAnalyzer"]
