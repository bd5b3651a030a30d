"""The hand-off of an OAuth authorization from the browser to the app, for any provider."""
