"""Invite links and codes, which make a user a friend of the owner and a member."""
