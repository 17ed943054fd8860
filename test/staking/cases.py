"""Writes cases.json from a surveyor's textbook formulas: quadrant bearings, and no vectors.

Run: python3 test/staking/cases.py > test/staking/cases.json && npx prettier --write test/staking/cases.json
"""
import json
from itertools import product
from math import atan, cos, degrees, dist, hypot, radians, sin


def whole_circle_bearing(departure, latitude):
    reduced = degrees(atan(abs(departure / latitude))) if latitude else 90
    if departure >= 0:
        return reduced if latitude >= 0 else 180 - reduced
    return 180 + reduced if latitude < 0 else 360 - reduced


def radiate(origin, bearing, distance, rise=0):
    east, north, height = origin
    return east + distance * sin(radians(bearing)), north + distance * cos(radians(bearing)), height + rise


def join(start, end):
    departure, latitude = end[0] - start[0], end[1] - start[1]
    return whole_circle_bearing(departure, latitude), hypot(departure, latitude), end[2] - start[2]


def dms(angle):
    minutes, seconds = divmod(round(angle * 3600), 60)
    return f"{minutes // 60 % 360}°{minutes % 60:02}′{seconds:02}″"


class Level:
    """A place on it is a bearing from the centre, a distance and a height. P1 is east, and the rest anticlockwise."""

    first = 90

    def __init__(self, centre):
        self.centre = centre

    def point(self, clock, reach, along):
        return radiate(self.centre, clock, reach, along)

    def place(self, point):
        return join(self.centre, point)


class Upright:
    """The clock runs from the crown, as seen looking against the bearing, so its right hand is bearing - 90."""

    first = 0

    def __init__(self, centre, bearing, grade):
        self.centre, self.bearing, self.slope = centre, bearing, atan(grade / 100)

    def point(self, clock, reach, along):
        right, up = reach * sin(radians(clock)), reach * cos(radians(clock))
        ahead = along * cos(self.slope) - up * sin(self.slope)
        on_line = radiate(self.centre, self.bearing, ahead, along * sin(self.slope) + up * cos(self.slope))
        return radiate(on_line, self.bearing - 90, right)

    def place(self, point):
        bearing, distance, rise = join(self.centre, point)
        ahead, right = (distance * ratio(radians(self.bearing - bearing)) for ratio in (cos, sin))
        up = rise * cos(self.slope) - ahead * sin(self.slope)
        return whole_circle_bearing(right, up), hypot(right, up), ahead * cos(self.slope) + rise * sin(self.slope)


def case(quadrant, order, unit, shape):
    size = {"m": 1, "ft": 3}[unit]
    booked = lambda point: [round(value, 4) for value in point]
    columns = lambda point: [point[1], point[0], point[2]] if order == "northFirst" else list(point)
    centre, radius = [512345.678 * size, 6123456.789, 41.25], 7.5 * size
    facing = {"bearing": 23 + 90 * quadrant, "grade": 4 - 3 * quadrant} if shape == "upright" else None
    circle = Upright(centre, **facing) if facing else Level(centre)
    # The points lie in this quadrant from the station, and the backsight in the next or the one before.
    station = booked(radiate(centre, 225 + 90 * quadrant, 40 * size, 1.5 - quadrant))
    backsight = booked(radiate(station, 90 * quadrant + (140 if unit == "m" else -50), 60 * size))
    clock = circle.first - 72 * quadrant
    target = circle.point(clock, radius, 0)
    bearing, distance, dz = join(station, target)
    angle = (bearing - join(station, backsight)[0]) % 360
    sign = lambda bit: 1 if (quadrant + (4 if unit == "m" else 0)) & bit else -1
    shot = booked(circle.point(clock + 0.06 * sign(1), radius + 0.012 * sign(2), 0.003 * sign(4)))
    shot_clock, reach, along = circle.place(shot)
    around = radians((shot_clock - clock + 180) % 360 - 180) * radius
    figures = lambda *values: [round(value, 7) for value in values]
    return {
        "name": f"{shape}, quadrant {quadrant + 1}, {order}, {unit}",
        "given": {"order": order, "unit": unit, "radius": radius, **(facing or {})},
        "center": figures(*columns(centre)),
        "station": columns(station),
        "backsight": columns(backsight)[:2],
        "shot": columns(shot),
        "point": f"P{quadrant + 1}",
        "bearingAngleDistanceDz": figures(bearing, angle, distance, dz),
        "printed": [dms(bearing), dms(angle), f"{bearing / 0.9:.4f}", f"{angle / 0.9:.4f}"],
        "radialAlongAroundDistance": figures(reach - radius, along, around, dist(shot, target)),
    }


ways = product(range(4), ["eastFirst", "northFirst"], ["m", "ft"], ["level", "upright"])
print(json.dumps([case(*way) for way in ways], ensure_ascii=False))
