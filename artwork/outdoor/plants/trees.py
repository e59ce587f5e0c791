"""Trees built by joining random crown points to the nearest branch."""

from dataclasses import dataclass

import numpy as np
from bpy.types import Mesh

from artwork.outdoor.plants.builder import PlantBuilder
from artwork.outdoor.plants.sampling import (
    UP,
    FloatArray,
    Palette,
    interpolate_colors,
    normalize_vectors,
    sample_colors,
    sample_directions,
    sample_random_field,
    sample_uniform,
)


@dataclass(frozen=True)
class Species:
    height: float
    crown_radius: float
    trunk_height: float
    trunk_radius: float
    leaf_colors: Palette
    leaf_length: float
    leaf_count: int = 50_000
    leaf_aspect: float = 0.65
    bark_colors: Palette = ("#4A4036", "#6B5F50")
    twig_count: int = 520
    spray_height: float = 0.5
    """Height of a twig's leaf spray relative to its width: low for tiers, above 1 for a weeping tree."""


OAK = Species(11, 4.6, 2.2, 0.3, ("#3C5A2C", "#5C7A36", "#869A48"), 0.125, 100_000)
LINDEN = Species(12, 3.5, 1.8, 0.24, ("#4B6C30", "#6F8E3C", "#9DAF55"), 0.115, 95_000, spray_height=0.8)
AUTUMN_MAPLE = Species(10, 4, 2, 0.24, ("#8F4A28", "#C2843A", "#D6B552"), 0.17)
BIRCH = Species(
    9,
    2.0,
    2.4,
    0.11,
    ("#5E7F33", "#A5B651"),
    0.08,
    26_000,
    bark_colors=("#77726A", "#F0ECE2", "#E6E1D6"),
    spray_height=1.5,
)
SERVICEBERRY = Species(4.4, 1.7, 0.5, 0.075, ("#557A30", "#86A341", "#B3BD55"), 0.062, 17_000, twig_count=300)
CHERRY = Species(4.8, 2.3, 1.2, 0.1, ("#D9AEBE", "#F0D8E2", "#FAF2F6"), 0.05, 26_000, 0.85, twig_count=340)
OLIVE = Species(3.9, 1.8, 0.9, 0.17, ("#5A6E48", "#8A9B72", "#B7C1A0"), 0.09, 24_000, 0.26, spray_height=1)
RED_MAPLE = Species(
    3.2, 1.9, 0.6, 0.08, ("#6A2024", "#A23428", "#CC6238"), 0.065, 24_000, twig_count=190, spray_height=0.25
)


def _sample_crown(species: Species) -> FloatArray:
    directions = sample_directions(species.twig_count * 3)
    radius_scales = 1 + 0.15 * sample_random_field(directions, 3)
    points = directions * (radius_scales * sample_uniform(0.04, 1, len(directions)) ** 0.36)[:, None]
    points = points[sample_random_field(points, 4.5) > -0.25][: species.twig_count]
    half_height = (species.height - species.trunk_height) / 2
    points[:, :2] *= 1 - 0.25 * points[:, 2:]
    radii = (species.crown_radius, species.crown_radius, half_height * 0.88)
    return np.asarray(points * radii + UP * (species.trunk_height + half_height * 1.05))


def _build_skeleton(species: Species, targets: FloatArray) -> tuple[FloatArray, list[int]]:
    """Return the node positions and the index of each node's parent, which always precedes it."""
    fork = np.array([0.04, 0.03, 1]) * species.trunk_height
    nodes = np.array([-0.1 * UP, fork])
    parents = [0, 0]
    # The root's infinite cost prevents branches below the fork.
    path_lengths = [np.inf, 0.0]
    step_length = species.height / 22
    for target in targets[np.argsort(np.linalg.norm(targets - fork, axis=1))]:
        distances = np.linalg.norm(nodes - target, axis=1)
        # Adding the path length from the fork to the cost makes branches leave their parent at an acute angle.
        parent = int(np.argmin(distances + 0.55 * np.array(path_lengths)))
        step_count = int(distances[parent] / step_length) + 1
        steps = np.linspace(nodes[parent], target, step_count + 1)[1:]
        path_lengths += list(path_lengths[parent] + np.linspace(0, distances[parent], step_count + 1)[1:])
        parents += [parent, *range(len(nodes), len(nodes) + step_count - 1)]
        nodes = np.concatenate([nodes, steps + sample_directions(step_count) * step_length * 0.17])
    return nodes, parents


def _add_branches(builder: PlantBuilder, species: Species, targets: FloatArray) -> None:
    nodes, parents = _build_skeleton(species, targets)
    subtree_sizes = np.ones(len(nodes))
    for index in range(len(nodes) - 1, 0, -1):
        subtree_sizes[parents[index]] += subtree_sizes[index]
    radii = species.trunk_radius * (subtree_sizes / subtree_sizes[0]) ** 0.48
    spines = np.stack([nodes[parents], nodes + (nodes - nodes[parents]) * 0.08], axis=1)[1:]
    spine_radii = np.stack([np.minimum(radii[parents], radii * 1.25), radii], axis=1)[1:]
    builder.add_stems(spines, spine_radii, sample_colors(species.bark_colors, len(nodes))[1:, None], 7)


def create_tree(species: Species) -> Mesh:
    builder = PlantBuilder()
    twigs = _sample_crown(species)
    _add_branches(builder, species, twigs)

    # Leaves line short shoots that radiate from each twig, which gives the crown an irregular outline.
    leaves_per_shoot = 12
    origins = twigs[np.arange(species.leaf_count // leaves_per_shoot) % len(twigs)]
    outward = normalize_vectors(origins - twigs.mean(axis=0))
    shoot_lengths = species.crown_radius * 0.2 * sample_uniform(0.4, 1.2, len(origins), 1)
    shoots = (sample_directions(len(origins)) + 0.4 * outward) * (1, 1, species.spray_height) * shoot_lengths
    fractions = np.linspace(0.15, 1, leaves_per_shoot)[:, None]
    bases = (origins[:, None] + shoots[:, None] * fractions).reshape(-1, 3)
    leaf_count = len(bases)
    bases += sample_directions(leaf_count) * species.leaf_length * 0.5
    normals = sample_directions(leaf_count) + 0.6 * UP + 0.6 * np.repeat(outward, leaves_per_shoot, axis=0)
    shades = 0.5 + 0.18 * sample_random_field(bases, 4 / species.crown_radius) + sample_uniform(-0.25, 0.25, leaf_count)
    colors = interpolate_colors(species.leaf_colors, shades)
    builder.add_leaves(bases, normals, species.leaf_length, colors, species.leaf_aspect)
    return builder.build_mesh(gloss=0.015)
