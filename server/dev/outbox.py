"""A mail sender that prints."""

from flask_mail import Mail, Message


class PrintingOutbox(Mail):
    def __init__(self) -> None:
        super().__init__()
        self.messages: list[Message] = []

    def send(self, message: Message) -> None:
        self.messages.append(message)
        print(f"Mail to {message.recipients[0]}: {message.body}", flush=True)
