import { fireEvent, screen } from '@testing-library/react-native';

import { openSettingsRow } from './support';
import { enterText, pressButton, runAndSettle } from '../../renderApp';

const COUNTRY_SEARCH_LABEL = 'Search countries';

function getOptionLabels(pickerLabel: string): string[] {
  return screen
    .getByLabelText(pickerLabel)
    .props.items.map((item: { label: string }) => item.label);
}

function getSelectedLabel(pickerLabel: string) {
  return getOptionLabels(pickerLabel)[screen.getByLabelText(pickerLabel).props.selectedIndex];
}

async function pickCountry(name: string) {
  const picker = screen.getByLabelText('Country');
  const newIndex = getOptionLabels('Country').indexOf(name);
  const nativeEvent = { newIndex, newValue: picker.props.items[newIndex].value };
  await runAndSettle(() => fireEvent(picker, 'change', { nativeEvent }));
}

async function pressReturn() {
  await runAndSettle(() => fireEvent(screen.getByLabelText(COUNTRY_SEARCH_LABEL), 'submitEditing'));
}

describe('country', () => {
  it('opens on the current country', async () => {
    await openSettingsRow('Country');

    expect(getSelectedLabel('Country')).toBe('South Africa');
  });

  it('saves the picked country with its currency', async () => {
    const { server } = await openSettingsRow('Country');
    await pickCountry('Namibia');

    await pressButton('Done');

    expect(server.getRecords('profiles')).toMatchObject([{ country: 'NA', currency: 'NAD' }]);
  });

  it('selects the first match over an earlier pick', async () => {
    await openSettingsRow('Country');
    await pickCountry('Ukraine');

    await enterText(COUNTRY_SEARCH_LABEL, 'UK');

    expect(getSelectedLabel('Country')).toBe('United Kingdom');
  });

  it('confirms the first match on Return', async () => {
    const { server } = await openSettingsRow('Country');
    await enterText(COUNTRY_SEARCH_LABEL, 'USA');

    await pressReturn();

    expect(server.getRecords('profiles')).toMatchObject([{ country: 'US' }]);
  });

  it('confirms a later match that the user picks', async () => {
    const { server } = await openSettingsRow('Country');
    await enterText(COUNTRY_SEARCH_LABEL, 'niger');
    await pickCountry('Nigeria');

    await pressButton('Done');

    expect(server.getRecords('profiles')).toMatchObject([{ country: 'NG' }]);
  });

  it('changes nothing when the sheet is closed', async () => {
    await openSettingsRow('Country');
    await pickCountry('Namibia');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Country, South Africa' })).toBeOnTheScreen();
  });
});

describe('with no match', () => {
  beforeEach(async () => {
    await openSettingsRow('Country');
    await enterText(COUNTRY_SEARCH_LABEL, 'Narnia');
  });

  it('disables Done', () => {
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('stays on the empty state after Return', async () => {
    await pressReturn();

    expect(screen.getByText('No country matches that')).toBeOnTheScreen();
  });

  it('returns to the current country when the query is cleared', async () => {
    await pressButton('Clear');

    expect(getSelectedLabel('Country')).toBe('South Africa');
  });
});

describe('language', () => {
  it('offers 55 languages', async () => {
    await openSettingsRow('Recipe language');

    expect(getOptionLabels('Recipe language')).toHaveLength(55);
  });

  it('shows the native name first', async () => {
    await openSettingsRow('Recipe language');

    await enterText('Search languages', 'zulu');

    expect(getOptionLabels('Recipe language')).toEqual(['isiZulu · Zulu']);
  });

  it('saves the first match on Done', async () => {
    const { server } = await openSettingsRow('Recipe language');
    await enterText('Search languages', 'zulu');

    await pressButton('Done');

    expect(server.getRecords('profiles')).toMatchObject([{ language: 'zu' }]);
  });
});
