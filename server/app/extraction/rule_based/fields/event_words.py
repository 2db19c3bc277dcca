"""Words that tell what kind of text a line is: an event's name, a bare heading, a day off."""

from app.extraction.rule_based.tokens.rule import compile_pattern

EVENT_NOUN = r"""\b(?:
    meeting | meet-?up | appointment | interview | call | session | class(?:es)? | lesson | lecture
    | seminar | webinar | workshop | training | tutorial | talk | keynote | panel | presentation
    | demo | review | conference | symposium | summit | hackathon | exam | midterm | quiz | test
    | orientation | party | dinner | lunch | brunch | breakfast | drinks | coffee | picnic | bbq
    | barbecue | potluck | reception | ceremony | wedding | celebration | gala | social | fundraiser
    | festival | fair | sale | concert | recital | rehearsal | audition | performance | show
    | screening | movie | exhibition | practice | game | match | tournament | race | tryout | trip
    | tour | hike | retreat | reunion | event | night | open[ ](?:house|day|evening) | flight
    | reservation | booking | check-?up | delivery | stand-?up | sync | retro | kick-?off | launch
    | assembly | agm | shift | deadline | break
)s?\b"""
CHINESE_EVENT_NOUN = r"""(?:
    会议 | 讲座 | 报告 | 活动 | 考试 | 测验 | 比赛 | [大决初]赛 | 培训 | 典礼 | 仪式 | 沙龙 | 论坛
    | 面试 | 答辩 | 门诊 | 聚餐 | 体检 | 演出 | 彩排 | 团建 | 放假 | [春秋]游 | [上补]课 | 宣讲
    | [开例班年晚大聚长动讨谈讲享乐聘员审结周组]会
)(?![室厅楼])"""
COURSE_CODE = (
    r"(?!week|room|hall|unit|day|year)(?-i:[A-Z]{2,5})[ -]?(?!20[1-3]\d)\d{2,4}[a-z]{0,2}\b"
)

EVENT_NOUN_PATTERN = compile_pattern(rf"{EVENT_NOUN}|{CHINESE_EVENT_NOUN}")
COURSE_HEADING_PATTERN = compile_pattern(rf"""
    {COURSE_CODE}(?:[ -][a-z]?\d\w{{0,2}})?[\s:–—-]++[a-z]{{3}}
    | [a-z][^\d]{{2,60}} (?: [-–][ ]{COURSE_CODE}[ ][-–][ ]\w{{1,4}} | \({COURSE_CODE}\) )$
""")
GENERIC_HEADING_PATTERN = compile_pattern(r"""
    (?:(?: my | your | our | the | full | weekly | daily | upcoming | important | key | tentative
        | general | event | class | course | meeting | work )[ ]){0,3}
    (?: schedule | timetable | agenda | program(?:me)? | calendar | itinerary | events | dates
        | notice | circular | memo | announcements? | reminder | invitation | details | week
        | plans? | fixtures | times | info(?:rmation)? | logistics | about(?:[ ]us)? | map )
    | (?:notice|skip)[ ]to[ ].{1,30} | .{0,20}confirmation
    | (?:hi|hello|hey|dear)\b.{0,30} | save[ ]the[ ]date | you(?:['’]re|[ ]are)[ ]invited(?:[ ]to)?
    | (?:please[ ])?join[ ]us(?:[ ]for)?
    | (?:重要|会议|活动|讲座|温馨)?(?:通知|公告|提示|提醒|预告|日程|议程|安排|日程安排) | 课程?表
    | (?:活动|会议|课程|基本)(?:信息|简介|介绍|详情|流程) | 报名方式 | 联系(?:我们|方式)
    | 邀请函 | (?:各[位学部单班]|尊敬的|亲爱的|@?所有人).{0,12}
""")
CLASS_BREAK_PATTERN = compile_pattern(
    r"\b(?:no[ ](?:class|lecture|seminar|meeting)|holiday|break\b|recess|half.term)|[放寒暑]假|停课"
)
INSTITUTION_PATTERN = compile_pattern(r"""
    \b(?:university|college|school|institute|department|faculty|council|association)\b
    | (?:[大中小]学|学院|公司|委员会)(?:文件)?$
""")
DAY_OFF_PATTERN = compile_pattern(r"""
    (?:day[ ])?off | closed | rest(?:[ ]day)? | not[ ](?:scheduled|working|available) | unavailable
    | no[ ](?:shifts?|events?)(?:[ ]\w+)? | 休息? | 无课?
""")


def has_event_noun(text: str) -> bool:
    return EVENT_NOUN_PATTERN.search(text) is not None


def is_event_type(text: str) -> bool:
    """Return whether `text` is an event noun alone: "Seminar", 学术讲座."""
    return EVENT_NOUN_PATTERN.fullmatch(text.removeprefix("学术")) is not None


def is_course_heading(text: str) -> bool:
    """Return whether `text` is a course code with its name: "CS 341 - Algorithms"."""
    return COURSE_HEADING_PATTERN.match(text) is not None


def is_generic_heading(text: str) -> bool:
    """Return whether `text` is a greeting or a heading that names no event."""
    return GENERIC_HEADING_PATTERN.fullmatch(text.rstrip("!！")) is not None


def is_institution(text: str) -> bool:
    return bool(INSTITUTION_PATTERN.search(text)) and not has_event_noun(text)


def is_class_break(text: str) -> bool:
    return CLASS_BREAK_PATTERN.search(text) is not None


def is_day_off(text: str) -> bool:
    return DAY_OFF_PATTERN.fullmatch(text) is not None
