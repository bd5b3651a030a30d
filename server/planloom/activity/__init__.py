"""The record of every change to a project."""
