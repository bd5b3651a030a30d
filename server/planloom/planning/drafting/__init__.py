"""The built-in drafting engine: rules and vocabulary, with no model and no network."""

from planloom.planning.drafting.drafter import BuiltinDrafter

__all__ = ["BuiltinDrafter"]
