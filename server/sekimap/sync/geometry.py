"""The geometry rules of shapes, in coordinates normalized to the drawing's size."""

from sekimap.enums import ShapeKind

Point = tuple[float, float]

EXACT_POINT_COUNTS: dict[ShapeKind, int] = {"text": 1, "line": 2, "arrow": 2, "rect": 2}
MIN_POLYGON_POINT_COUNT = 3
# Rounding gives collinear points an area slightly above zero.
AREA_TOLERANCE = 1e-12


def compute_area(points: list[Point]) -> float:
    """Applies the shoelace formula."""
    edges = zip(points, [*points[1:], points[0]], strict=True)
    return abs(sum(x1 * y2 - x2 * y1 for (x1, y1), (x2, y2) in edges)) / 2


def validate_geometry(kind: ShapeKind, points: list[Point]) -> None:
    if kind in EXACT_POINT_COUNTS:
        if len(points) != EXACT_POINT_COUNTS[kind]:
            raise ValueError(f"kind {kind} requires a point count of {EXACT_POINT_COUNTS[kind]}")
    elif len(points) < MIN_POLYGON_POINT_COUNT:
        raise ValueError(f"kind {kind} requires at least {MIN_POLYGON_POINT_COUNT} points")
    elif kind == "impact" and compute_area(points) <= AREA_TOLERANCE:
        raise ValueError("kind impact requires a nonzero area")
