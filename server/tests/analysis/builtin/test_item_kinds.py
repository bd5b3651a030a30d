import pytest

from planloom.analysis.builtin.item_kinds import ItemKind, classify_item


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Reduce litter on the towpath", ItemKind.AIM),
        ("Mejorar el acceso al río", ItemKind.AIM),
        ("Write a planting guide", ItemKind.CREATION),
        ("Dredge the mill pond", ItemKind.ACTION),
        ("Test plan", ItemKind.ARTIFACT),
        ("Source code of the kiosk", ItemKind.ARTIFACT),
        ("Maintenance contract", ItemKind.NAME),
        ("Neighbors who read the report", ItemKind.NAME),
        ("Visitors can book a pitch", ItemKind.FEATURE),
        ("The website is ten years old", ItemKind.STATEMENT),
        ("Project background", ItemKind.HEADING),
        ("Describe what the works achieve", ItemKind.NOISE),
        ("Deliverables (continued)", ItemKind.NOISE),
        ("Due date: March 3", ItemKind.NOISE),
    ],
)
def test_item_is_classified_by_its_wording(text, expected):
    assert classify_item(text) == expected
