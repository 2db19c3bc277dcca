"""Recognises rooms, venues, addresses and online meeting services."""

from app.extraction.rule_based.tokens.rule import HAN, compile_pattern

MAX_LOCATION_LENGTH = 90

NUMBERED_ROOM = r"""\b
    (?:(?:lecture|seminar|conference|meeting|computer|training|science|sports|main)[ ])?
    (?: room|rm|classroom|hall|lab|studio|building|bldg|theat(?:re|er)|auditorium|suite|store|ward
        |court|field|pitch|rink|gym|pool|gate|stage|floor|ballroom|terminal|office )
    \.?(?:[ ]\#?|\#|(?=\d))
    (?:(?:(?-i:[A-Z]{2,4})[ ]|[a-z]{0,3}[.-]?)\d[\w./-]*+|[a-z]\b(?![ ][a-z]))
"""
ROOM_CODE = r"(?:[a-z]{1,6}\d?[.-]?\d{1,4}(?:[.-]\d{1,4})?[a-z]?|\d{1,2}[a-z]-?\d{2,4})"
# "B2B", and a course with its section: "MATH 210-002".
NON_ROOM_CODE = r"(?:\w2[a-z]|[a-z]{2,5}[ ]?\d{3,4}-0\d\d?)"
BUILDING_AND_NUMBER = r"(?-i:[A-Z][A-Z0-9]{1,7}(?:[ ][A-Z])?[ ][A-Z]?\d{1,4}(?:[.-]\d{1,4})?[A-Z]?)"
VENUE_NOUN = r"""(?:
    (?:class|board|ball|show|tap)?room | hall | cent(?:er|re) | library | auditorium
    | (?:amphi)?theat(?:er|re) | gym(?:nasium)? | stadium | arena | park
    | fields? | grounds? | courts? | pitch | pool
    | rink | church | chapel | cathedral | temple | mosque | hotel | inn | caf[eéÉ] | cafeteria
    | canteen | restaurant | pub | bar | tavern | brewery | kitchen | museum | gallery | cinema
    | studio | building | campus | lounge | lobby | foyer | atrium | plaza | square | gardens?
    | lawn | quad | courtyard | terrace | rooftop | beach | pavilion | (?:club|boat)house | office
    | floor | clinic | hospital | airport | stage | playground | union | commons | hq | school
    | store | resort | lodge | barn | vineyard | winery | mall | (?:maker|hacker|hack)space
)"""
STREET_ADDRESS = r"""\b\d{1,5}[a-z]?,?[ ](?:[\w.'’]++[ ]){1,3}
    (?:st|street|ave|avenue|rd|road|blvd|boulevard|drive|lane|ln|way|place|hwy|pkwy
        |dr(?!\.?[ ][a-z]{3}))\b
"""
ONLINE_SERVICE = r"""(?:
    online | virtual | zoom | (?:microsoft[ ]|ms[ ])?teams | google[ ]meet | webex | discord
    | tencent[ ]meeting | 线上 | 腾讯会议 | 钉钉 | 飞书
)"""
CHINESE_VENUE = rf"""(?:
    {HAN}(?:[楼室馆厅樓館廳]|中心|公园|酒店|大厦|剧[场院]|医院) | [操广球会动育径]场
    | [礼食]堂 | 机房 | 校区 | 门口 | [东西南北正校]门 | \d[楼层室]
)"""
CHINESE_ROOM = rf"""
    (?:{CHINESE_VENUE}|[教区栋座院阶综]) [ ]? [(（]? [东西南北中一二三四五六七八九]?
    [a-z]?-?\d[\w-]*+ (?![级届年人次])
"""
NAME_AND_NUMBER = r"[a-z]{3,}+[ ][a-z]?(?!20[1-3]\d)\d{3,4}[a-z]?"

# A field is a venue if one of its comma-separated parts matches.
VENUE_PATTERN = compile_pattern(rf"""
    (?:^|[,/][ ]?) (?:
        (?:[^\s,-]++[ -]){{0,4}} (?:{VENUE_NOUN}|{NUMBERED_ROOM}) (?:[ ][a-z]?\d[\w.-]*+|[ ][a-z])?
        | (?:{NUMBERED_ROOM}|caf[eéÉ]) (?:[ ][^\s,]++){{1,3}}
        | {ONLINE_SERVICE} (?:[ ](?:meeting|call|webinar|only))? [\d :：-]*+
    ) [ ]? (?:$|[,(/])
    | {STREET_ADDRESS}
    | {CHINESE_VENUE}[a-z]?(?:$|[(（]) | {CHINESE_ROOM} | [路街]\d+号
""")
# A course code has the same form.
ROOM_CODE_PATTERN = compile_pattern(
    rf"(?!{NON_ROOM_CODE}$)(?:{ROOM_CODE}|{BUILDING_AND_NUMBER}|{NAME_AND_NUMBER}|\d{{3}}[a-z]?)"
)
# Within running text only these forms mark where a location starts.
TRAILING_LOCATION_PATTERN = compile_pattern(rf"""
    (?<![^ ]) (?:
        {NUMBERED_ROOM} | (?:main|great|sports|town|village)[ ]{VENUE_NOUN}
        | (?<!to[ ])(?<!for[ ])[a-z]{{1,2}}-?\d{{3}}[a-z]?
    )$
""")
ACTIVITY_PATTERN = compile_pattern(
    r"\b(?:to|at|in|on|for|with|vs?|visit|tour|meet|clean|escape|group|open|no|hours|lec|tut)\b|^room$|参观|前往|[闭开]馆"
)
PLACEHOLDER_PATTERN = compile_pattern(r"tb[acd]|n/a|none|staff|to[ ]be[ ]\w+|无|待定")


def is_location(text: str) -> bool:
    """Return whether all of `text` names a location. "Trip to the Science Museum" does not."""
    if ROOM_CODE_PATTERN.fullmatch(text):
        return not ACTIVITY_PATTERN.search(text)
    return is_venue(text)


def is_venue(text: str) -> bool:
    """Return whether `text` names a location in words, and not by a code such as "MC 2017"."""
    if len(text) > MAX_LOCATION_LENGTH or ACTIVITY_PATTERN.search(text):
        return False
    return VENUE_PATTERN.search(text) is not None


def is_placeholder(text: str) -> bool:
    """Return whether `text` stands for a room or teacher that is not yet assigned."""
    return PLACEHOLDER_PATTERN.fullmatch(text) is not None


def split_trailing_location(text: str) -> tuple[str, str | None]:
    """Split "Math Room B2" into "Math" and "Room B2"."""
    match = TRAILING_LOCATION_PATTERN.search(text)
    return (text[: match.start()], match[0]) if match and match.start() > 0 else (text, None)
