import pytest

from tests.support.normalization import select_fields
from tests.support.tables import extract_table_events


@pytest.mark.parametrize(
    "cell",
    [
        "植物生//理学★//(1-2节)1-3周/博学//楼204/王芳/考试/学//分:2.0",
        "10020植物生理学//◇//(1-2节)1-//3周/校区:东区/场//地:博学楼204/教师:王芳",
    ],
)
def test_registrar_record_may_wrap_at_any_character(cell):
    events = extract_table_events(f"节次 | 周一 | 周二\n1 | {cell} |")

    assert select_fields(events, "title", "location", "slot_codes", "week_numbers") == [
        ("植物生理学", "博学楼204", ["1", "2"], [1, 2, 3])
    ]


def test_cell_may_hold_several_registrar_records():
    cell = "植物学★//(1-2节)1-2周/B204/王//芳/学分:2//动物学★//(1-2节)3-4周/未排地点/李明"

    events = extract_table_events(f"节次 | 周一 | 周二\n1 | {cell} |")

    assert select_fields(events, "title", "location") == [("植物学", "B204"), ("动物学", None)]


@pytest.mark.parametrize("label", ["8:40//｜//9:20", "08 : 40//09 : 20"])
def test_axis_may_print_a_range_downwards(label):
    events = extract_table_events(f"Time | Mon | Tue\n{label} | Art |")

    assert select_fields(events, "start_time", "end_time") == [("08:40", "09:20")]


def test_unlabelled_break_takes_no_time_from_the_slot_above():
    events = extract_table_events("""
        Time        | Mon    | Tue
        9:00-10:00  | Art    |
        10:00-11:00 | :      | Music
                    | Recess |
    """)

    assert select_fields(events, "title", "end_time") == [("Art", "11:00"), ("Music", "11:00")]


@pytest.mark.parametrize("class_name", ["7B", "Year 9", "高一(3)班"])
def test_class_below_a_subject_is_no_event(class_name):
    events = extract_table_events(f"Time | Mon | Tue\n9:00-10:00 | Art |\n: | {class_name} |")

    assert len(events) == 1


@pytest.mark.parametrize(
    "details",
    [
        "1. Clay and sand//2. Worms",
        "We dig a pit in the meadow and look at each layer in turn, then//compare it with samples.",
    ],
)
def test_list_or_abstract_below_a_title_goes_to_the_notes(details):
    events = extract_table_events(f"Time | Mon | Tue\n9:00 | Understanding soil//{details} |")

    assert select_fields(events, "title") == ["Understanding soil"]
