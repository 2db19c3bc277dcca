"""Labels that name a part of the day: "Morning", "FN" (forenoon), 下午."""

from app.extraction.rule_based.tokens.rule import compile_pattern

_DAY_PART_PATTERN = compile_pattern(
    r"morning|(?:fore|after)noon|evening|[ap]\.?m\.?|(?-i:[FA]N)|[上下]午|晚上"
)


def is_day_part(text: str) -> bool:
    return _DAY_PART_PATTERN.fullmatch(text) is not None
