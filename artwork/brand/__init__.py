"""The Remaison mark and the icons made from it."""
