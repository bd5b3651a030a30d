"""Attaches the document's work items to the tasks that they describe, or makes tasks of them."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import (
    CRITERIA_KIND_NAME,
    GENERAL_KIND_NAME,
    PRODUCT_KIND_NAMES,
    RESEARCH_KIND_NAME,
    Stage,
    load_kinds,
)
from planloom.planning.drafting.cleaning import remove_label
from planloom.planning.drafting.matching import TermIndex, measure_containment
from planloom.planning.drafting.phases import StatedPhase
from planloom.planning.drafting.phrases import INSTRUCTION_FORMS, Form, names_result
from planloom.planning.drafting.subtasks import (
    MIN_RESTATEMENT_SIMILARITY,
    WorkItemGroups,
    extract_name_terms,
)
from planloom.planning.drafting.tasks import Origin, Task, create_task, create_titled_task
from planloom.planning.drafting.words import join_keys, list_keywords

MIN_PARENT_SIMILARITY = 0.7
MIN_DESCRIPTION_SCORE = 1.25
MIN_NAMED_TERM_RATIO = 0.6
SAME_KIND_SCORE = 1.0
MAX_NEW_TASK_COUNT = 40
MIN_EXHAUSTIVE_TASK_COUNT = 12


class WorkItemRouter:
    """Sends each work item to at most one task.

    Items under a specific heading that names no task and no phase are dropped, because that
    heading can be a deliverable that the owner deleted.
    """

    def __init__(self, tasks: list[Task], phases: list[StatedPhase], brief: Brief) -> None:
        self._tasks = tasks
        self._phases = phases
        self._brief = brief
        self._index = TermIndex(task.terms for task in tasks)
        self._tasks_by_text = {
            text: task for task in tasks for text in (*task.deliverables, task.source_text)
        }
        self._new_tasks: list[Task] = []
        self._criteria: list[Task] = []

    def route_items(self, groups: WorkItemGroups) -> list[Task]:
        """Fill the subtasks and notes of the tasks. Return the items that are new tasks."""
        parent_texts = [
            text
            for text in groups.items_by_parent
            if text in self._tasks_by_text or not groups.mentions_deleted_deliverable(text)
        ]
        general_texts = [text for text in parent_texts if is_general_heading(text, self._brief)]
        groups.remove_repeated_items(general_texts)
        for text in parent_texts:
            if task := self._find_named_task(text):
                subtasks, notes = groups.take_items(text)
                task.subtasks += [item for item in subtasks if not self._is_repeated(item, task)]
                task.notes += notes
        for text in parent_texts:
            if phase := self._find_named_phase(text):
                self._route_phase_items(phase, *groups.take_items(text))
        for text in general_texts:
            self._route_general_items(groups.take_items(text)[0], text)
        self._route_numbered_headings(parent_texts, groups)
        return self._new_tasks + self._create_criteria_tasks()

    def _create_criteria_tasks(self) -> list[Task]:
        """Return one task for the criteria that concern no particular task, if there are any."""
        if not self._criteria:
            return []
        title = self._brief.language.wording.criteria_title
        task = create_titled_task(title, Origin.SCOPE, CRITERIA_KIND_NAME)
        task.subtasks, task.page = self._criteria, self._criteria[0].page
        return [task]

    def _route_phase_items(self, phase: StatedPhase, items: list[Task], notes: list[str]) -> None:
        for text in notes:
            if text in self._tasks_by_text:
                self._assign_phase(self._tasks_by_text[text], phase)
            else:
                phase.task.notes.append(text)
        for item in items:
            if task := self._find_restated_task(item):
                self._assign_phase(task, phase)
            elif phase.is_general and (item.phrase.verb or item.is_named_by_head):
                item.phase_index = phase.task.phase_index
                if phase.task.kind.name == RESEARCH_KIND_NAME and not item.is_classified:
                    item.kind = phase.task.kind
                self._add_new_task(item)
            else:
                phase.task.subtasks.append(item)

    def _assign_phase(self, task: Task, phase: StatedPhase) -> None:
        """Put task in phase, with the other entries of a deliverable that lists several."""
        for other in self._tasks:
            if other.phase_index is None and other.deliverables == task.deliverables:
                other.phase_index = phase.task.phase_index
                # Unrecognized work of a pilot or a closing phase is not a feature to build.
                if not other.is_classified and phase.stage > Stage.BUILD:
                    other.kind = load_kinds()[GENERAL_KIND_NAME]

    def _route_general_items(self, items: list[Task], heading: str) -> None:
        other_items = [item for item in items if not self._find_restated_task(item)]
        # When the summary was made from this list, the owner deleted the entries that it lacks.
        is_summarized = 2 * len(other_items) <= len(items)
        products = [task for task in self._tasks if task.kind.name in PRODUCT_KIND_NAMES]
        are_criteria = not self._brief.language.wording.criteria_headings.isdisjoint(
            list_keywords(heading)
        )
        for item in [] if is_summarized else other_items:
            is_instruction = item.phrase.form in INSTRUCTION_FORMS
            is_feature = item.kind.is_feature and item.kind.name not in PRODUCT_KIND_NAMES
            if task := self._find_described_task(item):
                task.subtasks.append(item)
            elif are_criteria and not names_own_work(item, self._brief):
                self._criteria.append(item)
            elif products and is_feature and (item.phrase.form is not Form.NOUN or item.subtasks):
                find_named_product(item, products).subtasks.append(item)
            elif is_instruction and len(self._tasks) < MIN_EXHAUSTIVE_TASK_COUNT:
                self._add_new_task(item)

    def _route_numbered_headings(self, parent_texts: list[str], groups: WorkItemGroups) -> None:
        """Make a task of each heading that is an instruction, as "Task 2: Patch the servers" is."""
        headings = list(filter(self._brief.language.grammar.label.match, parent_texts))
        # When the summary lists one of these headings, the owner deleted those that it lacks.
        if any(map(self._find_named_task, headings)):
            return
        for text in headings:
            if items := groups.items_by_parent.get(text):
                task = create_task(text, Origin.SCOPE, self._brief, items[0].page)
                if task.phrase.form in INSTRUCTION_FORMS:
                    task.subtasks, task.notes = groups.take_items(text)
                    self._add_new_task(task)

    def _add_new_task(self, item: Task) -> None:
        if len(self._new_tasks) < MAX_NEW_TASK_COUNT:
            self._new_tasks.append(item)

    def _find_named_task(self, parent_text: str) -> Task | None:
        if parent_text in self._tasks_by_text:
            return self._tasks_by_text[parent_text]
        terms = extract_name_terms(parent_text, self._brief)
        indexes = self._index.list_similar(terms, MIN_PARENT_SIMILARITY)
        return self._tasks[indexes[0]] if indexes else None

    def _find_named_phase(self, parent_text: str) -> StatedPhase | None:
        # A date can precede the name, as in "Spring 2027: Field trial".
        names = (
            parent_text,
            remove_label(parent_text, self._brief.language),
            parent_text.partition(": ")[2],
        )
        keys = list(map(join_keys, names))
        for phase in self._phases:
            if phase.key and any(f"{key} ".startswith(f"{phase.key} ") for key in keys):
                return phase
        return None

    def _is_repeated(self, item: Task, parent: Task) -> bool:
        """Return whether item restates a task. "Install kiosks" is still a step of "Kiosks"."""
        task = self._find_restated_task(item)
        if task is not parent:
            return task is not None
        verb = item.phrase.verb
        return verb in ("", parent.phrase.verb) or verb in self._brief.language.grammar.making_verbs

    def _find_restated_task(self, item: Task) -> Task | None:
        """Return the task that item repeats, as each entry of a list of deliverables does."""
        if item.source_text in self._tasks_by_text:
            return self._tasks_by_text[item.source_text]
        indexes = self._index.list_similar(item.terms, MIN_RESTATEMENT_SIMILARITY)
        return self._tasks[indexes[0]] if indexes else None

    def _find_described_task(self, item: Task) -> Task | None:
        default_kind_name = self._brief.project_type.default_kind
        scores = {}
        for index, score in sorted(self._index.score_matches(item.terms).items()):
            task = self._tasks[index]
            is_named = measure_containment(task.terms, item.terms) >= MIN_NAMED_TERM_RATIO
            stage = item.kind.stage if item.is_classified else Stage.BUILD
            if stage is task.kind.stage or (is_named and not item.is_classified):
                is_same_kind = task.kind is item.kind and task.kind.name != default_kind_name
                scores[task] = score + is_named + SAME_KIND_SCORE * is_same_kind
        best = max(scores, key=scores.__getitem__, default=None)
        return best if best and scores[best] >= MIN_DESCRIPTION_SCORE else None


def names_own_work(item: Task, brief: Brief) -> bool:
    """Return whether item is a feature or an artifact, even where criteria are listed."""
    is_made = item.is_named_by_head and names_result(item.phrase, brief.language)
    return is_made or item.phrase.form is Form.CAPABILITY


def find_named_product(item: Task, products: list[Task]) -> Task:
    """Return the product whose head noun item mentions, or else the first one."""
    keys = item.phrase.keys
    return next((task for task in products if task.phrase.noun_group.head_key in keys), products[0])


def is_general_heading(text: str, brief: Brief) -> bool:
    """Return whether text is a heading such as "Requirements", which names no deliverable."""
    language = brief.language
    return not text or (
        language.extract_terms(text) <= language.general_heading_terms
        and not language.wording.general_headings.isdisjoint(list_keywords(text))
        and not language.grammar.exclusion.search(text)
    )
