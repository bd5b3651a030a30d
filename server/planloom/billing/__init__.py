"""Premium subscriptions, verified with the App Store and Google Play."""
