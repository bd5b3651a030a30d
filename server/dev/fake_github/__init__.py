"""A stand-in for GitHub that keeps state and gives the documented responses."""
