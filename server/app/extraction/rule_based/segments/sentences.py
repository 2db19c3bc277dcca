"""Finds the title and location of the event that a sentence announces.

In the patterns, a tab stands where `remove_tokens` has cut a date or time out of the sentence.
"""

import re

from app.extraction.rule_based.description import MAX_SPLIT_LENGTH, Description
from app.extraction.rule_based.fields.cleaning import clean_field, remove_trailing_connector
from app.extraction.rule_based.fields.event_words import (
    CHINESE_EVENT_NOUN,
    EVENT_NOUN,
    has_event_noun,
)
from app.extraction.rule_based.fields.locations import ONLINE_SERVICE, is_location
from app.extraction.rule_based.tokens.numbers import SMALL_NUMBER
from app.extraction.rule_based.tokens.rule import compile_pattern

VERB = r"""(?:
    is | are | was | were | will | has | have | must | should | can | takes?[ ]place | moved
    | (?:start|begin|end|open|close|meet|run|return|resume|depart|leave)s?
)\b"""
# These words belong in the title: "Essay due", "Classes resume".
STATE = r"(?:due|closed|shut[ ]off|resumes?|opens|closes|ends)\b"
FUNCTION_WORD = r"""(?:
    i | we | you | he | she | they | it | us | me | this | that | there | who | which | where
    | everyone | an? | the | our | your | my | their | his | her | its | next | again | please
    | to | for | of | at | in | on | by | from | with | about | until | before | after | starting
    | and | or | but | so | if | is | are | be | have | has | will | do | let | want
    | resumes? | opens | closes | ends | meets | starts | begins
)\b"""
CONTENT_WORD = rf"(?!{FUNCTION_WORD})[^\s,.;:!?()–—-][^\s,.;:!?()]*+"
NOUN_PHRASE = rf"{CONTENT_WORD}(?:[ ](?:(?:of|and|&)[ ])?{CONTENT_WORD}){{0,7}}"
DETERMINER = r"""
    (?:(?:an?|the|our|your|my|their|its|this|next|upcoming|(?:week|month|year)['’]s)[ ]){0,2}
"""
COMPLEMENT = rf"""(?:
    [ ] (?:with|for|(?<=trip[ ])to|(?<=flight[ ])to) [ ] {DETERMINER} (?:dr\.[ ])? {NOUN_PHRASE}
)"""
INVITATION = r"""\b(?:
    (?:join[ ](?:us|me)|together|invite[ds]?|invitation|welcome)\b [^.]{0,40}? \b(?:for|to)
    | (?:host|hold)(?:ing|s)? | having | organi[sz]ing | attend | announce
    | there(?:['’]s|[ ]is|[ ]will[ ]be) | (?:have|has)(?=[ ]an?[ ])
)(?:[ ]attend)?"""
TASK = r"""
    \b(?:(?:required|need|have|remember|forget|sure)[ ]to|must(?![ ]be)|please)[ ]
    (?!note|join|come|arrive) (?P<title>[^\s,.;!?]++(?:[ ](?!to\b|by\b)[^\s,.;!?]++){0,9})
"""
CHINESE_TEXT = r"[^\t，。；！？,;!?：:]"
CHINESE_VERB = r"(?:举办|举行|召开|开展|进行|组织|参加)"

FINAL_STATE_PATTERN = compile_pattern(rf"[ ]{STATE}$")
DEADLINE_PATTERN = compile_pattern(rf"{TASK}[^\t]{{0,80}}\b(?:by|before)[ ]\t")
THEME_PATTERN = compile_pattern(
    rf"题[为是][:：]?[ ]?(?P<title>{CHINESE_TEXT}{{2,60}}?)(?:(?<=[”》])|[，。；,]|$)"
)
# 二、春节：2月5日至13日放假
NUMBERED_ITEM_PATTERN = compile_pattern(
    rf"^{SMALL_NUMBER}[、.][ ]?(?P<title>{CHINESE_TEXT}{{2,20}})[:：][ ]?\t"
)
# "a talk on Quantum Dots"
TOPIC_PATTERN = compile_pattern(rf"""
    \b(?:talk|lecture|seminar|presentation|webinar),?[ ](?:on|about|(?:en)?titled|called):?[ ]
    (?!{ONLINE_SERVICE}) (?P<title> ["“][^"”]{{3,120}}["”] | (?=(?-i:[A-Z])){NOUN_PHRASE} )
""")
DEFINITE_TITLE_PATTERNS = (THEME_PATTERN, TOPIC_PATTERN, DEADLINE_PATTERN, NUMBERED_ITEM_PATTERN)
# In order of reliability.
TITLE_PATTERNS = (
    # "Join us for a picnic"
    compile_pattern(rf"{INVITATION}[ ]{DETERMINER}(?P<title>{NOUN_PHRASE}{COMPLEMENT}?)"),
    # "The final exam is", "Essay 1 is due"
    compile_pattern(rf"""
        (?:^|\b(?:that|note|and)[ ]|[\t:,!–—-][ ]) {DETERMINER}
        (?P<title>{NOUN_PHRASE}{COMPLEMENT}?)
        (?: (?:[ ](?:is|are|will[ ](?:be|remain)))? (?P<state>[ ]{STATE}) | [ ]{VERB} )
    """),
    # "… the team lunch …"
    compile_pattern(
        rf"(?<![\w'’-])(?P<title>(?:{CONTENT_WORD}[ ]){{0,3}}{EVENT_NOUN}{COMPLEMENT}?)"
    ),
    # "Please return the form"
    compile_pattern(TASK),
    # "Learn to Swim runs"
    compile_pattern(rf"^(?!{FUNCTION_WORD})(?P<title>[^\t,]{{3,60}}?)[ ]{VERB}"),
    # 召开家长会
    compile_pattern(rf"""
        {CHINESE_VERB}+ (?:一[次场个])? (?!的|{CHINESE_VERB}) (?P<title>{CHINESE_TEXT}{{2,40}})
    """),
    # 运动会将于
    compile_pattern(rf"""
        (?:^|[，：]|\t的) (?!我|本次|[现兹拟将定原]|学[校院]|公司)
        (?P<title>{CHINESE_TEXT}{{2,40}}?)
        [ ]? 确? (?:[将定拟]*于|[将定]在|安排在|改到|推迟[到至])
    """),
    # 开项目评审会
    compile_pattern(rf"""
        (?:[\t，：的有楼室馆厅\d]|开(?!会|学))
        (?P<title>[^\t，。：的有楼室馆厅开在\d]{{0,8}}{CHINESE_EVENT_NOUN})
    """),
    # 提交申请表
    compile_pattern(rf"(?P<title>(?:提交|上交|完成|缴纳|领取|办理){CHINESE_TEXT}{{2,20}})"),
)

PROPER_NOUN = r"(?-i:[A-Z][a-z]++)"
# "the Green" and "Palo Alto, CA"
PLACE_NAME = rf"""(?:
    the[ ]{PROPER_NOUN}[ ](?:on|at|from)[ ]\t | (?:{PROPER_NOUN}[ ]?){{1,3}},[ ](?-i:[A-Z]{{2}})\b
)"""
# After a `definite` preposition, or before a `verb`, any name is a location.
LOCATION_PATTERN = compile_pattern(rf"""
    (?: (?P<definite> \bat | \t[ ]in(?=[ ]{PROPER_NOUN}) | \b[io]n(?=[ ]{PLACE_NAME}) )
        | @ | \t, | \b(?:in|on|via) )
    [ ] (?:the[ ]|our[ ])? (?!(?:least|latest|all|end|start|beginning|moment|same|time)\b)
    (?P<name>
        (?:st\.[ ]|my[ ])? {CONTENT_WORD}
        (?: (?:[ ]|\.(?=\d)|,[ ](?=\d|room\b)|[ ]of[ ]) {CONTENT_WORD} | [ ](?-i:A)\b ){{0,7}}
    )
""")
CHINESE_LOCATION_PATTERN = compile_pattern(rf"""
    (?:(?P<definite>地点[在为是：:]|位于)|在|于(?!\t)|到|前往) [ ]?
    (?P<name>(?:(?!在){CHINESE_TEXT}){{2,30}}?)
    (?:
        (?P<verb>{CHINESE_VERB}|集合|见|有|开(?![发放])|上课|[考面]试|聚餐|就诊|[签报]到|办理|领?取)
        | [\t，。；！,] | $
    )
""")


def describe_sentence(sentence: str) -> Description:
    sentence = sentence[:MAX_SPLIT_LENGTH]
    return Description(_find_title(sentence), find_sentence_location(sentence))


def names_event(title: str) -> bool:
    """Return whether the title of a sentence is that of an event: "Concert", "Forms due"."""
    return has_event_noun(title) or FINAL_STATE_PATTERN.search(title) is not None


def _find_title(sentence: str) -> str | None:
    for pattern in DEFINITE_TITLE_PATTERNS:
        if match := pattern.search(sentence):
            return _read_title(match)
    titles = [
        _read_title(match) for pattern in TITLE_PATTERNS if (match := pattern.search(sentence))
    ]
    return next(filter(has_event_noun, titles), None) or next(filter(None, titles), None)


def _read_title(match: re.Match[str]) -> str:
    title = clean_field(remove_trailing_connector(match["title"]))
    return title[:1].upper() + title[1:] + (match.groupdict().get("state") or "")


def find_sentence_location(sentence: str) -> str | None:
    matches = [*LOCATION_PATTERN.finditer(sentence), *CHINESE_LOCATION_PATTERN.finditer(sentence)]
    names = [clean_field(match["name"]) for match in matches if _names_location(match)]
    # In "on the beach at Coral Bay" the proper name is the more useful.
    return min(names, key=str.islower, default=None)


def _names_location(match: re.Match[str]) -> bool:
    return bool(match["definite"] or match.groupdict().get("verb")) or is_location(match["name"])
