"""The vocabulary of table headers, in English and Chinese."""

import re
from enum import IntEnum, auto

from app.extraction.rule_based.tokens.rule import HAN, compile_pattern


class Field(IntEnum):
    DATE = auto()
    MONTH = auto()
    WEEKDAY = auto()
    TIME = auto()
    START = auto()
    END = auto()
    PERIOD = auto()
    WEEKS = auto()
    DURATION = auto()
    TITLE = auto()
    SUBJECT = auto()
    NAME = auto()
    DESCRIPTION = auto()
    CATEGORY = auto()
    SHIFT = auto()
    CODE = auto()
    HOME_TEAM = auto()
    AWAY_TEAM = auto()
    LOCATION = auto()
    PERSON = auto()
    NOTES = auto()
    INDEX = auto()
    TRACK = auto()
    UNKNOWN = auto()


TIMING_FIELDS = frozenset(
    {
        Field.DATE,
        Field.MONTH,
        Field.WEEKDAY,
        Field.TIME,
        Field.START,
        Field.END,
        Field.PERIOD,
        Field.WEEKS,
    }
)
# In order of preference as the source of an event's title.
TITLE_FIELDS = (
    Field.TITLE,
    Field.SUBJECT,
    Field.NAME,
    Field.DESCRIPTION,
    Field.CODE,
    Field.CATEGORY,
    Field.SHIFT,
)

_MAX_HEADER_LENGTH = 40
_ANNOTATION_PATTERN = re.compile(r"[(（\[].*|[:：.*]+$|^\W+ ")
# Exported files name their columns "start_time" or "StartTime".
_IDENTIFIER_BOUNDARY_PATTERN = re.compile(r"_|(?<=[a-z])(?=[A-Z])")
_LANGUAGE_BOUNDARY_PATTERN = compile_pattern(rf"(?<={HAN})[ /]+(?=[a-z]{{3}})")

# The first pattern that occurs in a header decides, so "Start Time" is START and not TIME.
_PATTERN_SOURCES = {
    Field.TRACK: r"""
        \b(?:track|room|hall|stage|stream|studio|court|group|class|grade|year|session|section|lane)
        [ -](?:\d{1,4}[a-z]?|[a-z]|[ivx]+)\b
        | [a-z][ ]track$ | (?:会场|教室|论坛|会议室)[ ]?[\dA-Z一二三四五] | [主分]会场
        | [\d一二三四五六七八九](?:班|年级|会场)
    """,
    Field.INDEX: r"^(?:\#|no|(?:s|sl|sr)\.?[ ]?no|序号|编号)$",
    Field.DURATION: r"\b(?:duration|length)\b | 时长",
    Field.WEEKS: r"""
        ^(?:teaching[ ])?(?:weeks?|wks?)(?:[ ]?(?:no|\#|number))?$ | 周次|周数|起止周|教学周|^周$
    """,
    Field.START: r"""
        \b(?:starts?|starting|begins?|depart\w*)\b | ^(?:from|(?:time[ ]|clock[ ])?in)$ | 开始|上班
    """,
    Field.END: r"""
        \b(?:ends?|ending|finish|arrives?)\b(?![ -](?:sem|term))
        | ^(?:to|until|(?:time[ ]|clock[ ])?out)$ | 结束|下班
    """,
    Field.DATE: r"""
        \bdates?\b | ^(?:when|due|deadline|w/c|week[ ](?:of|beginning|commencing))$ | 日期|^日$
    """,
    Field.TIME: r"""
        \b(?:times?|timings?|timeslot|kick-?[ ]?off)\b | ^(?:hours?|slot|ko)$ | 时间|時間|时段
    """,
    Field.WEEKDAY: r"\b(?:week)?days?\b | 星期|周几",
    Field.MONTH: r"^month$ | ^月份?$",
    Field.PERIOD: r"^periods?$ | [节節]次|节数|课节|^节$",
    Field.HOME_TEAM: r"^(?:home(?:[ ]team)?|team[ ]?[1a])$ | 主队",
    Field.AWAY_TEAM: r"""
        ^(?:(?:away|visiting)(?:[ ]team)?|visitors?|team[ ]?[2b]|opponents?|opposition)$ | 客队|对手
    """,
    Field.LOCATION: r"""
        \b(?:locations?|venues?|where|place|address|site|facility)\b
        | ^(?:(?:exam|class|meeting|lecture)[ ]?)?
          (?: rooms?|rm|hall|building|bldg|campus|studio
              |field|court|pitch|ground|stadium|arena|rink
              |branch|cent(?:er|re)|theat(?:er|re)|city|circuit )
          (?:[ ](?:no|number|name|\#)|[ ]?[/&].*)?$
        | 地点|地點|教室|场地|场馆|考场|地址|校区|教学楼|球场|位置|場地|^(?:会场|會場|会议室)$
    """,
    Field.PERSON: r"""
        \b(?:teacher|instructor|lecturer|professor|tutor|speaker|presenter|facilitator|trainer|coach
            |faculty|staff|chair|host|leader|lead|who|author|employee
            |people|person|organi[sz]er|moderator|ta)s?\b
        | 教师|老师|讲师|教练|嘉宾|讲者|人员|[教老講]師|講者
        | (?:[讲講]|[报報]告|汇报|负责|主持|分享)人
    """,
    # "Code and title" heads the titles.
    Field.CODE: r"""
        ^(?!.*(?:\btitle|\bname|名称)) .* (?: \b(?:code|abbreviation)\b | 代码|课程编?号 )
        | ^course[ ](?:no|number|id|\#)$
    """,
    Field.CATEGORY: r"""
        \b(?:type|category|format|component|role|position)\b
        | 类型|类别|形式|性质|岗位
    """,
    Field.SHIFT: r"\b(?:shift|duty)\b | 班次",
    Field.TITLE: r"""
        \b(?:title|topics?|events?|theme)\b | (?:course|subject|module|class|exam|unit|paper)[ ]name
        | 名[称稱]|课程名|[主议議讲講][题題]|[题題]目
    """,
    Field.NOTES: r"""
        \b(?:notes?|remarks?|comments?|readings?|homework|slides|materials?|links?|due|out)\b
        | ^(?:result|score)$ | 备注|作业|说明
    """,
    Field.SUBJECT: r"""
        \b(?:subjects?|courses?|class(?:es)?|modules?|activit(?:y|ies)|sessions?|lectures?|lessons?
            |exam(?:ination)?s?|papers?|talks?|workshop|agenda|program(?:me)?|item|what|tasks?
            |assignments?|assessment|milestone|holidays?|match|fixture|game|meeting|schedule
            |occasion|festival|particulars|phase)\b
        | [课課]程$|科目|活[动動]|[日议議流行]程|事[项項]|[项項]目|环节|安排|对阵
        | 节日|任务|论文|分享
    """,
    Field.NAME: r"\bname\b",
    Field.DESCRIPTION: r"\b(?:description|contents?|details?|summary)\b | 内容|內容",
}
_PATTERNS = {field: compile_pattern(source) for field, source in _PATTERN_SOURCES.items()}


def classify_header(header: str) -> Field:
    """Return the field that `header` names, ignoring an annotation as in "Time (ET)"."""
    name = _ANNOTATION_PATTERN.sub("", header[: 2 * _MAX_HEADER_LENGTH])
    name = _IDENTIFIER_BOUNDARY_PATTERN.sub(" ", name).strip()
    if not name or len(name) > _MAX_HEADER_LENGTH:
        return Field.UNKNOWN
    names = _LANGUAGE_BOUNDARY_PATTERN.split(name)
    matching_fields = (
        field for field, pattern in _PATTERNS.items() if any(map(pattern.search, names))
    )
    return next(matching_fields, Field.UNKNOWN)
