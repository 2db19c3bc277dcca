from tests.support.api import build_file_body, create_test_client
from tests.support.photos import draw_table_image, simulate_photo
from tests.support.upload_files import save_image

TIMETABLE = [
    ["Time", "Monday", "Tuesday", "Wednesday"],
    ["09:00-10:30", "Biology\nRoom 12", "", "History\nRoom 7"],
    ["11:00-12:30", "", "Chemistry\nLab 3", ""],
    ["14:00-15:30", "Economics\nRoom 21", "", "Drama\nStudio 2"],
]


def test_camera_photo_of_a_weekly_timetable_gives_titles_dates_and_locations(setting_values):
    photo = save_image(simulate_photo(draw_table_image(TIMETABLE)), "JPEG")

    with create_test_client(**{**setting_values, "extractor": "rule_based"}) as client:
        events = client.post("/extract", json=build_file_body("image", photo)).json()["events"]

    assert sorted(
        (item["date"], item["startTime"], item["title"], item["location"]) for item in events
    ) == [
        ("2027-01-11", "09:00", "Biology", "Room 12"),
        ("2027-01-11", "14:00", "Economics", "Room 21"),
        ("2027-01-12", "11:00", "Chemistry", "Lab 3"),
        ("2027-01-13", "09:00", "History", "Room 7"),
        ("2027-01-13", "14:00", "Drama", "Studio 2"),
    ]
