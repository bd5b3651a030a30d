def list_items(client):
    return client.get("/notifications").json["items"]


def list_titles(client):
    return [item["title"] for item in list_items(client)]


def set_switch(client, notification_type, is_enabled):
    body = {"type": notification_type, "isEnabled": is_enabled}
    return client.patch("/notification-preferences", body).json
