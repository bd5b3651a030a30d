"""Sign-up, sign-in, sessions and mailed codes."""
