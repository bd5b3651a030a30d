"""Creates a project's GitHub repository, and keeps its tasks and issues in step."""
