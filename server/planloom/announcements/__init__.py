"""The owner's messages to the whole project."""
