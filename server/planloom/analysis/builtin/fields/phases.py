"""Extracts the project's phases or milestones with their dates."""

from collections import Counter
from dataclasses import replace
from datetime import date

from planloom.analysis.builtin.dates import DateMention, DateReader
from planloom.analysis.builtin.entries import Entry
from planloom.analysis.builtin.fields.findings import Finding, remove_duplicates
from planloom.analysis.builtin.fields.phase_names import get_full_text, name_phase
from planloom.analysis.builtin.fields.schedule_scores import MIN_PHASE_COUNT, get_time_texts
from planloom.analysis.builtin.fields.schedules import find_schedule
from planloom.analysis.builtin.phrases import polish_phrase
from planloom.analysis.builtin.sections import Sections
from planloom.analysis.builtin.times import TIME_ONLY_TERMS
from planloom.analysis.schemas import MAX_PHASE_NAME_LENGTH


def extract_phases(sections: Sections, dates: DateReader) -> list[Finding]:
    """Read one schedule, because a document often states the same one in several forms."""
    entries = find_schedule(sections)
    # A label that several entries share, such as a team's name, does not tell them apart.
    label_counts = Counter(entry.name for entry in entries)
    findings = []
    previous_day = None
    for entry in entries:
        name = name_phase(entry, has_shared_label=label_counts[entry.name] > 1)
        if TIME_ONLY_TERMS.fullmatch(name):
            continue
        finding = Finding(
            polish_phrase(name, MAX_PHASE_NAME_LENGTH), get_full_text(entry), entry.page
        )
        if mentions := _find_mentions(entry, dates, previous_day):
            first_day = min(mention.first_day for mention in mentions)
            previous_day = max(mention.last_day for mention in mentions)
            start_date = first_day if first_day < previous_day else None
            finding = replace(finding, start_date=start_date, end_date=previous_day)
        findings.append(finding)
    phases = remove_duplicates(findings)
    return phases if len(phases) >= MIN_PHASE_COUNT else []


def _find_mentions(entry: Entry, dates: DateReader, previous_day: date | None) -> list[DateMention]:
    """A row's dates include those of its nested rows. In a text, a third date is an aside."""
    for text in get_time_texts(entry):
        if mentions := dates.find_dates(text, previous_day):
            return mentions if entry.row else mentions[:2]
    return []
