import pytest

from app.extraction.rule_based.description import Description, split_description


@pytest.mark.parametrize(
    ("text", "title", "location"),
    [
        ("Math \t Room B2", "Math", "Room B2"),
        ("Chem Lab 1", "Chem", "Lab 1"),
        ("CS 101 \t Hall A", "CS 101", "Hall A"),
        ("Yoga (Studio 2)", "Yoga", "Studio 2"),
        ("Lunch at Joe's on \t", "Lunch", "Joe's"),
        ("Chess in the library", "Chess", "library"),
        ("Rovers - United @ Mill Lane, Leeds", "Rovers - United", "Mill Lane, Leeds"),
        ("Dentist \t 12 High Street", "Dentist", "12 High Street"),
        ("Planning | Zoom", "Planning", "Zoom"),
        ("Linear\nAlgebra\nLT1", "Linear Algebra", "LT1"),
        ("Intro to\nModern Art\nLT1", "Intro to Modern Art", "LT1"),
        ("Room 4\tBudget review", "Budget review", "Room 4"),
        ("Gala Venue: The Old Mill", "Gala", "The Old Mill"),
        ("高等数学 教1-101", "高等数学", "教1-101"),
        ("体育（篮球） 体育馆", "体育（篮球）", "体育馆"),
        ("毛泽东思想\n概论\n地点：A101", "毛泽东思想概论", "A101"),
    ],
)
def test_split_description_separates_location(text, title, location):
    assert split_description(text) == Description(title, location)


@pytest.mark.parametrize(
    ("text", "title", "notes"),
    [
        ("Biology Mrs Lee", "Biology", "Mrs Lee"),
        ("Scaling a small database - Jane Doe", "Scaling a small database", "Jane Doe"),
        ("Welcome. Bring your badge", "Welcome", "Bring your badge"),
        ("Briefing https://example.com/join", "Briefing", "https://example.com/join"),
        ("Ethics Speaker: Ana Ruiz", "Ethics", "Speaker: Ana Ruiz"),
        ("数据结构-王芳", "数据结构", "王芳"),
        ("张老师：复习课", "复习课", "张老师"),
    ],
)
def test_split_description_separates_notes(text, title, notes):
    assert split_description(text) == Description(title, notes=notes)


@pytest.mark.parametrize(
    "text",
    [
        "Gym",
        "Class",
        "Learning at Scale",
        "Intro to CS101",
        "Trip to the Science Museum",
        "Unix (part 1): Basics",
        "Leeds - Aston Villa",
    ],
)
def test_split_description_keeps_whole_title(text):
    assert split_description(text) == Description(text)


@pytest.mark.parametrize(
    "text",
    ["\t - Keynote 🚀", "(3) \t Keynote", "Keynote (\t)", "Keynote is on \t.", "Keynote ...... \t"],
)
def test_split_description_removes_leftovers_of_tokens(text):
    assert split_description(text) == Description("Keynote")


def test_split_description_returns_nothing_for_punctuation():
    assert split_description("\t, (\t)") == Description()
