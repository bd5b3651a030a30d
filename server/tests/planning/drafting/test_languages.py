import pytest

from planloom.planning.drafting.catalog import Stage, load_kinds, load_project_types, load_variants
from planloom.planning.drafting.language import LANGUAGE_CODES, load_language


@pytest.mark.parametrize(
    ("title", "text", "expected"),
    [
        ("Tienda web de café", "Guía de uso", "Redactar la guía de uso"),
        ("Tienda web de café", "Migración del catálogo", "Migrar el catálogo"),
        ("Tienda web de café", "El sistema debe enviar un recibo", "Enviar un recibo"),
        ("Site web de la mairie", "Application mobile", "Développer l’application mobile"),
        ("Site web de la mairie", "Formation des agents", "Former les agents"),
        ("Site web de la mairie", "Les utilisateurs peuvent annuler", "Permettre d’annuler"),
    ],
)
def test_title_is_in_the_language_of_the_brief(draft_by_title, title, text, expected):
    assert expected in draft_by_title(title, deliverables=[text])


@pytest.mark.parametrize("title", ["Mudanza de la oficina", "Déménagement des bureaux"])
def test_plan_in_another_language_contains_no_english(draft_plan, title):
    texts = [
        text
        for draft in draft_plan(title)
        for text in (draft.title, draft.description, *(step.text for step in draft.tech_steps))
    ]

    assert {"the", "and", "when"}.isdisjoint(" ".join(texts).lower().split())


@pytest.mark.parametrize("code", LANGUAGE_CODES)
def test_language_words_every_kind(code):
    kind_texts = load_language(code).kinds

    assert set(kind_texts) == set(load_kinds())
    assert all(text.subject for text in kind_texts.values() if "{" in "".join(text.steps))


@pytest.mark.parametrize("code", LANGUAGE_CODES)
def test_language_words_every_variant(code):
    variant_texts = load_language(code).variants

    expected = {name: set(variants) for name, variants in load_variants().items()}
    assert {name: set(texts) for name, texts in variant_texts.items()} == expected


@pytest.mark.parametrize("code", LANGUAGE_CODES)
def test_keyword_selects_only_one_variant_of_a_kind(code):
    for texts in load_language(code).variants.values():
        keywords = [keyword for text in texts.values() for keyword in text.keywords]
        assert len(keywords) == len(set(keywords))


@pytest.mark.parametrize("code", LANGUAGE_CODES)
def test_language_outlines_every_project_type(code):
    type_texts = load_language(code).wording.types

    for name, project_type in load_project_types().items():
        outline_kind_names = {kind_name for kind_name, _ in type_texts[name].tasks}
        assert set(project_type.essential_kinds) <= outline_kind_names <= set(load_kinds())
        assert len(type_texts[name].phases) == len(Stage)


def test_kind_follows_no_kind_listed_after_it():
    kinds = load_kinds()

    for kind in kinds.values():
        for name in (*kind.follows, *kind.follows_related):
            assert kinds[name].rank <= kind.rank, (kind.name, name)
