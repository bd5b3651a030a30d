"""The links and files that are attached to a task or a deliverable."""
