"""NumPy generators that follow the seed of the `random` module, which `reset_scene` sets."""

import random

import numpy as np


def create_generator() -> np.random.Generator:
    return np.random.default_rng(random.getrandbits(32))
