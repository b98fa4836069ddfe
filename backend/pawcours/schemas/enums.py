from enum import StrEnum


class Units(StrEnum):
    METRES = "m"
    FEET = "ft"


class Language(StrEnum):
    ENGLISH = "en"
    GERMAN = "de"
    FRENCH = "fr"
    ITALIAN = "it"
    DANISH = "da"
    PORTUGUESE = "pt"
    SPANISH = "es"
    DUTCH = "nl"


class CourseType(StrEnum):
    AGILITY = "agility"
    JUMPING = "jumping"
    HOOPER = "hooper"


class ObstacleKind(StrEnum):
    JUMP = "jump"
    OXER = "oxer"
    LONG_JUMP = "longJump"
    WALL = "wall"
    TYRE = "tyre"
    TUNNEL = "tunnel"
    COLLAPSED_TUNNEL = "collapsedTunnel"
    A_FRAME = "aFrame"
    DOG_WALK = "dogWalk"
    SEESAW = "seesaw"
    WEAVES = "weaves"
    TABLE = "table"
    START = "start"
    FINISH = "finish"
    HOOP = "hoop"
    BARREL = "barrel"
    HOOPER_TUNNEL = "hooperTunnel"
    GATE = "gate"
    HANDLER_AREA = "handlerArea"


class EntryPosition(StrEnum):
    ENTRY = "entry"
    EXIT = "exit"
    CENTER = "center"


class TurnDirection(StrEnum):
    AUTO = "auto"
    LEFT = "left"
    RIGHT = "right"


class PathKind(StrEnum):
    DOG = "dog"
    JUDGE = "judge"
    HANDLER = "handler"


class RuleSetId(StrEnum):
    NONE = "none"
    FCI_AGILITY = "fciAgility"
    FCI_JUMPING = "fciJumping"
    FCI_HOOPERS_H1 = "fciHoopersH1"
    FCI_HOOPERS_H2 = "fciHoopersH2"
    FCI_HOOPERS_H3 = "fciHoopersH3"


class DogSize(StrEnum):
    SMALL = "small"
    LARGE = "large"


class ShareKind(StrEnum):
    FULL = "full"
    CREW = "crew"
