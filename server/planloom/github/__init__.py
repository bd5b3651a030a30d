"""Creates a project's GitHub repository, and synchronizes its tasks and issues."""
