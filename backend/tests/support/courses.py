from io import BytesIO
from uuid import uuid4

from PIL import Image

DELETED_AT = "2026-05-01T10:00:00.000Z"


def build_obstacle(**overrides):
    obstacle = {"id": str(uuid4()), "kind": "jump", "x": 5, "y": 5, "rotation": 0}
    return {**obstacle, "length": None, "curve": None, **overrides}


def build_number_set(obstacle_ids, set_no=1):
    entries = [
        {"number": number, "obstacleId": obstacle_id, "position": "entry", "turnDirection": "auto"}
        for number, obstacle_id in enumerate(obstacle_ids, start=1)
    ]
    return {"setNo": set_no, "entries": entries}


def build_path(point_count, kind="judge", set_no=1):
    points = [{"x": 12.345, "y": 17.891}] * point_count
    return {"setNo": set_no, "kind": kind, "points": points, "isManual": True}


def build_course(**overrides):
    return {
        "id": str(uuid4()),
        "schemaVersion": 1,
        "title": "Saturday agility",
        "units": "m",
        "width": 40,
        "length": 20,
        "type": "agility",
        "grade": "A2",
        "height": 50,
        "club": "Riverside",
        "event": "Spring trial",
        "eventDate": "2026-04-18",
        "judge": "Kim Berg",
        "labels": ["training"],
        "activeSet": 1,
        "obstacles": [build_obstacle(id="a"), build_obstacle(id="b", x=12.345)],
        "numberSets": [],
        "paths": [],
        "rules": {
            "ruleSet": "none",
            "minGap": None,
            "maxGap": None,
            "minLength": None,
            "maxLength": None,
            "dogSize": "large",
            "speed": None,
        },
        "underlayCourseId": None,
        "editedAt": "2026-04-01T08:30:00.250Z",
        "deletedAt": None,
        **overrides,
    }


def build_image(size=(32, 16), color="green", image_format="PNG"):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format)
    return output.getvalue()
