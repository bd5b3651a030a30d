"""Socket connections and the change events that they carry."""
