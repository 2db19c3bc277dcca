"""Arabic and Chinese numbers, and lists of number ranges."""

from app.extraction.rule_based.tokens.rule import RANGE_SEPARATOR, compile_pattern

CHINESE_DIGITS = str.maketrans("零〇一二两三四五六七八九", "001223456789")
CHINESE_NUMBER = r"(?:[一二三四五]?十[一二三四五六七八九]?|零?[一二两三四五六七八九]|零)"
SMALL_NUMBER = rf"(?:\d{{1,2}}(?!\d)|{CHINESE_NUMBER})"

NUMBER_RANGE_PATTERN = compile_pattern(
    rf"(?P<first>{SMALL_NUMBER}) (?: [周节]? {RANGE_SEPARATOR} 第? (?P<last>{SMALL_NUMBER}) )?"
)


def parse_number(text: str) -> int:
    """Parse "12", 十二, 二十 or 二〇二七."""
    tens, ten_sign, ones = text.translate(CHINESE_DIGITS).partition("十")
    if not ten_sign:
        return int(tens)
    return int(tens or 1) * 10 + int(ones or 0)


def parse_number_list(text: str) -> tuple[int, ...]:
    """Expand "1-3,5" to (1, 2, 3, 5). Numbers have at most two digits."""
    numbers: set[int] = set()
    for match in NUMBER_RANGE_PATTERN.finditer(text):
        first = parse_number(match["first"])
        last = parse_number(match["last"] or match["first"])
        numbers.update(range(first, last + 1))
    return tuple(sorted(numbers))
