"""Device tokens, and the client of the push gateway."""
