import pytest
from bs4 import BeautifulSoup

from app.links.html_text import render_text


def render_html(html):
    return render_text(BeautifulSoup(html, "lxml"))


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<h2>\n<div>Day <b>one</b></div></h2><p>Keynote</p>", "## Day one\n\nKeynote"),
        ("<ul><li>Math\n   9:00</li><li>Chem&nbsp;&amp; Bio</li></ul>", "Math 9:00\nChem & Bio"),
        ("Math<br>Room B2", "Math\nRoom B2"),
        ("<pre>Mon   Math\nTue   Chem</pre>", "Mon   Math\nTue   Chem"),
        ('<span class="time">9:00</span><span class="name">Math</span>', "9:00 Math"),
        ("<span>1</span><span>0:00</span> on the 3<sup>rd</sup>", "10:00 on the 3rd"),
        ('<div role="tabpanel" hidden>Day two</div>', "Day two"),
        ("<article>Math<footer>9:00</footer></article><footer>© 2019</footer>", "Math\n9:00"),
        pytest.param("<font>" * 3_000 + "Math", "Math", id="deep nesting"),
    ],
)
def test_renders_text_with_its_structure(html, expected):
    assert render_html(html) == expected


@pytest.mark.parametrize(
    "html",
    [
        "<script>let day = 1</script>",
        "<style>p { color: red }</style>",
        "<nav><a>Home</a></nav>",
        '<div role="navigation">Home</div>',
        "<noscript>Enable scripts</noscript>",
        "<template>Row</template>",
        "<!-- draft -->",
    ],
)
def test_omits_scripts_and_navigation(html):
    assert render_html(f"<body>{html}<p>Math</p></body>") == "Math"


@pytest.mark.parametrize(
    ("rows", "expected_lines"),
    [
        ("<tr><th><th>Mon<tr><td>9:00<td>Math", ["|  | Mon |", "| 9:00 | Math |"]),
        ("<tr><td>9:00<td><h3>Math</h3><p>A|B</p>", [r"| 9:00 | Math<br>A\|B |"]),
        ("<tr><td rowspan=2>Mon<td>Math<tr><td>Chem", ["| Mon | Math |", "| Mon | Chem |"]),
        (
            "<tr><td>1<td rowspan=2>Lab<td>Art<tr><td>2<td>Bio<tr><td>3<td>Law<td>Gym",
            ["| 1 | Lab | Art |", "| 2 | Lab | Bio |", "| 3 | Law | Gym |"],
        ),
        (
            "<tr><td colspan=3>Monday<tr><td>12:00<td colspan=2>Lunch",
            ["| Monday |", "| 12:00 | Lunch | Lunch |"],
        ),
        ("<tr><td colspan=x>9:00<td rowspan=-1>Math", ["| 9:00 | Math |"]),
        ("<caption>Week 1</caption><tr><td>9:00<td>Math", ["Week 1", "", "| 9:00 | Math |"]),
        ("<tr><td>9:00<td><table><tr><td>Math<tr><td>B2</table>", ["| 9:00 | Math<br>B2 |"]),
        (
            "<tr><td>Menu<td><table><tr><td>1<td>A<tr><td>2<td>B<tr><td>3<td>C</table>",
            ["Menu", "", "| 1 | A |", "| 2 | B |", "| 3 | C |"],
        ),
    ],
)
def test_table_cells_keep_their_rows_and_columns(rows, expected_lines):
    assert render_html(f"<table>{rows}</table>").splitlines() == expected_lines


def test_spans_cannot_multiply_the_text_without_bound():
    html = "<table><tr><td>1<td rowspan=9999 colspan=9999>Math" + "<tr><td>2" * 5_000

    assert len(render_html(html)) < 25_000
