"""Tasks, their dependencies and the board."""
