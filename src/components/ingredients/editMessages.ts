import type { EntryRejection, PantryEditResult } from '../../domain/pantry';
import { i18n } from '../../i18n/i18n';
import type { Undo } from '../../store/userStore';
import { hideToast, showToast } from '../toast/toast';

const MAX_LISTED_NAME_COUNT = 3;
const MAX_QUOTED_NAME_LENGTH = 28;

export type ListName = 'kitchen' | 'shopping';

/** The outcome of an edit to either list. */
export interface EditSummary extends Omit<PantryEditResult, 'edit'> {
  undo?: Undo;
}

function truncateName(name: string): string {
  const codePoints = Array.from(name);
  if (codePoints.length <= MAX_QUOTED_NAME_LENGTH) return name;
  return `“${codePoints.slice(0, MAX_QUOTED_NAME_LENGTH).join('').trimEnd()}…”`;
}

/** "eggs", "eggs, rice and milk" or "eggs, rice and 4 more". */
export function formatNames(fullNames: string[]): string {
  const names = fullNames.map(truncateName);
  if (names.length > MAX_LISTED_NAME_COUNT) {
    const count = names.splice(MAX_LISTED_NAME_COUNT - 1).length;
    return i18n.t('kitchen.result.shortenedNameList', { names: names.join(', '), count });
  }
  const lastName = names.pop() ?? '';
  if (names.length === 0) return lastName;
  return i18n.t('kitchen.result.nameList', { names: names.join(', '), lastName });
}

function describeChanges(summary: EditSummary, listName: ListName): string {
  const changes = [
    { key: 'kitchen.result.added', names: summary.addedNames },
    { key: `${listName}.result.merged`, names: summary.mergedNames },
    { key: 'kitchen.result.truncated', names: summary.truncatedNames },
  ] as const;
  return changes
    .filter(({ names }) => names.length > 0)
    .map(({ key, names }) => i18n.t(key, { names: formatNames(names) }))
    .join(' ');
}

/** Returns an empty string when `rejections` is empty. */
export function describeRejections(rejections: EntryRejection[], listName: ListName): string {
  const reasons = [...new Set(rejections.map(({ reason }) => reason))];
  return reasons
    .map((reason) => {
      const names = formatNames(
        rejections.filter((other) => other.reason === reason).map(({ entry }) => entry.name),
      );
      return reason === 'limit_reached'
        ? i18n.t(`${listName}.result.limit_reached`, { names })
        : i18n.t(`kitchen.result.${reason}`, { names });
    })
    .join(' ');
}

export function showEditToast(summary: EditSummary, listName: ListName): void {
  const changeText = describeChanges(summary, listName);
  const rejectionText = describeRejections(summary.rejections, listName);
  if (changeText || rejectionText) {
    showToast({
      tone: rejectionText ? 'error' : 'success',
      message: `${changeText} ${rejectionText}`.trim(),
      onUndo: changeText ? summary.undo : undefined,
    });
  } else {
    // The Undo of an earlier toast would overwrite this edit.
    hideToast();
  }
}
