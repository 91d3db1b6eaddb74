"""Development tooling. The production package never imports it."""
