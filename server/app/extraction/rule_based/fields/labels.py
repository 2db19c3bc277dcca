"""Labels that name the role of the text after them: "Where:", 时间：, "Speaker:"."""

import re
from enum import StrEnum, auto

from app.extraction.rule_based.tokens.rule import HAN, compile_pattern


class Role(StrEnum):
    TITLE = auto()
    START = auto()
    END = auto()
    WHEN = auto()
    LOCATION = auto()
    PERSON = auto()
    NOTE = auto()
    # A note whose dates are not those of the event: an abstract, a reading list.
    BACKGROUND = auto()
    # A date under this label belongs to the document, not to an event.
    METADATA = auto()


MAX_LABEL_LENGTH = 30
TIMING_ROLES = (Role.START, Role.END, Role.WHEN, Role.METADATA)
NOTE_ROLES = (Role.PERSON, Role.NOTE, Role.BACKGROUND)

QUALIFIER = r"(?:(?:event|class|course|meeting|exam|appointment|talk|session|seminar)[ ]){0,2}"
OCCASION = r"(?:(?:event|exam|meeting)[ ])?"
DATE_OR_TIME = r"(?:[ _](?:date|time)|时间|日期)?"
CHINESE_QUALIFIER = r"""(?:
    活动|会议|讲座|报告|[上授]课|[考面]试|比赛|培训|演出|课程|举办|直播|答辩|宣讲|就诊|预约
    |演[讲講]|分享|聚[会會]|活動|會議|講座|課程
)?"""
LABELS_BY_ROLE = {
    Role.TITLE: rf"""
        {QUALIFIER}(?:title|topic|sub(?:ject)?) | what
        | (?:event|course|module|activity)(?:[ ]name)?
        | {CHINESE_QUALIFIER}(?:主\s*[题題]|[题題]\s*目|标题|名[称稱]|科目) | 课程 | 活动 | 事项
    """,
    Role.START: rf"{OCCASION}(?:starts?|begins?|departs){DATE_OR_TIME} | from | 开始{DATE_OR_TIME}",
    Role.END: rf"{OCCASION}(?:ends?|finish(?:es)?|arrives){DATE_OR_TIME} | to | 结束{DATE_OR_TIME}",
    Role.WHEN: rf"""
        {QUALIFIER}(?:(?:date|day)s?(?:[ ]?(?:(?:and|&|/)[ ]?)?times?)?|times?) | due
        | when(?:[ ](?:and|&)[ ]where)?
        | {CHINESE_QUALIFIER}(?:[时時]\s*[间間]|日\s*期)(?:[和与及、]?地点)?
    """,
    Role.LOCATION: rf"""
        {QUALIFIER}(?:location|venue|place|room|classroom|address|building)(?:[ ]no\.?)? | where
        | (?:{HAN}{{2}})?(?:地\s*[点點址]) | 教室 | 场地 | 会场 | 考场
    """,
    Role.PERSON: rf"""
        (?:speaker|presenter|instructor|teacher|lecturer|tutor|professor|host|chair|moderator
            |panell?ist|coach|organi[sz]er|facilitator|author|sponsor)s?
        | (?:主讲|报告|主持|演讲|分享)(?:人|嘉宾)? | (?:{HAN}{{2}})?(?:教师|老师) | 讲师 | 嘉宾
        | (?:[主协協承][办辦]|赞助)(?:方|[单單]位)?
    """,
    Role.NOTE: r"""
        notes? | details | description | cost | price | fee | bring | contact | 备?注 | 说明
        | website | url | link | e-?mail | phone | tel | parking | 费用 | 交通 | 联系(?:人|方式)
    """,
    Role.BACKGROUND: r"abstract | bio(?:graphy)? | readings | references | 摘要 | 简介",
    Role.METADATA: r"""
        layout | categories | tags | slug | permalink | dated
        | sent | status | (?:last[ ])?(?:updated|modified|revised)(?:[ ]on)?
        | (?:date[ ])?(?:posted|published|printed|issued|created|exported|generated)(?:[ ]on)?
        | (?:发布|发送|更新|打印|制表|发文)(?:时间|日期)
    """,
}
ROLE_BY_ICON = {**dict.fromkeys("📅📆🗓⏰🕐🕒🕖", Role.WHEN), "📍": Role.LOCATION}

LABEL = "|".join(f"(?P<{role}>{labels})" for role, labels in LABELS_BY_ROLE.items())
# "地点 A101", "Venue is" and "Location -" need no colon.
LABEL_END = r"""(?:
    [:：】] | [ ] (?: (?<=[时時日地][间間期点點址][ ]) | (?<=venue[ ]|ation[ ])(?:is|[-–])[ ] )
)"""
LEADING_LABEL_PATTERN = compile_pattern(
    rf"(?:[一二三四五六七八九]、|[^\w一-鿿]{{0,4}})(?:{LABEL})[ ]*{LABEL_END}[:：\s]*"
)
# A fast test that precedes the patterns above.
LABEL_END_PATTERN = re.compile(r"[:：】](?<!\d.)| (?:(?<=[间間期点點址] )|(?<=[enEN] )[-–iI])")
# In "Term starts:" the last word continues a phrase, and is no label.
INLINE_LABEL_PATTERN = compile_pattern(
    rf"(?<=[\s,，;；/])(?!(?<=[a-z][ ])(?-i:[a-z]))(?=(?:{LABEL})[ ]?[:：])"
)


def split_label(text: str) -> tuple[Role | None, str]:
    """Return the role that the start of `text` names, and the text after the label."""
    has_label_end = LABEL_END_PATTERN.search(text, 1, MAX_LABEL_LENGTH)
    if has_label_end and (match := LEADING_LABEL_PATTERN.match(text)):
        return Role(str(match.lastgroup)), text[match.end() :]
    role = ROLE_BY_ICON.get(text[:1])
    return (role, text[1:].strip()) if role else (None, text)


def is_bare_label(text: str) -> bool:
    """Return whether `text` is a label, with or without its colon, and nothing else."""
    return len(text) < MAX_LABEL_LENGTH and bool(LEADING_LABEL_PATTERN.fullmatch(f"{text}:"))


def read_timing_label(text: str) -> Role | None:
    """Return the role of `text` if it is only a label for a date or time: "Ends", "Posted on"."""
    role, value = split_label(f"{text.strip().removesuffix(' at')}:")
    return role if role in TIMING_ROLES and not value else None


def split_at_labels(text: str) -> list[str]:
    """Split "时间：14:00 地点：A101" before each label."""
    if not LABEL_END_PATTERN.search(text):
        return [text]
    parts = []
    start = 0
    for match in INLINE_LABEL_PATTERN.finditer(text):
        # "Time:" also matches inside "Start Time:".
        leading_label = LEADING_LABEL_PATTERN.match(text, start)
        if leading_label is None or leading_label.end() <= match.start():
            parts.append(text[start : match.start()])
            start = match.start()
    return [*parts, text[start:]]
