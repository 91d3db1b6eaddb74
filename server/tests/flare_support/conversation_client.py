CLINICIAN_LINE = "If your symptoms are severe or getting worse, please see a clinician."


class ConversationClient:
    """Sends messages about a new flare."""

    def __init__(self, user, **flare_fields):
        self.user = user
        self.flare_id = user.create_record("flares", **flare_fields)["id"]

    def post_message(self, **fields):
        return self.user.post("/analysis/flare-support", json={"flareId": self.flare_id, **fields})

    def get_reply(self, text="", **fields):
        response = self.post_message(text=text, **fields)
        assert response.status_code == 200, response.json
        return response.json

    def list_messages(self):
        return sorted(self.user.list_records("flare-support-messages"), key=lambda row: row["at"])
