"""What a project hands over."""
