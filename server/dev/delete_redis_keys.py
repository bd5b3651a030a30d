"""Deletes the Redis keys that start with REDIS_KEY_PREFIX."""

import redis

from dev.settings import load_dev_settings

if __name__ == "__main__":
    settings = load_dev_settings()
    client = redis.Redis.from_url(settings.redis_url)
    for key in client.scan_iter(match=f"{settings.redis_key_prefix}:*"):
        client.delete(key)
