import { screen } from '@testing-library/react-native';

import { renderRecipe } from './support';
import { createRecipe } from '../../factories';
import { pressButton, pressControl, runAndSettle } from '../../renderApp';

const RECIPE_ID = 'recipe-id';
const REPORT_ROUTE = `POST /recipes/${RECIPE_ID}/reports`;
const REASON_LABEL = 'It’s unsafe to cook or eat';

async function openReportSheet() {
  const services = await renderRecipe(createRecipe({ id: RECIPE_ID }));
  services.server.setHandler(REPORT_ROUTE, () => undefined);
  await pressButton('Report this recipe');
  return services;
}

describe('the report sheet', () => {
  it('requires a reason', async () => {
    await openReportSheet();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('sends the selected reason', async () => {
    const { server } = await openReportSheet();
    await pressControl('radio', REASON_LABEL);

    await pressButton('Send report');

    expect(server.getRequestBodies(REPORT_ROUTE)).toEqual([{ reason: 'unsafe' }]);
  });

  it('closes with a confirmation', async () => {
    await openReportSheet();
    await pressControl('radio', REASON_LABEL);

    await pressButton('Send report');

    expect(screen.queryByRole('button', { name: 'Send report' })).toBeNull();
    expect(screen.getByRole('alert', { name: /report has been sent/ })).toBeOnTheScreen();
  });

  it('allows a retry after a failure', async () => {
    const { network } = await openReportSheet();
    await pressControl('radio', REASON_LABEL);
    await runAndSettle(() => network.setConnected(false));

    await pressButton('Send report');

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
  });
});
