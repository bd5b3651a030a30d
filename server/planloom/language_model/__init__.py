"""A client for the operator's chat-completions server. Imports neither Flask nor the database."""
