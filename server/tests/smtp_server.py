"""A local SMTP server that keeps what it receives."""

import re
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.network import LOOPBACK_HOST, find_free_port


class Mailbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_reset_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()


@contextmanager
def serve_smtp(**options):
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname=LOOPBACK_HOST, port=mailbox.port, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
