"""Drafts tasks with a language model, a few deliverables a request."""

from collections import deque
from functools import partial

from planloom.analysis.schemas import ProjectSummary
from planloom.language_model.client import ChatClient
from planloom.language_model.errors import ContextOverflowError, LanguageModelError
from planloom.language_model.tokens import estimate_data_tokens, group_by_budget
from planloom.planning.drafting.subtasks import list_remaining_work_items
from planloom.planning.drafts import DraftingError, DraftRequest, TaskDraft, TechStep
from planloom.planning.language_model_prompt import (
    MAX_SCOPE_EXCERPT_LENGTH,
    PLAN_PROMPT,
    ProposedTask,
    Target,
    build_plan_data,
)
from planloom.planning.language_model_validation import (
    normalize_text,
    remove_existing_tasks,
    validate_plan_reply,
)

REPLY_TOKENS_PER_TARGET = 500
TARGET_BUDGET_SHARE = 1 / 3


class LanguageModelDrafter:
    def __init__(self, client: ChatClient) -> None:
        self._client = client

    def draft_tasks(self, request: DraftRequest) -> list[TaskDraft]:
        request = request.model_copy(update={"work_items": list_remaining_work_items(request)})
        targets = _list_targets(request)
        try:
            tasks = self._propose_tasks(request, targets)
        except LanguageModelError as error:
            raise DraftingError(str(error)) from error
        return [
            _create_draft(task, request.summary, targets)
            for task in remove_existing_tasks(tasks, request)
        ]

    def _propose_tasks(self, request: DraftRequest, targets: list[Target]) -> list[ProposedTask]:
        deadline = self._client.compute_deadline()
        token_budget = self._client.compute_data_budget(PLAN_PROMPT)
        batches = deque(self._group_targets(targets, token_budget))
        planned: list[ProposedTask] = []
        while batches:
            batch = batches.popleft()
            try:
                reply = self._client.request_reply(
                    PLAN_PROMPT,
                    build_plan_data(request, batch, planned, token_budget),
                    deadline,
                    partial(validate_plan_reply, request=request, targets=batch, planned=planned),
                )
            except ContextOverflowError:
                if len(batch) == 1:
                    raise
                middle_index = len(batch) // 2
                batches.extendleft([batch[middle_index:], batch[:middle_index]])
            else:
                planned.extend(reply.tasks)
        return planned

    def _group_targets(self, targets: list[Target], token_budget: int) -> list[list[Target]]:
        """Group targets so that both their texts and their expected tasks fit one request."""
        batch_size = self._client.max_reply_tokens // REPLY_TOKENS_PER_TARGET
        groups = group_by_budget(
            targets,
            int(token_budget * TARGET_BUDGET_SHARE),
            lambda target: estimate_data_tokens(target.text),
        )
        return [
            group[start_index : start_index + batch_size]
            for group in groups
            for start_index in range(0, len(group), batch_size)
        ]


def _list_targets(request: DraftRequest) -> list[Target]:
    """Return the deliverables that no task covers. Without any, use the goals, then the scope."""
    summary = request.summary
    items = summary.deliverables or summary.goals
    if not items:
        text = summary.scope[:MAX_SCOPE_EXCERPT_LENGTH] or summary.title
        page = summary.scope_citation.page if summary.scope_citation else None
        return [Target(1, text, page, is_deliverable=False)]
    covered_texts = {
        normalize_text(text) for task in request.existing_tasks for text in task.deliverables
    }
    return [
        Target(number, item.text, item.page, is_deliverable=bool(summary.deliverables))
        for number, item in enumerate(items, start=1)
        if normalize_text(item.text) not in covered_texts
    ]


def _create_draft(task: ProposedTask, summary: ProjectSummary, targets: list[Target]) -> TaskDraft:
    """Resolve the ids in task, so that deliverables, risks and pages come from summary alone."""
    task_targets = [target for target in targets if target.id in task.target_ids]
    return TaskDraft(
        id=f"task-{task.id}",
        title=task.title,
        description=task.description,
        tech_steps=[TechStep(text=step) for step in task.steps],
        deliverables=[target.text for target in task_targets if target.is_deliverable],
        risks=[summary.risks[risk_id - 1].text for risk_id in sorted(set(task.risk_ids))],
        phase=summary.phases[task.phase_id - 1].name if task.phase_id else "",
        estimate_days=task.estimate_days,
        depends_on=[f"task-{task_id}" for task_id in task.depends_on],
        source_page=next((target.page for target in task_targets if target.page), None),
        skill_hints=task.skills,
    )
