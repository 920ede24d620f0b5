import type { EditSummary } from './editMessages';
import { showPantryEditToast } from './showPantryEditToast';
import type { EntryRejection } from '../../domain/pantry';
import { useToastStore } from '../toast/toast';

const EMPTY_SUMMARY = { addedNames: [], mergedNames: [], truncatedNames: [], rejections: [] };

function createRejection(name: string, reason: EntryRejection['reason']) {
  return { entry: { name, quantityText: null, isLeftover: false }, reason };
}

describe('showPantryEditToast', () => {
  it.each<[string, Partial<EditSummary>]>([
    ['Added eggs.', { addedNames: ['eggs'] }],
    ['Added eggs, rice and pap.', { addedNames: ['eggs', 'rice', 'pap'] }],
    ['Added eggs, rice and 2 more.', { addedNames: ['eggs', 'rice', 'pap', 'samp'] }],
    ['Added $& $t(common.undo).', { addedNames: ['$& $t(common.undo)'] }],
    [
      'Merged with the rice you already had. The quantity of rice got too long, so we dropped its oldest part.',
      { mergedNames: ['rice'], truncatedNames: ['rice'] },
    ],
    [
      'Added eggs. Not added: pap. Keep each quantity to 120 characters.',
      { addedNames: ['eggs'], rejections: [createRejection('pap', 'quantity_too_long')] },
    ],
    [
      `Not added: “${'🍅'.repeat(28)}…”. Keep each name to 60 characters.`,
      { rejections: [createRejection('🍅'.repeat(61), 'name_too_long')] },
    ],
  ])('shows "%s"', (expectedMessage, fields) => {
    showPantryEditToast({ ...EMPTY_SUMMARY, ...fields });

    expect(useToastStore.getState().toast?.message).toBe(expectedMessage);
  });

  it('offers no Undo when every entry was rejected', () => {
    const rejections = [createRejection('pap', 'limit_reached')];

    showPantryEditToast({ ...EMPTY_SUMMARY, rejections, undo: jest.fn() });

    expect(useToastStore.getState().toast).toMatchObject({ tone: 'error', onUndo: undefined });
  });
});
