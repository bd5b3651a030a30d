"""Sign in with Apple."""
