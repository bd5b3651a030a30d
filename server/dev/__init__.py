"""The development entry point, fakes of outside services, and seed data."""
