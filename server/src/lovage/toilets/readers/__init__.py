"""Readers that turn each row or element of a file into a RowResult."""
