"""Tells running text from list items and titles."""

from app.extraction.rule_based.segments.sentences import CHINESE_VERB
from app.extraction.rule_based.tokens.rule import compile_pattern

MIN_SENTENCE_WORD_COUNT = 4
MAX_ITEM_WORD_COUNT = 15

# Letter case matters: "Why We Test" is a title, and "US" and "Will" are names.
SENTENCE_WORD_PATTERN = compile_pattern(r"""
    \b(?:
        (?-i: ^We | ^You | ^Our | ^I[ '’] | we | your? | us | our | WE | YOUR? | IS | ARE | WILL
            | is | are | was | were | will | has | have | must | should | can | held
            | received | joined | takes?[ ]place )
        | please | let['’]?s | don['’]?t | it['’]s | remember
    )\b
""")
CHINESE_SENTENCE_PATTERN = compile_pattern(rf"""
    [将定拟]于 | 将在 | 我[们有要] | 咱们 | 大家 | 您 | 记得 | 别忘 | 请(?!假)(?<![申邀]请)
    | ，.{{20,80}}。 | {CHINESE_VERB}.{{0,40}}[，。] | 于.{{0,50}}{CHINESE_VERB}
""")
NON_EVENT_PATTERN = compile_pattern(r"""
    \b(?:
        was | were | had | did | said | wrote | met | went | received | joined | graduated
        | (?:minutes|recording)[ ]of | founded
        | born | died | ago | yesterday | since | as[ ]of | from[ ]the[ ]\t
        | last[ ](?:week|night|month|year) | thanks?(?:[ ]you)?[ ]for | cancell?ed | in[ ]case[ ]of
    )(?![a-z])
    | 昨[天日晚] | 上周 | (?:成立|生|毕业)于 | 以来 | 曾[任在于获] | (?:举[办行]|召开)了 | 取消
""")
PLAN_PATTERN = compile_pattern(
    r"\b(?:will(?![ ](?:be[ ]cancel|move))|rescheduled|moved[ ]to)\b|将于"
)


def is_prose(text: str) -> bool:
    word_count = len(text.split())
    if word_count > MAX_ITEM_WORD_COUNT and text.endswith("."):
        return True
    if word_count >= MIN_SENTENCE_WORD_COUNT and SENTENCE_WORD_PATTERN.search(text):
        return True
    return CHINESE_SENTENCE_PATTERN.search(text) is not None


def describes_no_event(sentence: str) -> bool:
    """Return whether `sentence` is about the past, or about something that is called off."""
    return bool(NON_EVENT_PATTERN.search(sentence)) and not PLAN_PATTERN.search(sentence)
