import { screen } from '@testing-library/react-native';

import * as importFile from '@/lib/transfer/importFile';
import { createFakeSharing } from '@dev/fakes/fakeSharing';
import { buildPlant } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const records = { plant: [buildPlant(), buildPlant({ name: 'Vine B' })] };

it('shows the Pro hub to a free grower', async () => {
  await renderApp('/export', { records });

  expect(screen.getByText(/Pay once/)).toBeOnTheScreen();
});

describe('with Pro', () => {
  beforeEach(grantPro);

  it('shows the empty state without records', async () => {
    await renderApp('/export');

    expect(screen.getByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
  });

  it.each([
    ['Share Plants, 2 rows', 'overtop-plants-2026-08-11.csv', 'text/csv'],
    ['Share all as ZIP', 'overtop-spreadsheets-2026-08-11.zip', 'application/zip'],
    ['Share a JSON backup', 'overtop-backup-2026-08-11.json', 'application/json'],
  ])('"%s" shares %s while offline', async (buttonName, fileName, mimeType) => {
    const sharing = createFakeSharing();
    await renderApp('/export', { records, services: { sharing }, isOnline: false });

    await pressControl(buttonName);

    expect(sharing.sharedContents).toMatchObject([{ fileName, mimeType }]);
  });

  it('warns before it shares a backup that is too large to import', async () => {
    jest.spyOn(importFile, 'fitsSizeLimit').mockReturnValueOnce(false);
    await renderApp('/export', { records });

    await pressControl('Share a JSON backup');

    expect(screen.getByText('Too large to import again')).toBeOnTheScreen();
  });

  it('says so when the file cannot be shared', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const sharing = { ...createFakeSharing(), shareContent: () => Promise.reject(new Error('disk full')) };
    await renderApp('/export', { records, services: { sharing } });

    await pressControl('Share all as ZIP');

    expect(screen.getByText(/Could not share the file/)).toBeOnTheScreen();
  });
});
