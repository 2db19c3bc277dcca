"""Tells sentences from list items, and finds the event that a sentence announces."""

import re

from app.extraction.rule_based.description import MAX_SPLIT_LENGTH, Description
from app.extraction.rule_based.fields.cleaning import clean_field, remove_trailing_connector
from app.extraction.rule_based.fields.event_words import (
    CHINESE_EVENT_NOUN,
    EVENT_NOUN,
    has_event_noun,
)
from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.tokens.rule import compile_pattern

MIN_SENTENCE_WORD_COUNT = 4
MAX_ITEM_WORD_COUNT = 15

PRONOUN = r"(?:i|we|you|he|she|they|it|this|that|there|who|which|everyone|let)"
VERB = r"""(?:
    is | are | was | were | will | has | have | must | should | can | takes?[ ]place | starts? | begins?
    | ends? | opens? | closes? | meets? | runs? | returns? | resumes? | departs? | leaves? | moved
)"""
# These words belong in the title: "Essay due", "Classes resume".
STATE = r"(?:due|closed|shut[ ]off|resumes?|opens|closes|ends)"
FUNCTION_WORD = rf"""(?:
    {PRONOUN} | an? | the | our | your | my | their | his | her | its | next | to | for | of | at | in
    | on | by | from | with | and | or | but | so | if | about | is | are | be | have | has | will | do
    | us | me | want | resumes? | opens | closes | ends | meets | starts | begins | s | ll | re | where | until | starting | please | again | before | after
)\b"""
CONTENT_WORD = rf"(?!{FUNCTION_WORD})[^\s,.;:!?()–—-][^\s,.;:!?()]*+"
NOUN_PHRASE = rf"{CONTENT_WORD}(?:[ ](?:(?:of|and|&)[ ])?{CONTENT_WORD}){{0,7}}"
DETERMINER = r"(?:(?:an?|the|our|your|my|their|its|this|next|upcoming)[ ]){0,2}"
COMPLEMENT = (
    rf"(?:[ ](?:with|for|(?<=trip[ ])to|(?<=flight[ ])to)[ ]{DETERMINER}(?:dr\.[ ])?{NOUN_PHRASE})"
)
CHINESE_PHRASE = r"[^\t，。；！？,;!?：:]"
CHINESE_VERB = r"(?:举办|举行|召开|开展|进行|组织|参加)"

PROSE_PATTERN = compile_pattern(r"""
    \b(?: (?-i:we|^We|^You|^Our|^I[ '’]|your?|us|our|is|are|was|were|will|has|have|must|should|received|joined)
        | (?-i:WE|YOUR?|IS|ARE|WILL) | please | let['’]?s | don['’]?t | it['’]s | remember )\b
""")
CHINESE_PROSE_PATTERN = compile_pattern(
    rf"[将定拟]于|将在|，.{{20,80}}。|我[们有要]|咱们|大家|请(?!假)(?<![申邀]请)|您|记得|别忘|{CHINESE_VERB}.{{0,40}}[，。]|于.{{0,50}}{CHINESE_VERB}"
)
# Text about the past, or about something that will not happen.
NON_EVENT_PATTERN = compile_pattern(r"""
    \b(?:was|were|had|did|ago|yesterday|since|founded|born|died|said|received|joined|graduated|from[ ]the[ ]\t|wrote|met|went|cancell?ed
        |as[ ]of|thanks?(?:[ ]you)?[ ]for|last[ ](?:week|night|month|year|\t))(?![a-z])
    | 昨[天日晚] | 上周 | (?:成立|生|毕业)于 | 曾[任在于获] | 取消 | (?:举[办行]|召开)了
""")

TASK = r"""
    \b(?:(?:required|need|have|remember|forget|sure)[ ]to|must(?![ ]be)|please)[ ]
    (?!note|join|come|arrive) (?P<title>[^\s,.;!?]++(?:[ ](?!to\b|by\b)[^\s,.;!?]++){0,9})
"""
DEADLINE_PATTERN = compile_pattern(rf"{TASK}[^\t]{{0,80}}\b(?:by|before)[ ]\t")
THEME_PATTERN = compile_pattern(
    rf"题[为是][:：]?[ ]?(?P<title>{CHINESE_PHRASE}{{2,60}}?)(?:(?<=[”》])|[，。；,]|$)"
)
# In order of reliability. Tabs stand where the sentence had its date and time tokens.
TITLE_PATTERNS = tuple(
    compile_pattern(pattern)
    for pattern in (
        rf"""\b(?: (?:join[ ](?:us|me)|together|invited?|invites|invitation|welcome)\b[^.]{{0,40}}?\b(?:for|to)
                | host(?:ing|s)? | hold(?:ing|s)? | having | organi[sz]ing | attend | announce
                | there(?:['’]s|[ ]is|[ ]will[ ]be) | ha(?:ve|s)(?=[ ]an?[ ]) )
            [ ](?:attend[ ])?{DETERMINER} (?P<title>{NOUN_PHRASE}{COMPLEMENT}?)""",
        rf"""(?:^|\b(?:that|note)[ ]|\band[ ]|[\t:,!–—-][ ]) {DETERMINER}
            (?P<title>{NOUN_PHRASE}{COMPLEMENT}?)
            (?<![ ]been)(?: (?:[ ](?:is|are|will[ ](?:be|remain)))?(?P<state>[ ]{STATE}) | [ ]{VERB} )\b""",
        rf"(?<![\w'’-])(?P<title>(?:{CONTENT_WORD}[ ]){{0,3}}{EVENT_NOUN}{COMPLEMENT}?)",
        TASK,
        rf"^(?!{FUNCTION_WORD})(?P<title>[^\t,]{{3,60}}?)[ ]{VERB}\b",
        rf"{CHINESE_VERB}+(?:一[次场个])?(?P<title>(?!的|{CHINESE_VERB}){CHINESE_PHRASE}{{2,40}})",
        rf"(?:^|[，：]|\t的)(?!我|[现兹拟将定原]|学[校院]|公司)(?P<title>{CHINESE_PHRASE}{{2,40}}?)[ ]?(?:[将定拟]*于|[将定]在|安排在|改到|推迟[到至])",
        rf"(?:[\t，：的有楼室馆厅\d]|开(?!会|学))(?P<title>[^\t，。：的有楼室馆厅开在\d]{{0,8}}{CHINESE_EVENT_NOUN})",
        rf"(?P<title>(?:提交|上交|完成|缴纳|领取|办理){CHINESE_PHRASE}{{2,20}})",
    )
)
LOCATION_PATTERN = compile_pattern(rf"""
    (?:\b(?P<definite>at)|@|\bin|\bon|\bvia)[ ](?:the[ ]|our[ ])?
    (?P<name>(?:st\.[ ]|my[ ])?{CONTENT_WORD}(?:(?:[ ]|\.(?=\d)|,[ ](?=\d|room\b)|[ ]of[ ]){CONTENT_WORD}|[ ](?-i:A)\b){{0,7}})
""")
CHINESE_LOCATION_PATTERN = compile_pattern(rf"""
    (?:(?P<definite>地点[在为是：:]|位于)|在|于(?!\t)|到|前往)[ ]?
    (?P<name>(?:(?!在){CHINESE_PHRASE}){{2,30}}?)
    (?:(?P<verb>{CHINESE_VERB}|集合|见|开(?![发放])|上课|考试|聚餐|面试|就诊|取号|签到|报到|办理|领取|有)|[\t，。；！,]|$)
""")


def is_prose(text: str) -> bool:
    word_count = len(text.split())
    if CHINESE_PROSE_PATTERN.search(text) or (
        word_count > MAX_ITEM_WORD_COUNT and text.endswith(".")
    ):
        return True
    return word_count >= MIN_SENTENCE_WORD_COUNT and bool(PROSE_PATTERN.search(text))


def describes_no_event(sentence: str) -> bool:
    return NON_EVENT_PATTERN.search(sentence) is not None


def describe_sentence(sentence: str) -> Description:
    """Read `sentence`, from which `remove_tokens` has cut the tokens."""
    sentence = sentence[:MAX_SPLIT_LENGTH]
    return Description(_find_title(sentence), _find_location(sentence))


def _find_title(sentence: str) -> str | None:
    if definite_match := THEME_PATTERN.search(sentence) or DEADLINE_PATTERN.search(sentence):
        return _read_title(definite_match)
    titles = [
        _read_title(match) for pattern in TITLE_PATTERNS if (match := pattern.search(sentence))
    ]
    return next(filter(has_event_noun, titles), None) or next(filter(None, titles), None)


def _read_title(match: re.Match[str]) -> str:
    title = clean_field(remove_trailing_connector(match["title"]))
    return title[:1].upper() + title[1:] + (match.groupdict().get("state") or "")


def _find_location(sentence: str) -> str | None:
    matches = [*LOCATION_PATTERN.finditer(sentence), *CHINESE_LOCATION_PATTERN.finditer(sentence)]
    return next((clean_field(match["name"]) for match in matches if _names_location(match)), None)


def _names_location(match: re.Match[str]) -> bool:
    return bool(match["definite"] or match.groupdict().get("verb")) or is_location(match["name"])
