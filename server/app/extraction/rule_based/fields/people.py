"""Recognises the names of speakers and teachers."""

from app.extraction.rule_based.fields.event_words import has_event_noun
from app.extraction.rule_based.tokens.rule import HAN, compile_pattern

MAX_NAME_LENGTH = 60

NAME_WORD = r"(?-i:[A-ZÀ-Þ](?:[a-zß-ɏ'’-]++[A-Za-z]*+|\.))"
FULL_NAME = rf"{NAME_WORD}(?:[ ]{NAME_WORD}){{1,2}}"
COMMON_SURNAMES = (
    "王李张刘陈杨黄赵吴周徐孙马朱胡郭何林罗郑梁谢宋唐许韩邓冯曹彭曾肖田董潘袁蔡蒋余于杜叶程魏苏吕丁"
    "卢姚沈钟姜崔谭陆范汪廖韦贾夏付邹熊孟秦邱侯江尹薛闫段雷龙黎史陶贺毛郝顾龚邵万钱戴严莫孔"
)

TITLED_PERSON_PATTERN = compile_pattern(rf"""
    (?:dr|prof|professor|mrs?|ms|miss|coach|rev)(?:\.[ ]?|[ ]) [^\s\d]++ (?:[ ][^\s\d]++){{0,4}}
    | {HAN}{{1,4}}[ ]?(?:老师|副?教授|博士|讲师|院士|研究员|教练)
    | (?:by|with)[ ]{FULL_NAME}
    | (?-i:[A-Z]\.)[ ]?{NAME_WORD}
""")
CHINESE_NAME_PATTERN = compile_pattern(
    rf"[{COMMON_SURNAMES}]{HAN}{{1,2}}(?<![会课学赛展节日论语艺径])"
)
NAME_LIST_PATTERN = compile_pattern(rf"{FULL_NAME}(?:(?:,[ ]|,?[ ](?:and|&)[ ]){FULL_NAME}){{0,9}}")
SUBJECT_WORD_PATTERN = compile_pattern(r"""
    (?: [a-z]{4}ing | [st]ions? | ics | ogy | try | phy | ences? | ments? | ures? | sis | ity
        | systems | studies | design | theory | history | data | lab )\b
""")


def is_person(text: str) -> bool:
    """Return whether an honorific, an initial or a Chinese surname marks `text` as a name."""
    if len(text) > MAX_NAME_LENGTH or has_event_noun(text):
        return False
    return bool(TITLED_PERSON_PATTERN.fullmatch(text) or CHINESE_NAME_PATTERN.fullmatch(text))


def resembles_names(text: str) -> bool:
    """Return whether `text` has the form of full names, as a short title in title case also has."""
    if NAME_LIST_PATTERN.fullmatch(text) is None:
        return False
    return not (SUBJECT_WORD_PATTERN.search(text) or has_event_noun(text))
